import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/display/Icon';
import { ProjectStatusBadge } from '../../../../components/display/StatusBadge';
import { Typography } from '../../../../components/display/Typography';
import { BannerCard } from '../../../../components/layout/BannerCard';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { METHOD_LABELS, PHASE_LABELS } from '../../../../data/labels';
import { METHOD_PROFILES } from '../../../../data/methodProfiles';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { spacingScale } from '../../../../theme/metrics';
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

export function PhaseBanner({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { project, countdown, dayCount } = assessment;
  const { name, icon } = METHOD_LABELS[project.method];

  const textSegments = [name, PHASE_LABELS[project.phase]];
  if (countdown.kind === 'turn') {
    const { typicalDays } = METHOD_PROFILES[project.method];
    textSegments.push(
      dayCount > typicalDays
        ? `Day ${dayCount}`
        : `Day ${dayCount} of about ${typicalDays}`,
    );
  } else if (countdown.kind === 'phaseEnd' || countdown.kind === 'curingDay') {
    textSegments.push(`Day ${dayCount}`);
  }

  return (
    <BannerCard>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color="mutedText" />
        <Typography
          variant="caption"
          color="mutedText"
          style={layoutStyles.fill}
        >
          {textSegments.join(' · ')}
        </Typography>
        <ProjectStatusBadge assessment={assessment} />
      </View>
      <Headline assessment={assessment} />
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
