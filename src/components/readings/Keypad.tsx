import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeypadKey } from '../../domain/forms/keypadInput';
import { useIsCompactHeight } from '../../hooks/layout/useIsCompactHeight';
import { useAppStores } from '../../hooks/useAppStores';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const COLUMN_COUNT = 4;

interface KeyButtonProps {
  label: string;
  onPress: () => void;
  columnSpan?: number;
  isDisabled?: boolean;
  children: ReactNode;
}

function KeyButton({
  label,
  onPress,
  columnSpan = 1,
  isDisabled,
  children,
}: KeyButtonProps): ReactElement {
  const { haptics } = useAppStores().services;
  const palette = usePalette();
  const isCompactHeight = useIsCompactHeight();
  return (
    <View
      style={[
        styles.cell,
        isCompactHeight && styles.compactCell,
        { width: `${(100 * columnSpan) / COLUMN_COUNT}%` },
      ]}
    >
      <PressableArea
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          haptics.playFeedback('selection');
          onPress();
        }}
        style={[
          styles.key,
          !isCompactHeight && styles.tallKey,
          { backgroundColor: palette.mutedSurface },
        ]}
      >
        {children}
      </PressableArea>
    </View>
  );
}

interface KeypadProps {
  decimalSeparator: string;
  isSigned: boolean;
  onKeyPress: (key: KeypadKey) => void;
  onNext: () => void;
  /** Adds the key that keeps the typed temperature as a probe point. */
  probeKey?: Pick<KeyButtonProps, 'isDisabled' | 'onPress'>;
}

/** Replaces the system's decimal pad, which has no minus key on iOS. */
export function Keypad({
  decimalSeparator,
  isSigned,
  onKeyPress,
  onNext,
  probeKey,
}: KeypadProps): ReactElement {
  const zeroColumnSpan = probeKey ? 2 : 3;
  const renderDigit = (digit: number): ReactElement => (
    <KeyButton
      key={digit}
      label={String(digit)}
      columnSpan={digit === 0 ? zeroColumnSpan : 1}
      onPress={() => onKeyPress(digit)}
    >
      <Typography variant="heading">{digit}</Typography>
    </KeyButton>
  );
  return (
    <View style={styles.keypad}>
      <View style={styles.row}>
        {[1, 2, 3].map(renderDigit)}
        <KeyButton label="Backspace" onPress={() => onKeyPress('backspace')}>
          <Icon name="backspace-outline" />
        </KeyButton>
      </View>
      <View style={styles.row}>
        {[4, 5, 6].map(renderDigit)}
        <KeyButton
          label="Plus or minus"
          isDisabled={!isSigned}
          onPress={() => onKeyPress('sign')}
        >
          <Typography variant="heading">±</Typography>
        </KeyButton>
      </View>
      <View style={styles.row}>
        {[7, 8, 9].map(renderDigit)}
        <KeyButton
          label="Decimal separator"
          onPress={() => onKeyPress('separator')}
        >
          <Typography variant="heading">{decimalSeparator}</Typography>
        </KeyButton>
      </View>
      <View style={styles.row}>
        {renderDigit(0)}
        {probeKey && (
          <KeyButton label="Add another probe point" {...probeKey}>
            <Icon name="thermometer-plus" size={18} />
            <Typography variant="badge">Probe</Typography>
          </KeyButton>
        )}
        <KeyButton label="Next field" onPress={onNext}>
          <Typography variant="button">Next</Typography>
        </KeyButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { marginHorizontal: -spacingScale.xs },
  row: { flexDirection: 'row' },
  cell: { padding: spacingScale.xs },
  compactCell: { paddingVertical: spacingScale.xs / 2 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.button,
  },
  tallKey: { minHeight: 50 },
});
