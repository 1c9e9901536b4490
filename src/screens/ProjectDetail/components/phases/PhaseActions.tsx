import type { ReactElement } from 'react';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import {
  getSuggestedAction,
  listPhaseActions,
} from '../../../../domain/phases/transitions';
import { FinishedActions } from './FinishedActions';
import { PhaseActionButton } from './PhaseActionButton';

/** The available transitions, except the one that a guidance card offers. */
export function PhaseActions({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement | null {
  const { project, guidance } = assessment;
  if (project.harvest) {
    return <FinishedActions project={project} harvest={project.harvest} />;
  }
  const suggestedActions = guidance.map(getSuggestedAction);
  const otherActions = listPhaseActions(project).filter(
    (action) => !suggestedActions.includes(action),
  );
  if (otherActions.length === 0) {
    return null;
  }
  return (
    <WrappingRow>
      {otherActions.map((action) => (
        <PhaseActionButton
          key={action}
          project={project}
          action={action}
          emphasis="outlined"
        />
      ))}
    </WrappingRow>
  );
}
