import type { ReactElement } from 'react';
import type { Assessment } from '../../domain/assessment/assessProject';
import type { Harvest } from '../../domain/project/project';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from '../controls/ActionButton';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyListMessage } from './EmptyListMessage';
import { ProjectGate } from './ProjectGate';

export interface FinishedProjectProps {
  assessment: Assessment;
  harvest: Harvest;
}

interface HarvestGateProps {
  projectId: string;
  children: (props: FinishedProjectProps) => ReactElement;
}

/** Renders a finished project's screen, or a notice if its harvest is undone. */
export function HarvestGate({
  projectId,
  children,
}: HarvestGateProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ProjectGate projectId={projectId}>
      {(assessment) => {
        const { harvest } = assessment.project;
        if (harvest) {
          return children({ assessment, harvest });
        }
        return (
          <ScreenLayout>
            <ScrollContent>
              <EmptyListMessage
                icon="undo"
                title="This harvest was undone"
                message="The batch is under way again. Its Run Summary comes back when you harvest it."
              >
                <ActionButton
                  label="Go back"
                  onPress={() => navigation.goBack()}
                />
              </EmptyListMessage>
            </ScrollContent>
          </ScreenLayout>
        );
      }}
    </ProjectGate>
  );
}
