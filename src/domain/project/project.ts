import { METHOD_PROFILES } from '../../data/methodProfiles';
import type { Method, Phase, Timestamp } from '../../types/compost';
import type { Entity, RecordBody } from '../records/recordKinds';

export type Harvest = Entity<'harvest'>;

/** A project record joined with the records that are written independently. */
export type Project = Entity<'project'> & {
  phase: Phase;
  /** When curing or soil integration began. Undefined if neither has. */
  phaseChangedAt?: Timestamp;
  /** When that change was saved. `phaseChangedAt` may be backdated. */
  phaseEnteredAt?: Timestamp;
  plannedDays?: number;
  finishedAt?: Timestamp;
  harvest?: Harvest;
  pinned: boolean;
  /** True while an active bokashi or tumbler has not been marked full. */
  isFilling: boolean;
  /** When it was marked full. Undefined if it started full. */
  filledAt?: Timestamp;
  /** Overrides of the defaults. `projectSchedule.ts` applies them. */
  turnIntervalDays?: number;
  readingIntervalDays?: number;
};

/** The settings that are each stored in a record of their own. */
export type ProjectSchedule = Partial<
  Pick<Project, 'isFilling' | 'turnIntervalDays' | 'readingIntervalDays'>
>;

export type ProjectInput = RecordBody<'project'> & ProjectSchedule;

interface ProjectRecords {
  project: Entity<'project'>;
  phase?: Entity<'phase'>;
  plannedLength?: RecordBody<'plannedLength'>;
  harvest?: Harvest;
  harvestNote?: RecordBody<'harvestNote'>;
  filling?: RecordBody<'filling'>;
  turnInterval?: RecordBody<'turnInterval'>;
  readingInterval?: RecordBody<'readingInterval'>;
  isPinned: boolean;
}

/** Returns the only phase that an active project of `method` can move to. */
export function getNextPhase(method: Method): 'curing' | 'soilIntegration' {
  return method === 'bokashi' ? 'soilIntegration' : 'curing';
}

export function getPhaseChangeTime(
  phase?: RecordBody<'phase'>,
): Timestamp | undefined {
  return phase?.phase === 'active' ? undefined : phase?.changedAt;
}

function composeHarvest({
  harvest,
  harvestNote,
}: ProjectRecords): Harvest | undefined {
  if (!harvest || harvest.isUndone) {
    return undefined;
  }
  return harvestNote && harvestNote.enteredAt === harvest.enteredAt
    ? { ...harvest, note: harvestNote.note }
    : harvest;
}

function getPlannedDays({
  phase,
  plannedLength,
}: ProjectRecords): number | undefined {
  return plannedLength && plannedLength.changedAt === phase?.changedAt
    ? plannedLength.plannedDays
    : phase?.plannedDays;
}

export function composeProject(records: ProjectRecords): Project {
  const { project } = records;
  const harvest = composeHarvest(records);
  const phaseChangedAt = getPhaseChangeTime(records.phase);
  // The method selects the phase, because another device may have changed the
  // method concurrently with the phase record.
  const unfinishedPhase =
    phaseChangedAt === undefined ? 'active' : getNextPhase(project.method);
  const phase = harvest ? 'finished' : unfinishedPhase;
  const filling = METHOD_PROFILES[project.method].supportsFilling
    ? records.filling
    : undefined;
  return {
    ...project,
    phase,
    phaseChangedAt,
    phaseEnteredAt: records.phase?.updatedAt,
    plannedDays: getPlannedDays(records),
    finishedAt: harvest?.harvestedAt,
    harvest,
    pinned: !harvest && records.isPinned,
    isFilling: phase === 'active' && filling?.isFilling === true,
    filledAt: filling?.filledAt,
    turnIntervalDays: records.turnInterval?.days,
    readingIntervalDays: records.readingInterval?.days,
  };
}

export function canLogTurn({
  method,
  phase,
}: Pick<Project, 'method' | 'phase'>): boolean {
  return (
    phase === 'active' && METHOD_PROFILES[method].turnIntervalDays !== undefined
  );
}

export function canHarvestPartially({
  method,
  phase,
}: Pick<Project, 'method' | 'phase'>): boolean {
  return (
    phase === 'active' &&
    METHOD_PROFILES[method].supportsPartialHarvest === true
  );
}
