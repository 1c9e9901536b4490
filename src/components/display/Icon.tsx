import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'bodyText',
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
}
