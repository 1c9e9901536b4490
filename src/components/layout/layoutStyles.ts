import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacingScale } from '../../theme/metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: spacingScale.md },
  centeredColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  screenContent: {
    flexGrow: 1,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});
