import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { InlineMessage } from '../../components/display/InlineMessage';
import { EntrySheet } from '../../components/forms/EntrySheet';
import { NoteField } from '../../components/forms/NoteField';
import { YieldFields } from '../../components/forms/YieldFields';
import { ProjectGate } from '../../components/states/ProjectGate';
import { definePartialHarvestForm } from '../../domain/harvest/harvestForm';
import type { PartialHarvest } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { useEntryForm } from '../../hooks/forms/useEntryForm';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useAppStores } from '../../hooks/useAppStores';

interface PartialHarvestEditorProps {
  project: Project;
  storedHarvest?: PartialHarvest;
}

const PartialHarvestEditor = observer(function PartialHarvestEditor({
  project,
  storedHarvest,
}: PartialHarvestEditorProps): ReactElement {
  const { logs } = useAppStores();
  const context = useEntryFormContext(project);
  const form = useEntryForm({
    definition: definePartialHarvestForm(context, storedHarvest),
    storedEntry: storedHarvest,
    addEntry: (harvest) => logs.addPartialHarvest(project.id, harvest),
    confirmationText: 'Harvest saved',
  });
  return (
    <EntrySheet
      title="Partial harvest"
      noun="harvest"
      project={project}
      form={form}
      timeField={form.getFieldProps('harvestedAt')}
      storedEntry={storedHarvest}
    >
      {!storedHarvest && (
        <InlineMessage
          status="ok"
          text="Take what is ready. It counts toward your totals, and the batch carries on."
        />
      )}
      <YieldFields
        amountField={form.getFieldProps('yieldAmount')}
        unitField={form.getFieldProps('yieldUnit')}
        format={context.format}
      />
      <NoteField {...form.getFieldProps('note')} />
    </EntrySheet>
  );
});

/** Edits `harvest`, or records a new partial harvest if it is absent. */
export function PartialHarvestScreen({
  route,
}: StaticScreenProps<{
  projectId: string;
  harvest?: PartialHarvest;
}>): ReactElement {
  const { projectId, harvest } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {({ project }) => (
        <PartialHarvestEditor project={project} storedHarvest={harvest} />
      )}
    </ProjectGate>
  );
}
