import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Divider } from './Card';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Together, the rows look like a `RowsCard`. */
export function CardSegment({
  isFirst = false,
  isLast = false,
  children,
}: CardSegmentProps): ReactElement {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.cardSurface,
    borderColor: palette.cardBorder,
  };
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        colors,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacingScale.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: spacingScale.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radiusScale.card,
    borderTopRightRadius: radiusScale.card,
  },
  last: {
    paddingBottom: spacingScale.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radiusScale.card,
    borderBottomRightRadius: radiusScale.card,
  },
});
