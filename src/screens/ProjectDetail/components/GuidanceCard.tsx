import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { AdviceCard } from '../../../components/display/AdviceCard';
import { CARE_LABELS } from '../../../data/care/careLabels';
import type { Assessment } from '../../../domain/assessment/assessProject';
import {
  getGuidanceText,
  getSuggestedCareType,
  type Guidance,
} from '../../../domain/assessment/guidance';
import { localizeTemperatures } from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { STATUS_COLORS } from '../../../theme/palettes';
import type { CareType, SymptomId } from '../../../types/care';
import { PhaseActionButton } from './phases/PhaseActionButton';

interface GuidanceCardProps {
  guidance: Guidance;
  assessment: Assessment;
}

export const GuidanceCard = observer(function GuidanceCard({
  guidance,
  assessment,
}: GuidanceCardProps): ReactElement {
  const { feedback, logs, preferences } = useAppStores();
  const { project } = assessment;
  const { icon, title, body, action } = getGuidanceText(guidance);
  const openSymptomId = guidance.symptomId;
  const suggestedCareType = getSuggestedCareType(guidance, assessment);

  const { runAction: logCareEvent } = useAsyncAction(
    async (careType: CareType) => {
      feedback.showConfirmation(
        'Saved to the log',
        await logs.addCareEvent(project.id, { careType }),
      );
    },
  );
  const { runAction: resolveSymptom } = useAsyncAction(
    async (symptomId: SymptomId) => {
      feedback.showConfirmation(
        'Marked as resolved',
        await logs.resolveSymptom(project.id, symptomId),
      );
    },
  );

  return (
    <AdviceCard
      icon={icon}
      color={
        suggestedCareType === 'drained'
          ? 'moistureSeries'
          : STATUS_COLORS[guidance.severity].text
      }
      title={title}
      body={localizeTemperatures(body, preferences.format)}
      trailing={
        suggestedCareType && (
          <ActionButton
            label={CARE_LABELS[suggestedCareType].label}
            emphasis="tonal"
            isCompact
            onPress={() => logCareEvent(suggestedCareType)}
          />
        )
      }
    >
      {openSymptomId && (
        <ActionButton
          label="Mark as resolved"
          accessibilityLabel={`Mark as resolved: ${title}`}
          icon="check"
          emphasis="tonal"
          isCompact
          onPress={() => resolveSymptom(openSymptomId)}
        />
      )}
      {action && (
        <PhaseActionButton
          project={project}
          action={action}
          emphasis="primary"
        />
      )}
    </AdviceCard>
  );
});
