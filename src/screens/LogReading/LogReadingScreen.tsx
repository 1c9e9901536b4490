import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DeleteEntryButton } from '../../components/forms/DeleteEntryButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ReadingSheet } from '../../components/readings/ReadingSheet';
import { ProjectGate } from '../../components/states/ProjectGate';
import type { Assessment } from '../../domain/assessment/assessProject';
import { defineReadingForm } from '../../domain/log/entryForms';
import type { Photo, Reading } from '../../domain/log/logEntry';
import { canLogTurn } from '../../domain/project/project';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';

interface ReadingEditorProps {
  assessment: Assessment;
  storedReading?: Reading;
  storedPhoto?: Photo;
}

const ReadingEditor = observer(function ReadingEditor({
  assessment,
  storedReading,
  storedPhoto,
}: ReadingEditorProps): ReactElement {
  const { feedback, photos } = useAppStores();
  const navigation = useAppNavigation();
  const { project } = assessment;
  const definition = defineReadingForm(
    useEntryFormContext(project),
    storedReading,
    storedPhoto,
  );

  const form = useSchemaForm({
    definition,
    async onSave(input) {
      if (!storedReading) {
        return photos.addReading(project.id, input);
      }
      await photos.updateReading(storedReading, storedPhoto, input);
      return undefined;
    },
    onSaved(undoAction) {
      navigation.goBack();
      feedback.showConfirmation(
        `Reading saved for ${project.name}`,
        undoAction,
      );
    },
  });

  return (
    <ReadingSheet
      title={storedReading ? 'Edit reading' : 'Log Reading'}
      subtitle={project.name}
      assessment={assessment}
      definition={definition}
      form={form}
      hasTurnOption={!storedReading && canLogTurn(project)}
      actions={
        <SubmitButton form={form}>
          {storedReading && (
            <DeleteEntryButton
              entry={storedReading}
              noun={storedPhoto ? 'reading and its photo' : 'reading'}
              onDeleted={form.discardForm}
            />
          )}
        </SubmitButton>
      }
    />
  );
});

/** Edits `reading` and its `photo`, or logs a new one if it is absent. */
export function LogReadingScreen({
  route,
}: StaticScreenProps<{
  projectId: string;
  reading?: Reading;
  photo?: Photo;
}>): ReactElement {
  const { projectId, reading, photo } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(assessment) => (
        <ReadingEditor
          assessment={assessment}
          storedReading={reading}
          storedPhoto={photo}
        />
      )}
    </ProjectGate>
  );
}
