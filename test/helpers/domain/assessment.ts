import dayjs from 'dayjs';
import { assessProject } from '../../../src/domain/assessment/assessProject';
import { addDays } from '../../../src/domain/calendar';
import { summarizeLog } from '../../../src/domain/log/logSummary';
import { composeProject } from '../../../src/domain/project/project';

const START_DATE = '2027-03-01';

export function getDayTime(day: number, hour = 12) {
  return dayjs(START_DATE).add(day, 'day').hour(hour).valueOf();
}

export function createReading(day: number, fields: object) {
  return { kind: 'reading', takenAt: getDayTime(day), ...fields };
}

export function createTurn(day: number) {
  return { kind: 'turn', turnedAt: getDayTime(day, 13) };
}

export function createCareEvent(day: number, careType: string) {
  return { kind: 'careEvent', performedAt: getDayTime(day, 14), careType };
}

export function createSymptom(
  day: number,
  symptomId: string,
  isResolved = false,
) {
  return {
    kind: 'symptom',
    observedAt: getDayTime(day, 15),
    symptomId,
    isResolved,
  };
}

/** Assesses a project on its `day`th day. `entries` must be in order. */
export function assessOnDay(
  day: number,
  {
    entries = [],
    phaseChangedAt,
    plannedDays,
    filling,
    turnIntervalDays,
    readingIntervalDays,
    ...fields
  } = {},
) {
  const project = composeProject({
    project: {
      kind: 'project',
      id: 'project-1',
      name: 'North bay',
      method: 'hot',
      isOutdoor: true,
      startedAt: START_DATE,
      ...fields,
    },
    phase: phaseChangedAt && {
      phase: 'curing',
      changedAt: phaseChangedAt,
      plannedDays,
    },
    filling,
    turnInterval: { days: turnIntervalDays },
    readingInterval: { days: readingIntervalDays },
    isPinned: false,
  });
  return assessProject(
    project,
    summarizeLog(entries, phaseChangedAt),
    addDays(START_DATE, day),
  );
}

export function listGuidanceIds({ guidance }) {
  return guidance.map((card) => card.id);
}
