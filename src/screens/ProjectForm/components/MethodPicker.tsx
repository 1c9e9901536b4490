import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../../components/controls/PressableArea';
import { MethodTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import { LabeledField } from '../../../components/forms/LabeledField';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { METHOD_LABELS } from '../../../data/labels';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';
import { type Method, METHODS } from '../../../types/compost';

interface MethodPickerProps {
  value: Method;
  onChange: (method: Method) => void;
  /** Offers only the current method. */
  isLocked: boolean;
}

export function MethodPicker({
  value,
  onChange,
  isLocked,
}: MethodPickerProps): ReactElement {
  const palette = usePalette();
  const isCompactWidth = useIsCompactWidth();
  return (
    <LabeledField
      label={isLocked ? 'Method (fixed after the active phase)' : 'Method'}
    >
      <View role="radiogroup" aria-label="Method" style={styles.grid}>
        {(isLocked ? [value] : METHODS).map((method) => {
          const { name, tagline } = METHOD_LABELS[method];
          const isSelected = method === value;
          return (
            <PressableArea
              key={method}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(method)}
              style={[
                styles.option,
                !isCompactWidth && styles.wideOption,
                isSelected && styles.selectedOption,
                {
                  backgroundColor: palette.cardSurface,
                  borderColor: isSelected
                    ? palette.primaryAction
                    : palette.cardBorder,
                },
              ]}
            >
              <MethodTile method={method} />
              <View style={layoutStyles.shrink}>
                <Typography variant="label">{name}</Typography>
                <Typography variant="caption" color="mutedText">
                  {tagline}
                </Typography>
              </View>
            </PressableArea>
          );
        })}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacingScale.sm,
    padding: spacingScale.sm + 1,
    borderWidth: 1,
    borderRadius: radiusScale.card,
  },
  wideOption: { flexDirection: 'row', alignItems: 'center' },
  selectedOption: { padding: spacingScale.sm, borderWidth: 2 },
});
