import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DeleteEntryButton } from '../../components/forms/DeleteEntryButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ProjectGate } from '../../components/states/ProjectGate';
import type { Assessment } from '../../domain/assessment/assessProject';
import { defineReadingForm } from '../../domain/log/entryForms';
import type { Reading } from '../../domain/log/logEntry';
import { canLogTurn } from '../../domain/project/project';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useEntryFormContext } from '../../hooks/useEntryFormContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ReadingSheet } from './components/ReadingSheet';

interface ReadingEditorProps {
  assessment: Assessment;
  storedReading?: Reading;
}

const ReadingEditor = observer(function ReadingEditor({
  assessment,
  storedReading,
}: ReadingEditorProps): ReactElement {
  const { feedback, logs } = useAppStores();
  const navigation = useAppNavigation();
  const { project } = assessment;
  const definition = defineReadingForm(
    useEntryFormContext(project),
    storedReading,
  );

  const form = useSchemaForm({
    definition,
    async onSave({ reading, isTurned }) {
      if (!storedReading) {
        return logs.addReading(project.id, reading, isTurned);
      }
      await logs.updateEntry(storedReading, reading);
      return undefined;
    },
    onSaved(undoAction) {
      navigation.goBack();
      feedback.showConfirmation('Reading saved', undoAction);
    },
  });

  return (
    <ReadingSheet
      title={storedReading ? 'Edit Reading' : 'Log Reading'}
      subtitle={project.name}
      assessment={assessment}
      definition={definition}
      form={form}
      offersTurn={!storedReading && canLogTurn(project)}
      actions={
        <SubmitButton form={form}>
          {storedReading && (
            <DeleteEntryButton
              entry={storedReading}
              noun="reading"
              onDeleted={form.discardForm}
            />
          )}
        </SubmitButton>
      }
    />
  );
});

/** Edits `reading`, or logs a new one if it is absent. */
export function LogReadingScreen({
  route,
}: StaticScreenProps<{ projectId: string; reading?: Reading }>): ReactElement {
  const { projectId, reading } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(assessment) => (
        <ReadingEditor assessment={assessment} storedReading={reading} />
      )}
    </ProjectGate>
  );
}
