import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS } from '../../data/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { STATUS_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { Status } from '../../types/compost';
import { ActionButton } from '../controls/ActionButton';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface InlineMessageProps {
  status: Status;
  text: string;
  /** Shown as a button below the text. */
  action?: { label: string; onPress: () => void };
}

export function InlineMessage({
  status,
  text,
  action,
}: InlineMessageProps): ReactElement {
  const palette = usePalette();
  const colors = STATUS_COLORS[status];
  const isWarning = status !== 'ok';
  useAnnouncement(isWarning ? text : undefined);
  return (
    <View
      style={[styles.container, { backgroundColor: palette[colors.surface] }]}
    >
      <View style={styles.row}>
        {isWarning && (
          <Icon name={STATUS_ICONS[status]} size={20} color={colors.text} />
        )}
        <Typography
          role={isWarning ? 'alert' : undefined}
          color={colors.text}
          style={styles.text}
        >
          {text}
        </Typography>
      </View>
      {action && <ActionButton emphasis="outlined" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacingScale.sm,
    padding: spacingScale.md,
    borderRadius: radiusScale.button,
  },
  row: { flexDirection: 'row', gap: spacingScale.sm },
  text: { flex: 1 },
});
