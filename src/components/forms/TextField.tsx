import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { TextScaleContext, usePalette } from '../../theme/ThemeContext';
import { typeScale } from '../../theme/typeScale';
import { Typography } from '../display/Typography';
import { LabeledField } from './LabeledField';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  error?: string;
  unit?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  onChange,
  onFocus,
  onBlur,
  error,
  unit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const textScale = useContext(TextScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused
    ? palette.primaryAction
    : palette.cardBorder;
  return (
    <LabeledField label={label} error={error} style={style}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.cardSurface,
            borderColor: error ? palette.statusProblem : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={typeScale.body.maxScale / textScale}
          placeholderTextColor={palette.mutedText}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {
              color: palette.bodyText,
              fontSize: typeScale.button.fontSize * textScale,
            },
          ]}
          {...inputProps}
        />
        {unit ? (
          <Typography color="mutedText" style={styles.unit}>
            {unit}
          </Typography>
        ) : null}
        {trailing}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radiusScale.field,
  },
  // The box's border shows the focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacingScale.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: 'top' },
  unit: { paddingRight: spacingScale.md },
});
