import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { STATUS_ICONS } from '../../data/labels';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { STATUS_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { Status } from '../../types/compost';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../display/Icon';
import { LargeValue } from '../display/LargeValue';
import { Typography } from '../display/Typography';
import { layoutStyles } from '../layout/layoutStyles';

export interface RatingLabel {
  status: Status;
  text: string;
}

interface MeasurementTileProps {
  label: string;
  text: string;
  unit: string;
  /** Shown while there is no `rating`. */
  hint?: string;
  rating?: RatingLabel;
  hasError: boolean;
  isActive: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A number field that is edited with the sheet's own keypad. */
export function MeasurementTile({
  label,
  text,
  unit,
  hint = 'Optional',
  rating,
  hasError,
  isActive,
  onPress,
  style,
}: MeasurementTileProps): ReactElement {
  const palette = usePalette();
  const isCompactWidth = useIsCompactWidth();
  const validBorderColor = isActive
    ? palette.primaryAction
    : palette.cardBorder;
  const valueText = text.replace('-', '−') || '––';
  const valueColor = text ? 'bodyText' : 'mutedText';
  const caption = rating?.text ?? hint;
  const captionColor = rating ? STATUS_COLORS[rating.status].text : 'mutedText';
  useAnnouncement(isActive && text ? text + unit : undefined);

  return (
    <PressableArea
      aria-label={`${label}, ${text ? text + unit : 'empty'}, ${caption}${isActive ? ', editing' : ''}`}
      onPress={onPress}
      style={[
        styles.tile,
        isActive && styles.activeTile,
        { borderColor: hasError ? palette.statusProblem : validBorderColor },
        style,
      ]}
    >
      <Typography variant="caption" color="mutedText" numberOfLines={1}>
        {label}
      </Typography>
      {isCompactWidth ? (
        <Typography variant="metric" color={valueColor}>
          {valueText + unit}
        </Typography>
      ) : (
        <LargeValue value={valueText} unit={unit} color={valueColor} />
      )}
      <View style={styles.caption}>
        {rating && (
          <Icon
            name={STATUS_ICONS[rating.status]}
            size={14}
            color={captionColor}
          />
        )}
        <Typography
          variant="caption"
          color={captionColor}
          style={layoutStyles.shrink}
        >
          {caption}
        </Typography>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: spacingScale.sm + 1,
    paddingLeft: spacingScale.md + 1,
    borderWidth: 1,
    borderRadius: radiusScale.card,
  },
  activeTile: {
    paddingVertical: spacingScale.sm,
    paddingLeft: spacingScale.md,
    borderWidth: 2,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
