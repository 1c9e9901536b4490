import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Typography } from '../display/Typography';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps the centred icon of a tab. The tab's label speaks the count. */
export function CountBadge({ count }: { count: number }): ReactElement {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.primaryAction,
    borderColor: palette.cardSurface,
  };
  return (
    <View aria-hidden style={[styles.badge, colors]}>
      <Typography variant="badge" color="onPrimaryAction" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacingScale.xs,
    left: '50%',
    transform: [{ translateX: spacingScale.sm }],
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacingScale.xs,
    borderWidth: 2,
    borderRadius: radiusScale.pill,
  },
});
