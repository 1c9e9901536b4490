import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DeleteEntryButton } from '../../components/forms/DeleteEntryButton';
import { EntryTimeChip } from '../../components/forms/EntryTimeChip';
import { FieldError } from '../../components/forms/FieldError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { defineTurnForm } from '../../domain/log/entryForms';
import type { Turn } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useEntryFormContext } from '../../hooks/useEntryFormContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface TurnEditorProps {
  project: Project;
  storedTurn?: Turn;
}

const TurnEditor = observer(function TurnEditor({
  project,
  storedTurn,
}: TurnEditorProps): ReactElement {
  const { feedback, logs } = useAppStores();
  const navigation = useAppNavigation();
  const form = useSchemaForm({
    definition: defineTurnForm(useEntryFormContext(project), storedTurn),
    async onSave(turn) {
      if (!storedTurn) {
        return logs.addTurn(project.id, turn);
      }
      await logs.updateEntry(storedTurn, turn);
      return undefined;
    },
    onSaved(undoAction) {
      navigation.goBack();
      feedback.showConfirmation('Turn saved', undoAction);
    },
  });
  const timeField = form.getFieldProps('turnedAt');

  return (
    <SheetLayout
      title={storedTurn ? 'Edit Turn' : 'Log Turn'}
      subtitle={project.name}
      headerAction={
        <EntryTimeChip earliestDate={project.startedAt} {...timeField} />
      }
      footer={
        <SubmitButton form={form}>
          {storedTurn && (
            <DeleteEntryButton
              entry={storedTurn}
              noun="turn"
              onDeleted={form.discardForm}
            />
          )}
        </SubmitButton>
      }
    >
      <FieldError error={timeField.error} />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        {...form.getFieldProps('note')}
      />
    </SheetLayout>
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
