import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from '../../../src/services/NativeViews';

export function BrowserGradient({
  colors,
  style,
}: GradientProps): ReactElement {
  return (
    <View style={style}>
      <div
        style={{ flex: 1, background: `linear-gradient(${colors.join(', ')})` }}
      />
    </View>
  );
}
