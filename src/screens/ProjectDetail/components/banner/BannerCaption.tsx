import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Typography } from '../../../../components/display/Typography';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { formatOverdueDays } from '../../../../domain/assessment/countdown';
import { formatAge } from '../../../../domain/format/formatDates';
import {
  formatMoisture,
  formatTemperature,
} from '../../../../domain/format/formatQuantities';
import { useAppStores } from '../../../../hooks/useAppStores';
import { formatCount } from '../../../../utils/formatCount';

interface BannerCaptionProps {
  assessment: Assessment;
  includesTemperature?: boolean;
}

/** The latest values with their age, and the number of turns. */
export const BannerCaption = observer(function BannerCaption({
  assessment,
  includesTemperature = false,
}: BannerCaptionProps): ReactElement | null {
  const { preferences, time } = useAppStores();
  const { summary, countdown } = assessment;
  const { temperature, moisture } = assessment.conditions;
  const latest = temperature ?? moisture;

  const readingSegments = [
    includesTemperature &&
      temperature &&
      formatTemperature(temperature.value, preferences.format),
    moisture &&
      formatMoisture(
        moisture.value,
        summary.latestSqueezeLevel,
        preferences.format,
      ),
    latest && formatAge(latest.takenAt, time.now),
  ];
  const turnText =
    formatOverdueDays(countdown) ??
    (summary.turnCount > 0
      ? `${formatCount(summary.turnCount, 'turn')}${countdown.kind === 'turn' ? ' so far' : ''}`
      : '');
  const captions = [
    readingSegments.filter(Boolean).join(' · '),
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
