import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/ThemeContext';

/** Hidden from screen readers, which use the overlay's own close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
    />
  );
}
