import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { Typography } from '../../../components/display/Typography';
import { ProgressBar } from '../../../components/indicators/ProgressBar';
import { FIRE_RISK_WARNING } from '../../../data/guidanceText';
import { MIN_TOUCH_SIZE, spacingScale } from '../../../theme/metrics';
import type { RoundStep } from '../roundStep';

interface RoundProgressProps {
  /** The completed steps. */
  steps: RoundStep[];
  stepCount: number;
  onUndo: (lastStep: RoundStep) => void;
}

function LastStepCaption({ step }: { step?: RoundStep }): ReactElement {
  if (step?.outcome === 'saved' && step.isFireRisk) {
    return (
      <Typography variant="caption" color="statusProblem">
        {`Saved. ${FIRE_RISK_WARNING} ${step.project.name}`}
      </Typography>
    );
  }
  return (
    <Typography variant="caption" color="mutedText" numberOfLines={1}>
      {step
        ? `${step.outcome === 'saved' ? 'Saved' : 'Skipped'} ${step.project.name}`
        : 'Each reading is saved as you go'}
    </Typography>
  );
}

/** Confirms the last step inline, because a snackbar would cover the title. */
export function RoundProgress({
  steps,
  stepCount,
  onUndo,
}: RoundProgressProps): ReactElement {
  const lastStep = steps.at(-1);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ProgressBar
          label="Round progress"
          fraction={steps.length / stepCount}
        />
        <LastStepCaption step={lastStep} />
      </View>
      {lastStep && (
        <ActionButton
          label="Undo"
          accessibilityLabel={`Undo and go back to ${lastStep.project.name}`}
          emphasis="link"
          isCompact
          onPress={() => onUndo(lastStep)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacingScale.xs,
  },
  progress: { flex: 1, gap: spacingScale.xs },
});
