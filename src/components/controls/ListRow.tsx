import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { PressableArea } from './PressableArea';

interface ListRowProps {
  title: string;
  detail?: string;
  /** The current value of the setting or field that the row opens. */
  value?: string;
  icon?: IconName;
  /** A tile or thumbnail in place of `icon`. It makes the title bold. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  color?: ColorToken;
  maxDetailLineCount?: number;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  color,
  maxDetailLineCount,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'mutedText'} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography
            variant={leading ? 'label' : 'body'}
            color={color}
            style={styles.wrapping}
          >
            {title}
          </Typography>
          {value ? (
            <Typography color="mutedText" style={styles.wrapping}>
              {value}
            </Typography>
          ) : null}
        </View>
        {detail ? (
          <Typography
            variant="caption"
            color="mutedText"
            numberOfLines={maxDetailLineCount}
          >
            {detail}
          </Typography>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableArea
          aria-label={[title, value, detail].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
          {trailing === undefined && (
            <Icon name="chevron-right" size={20} color="mutedText" />
          )}
        </PressableArea>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: 52,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
  wrapping: { flexShrink: 1 },
});
