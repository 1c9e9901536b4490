import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { AdviceCard } from '../../../components/display/AdviceCard';
import { GUIDANCE_TEXT } from '../../../data/guidanceText';
import type { Assessment } from '../../../domain/assessment/assessProject';
import { localizeTemperatures } from '../../../domain/format/formatQuantities';
import { getSuggestedAction } from '../../../domain/phases/transitions';
import { useAppStores } from '../../../hooks/useAppStores';
import { STATUS_COLORS } from '../../../theme/palettes';
import { PhaseActionButton } from './phases/PhaseActionButton';

export const GuidanceList = observer(function GuidanceList({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { format } = useAppStores().preferences;
  return (
    <>
      {assessment.guidance.map((guidance) => {
        const { icon, title, body } = GUIDANCE_TEXT[guidance.id];
        const action = getSuggestedAction(guidance);
        return (
          <AdviceCard
            key={guidance.id}
            icon={icon}
            color={STATUS_COLORS[guidance.severity].text}
            title={title}
            body={localizeTemperatures(body, format)}
          >
            {action && (
              <PhaseActionButton
                project={assessment.project}
                action={action}
                emphasis="primary"
              />
            )}
          </AdviceCard>
        );
      })}
    </>
  );
});
