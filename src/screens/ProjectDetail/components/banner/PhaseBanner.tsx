import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/display/Icon';
import { Typography } from '../../../../components/display/Typography';
import { ProjectStatusBadge } from '../../../../components/indicators/StatusBadge';
import { BannerCard } from '../../../../components/layout/BannerCard';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { METHOD_LABELS, PHASE_LABELS } from '../../../../data/labels';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { getExpectedDayCount } from '../../../../domain/project/projectSchedule';
import { spacingScale } from '../../../../theme/metrics';
import { preventLineBreaks } from '../../../../utils/preventLineBreaks';
import { MarkFullButton } from '../care/MarkFullButton';
import { CountdownHeadline } from './CountdownHeadline';
import { HarvestHeadline } from './HarvestHeadline';
import { TemperatureHeadline } from './TemperatureHeadline';

function Headline({ assessment }: { assessment: Assessment }): ReactElement {
  const { project, conditions } = assessment;
  if (project.harvest) {
    return (
      <HarvestHeadline assessment={assessment} harvest={project.harvest} />
    );
  }
  const isTemperatureDriven =
    project.phase === 'active' &&
    project.method !== 'bokashi' &&
    project.method !== 'johnsonSu';
  return isTemperatureDriven && conditions.temperature ? (
    <TemperatureHeadline
      assessment={assessment}
      tempC={conditions.temperature.value}
    />
  ) : (
    <CountdownHeadline assessment={assessment} />
  );
}

/** Returns undefined if the headline already shows a day count. */
function describeAge({
  project,
  countdown,
  dayCount,
}: Assessment): string | undefined {
  if (['ferment', 'dayCount', 'finished'].includes(countdown.kind)) {
    return undefined;
  }
  const dayText = preventLineBreaks(`Day ${dayCount}`);
  if (countdown.kind !== 'turn') {
    return dayText;
  }
  const expectedDayCount = getExpectedDayCount(project);
  if (expectedDayCount === undefined) {
    return `${dayText} · Filling`;
  }
  const expectedText = preventLineBreaks(`of about ${expectedDayCount}`);
  return dayCount > expectedDayCount ? dayText : `${dayText} ${expectedText}`;
}

export function PhaseBanner({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { project } = assessment;
  const { name, icon } = METHOD_LABELS[project.method];

  const textSegments = [
    name,
    PHASE_LABELS[project.phase],
    describeAge(assessment),
  ];

  return (
    <BannerCard>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color="mutedText" />
        <Typography
          variant="caption"
          color="mutedText"
          style={layoutStyles.fill}
        >
          {textSegments.filter(Boolean).join(' · ')}
        </Typography>
        <ProjectStatusBadge assessment={assessment} />
      </View>
      <Headline assessment={assessment} />
      {project.isFilling && <MarkFullButton projectId={project.id} />}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
