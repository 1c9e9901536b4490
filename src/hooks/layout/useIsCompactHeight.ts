import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 740;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
