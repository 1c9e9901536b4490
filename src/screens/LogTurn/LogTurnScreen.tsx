import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { EntrySheet } from '../../components/forms/EntrySheet';
import { NoteField } from '../../components/forms/NoteField';
import { ProjectGate } from '../../components/states/ProjectGate';
import { defineTurnForm } from '../../domain/log/entryForms';
import type { Turn } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { useEntryForm } from '../../hooks/forms/useEntryForm';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useAppStores } from '../../hooks/useAppStores';

interface TurnEditorProps {
  project: Project;
  storedTurn?: Turn;
}

const TurnEditor = observer(function TurnEditor({
  project,
  storedTurn,
}: TurnEditorProps): ReactElement {
  const { logs } = useAppStores();
  const form = useEntryForm({
    definition: defineTurnForm(useEntryFormContext(project), storedTurn),
    storedEntry: storedTurn,
    addEntry: (turn) => logs.addTurn(project.id, turn),
    confirmationText: 'Turn saved',
  });
  return (
    <EntrySheet
      title={storedTurn ? 'Edit turn' : 'Log Turn'}
      noun="turn"
      project={project}
      form={form}
      timeField={form.getFieldProps('turnedAt')}
      storedEntry={storedTurn}
    >
      <NoteField {...form.getFieldProps('note')} />
    </EntrySheet>
  );
});

/** Edits `turn`, or logs a backdated one if it is absent. */
export function LogTurnScreen({
  route,
}: StaticScreenProps<{ projectId: string; turn?: Turn }>): ReactElement {
  const { projectId, turn } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {({ project }) => <TurnEditor project={project} storedTurn={turn} />}
    </ProjectGate>
  );
}
