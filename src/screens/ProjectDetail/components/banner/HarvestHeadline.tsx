import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Typography } from '../../../../components/display/Typography';
import { YieldValue } from '../../../../components/display/YieldValue';
import { StarRating } from '../../../../components/indicators/StarRating';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { FinishedProjectProps } from '../../../../components/states/HarvestGate';
import { formatCountdown } from '../../../../domain/assessment/countdown';
import { getLocalDate } from '../../../../domain/calendar';
import { formatCalendarDate } from '../../../../domain/format/formatDates';
import { getTotalInHarvestUnit } from '../../../../domain/harvest/projectYields';
import { useAppStores } from '../../../../hooks/useAppStores';

export const HarvestHeadline = observer(function HarvestHeadline({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { countdown, today } = assessment;
  return (
    <>
      <WrappingRow isJustified>
        <YieldValue
          amount={getTotalInHarvestUnit(assessment, harvest)}
          format={format}
        />
        <StarRating rating={harvest.rating} />
      </WrappingRow>
      <WrappingRow isJustified>
        <Typography variant="caption" color="mutedText">
          {formatCountdown(countdown)}
        </Typography>
        <Typography variant="caption" color="mutedText">
          {formatCalendarDate(getLocalDate(harvest.harvestedAt), today, format)}
        </Typography>
      </WrappingRow>
    </>
  );
});
