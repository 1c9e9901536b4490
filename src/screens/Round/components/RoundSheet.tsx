import { observer } from 'mobx-react-lite';
import { type ReactElement, useLayoutEffect } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { ReadingSheet } from '../../../components/readings/ReadingSheet';
import type { Assessment } from '../../../domain/assessment/assessProject';
import { isFireTemperature } from '../../../domain/assessment/conditions';
import { defineReadingForm } from '../../../domain/log/entryForms';
import { getMaxTempC } from '../../../domain/log/probePoints';
import { canLogTurn } from '../../../domain/project/project';
import { useEntryFormContext } from '../../../hooks/forms/useEntryFormContext';
import { useSchemaForm } from '../../../hooks/forms/useSchemaForm';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatCount } from '../../../utils/formatCount';
import type { RoundStep } from '../roundStep';
import { RoundProgress } from './RoundProgress';

interface RoundSheetProps {
  assessment: Assessment;
  /** The completed steps. */
  steps: RoundStep[];
  stepCount: number;
  onStepsChange: (steps: RoundStep[]) => void;
}

/** Stays mounted for the whole round, so that the keypad never moves. */
export const RoundSheet = observer(function RoundSheet({
  assessment,
  steps,
  stepCount,
  onStepsChange,
}: RoundSheetProps): ReactElement {
  const { feedback, photos, services } = useAppStores();
  const { project } = assessment;
  const progressLabel = `${steps.length + 1} of ${stepCount}`;
  const isLastStep = steps.length + 1 === stepCount;
  const definition = defineReadingForm(useEntryFormContext(project));
  const form = useSchemaForm({
    definition,
    onSave: async (input): Promise<RoundStep> => ({
      outcome: 'saved',
      project,
      isFireRisk: isFireTemperature(getMaxTempC(input.reading)),
      undoAction: await photos.addReading(project.id, input),
    }),
    onSaved: completeStep,
  });

  const { resetForm } = form;
  useLayoutEffect(() => resetForm(), [project.id, resetForm]);
  useAnnouncement(`${project.name}, ${progressLabel}`);

  function completeStep(step: RoundStep): void {
    const completedSteps = [...steps, step];
    if (isLastStep) {
      const saved = completedSteps.filter(({ outcome }) => outcome === 'saved');
      form.discardForm();
      feedback.showConfirmation(
        `Round finished: ${formatCount(saved.length, 'reading')} saved`,
      );
    } else {
      services.haptics.playFeedback(
        step.outcome === 'saved' ? 'success' : 'selection',
      );
      onStepsChange(completedSteps);
    }
  }

  async function confirmStepChange(): Promise<boolean> {
    return !form.isSaving && form.confirmDiscard();
  }

  const { runAction: skipStep } = useAsyncAction(async () => {
    if (await confirmStepChange()) {
      completeStep({ outcome: 'skipped', project });
    }
  });

  const { runAction: undoStep } = useAsyncAction(async (step: RoundStep) => {
    if (!(await confirmStepChange())) {
      return;
    }
    if (step.outcome === 'saved') {
      await step.undoAction();
    }
    onStepsChange(steps.slice(0, -1));
  });

  return (
    <ReadingSheet
      title={project.name}
      subtitle={progressLabel}
      assessment={assessment}
      definition={definition}
      form={form}
      hasTurnOption={canLogTurn(project)}
      isTurnFirst
      actions={
        <SubmitButton
          form={form}
          label={isLastStep ? 'Save and finish' : 'Save and next'}
        >
          <ActionButton label="Skip" emphasis="tonal" onPress={skipStep} />
        </SubmitButton>
      }
    >
      <RoundProgress steps={steps} stepCount={stepCount} onUndo={undoStep} />
    </ReadingSheet>
  );
});
