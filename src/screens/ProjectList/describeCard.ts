import { GUIDANCE_TEXT } from '../../data/guidanceText';
import { METHOD_LABELS, PHASE_LABELS } from '../../data/labels';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  formatCountdown,
  formatOverdueDays,
} from '../../domain/assessment/countdown';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatYield } from '../../domain/harvest/formatYield';
import { getTotalInHarvestUnit } from '../../domain/harvest/projectYields';
import { formatCount } from '../../utils/formatCount';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

interface CardText {
  subtitle: string;
  /** Shown beside the status badge. */
  statusText: string;
  statusCaption?: string;
}

function findStatusReason({
  status,
  guidance: [firstGuidance],
}: Assessment): string | undefined {
  return status !== 'ok' && firstGuidance
    ? GUIDANCE_TEXT[firstGuidance.id].title
    : undefined;
}

/** The day count appears once: in `statusText` or else in `subtitle`. */
export function describeCard(
  assessment: Assessment,
  format: DisplayFormat,
): CardText {
  const { project, countdown, dayCount } = assessment;
  const subtitle = `${METHOD_LABELS[project.method].name} · ${PHASE_LABELS[project.phase]}`;
  if (project.harvest) {
    const totalYield = getTotalInHarvestUnit(assessment, project.harvest);
    return {
      subtitle,
      statusText: `${formatYield(totalYield, format)} in ${formatCount(dayCount, 'day')}`,
    };
  }

  const dayText = preventLineBreaks(`Day ${dayCount}`);
  const subtitleWithDay = `${subtitle} · ${dayText}`;
  const statusReason = findStatusReason(assessment);
  if (countdown.kind === 'dayCount' && statusReason !== undefined) {
    return { subtitle: subtitleWithDay, statusText: statusReason };
  }
  const countdownShowsDay =
    countdown.kind === 'dayCount' || countdown.kind === 'ferment';
  return {
    subtitle: countdownShowsDay ? subtitle : subtitleWithDay,
    statusText: formatCountdown(countdown),
    statusCaption: formatOverdueDays(countdown) ?? statusReason,
  };
}
