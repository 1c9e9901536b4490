import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { Typography } from './Typography';

interface GroupHeadingProps {
  title: string;
  detail?: string;
}

export function GroupHeading({
  title,
  detail,
}: GroupHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography role="heading" variant="subheading">
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" color="mutedText">
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
});
