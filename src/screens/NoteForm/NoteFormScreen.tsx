import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { noteFieldSchema } from '../../domain/forms/fieldSchemas';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import type { AnnotatedRecord } from '../../stores/ProjectStore';

const noteFormSchema = z.object({ note: noteFieldSchema });

interface NoteEditorProps {
  projectName: string;
  record: AnnotatedRecord;
}

function NoteEditor({ projectName, record }: NoteEditorProps): ReactElement {
  const { feedback, projects } = useAppStores();
  const navigation = useAppNavigation();
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialNote] = useState(record.note);
  const form = useSchemaForm({
    definition: {
      schema: noteFormSchema,
      initialValues: { note: initialNote ?? '' },
    },
    async onSave({ note }) {
      if (note !== initialNote) {
        await projects.updateRecordNote(record, note);
      }
    },
    onSaved() {
      navigation.goBack();
      feedback.showConfirmation('Note saved');
    },
  });
  return (
    <SheetLayout
      title={initialNote ? 'Edit note' : 'Add a note'}
      subtitle={projectName}
      footer={<SubmitButton form={form} />}
    >
      <TextField
        label="Note"
        multiline
        autoFocus
        {...form.getFieldProps('note')}
      />
    </SheetLayout>
  );
}

/** Edits the note of `entry`, or the project's own note if it is absent. */
export function NoteFormScreen({
  route,
}: StaticScreenProps<{
  projectId: string;
  entry?: AnnotatedRecord;
}>): ReactElement {
  const { projectId, entry } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {({ project }) => (
        <NoteEditor projectName={project.name} record={entry ?? project} />
      )}
    </ProjectGate>
  );
}
