import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Typography } from '../../../../components/display/Typography';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { formatOverdueDays } from '../../../../domain/assessment/countdown';
import type { DisplayFormat } from '../../../../domain/format/displayFormat';
import { formatAge } from '../../../../domain/format/formatDates';
import {
  formatMoisture,
  formatTemperature,
} from '../../../../domain/format/formatQuantities';
import { useAppStores } from '../../../../hooks/useAppStores';
import type { Timestamp } from '../../../../types/compost';
import { formatCount } from '../../../../utils/formatCount';

interface BannerCaptionProps {
  assessment: Assessment;
  includesTemperature?: boolean;
}

/** A moisture that was not logged with the temperature gets its own age. */
function describeLatestValues(
  { conditions, summary }: Assessment,
  includesTemperature: boolean,
  now: Timestamp,
  format: DisplayFormat,
): string {
  const { temperature, moisture } = conditions;
  const temperatureText =
    includesTemperature &&
    temperature &&
    formatTemperature(temperature.value, format);
  const temperatureAge = temperature && formatAge(temperature.takenAt, now);
  const moistureText =
    moisture &&
    formatMoisture(moisture.value, summary.latestSqueezeLevel, format);
  const moistureAge = moisture && formatAge(moisture.takenAt, now);
  const segments =
    temperatureAge && moistureAge && temperatureAge !== moistureAge
      ? [
          `${temperatureText || 'Measured'} ${temperatureAge}`,
          `${moistureText} ${moistureAge}`,
        ]
      : [temperatureText, moistureText, temperatureAge ?? moistureAge];
  return segments.filter(Boolean).join(' · ');
}

/** The latest values with their age, and the number of turns. */
export const BannerCaption = observer(function BannerCaption({
  assessment,
  includesTemperature = false,
}: BannerCaptionProps): ReactElement | null {
  const { preferences, time } = useAppStores();
  const { summary, countdown } = assessment;
  const turnText =
    formatOverdueDays(countdown) ??
    (summary.turnCount > 0
      ? `${formatCount(summary.turnCount, 'turn')}${countdown.kind === 'turn' ? ' so far' : ''}`
      : '');
  const captions = [
    describeLatestValues(
      assessment,
      includesTemperature,
      time.now,
      preferences.format,
    ),
    turnText,
  ].filter(Boolean);

  if (captions.length === 0) {
    return null;
  }
  return (
    <WrappingRow isJustified>
      {captions.map((caption) => (
        <Typography
          key={caption}
          variant="caption"
          color="mutedText"
          style={layoutStyles.shrink}
        >
          {caption}
        </Typography>
      ))}
    </WrappingRow>
  );
});
