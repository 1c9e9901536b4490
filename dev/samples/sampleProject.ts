import { METHOD_PROFILES } from '../../src/data/methodProfiles';
import {
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/domain/calendar';
import { getNextPhase } from '../../src/domain/project/project';
import {
  buildInsert,
  buildUpsert,
  type RecordEdit,
} from '../../src/storage/RecordWriter';
import { CARE_TYPES, type CareType } from '../../src/types/care';
import type { Method, Timestamp } from '../../src/types/compost';

const AMBIENT_C = 18;
const SAMPLE_COORDINATES = { lat: 51.45, lon: -2.59 };

export interface SampleProject {
  name: string;
  method: Method;
  ageDays: number;
  readingCount: number;
  peakC: number;
  peakDay: number;
  /** How long after the peak the pile takes to lose most of its heat. */
  coolingDays: number;
  moisturePct: number;
  volumeL?: number;
  /** The day after which the pile was no longer turned. */
  lastTurnDay?: number;
  careEventDays?: Partial<Record<CareType, number[]>>;
  phaseChangeDay?: number;
  harvest?: { day: number; yieldKg: number; rating: number };
}

function simulateTemperature(
  { method, peakC, peakDay, coolingDays }: SampleProject,
  day: number,
): number {
  const heatFraction =
    day < peakDay
      ? Math.sin((day / peakDay) * (Math.PI / 2))
      : Math.exp(-(((day - peakDay) / coolingDays) ** 2));
  const turnIntervalDays = METHOD_PROFILES[method].turnIntervalDays ?? 7;
  const turnDipFraction =
    0.04 * (1 + Math.cos((2 * Math.PI * (day - 1)) / turnIntervalDays));
  return AMBIENT_C + (peakC - AMBIENT_C) * heatFraction * (1 - turnDipFraction);
}

/** `getRandom` returns numbers from 0 to 1, and should be seeded. */
export function buildSampleEdits(
  sample: SampleProject,
  now: Timestamp,
  getRandom: () => number,
): RecordEdit[] {
  const {
    name,
    method,
    ageDays,
    readingCount,
    volumeL,
    phaseChangeDay,
    harvest,
  } = sample;
  const getTime = (day: number): Timestamp =>
    Math.round(now - 2 * HOUR_MS - (ageDays - day) * DAY_MS);
  const getNoise = (amplitude: number): number =>
    (getRandom() * 2 - 1) * amplitude;
  const isOutdoor = method !== 'bokashi';
  const lastDay = harvest?.day ?? ageDays;

  const project = buildInsert('project', {
    name,
    method,
    isOutdoor,
    volumeL,
    startedAt: getLocalDate(getTime(0)),
    ...(isOutdoor && SAMPLE_COORDINATES),
  });
  const projectId = project.id;
  const edits = [project];

  for (let index = 0; index < readingCount; index += 1) {
    const day = (lastDay * index) / Math.max(1, readingCount - 1);
    const tempC = Math.round(simulateTemperature(sample, day) + getNoise(1));
    const moisturePct = Math.round(
      sample.moisturePct - (6 * index) / readingCount + getNoise(2.5),
    );
    edits.push(
      buildInsert(
        'reading',
        { takenAt: getTime(day), tempC, moisturePct },
        projectId,
      ),
    );
  }

  const turnIntervalDays = METHOD_PROFILES[method].turnIntervalDays ?? Infinity;
  const lastTurnDay = sample.lastTurnDay ?? phaseChangeDay ?? lastDay;
  for (
    let day = turnIntervalDays;
    day <= lastTurnDay;
    day += turnIntervalDays
  ) {
    edits.push(
      buildInsert(
        'turn',
        { turnedAt: getTime(day) + 10 * MINUTE_MS },
        projectId,
      ),
    );
  }

  for (const careType of CARE_TYPES) {
    for (const day of sample.careEventDays?.[careType] ?? []) {
      edits.push(
        buildInsert(
          'careEvent',
          { careType, performedAt: getTime(day) + 15 * MINUTE_MS },
          projectId,
        ),
      );
    }
  }

  if (phaseChangeDay !== undefined) {
    const phase = {
      phase: getNextPhase(method),
      changedAt: getTime(phaseChangeDay) + HOUR_MS,
      plannedDays: 28,
    };
    edits.push(buildUpsert({ kind: 'phase', id: projectId, projectId }, phase));
  }
  if (harvest) {
    const harvestedAt = getTime(harvest.day) + HOUR_MS;
    edits.push(
      buildUpsert(
        { kind: 'harvest', id: projectId, projectId },
        {
          yieldAmount: harvest.yieldKg,
          yieldUnit: 'kg',
          rating: harvest.rating,
          harvestedAt,
          enteredAt: harvestedAt,
          isUndone: false,
        },
      ),
    );
  }
  return edits;
}
