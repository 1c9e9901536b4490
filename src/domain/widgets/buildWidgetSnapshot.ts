import { least, range } from 'd3-array';
import { STATUS_LABELS } from '../../data/labels';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetDay,
  type WidgetProject,
  type WidgetSnapshot,
} from '../../types/widgetSnapshot';
import {
  type Assessment,
  assessProject,
  compareByUrgency,
  getDisplayedTemperature,
} from '../assessment/assessProject';
import { getTargets } from '../assessment/conditions';
import { formatCountdown } from '../assessment/countdown';
import { addDays } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatDegrees } from '../format/formatQuantities';
import { compareNames } from '../project/compareByName';
import { buildProjectUrl } from '../project/projectLinks';
import { abbreviateCountdown } from './shortCountdown';
import { buildWidgetChart } from './widgetChart';

const SNAPSHOT_DAY_COUNT = 14;

/** The part of the snapshot that depends on one project only. */
export interface ProjectTimeline {
  /** One per element of `widgetProject.days`. */
  assessments: Assessment[];
  /** `isDefault` is false on every day. */
  widgetProject: WidgetProject;
}

function buildWidgetDay(
  { project, today, status, countdown }: Assessment,
  temperatureText: string | null,
): WidgetDay {
  const statusText = STATUS_LABELS[status];
  const countdownText = formatCountdown(countdown);
  return {
    date: today,
    isDefault: false,
    status,
    statusText,
    countdownText,
    ...abbreviateCountdown(countdown),
    progress:
      'totalDays' in countdown ? countdown.day / countdown.totalDays : null,
    accessibilityLabel: [
      project.name,
      temperatureText,
      statusText,
      countdownText,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

/** Assesses the project on each coming day, as if nothing more is logged. */
export function buildProjectTimeline(
  current: Assessment,
  format: DisplayFormat,
): ProjectTimeline {
  const { project, summary, today } = current;
  const assessments = range(SNAPSHOT_DAY_COUNT).map((dayIndex) =>
    assessProject(project, summary, addDays(today, dayIndex)),
  );
  const temperature = getDisplayedTemperature(current);
  const temperatureText = temperature
    ? formatDegrees(temperature.value, format)
    : null;
  return {
    assessments,
    widgetProject: {
      id: project.id,
      name: project.name,
      method: project.method,
      url: buildProjectUrl(project.id),
      temperatureText,
      chart: buildWidgetChart(
        summary.recentTemperatures,
        getTargets(project).temperatureRangeC,
      ),
      days: assessments.map((assessment) =>
        buildWidgetDay(assessment, temperatureText),
      ),
    },
  };
}

/** Returns the pinned project's id, otherwise the most urgent on that day. */
function findDefaultProjectId(
  timelines: readonly ProjectTimeline[],
  dayIndex: number,
): string | undefined {
  return least(
    timelines.flatMap(({ assessments }) => assessments[dayIndex] ?? []),
    (first, second) =>
      Number(second.project.pinned) - Number(first.project.pinned) ||
      compareByUrgency(first, second),
  )?.project.id;
}

/** `timelines` has one element per unfinished project. */
export function buildWidgetSnapshot(
  timelines: readonly ProjectTimeline[],
): WidgetSnapshot {
  const defaultProjectIds = range(SNAPSHOT_DAY_COUNT).map((dayIndex) =>
    findDefaultProjectId(timelines, dayIndex),
  );
  const projects = timelines.map(({ widgetProject }) => ({
    ...widgetProject,
    days: widgetProject.days.map((day, dayIndex) =>
      defaultProjectIds[dayIndex] === widgetProject.id
        ? { ...day, isDefault: true }
        : day,
    ),
  }));
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    projects: projects.sort((first, second) =>
      compareNames(first.name, second.name),
    ),
  };
}
