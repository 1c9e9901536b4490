import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUALITY_RATINGS } from '../../data/qualityRatings';
import { Icon } from '../display/Icon';

interface StarRatingProps {
  rating: number;
  size?: number;
}

export function StarRating({
  rating,
  size = 20,
}: StarRatingProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} out of ${QUALITY_RATINGS.length}`}
      style={styles.row}
    >
      {QUALITY_RATINGS.map(({ value }) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={size}
          color="statusAttention"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
