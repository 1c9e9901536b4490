import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EntrySheet } from '../../components/forms/EntrySheet';
import { LabeledField } from '../../components/forms/LabeledField';
import { NoteField } from '../../components/forms/NoteField';
import { ProjectGate } from '../../components/states/ProjectGate';
import { getCareLabel, listCareTypes } from '../../domain/care/careEvents';
import { defineCareEventForm } from '../../domain/care/careForms';
import type { CareEvent } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { useEntryForm } from '../../hooks/forms/useEntryForm';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useAppStores } from '../../hooks/useAppStores';

interface CareEditorProps {
  project: Project;
  storedEvent?: CareEvent;
}

const CareEditor = observer(function CareEditor({
  project,
  storedEvent,
}: CareEditorProps): ReactElement {
  const { logs } = useAppStores();
  const careTypes = listCareTypes(project);
  // The stored type may belong to an earlier phase or method.
  if (storedEvent && !careTypes.includes(storedEvent.careType)) {
    careTypes.push(storedEvent.careType);
  }
  const form = useEntryForm({
    definition: defineCareEventForm(
      useEntryFormContext(project),
      storedEvent ?? { careType: careTypes[0] },
    ),
    storedEntry: storedEvent,
    addEntry: (event) => logs.addCareEvent(project.id, event),
    confirmationText: 'Saved to the log',
  });
  const typeField = form.getFieldProps('careType');

  return (
    <EntrySheet
      title={storedEvent ? 'Edit care' : 'Log care'}
      noun="entry"
      project={project}
      form={form}
      timeField={form.getFieldProps('performedAt')}
      storedEntry={storedEvent}
    >
      <LabeledField label="What did you do?" error={typeField.error}>
        <ChipGroup
          label="What did you do?"
          isStretched
          options={careTypes.map((value) => ({
            value,
            label: getCareLabel(value, project.method),
          }))}
          {...typeField}
        />
      </LabeledField>
      <NoteField {...form.getFieldProps('note')} />
    </EntrySheet>
  );
});

/** Edits `event`, or logs a new care event if it is absent. */
export function LogCareScreen({
  route,
}: StaticScreenProps<{ projectId: string; event?: CareEvent }>): ReactElement {
  const { projectId, event } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {({ project }) => <CareEditor project={project} storedEvent={event} />}
    </ProjectGate>
  );
}
