import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { EntrySheet } from '../../components/forms/EntrySheet';
import { NoteField } from '../../components/forms/NoteField';
import { ProjectGate } from '../../components/states/ProjectGate';
import { defineSymptomForm } from '../../domain/care/careForms';
import { describeEntry } from '../../domain/log/describeEntry';
import type { SymptomEntry } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { useEntryForm } from '../../hooks/forms/useEntryForm';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';

interface SymptomEditorProps {
  project: Project;
  entry: SymptomEntry;
}

const SymptomEditor = observer(function SymptomEditor({
  project,
  entry,
}: SymptomEditorProps): ReactElement {
  const context = useEntryFormContext(project);
  const form = useEntryForm({
    definition: defineSymptomForm(context, entry),
    storedEntry: entry,
    confirmationText: 'Saved to the log',
  });
  return (
    <EntrySheet
      title={describeEntry(entry, context.format).title}
      noun="entry"
      project={project}
      form={form}
      timeField={form.getFieldProps('observedAt')}
      storedEntry={entry}
    >
      <NoteField {...form.getFieldProps('note')} />
    </EntrySheet>
  );
});

/** Edits or deletes the observation or the resolution of a symptom. */
export function EditSymptomScreen({
  route,
}: StaticScreenProps<{ entry: SymptomEntry }>): ReactElement {
  const { entry } = route.params;
  return (
    <ProjectGate projectId={entry.projectId}>
      {({ project }) => <SymptomEditor project={project} entry={entry} />}
    </ProjectGate>
  );
}
