import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Assessment } from '../../domain/assessment/assessProject';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { ActionButton } from '../controls/ActionButton';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyListMessage } from './EmptyListMessage';

interface ProjectGateProps {
  projectId: string;
  children: (assessment: Assessment) => ReactElement;
}

/** Renders a project's screen, or a notice if the project no longer exists. */
export const ProjectGate = observer(function ProjectGate({
  projectId,
  children,
}: ProjectGateProps): ReactElement {
  const navigation = useAppNavigation();
  const assessment = useAppStores().projects.findAssessment(projectId);
  if (assessment) {
    return children(assessment);
  }
  return (
    <ScreenLayout>
      <ScrollContent>
        <EmptyListMessage
          icon="delete-outline"
          title="This batch is gone"
          message="It was deleted, here or on another of your phones."
        >
          <ActionButton
            label="Back to batches"
            onPress={() =>
              navigation.reset({ routes: [{ name: 'ProjectList' }] })
            }
          />
        </EmptyListMessage>
      </ScrollContent>
    </ScreenLayout>
  );
});
