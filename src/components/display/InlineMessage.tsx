import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS } from '../../data/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { STATUS_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { Status } from '../../types/compost';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface InlineMessageProps {
  status: Status;
  text: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function InlineMessage({
  status,
  text,
  children,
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
      {children}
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
