import { range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Typography } from '../../../components/display/Typography';
import { LabeledField } from '../../../components/forms/LabeledField';
import {
  applyCodeInput,
  CODE_LENGTH,
} from '../../../domain/account/signInForms';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';
import { typeScale } from '../../../theme/typeScale';

const LABEL = 'Six-digit code';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that autofill and paste fill them all. */
export function CodeField({
  value,
  error,
  onChange,
}: CodeFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const boxColors = {
    backgroundColor: palette.cardSurface,
    borderColor: error ? palette.statusProblem : palette.cardBorder,
  };
  const activeBoxStyle = [
    styles.activeBox,
    !error && { borderColor: palette.primaryAction },
  ];
  return (
    <LabeledField label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                boxColors,
                isFocused && index === value.length && activeBoxStyle,
              ]}
            >
              <Typography variant="metric">{value[index]}</Typography>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onChangeText={(text) => onChange(applyCodeInput(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacingScale.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radiusScale.field,
  },
  activeBox: { padding: 0, borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: typeScale.button.fontSize,
  },
});
