import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { AdviceCard } from '../../../components/display/AdviceCard';
import { GUIDANCE_TEXT } from '../../../data/guidanceText';
import type { Assessment } from '../../../domain/assessment/assessProject';
import { localizeTemperatures } from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { STATUS_COLORS } from '../../../theme/palettes';

export const GuidanceList = observer(function GuidanceList({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { format } = useAppStores().preferences;
  return (
    <>
      {assessment.guidance.map(({ id, severity }) => {
        const { icon, title, body } = GUIDANCE_TEXT[id];
        return (
          <AdviceCard
            key={id}
            icon={icon}
            color={STATUS_COLORS[severity].text}
            title={title}
            body={localizeTemperatures(body, format)}
          />
        );
      })}
    </>
  );
});
