import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SQUEEZE_DESCRIPTIONS, SQUEEZE_LABELS } from '../../data/labels';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import {
  type Method,
  SQUEEZE_LEVELS,
  type SqueezeLevel,
} from '../../types/compost';
import { PressableArea } from '../controls/PressableArea';
import { Typography } from '../display/Typography';
import { LabeledField } from '../forms/LabeledField';

interface SqueezeTestPickerProps {
  method: Method;
  value: SqueezeLevel | null;
  /** Receives null when the selected level is pressed again. */
  onChange: (level: SqueezeLevel | null) => void;
}

export function SqueezeTestPicker({
  method,
  value,
  onChange,
}: SqueezeTestPickerProps): ReactElement {
  const palette = usePalette();
  const isCompactWidth = useIsCompactWidth();
  return (
    <LabeledField label="Squeeze test">
      <View role="radiogroup" aria-label="Squeeze test" style={styles.row}>
        {SQUEEZE_LEVELS.map((level) => {
          const isSelected = level === value;
          const colors = isSelected
            ? {
                backgroundColor: palette.moistureSurface,
                borderColor: palette.moistureSeries,
              }
            : { borderColor: palette.cardBorder };
          return (
            <PressableArea
              key={level}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : level)}
              style={[
                styles.option,
                !isCompactWidth && styles.equalWidth,
                colors,
              ]}
            >
              <Typography
                variant="button"
                color={isSelected ? 'moistureSeries' : 'bodyText'}
              >
                {SQUEEZE_LABELS[level]}
              </Typography>
              <Typography variant="caption" color="mutedText" align="center">
                {SQUEEZE_DESCRIPTIONS[method][level]}
              </Typography>
            </PressableArea>
          );
        })}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
  equalWidth: { flexBasis: 0 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    padding: spacingScale.xs,
    borderWidth: 1,
    borderRadius: radiusScale.button,
  },
});
