import { METHOD_PROFILES } from '../../data/methodProfiles';
import type { Method, Phase, Timestamp } from '../../types/compost';
import type { Entity, RecordBody } from '../records/recordKinds';

export type Harvest = Entity<'harvest'>;

/** A project record joined with the records that are written independently. */
export type Project = Entity<'project'> & {
  phase: Phase;
  /** When curing or soil integration began. Undefined if neither has. */
  phaseChangedAt?: Timestamp;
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
  phase?: RecordBody<'phase'>;
  harvest?: Harvest;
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

export function composeProject(records: ProjectRecords): Project {
  const { project } = records;
  const harvest = records.harvest?.isUndone ? undefined : records.harvest;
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
    plannedDays: records.phase?.plannedDays,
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
