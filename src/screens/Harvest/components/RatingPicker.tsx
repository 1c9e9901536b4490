import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../../components/controls/PressableArea';
import { Icon } from '../../../components/display/Icon';
import { Typography } from '../../../components/display/Typography';
import { LabeledField } from '../../../components/forms/LabeledField';
import { Card } from '../../../components/layout/Card';
import { QUALITY_RATINGS } from '../../../data/qualityRatings';
import { spacingScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/formatCount';

interface RatingPickerProps {
  value: number | null;
  error?: string;
  onChange: (value: number) => void;
}

export function RatingPicker({
  value,
  error,
  onChange,
}: RatingPickerProps): ReactElement {
  const palette = usePalette();
  const selectedRating = QUALITY_RATINGS.find(
    (rating) => rating.value === value,
  );
  return (
    <LabeledField label="Quality" error={error}>
      <Card
        style={[
          styles.card,
          error !== undefined && { borderColor: palette.statusProblem },
        ]}
      >
        <View role="radiogroup" aria-label="Quality" style={styles.stars}>
          {QUALITY_RATINGS.map((rating) => {
            const isFilled = rating.value <= (value ?? 0);
            return (
              <PressableArea
                key={rating.value}
                role="radio"
                aria-label={`${formatCount(rating.value, 'star')}, ${rating.label}`}
                aria-checked={rating.value === value}
                onPress={() => onChange(rating.value)}
                style={styles.star}
              >
                <Icon
                  name={isFilled ? 'star' : 'star-outline'}
                  size={40}
                  color={isFilled ? 'primaryAction' : 'mutedText'}
                />
              </PressableArea>
            );
          })}
        </View>
        <View>
          <Typography variant="subheading" align="center">
            {selectedRating?.label ?? 'How did it come out?'}
          </Typography>
          <Typography variant="caption" color="mutedText" align="center">
            {selectedRating?.description ?? 'Go by its look, feel and smell'}
          </Typography>
        </View>
      </Card>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    flex: 1,
    maxWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
