import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { AdviceCard } from '../../components/display/AdviceCard';
import { EntryTimeChip } from '../../components/forms/EntryTimeChip';
import { LabeledField } from '../../components/forms/LabeledField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { YieldFields } from '../../components/forms/YieldFields';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { ProjectGate } from '../../components/states/ProjectGate';
import { METHOD_LABELS } from '../../data/labels';
import type { Assessment } from '../../domain/assessment/assessProject';
import { defineHarvestForm } from '../../domain/harvest/harvestForm';
import { HARVEST_UNDO_HOURS } from '../../domain/harvest/harvestUndo';
import { canHarvestPartially } from '../../domain/project/project';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { RatingPicker } from './components/RatingPicker';

const HarvestForm = observer(function HarvestForm({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { feedback, phases, preferences, services } = useAppStores();
  const navigation = useAppNavigation();
  const { format } = preferences;
  const { project } = assessment;
  const form = useSchemaForm({
    definition: defineHarvestForm(useEntryFormContext(project), assessment),
    onSave: (input) => phases.harvestProject(project.id, input),
    onSaved() {
      // An earlier message's Undo must not change the finished project.
      feedback.dismissMessage();
      services.haptics.playFeedback('success');
      navigation.replace('HarvestCelebration', { projectId: project.id });
    },
  });
  const timeField = form.getFieldProps('harvestedAt');

  return (
    <ScreenLayout
      header={<ScreenHeader isModal title="Harvest" />}
      footer={<SubmitButton form={form} showsErrorHint label="Finish batch" />}
    >
      <ScrollContent>
        <AdviceCard
          icon={METHOD_LABELS[project.method].icon}
          color={project.method}
          title={project.name}
          body={`Harvesting finishes this batch and closes its log. You can undo it for ${HARVEST_UNDO_HOURS} hours.`}
        >
          {canHarvestPartially(project) && (
            <ActionButton
              label="Take only some and keep it going"
              emphasis="tonal"
              isCompact
              onPress={() =>
                navigation.replace('PartialHarvest', { projectId: project.id })
              }
            />
          )}
        </AdviceCard>
        <YieldFields
          amountField={form.getFieldProps('yieldAmount')}
          unitField={form.getFieldProps('yieldUnit')}
          format={format}
        />
        <RatingPicker {...form.getFieldProps('rating')} />
        <TextField
          label="Note"
          placeholder="What worked, and what to change next time"
          multiline
          {...form.getFieldProps('note')}
        />
        <LabeledField label="Harvested" error={timeField.error}>
          <WrappingRow>
            <EntryTimeChip earliestDate={project.startedAt} {...timeField} />
          </WrappingRow>
        </LabeledField>
      </ScrollContent>
    </ScreenLayout>
  );
});

export function HarvestScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(assessment) => <HarvestForm assessment={assessment} />}
    </ProjectGate>
  );
}
