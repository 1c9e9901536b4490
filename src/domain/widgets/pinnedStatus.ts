import { scaleLinear } from 'd3-scale';
import { STATUS_LABELS } from '../../data/labels';
import type { LocalDate, ValueRange } from '../../types/compost';
import type { LocalNotification } from '../../types/notification';
import type {
  LiveActivityGauge,
  LiveActivityState,
} from '../../types/widgetSnapshot';
import { clampValue } from '../../utils/clampValue';
import {
  type Assessment,
  assessProject,
  getDisplayedTemperature,
} from '../assessment/assessProject';
import { getTargets } from '../assessment/conditions';
import { formatCountdown } from '../assessment/countdown';
import {
  addDays,
  countElapsedDays,
  getLocalDate,
  getStartOfDay,
} from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatCalendarDate, formatClockTime } from '../format/formatDates';
import { formatDegrees, formatTemperature } from '../format/formatQuantities';
import { buildProjectUrl } from '../project/projectLinks';
import { abbreviateCountdown } from './shortCountdown';

export const PINNED_NOTIFICATION_ID = 'pinned';

const GAUGE_TARGET_RANGE = { lower: 0.4, upper: 0.6 };

/** The pinned project in each form in which a system can show it. */
export interface PinnedStatus {
  liveActivityState: LiveActivityState;
  /** Counts days, so it is correct until the next midnight. */
  countdownNotification: LocalNotification;
  /** Names dates, so it does not expire. Its `fireAt` is the next midnight. */
  datedNotification: LocalNotification;
}

function joinSegments(...textSegments: (string | null)[]): string {
  return textSegments.filter(Boolean).join(' · ');
}

function describeLastReading(
  { summary, today }: Assessment,
  format: DisplayFormat,
): string {
  if (summary.lastReadingAt === undefined) {
    return 'no reading yet';
  }
  const ageDays = countElapsedDays(getLocalDate(summary.lastReadingAt), today);
  if (ageDays === 0) {
    return `logged ${formatClockTime(summary.lastReadingAt, format)}`;
  }
  return ageDays === 1 ? 'logged yesterday' : `logged ${ageDays} days ago`;
}

/** Returns "Turn in 2 days · logged 7:40". */
function describeWithCountdown(
  assessment: Assessment,
  format: DisplayFormat,
): string {
  return joinSegments(
    formatCountdown(assessment.countdown),
    describeLastReading(assessment, format),
  );
}

function describeCountdownDate(
  { project, countdown }: Assessment,
  formatLocalDate: (date: LocalDate) => string,
): string {
  switch (countdown.kind) {
    case 'turn': {
      const label = countdown.isOptional ? 'Optional turn' : 'Turn due';
      return `${label} ${formatLocalDate(countdown.dueDate)}`;
    }
    case 'turnSuspended':
    case 'filling':
      return formatCountdown(countdown);
    case 'ferment':
      return `Ferment ends ${formatLocalDate(countdown.dueDate)}`;
    case 'phaseEnd':
      return `Ready ${formatLocalDate(countdown.dueDate)}`;
    default:
      return `Started ${formatLocalDate(project.startedAt)}`;
  }
}

/** Returns "Turn due 17 May · logged 15 May". */
function describeWithDates(
  assessment: Assessment,
  format: DisplayFormat,
): string {
  const { summary, today } = assessment;
  const formatLocalDate = (date: LocalDate): string =>
    formatCalendarDate(date, today, format);
  const readingText =
    summary.lastReadingAt === undefined
      ? 'no reading yet'
      : `logged ${formatLocalDate(getLocalDate(summary.lastReadingAt))}`;
  return joinSegments(
    describeCountdownDate(assessment, formatLocalDate),
    readingText,
  );
}

function buildGauge(
  tempC: number,
  { min, max }: ValueRange,
  format: DisplayFormat,
): LiveActivityGauge {
  const getPosition = scaleLinear(
    [min, max],
    [GAUGE_TARGET_RANGE.lower, GAUGE_TARGET_RANGE.upper],
  );
  return {
    position: clampValue(getPosition(tempC), 0, 1),
    targetRange: GAUGE_TARGET_RANGE,
    lowerText: formatDegrees(min, format),
    upperText: formatDegrees(max, format),
  };
}

function buildLiveActivityState(
  assessment: Assessment,
  format: DisplayFormat,
): LiveActivityState {
  const { project, summary, status, countdown, today } = assessment;
  const tomorrow = addDays(today, 1);
  const temperature = getDisplayedTemperature(assessment);
  const { temperatureRangeC } = getTargets(project);
  return {
    name: project.name,
    method: project.method,
    url: buildProjectUrl(project.id),
    status,
    statusText: STATUS_LABELS[status],
    temperatureText: temperature
      ? formatTemperature(temperature.value, format)
      : null,
    compactText: temperature
      ? formatDegrees(temperature.value, format)
      : abbreviateCountdown(countdown).shortCountdownValue,
    detailText: describeWithCountdown(assessment, format),
    staleAtMs: getStartOfDay(tomorrow),
    staleDetailText: describeWithCountdown(
      assessProject(project, summary, tomorrow),
      format,
    ),
    gauge:
      temperature && temperatureRangeC
        ? buildGauge(temperature.value, temperatureRangeC, format)
        : null,
  };
}

export function buildPinnedStatus(
  assessment: Assessment,
  format: DisplayFormat,
): PinnedStatus {
  const state = buildLiveActivityState(assessment, format);
  const countdownNotification: LocalNotification = {
    id: PINNED_NOTIFICATION_ID,
    kind: 'pinned',
    title: joinSegments(state.temperatureText, state.statusText, state.name),
    body: state.detailText,
    fireAt: getStartOfDay(assessment.today),
    projectId: assessment.project.id,
  };
  // Only `ok` expires: it becomes `attention` once the project is stale.
  const persistentStatusText = state.status === 'ok' ? null : state.statusText;
  return {
    liveActivityState: state,
    countdownNotification,
    datedNotification: {
      ...countdownNotification,
      title: joinSegments(
        state.temperatureText,
        persistentStatusText,
        state.name,
      ),
      body: describeWithDates(assessment, format),
      fireAt: state.staleAtMs,
    },
  };
}
