import type { ReactElement } from 'react';
import { Typography } from '../../../../components/display/Typography';
import { ProgressBar } from '../../../../components/indicators/ProgressBar';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { formatCountdown } from '../../../../domain/assessment/countdown';
import {
  getPhaseProgress,
  listPhaseSteps,
} from '../../../../domain/assessment/phaseProgress';
import { useIsCompactWidth } from '../../../../hooks/layout/useIsCompactWidth';
import { preventLineBreaks } from '../../../../utils/preventLineBreaks';
import { BannerCaption } from './BannerCaption';

/** The banner of a project whose progress is measured in days. */
export function CountdownHeadline({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const isCompactWidth = useIsCompactWidth();
  const { project, countdown } = assessment;
  const progress = getPhaseProgress(assessment);
  return (
    <>
      <Typography variant={isCompactWidth ? 'metric' : 'title'}>
        {formatCountdown(countdown).replace(/\d+ of \d+/, preventLineBreaks)}
      </Typography>
      <BannerCaption assessment={assessment} includesTemperature />
      {progress && (
        <ProgressBar
          label="Progress through this phase"
          color={project.method}
          {...progress}
        />
      )}
      {!project.isFilling && (
        <WrappingRow isJustified>
          {listPhaseSteps(project.method).map(({ phase, label }) => (
            <Typography
              key={phase}
              variant="badge"
              color={phase === project.phase ? project.method : 'mutedText'}
            >
              {label}
            </Typography>
          ))}
        </WrappingRow>
      )}
    </>
  );
}
