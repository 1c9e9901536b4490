import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { ProjectGate } from '../../components/states/ProjectGate';
import type { Project } from '../../domain/project/project';
import { useAppStores } from '../../hooks/useAppStores';
import { IntroductionStep } from './components/IntroductionStep';
import { PreviewStep } from './components/preview/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { QuestionStep } from './components/QuestionStep';
import { RefusalStep } from './components/RefusalStep';

const CurrentStep = observer(function CurrentStep({
  project,
}: {
  project: Project;
}): ReactElement {
  const { state } = useAppStores().csvImport;
  switch (state.status) {
    case 'idle':
      return <IntroductionStep project={project} />;
    case 'reading':
      return (
        <ProgressStep
          stage="reading"
          fileName={state.fileName}
          fraction={state.fraction}
        />
      );
    case 'refused':
      return <RefusalStep projectId={project.id} message={state.message} />;
    case 'question':
      return <QuestionStep source={state.source} question={state.question} />;
    case 'preview':
      return (
        <PreviewStep
          project={project}
          source={state.source}
          preview={state.preview}
        />
      );
  }
});

export function ImportReadingsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { csvImport } = useAppStores();
  useEffect(() => () => csvImport.discardFile(), [csvImport]);
  return (
    <ProjectGate projectId={route.params.projectId}>
      {({ project }) => <CurrentStep project={project} />}
    </ProjectGate>
  );
}
