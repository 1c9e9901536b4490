import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { TextScaleContext, usePalette } from '../../theme/ThemeContext';
import { typeScale, type TypeVariant } from '../../theme/typeScale';

interface TypographyProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'bodyText',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight, maxScale, ...font } = typeScale[variant];
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  const textStyle = {
    ...font,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: palette[color],
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxScale / scale}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
