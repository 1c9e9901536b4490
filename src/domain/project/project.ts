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
};

interface ProjectRecords {
  project: Entity<'project'>;
  phase?: RecordBody<'phase'>;
  harvest?: Harvest;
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
  return {
    ...project,
    phase: harvest ? 'finished' : unfinishedPhase,
    phaseChangedAt,
    plannedDays: records.phase?.plannedDays,
    finishedAt: harvest?.harvestedAt,
    harvest,
    pinned: !harvest && records.isPinned,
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
