import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ProjectGate } from '../../components/states/ProjectGate';
import { useAppStores } from '../../hooks/useAppStores';
import { RoundSheet } from './components/RoundSheet';
import type { RoundStep } from './roundStep';

/** Logs one reading for each of `projectIds`, in that order. */
export const RoundScreen = observer(function RoundScreen({
  route,
}: StaticScreenProps<{ projectIds: string[] }>): ReactElement {
  const { projects } = useAppStores();
  const [steps, setSteps] = useState<RoundStep[]>([]);

  const completedIds = new Set(steps.map(({ project }) => project.id));
  const remainingIds = route.params.projectIds.filter(
    (id) => !completedIds.has(id),
  );
  // Another device can delete or harvest a project during the round.
  const loggableIds = remainingIds.filter((id) => {
    const project = projects.findAssessment(id)?.project;
    return project !== undefined && project.phase !== 'finished';
  });

  return (
    <ProjectGate projectId={loggableIds[0] ?? remainingIds[0] ?? ''}>
      {(assessment) => (
        <RoundSheet
          assessment={assessment}
          steps={steps}
          stepCount={steps.length + Math.max(1, loggableIds.length)}
          onStepsChange={setSteps}
        />
      )}
    </ProjectGate>
  );
});
