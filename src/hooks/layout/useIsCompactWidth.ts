import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextScaleContext } from '../../theme/ThemeContext';

const COMPACT_WIDTH = 350;

/** True on a narrow screen, and when large text leaves as little space. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useContext(TextScaleContext)) < COMPACT_WIDTH;
}
