import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { PressableArea } from './PressableArea';

type Emphasis = 'primary' | 'tonal' | 'outlined' | 'destructive' | 'link';

const EMPHASIS_COLORS: Record<
  Emphasis,
  { text: ColorToken; surface?: ColorToken; border?: ColorToken }
> = {
  primary: { text: 'onPrimaryAction', surface: 'primaryAction' },
  tonal: { text: 'bodyText', surface: 'mutedSurface' },
  outlined: { text: 'bodyText', surface: 'cardSurface', border: 'cardBorder' },
  destructive: { text: 'onPrimaryAction', surface: 'statusProblem' },
  link: { text: 'primaryAction' },
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  emphasis?: Emphasis;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  emphasis = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { text, surface, border } = EMPHASIS_COLORS[emphasis];
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        surface && { backgroundColor: palette[surface] },
        border && [styles.bordered, { borderColor: palette[border] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[text]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={text} />}
      <Typography
        variant={isCompact ? 'compactButton' : 'button'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radiusScale.button,
  },
  regular: { minHeight: 52, paddingHorizontal: spacingScale.lg },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
