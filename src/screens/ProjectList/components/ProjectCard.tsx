import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../../components/charts/Sparkline';
import { ActionButton } from '../../../components/controls/ActionButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { MethodTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import { ProjectStatusBadge } from '../../../components/indicators/StatusBadge';
import { Card } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { ProjectSyncIndicator } from '../../../components/sync/SyncIndicator';
import {
  type Assessment,
  getDisplayedTemperature,
} from '../../../domain/assessment/assessProject';
import { getTargets } from '../../../domain/assessment/conditions';
import { isCountdownDue } from '../../../domain/assessment/countdown';
import { formatDegrees } from '../../../domain/format/formatQuantities';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';
import { describeCard } from '../describeCard';

export const ProjectCard = observer(function ProjectCard({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { format } = useAppStores().preferences;
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { project, summary, countdown } = assessment;
  const latestTemperature = getDisplayedTemperature(assessment);
  const { subtitle, statusText, statusCaption } = describeCard(
    assessment,
    format,
  );

  const openDetail = (): void =>
    navigation.navigate('ProjectDetail', { projectId: project.id });

  return (
    <Card style={styles.card}>
      <PressableArea onPress={openDetail} style={styles.summary}>
        <MethodTile method={project.method} />
        <View style={layoutStyles.fill}>
          <Typography variant="subheading" numberOfLines={2}>
            {project.name}
          </Typography>
          <Typography variant="caption" color="mutedText">
            {subtitle}
          </Typography>
        </View>
        {latestTemperature && (
          <View style={styles.temperature}>
            {!isCompactWidth && (
              <Sparkline
                temperatures={summary.recentTemperatures}
                targetRange={getTargets(project).temperatureRangeC}
              />
            )}
            <Typography variant="metric">
              {formatDegrees(latestTemperature.value, format)}
            </Typography>
          </View>
        )}
      </PressableArea>
      <View style={styles.footer}>
        <PressableArea onPress={openDetail} style={styles.status}>
          <ProjectStatusBadge assessment={assessment} />
          <View
            style={isCompactWidth ? layoutStyles.shrink : styles.inlineText}
          >
            <Typography variant={isCountdownDue(countdown) ? 'label' : 'body'}>
              {statusText}
            </Typography>
            {statusCaption !== undefined && (
              <Typography variant="caption" color="mutedText">
                {statusCaption}
              </Typography>
            )}
          </View>
        </PressableArea>
        <ProjectSyncIndicator project={project} />
        {project.phase !== 'finished' && (
          <ActionButton
            label="Log"
            accessibilityLabel={`Log a reading for ${project.name}`}
            icon="plus"
            emphasis="tonal"
            isCompact
            onPress={() =>
              navigation.navigate('LogReading', { projectId: project.id })
            }
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, padding: spacingScale.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  temperature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    marginLeft: -spacingScale.sm,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacingScale.sm,
    rowGap: spacingScale.xs,
  },
  inlineText: { flexGrow: 1, flexBasis: 80 },
});
