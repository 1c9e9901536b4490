import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { PHASE_LABELS } from '../../data/labels';
import { definePlannedLengthForm } from '../../domain/phases/phaseForm';
import { getNextPhase, type Project } from '../../domain/project/project';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { PlannedLengthField } from './components/PlannedLengthField';

const PlannedLengthSheet = observer(function PlannedLengthSheet({
  project,
}: {
  project: Project;
}): ReactElement {
  const { feedback, phases, preferences } = useAppStores();
  const navigation = useAppNavigation();
  const phase = getNextPhase(project.method);
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialDays] = useState(project.plannedDays);
  const form = useSchemaForm({
    definition: definePlannedLengthForm(preferences.format, initialDays),
    async onSave({ plannedDays }) {
      if (plannedDays !== initialDays) {
        await phases.changePlannedLength(project.id, plannedDays);
      }
    },
    onSaved() {
      navigation.goBack();
      feedback.showConfirmation('Planned length saved');
    },
  });
  return (
    <SheetLayout
      title={PHASE_LABELS[phase]}
      subtitle={project.name}
      footer={<SubmitButton form={form} />}
    >
      <PlannedLengthField
        phase={phase}
        {...form.getFieldProps('plannedDays')}
      />
    </SheetLayout>
  );
});

export function PlannedLengthScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {({ project }) => <PlannedLengthSheet project={project} />}
    </ProjectGate>
  );
}
