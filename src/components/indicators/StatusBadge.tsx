import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS, STATUS_LABELS } from '../../data/labels';
import type { Assessment } from '../../domain/assessment/assessProject';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { STATUS_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { Status } from '../../types/compost';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

interface StatusBadgeProps {
  status: Status;
  label?: string;
  icon?: IconName;
}

export function StatusBadge({
  status,
  label = STATUS_LABELS[status],
  icon = STATUS_ICONS[status],
}: StatusBadgeProps): ReactElement {
  const palette = usePalette();
  const { text, surface } = STATUS_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: palette[surface] }]}>
      <Icon name={icon} size={14} color={text} />
      <Typography variant="badge" color={text}>
        {label}
      </Typography>
    </View>
  );
}

export function ProjectStatusBadge({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  return assessment.project.phase === 'finished' ? (
    <StatusBadge status="ok" label="Harvested" icon="basket-outline" />
  ) : (
    <StatusBadge status={assessment.status} />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.pill,
  },
});
