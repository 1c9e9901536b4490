import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { METHOD_LABELS } from '../../data/labels';
import { radiusScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { Method } from '../../types/compost';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const TINT_ALPHA_HEX = '24';

interface IconTileProps {
  icon: IconName;
  /** Tints the icon and its background. The default is neutral. */
  color?: ColorToken;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = color
    ? palette[color] + TINT_ALPHA_HEX
    : palette.mutedSurface;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

export function MethodTile({ method }: { method: Method }): ReactElement {
  return <IconTile icon={METHOD_LABELS[method].icon} color={method} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radiusScale.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
