import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { IconTile } from '../../components/display/IconTile';
import { InlineMessage } from '../../components/display/InlineMessage';
import { Typography } from '../../components/display/Typography';
import { EntryTimeChip } from '../../components/forms/EntryTimeChip';
import { FieldError } from '../../components/forms/FieldError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { PHASE_LABELS } from '../../data/labels';
import { PHASE_TEXT } from '../../data/phaseText';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  definePhaseForm,
  describeEarlyChange,
} from '../../domain/phases/phaseForm';
import { PHASE_UNDO_HOURS } from '../../domain/phases/transitions';
import { getNextPhase } from '../../domain/project/project';
import { useEntryFormContext } from '../../hooks/forms/useEntryFormContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { PlannedLengthField } from './components/PlannedLengthField';

const PhaseSheet = observer(function PhaseSheet({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { feedback, phases } = useAppStores();
  const navigation = useAppNavigation();
  const { project, countdown } = assessment;
  const phase = getNextPhase(project.method);
  const phaseLabel = PHASE_LABELS[phase];
  const text = PHASE_TEXT[phase];
  const warning = describeEarlyChange(countdown);

  const form = useSchemaForm({
    definition: definePhaseForm(useEntryFormContext(project)),
    onSave: (input) => phases.changePhase(project.id, { ...input, phase }),
    onSaved(undoAction) {
      navigation.goBack();
      feedback.showConfirmation(`Moved to ${phaseLabel}`, undoAction);
    },
  });
  const timeField = form.getFieldProps('changedAt');

  return (
    <SheetLayout
      title={`Move to ${phaseLabel}`}
      subtitle={project.name}
      headerAction={
        <EntryTimeChip earliestDate={project.startedAt} {...timeField} />
      }
      footer={
        <SubmitButton
          form={form}
          label={warning ? 'Move it anyway' : `Start ${phaseLabel}`}
        />
      }
    >
      <FieldError error={timeField.error} />
      {warning !== undefined && (
        <InlineMessage status="attention" text={warning} />
      )}
      <View>
        {text.effects.map(({ icon, title, detail }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} color={project.method} />}
            title={title}
            detail={detail}
          />
        ))}
      </View>
      <PlannedLengthField
        phase={phase}
        {...form.getFieldProps('plannedDays')}
      />
      <Typography variant="caption" color="mutedText">
        {`You can undo this move for ${PHASE_UNDO_HOURS} hours.`}
      </Typography>
    </SheetLayout>
  );
});

/** Confirms the move to curing, or to soil integration for bokashi. */
export function ChangePhaseScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(assessment) => <PhaseSheet assessment={assessment} />}
    </ProjectGate>
  );
}
