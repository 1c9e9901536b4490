import type { GuidanceAction } from '../../data/guidanceText';
import { PHASE_LABELS } from '../../data/labels';
import type { Phase, Timestamp } from '../../types/compost';
import { getGuidanceText, type Guidance } from '../assessment/guidance';
import { HOUR_MS } from '../calendar';
import { UserFacingError } from '../errors';
import { getNextPhase, type Project } from '../project/project';

export const PHASE_UNDO_HOURS = 24;

type PhaseState = Pick<Project, 'method' | 'phase'>;

export function canEnterPhase(
  { method, phase }: PhaseState,
  targetPhase: Phase,
): boolean {
  return targetPhase === 'finished'
    ? phase !== 'finished'
    : phase === 'active' && targetPhase === getNextPhase(method);
}

/** Throws a `UserFacingError` unless `project` can enter `targetPhase`. */
export function assertTransition(
  project: PhaseState,
  targetPhase: Phase,
): void {
  if (project.phase === targetPhase) {
    throw new UserFacingError(
      `This batch has already moved to ${PHASE_LABELS[targetPhase]}.`,
    );
  }
  if (!canEnterPhase(project, targetPhase)) {
    throw new UserFacingError(
      `This batch can’t move from ${PHASE_LABELS[project.phase]} to ${PHASE_LABELS[targetPhase]}.`,
    );
  }
}

export function isInIntermediatePhase({ method, phase }: PhaseState): boolean {
  return phase === getNextPhase(method);
}

export function canUndoPhaseChange(project: Project, now: Timestamp): boolean {
  return (
    isInIntermediatePhase(project) &&
    project.phaseEnteredAt !== undefined &&
    now <= project.phaseEnteredAt + PHASE_UNDO_HOURS * HOUR_MS
  );
}

export function listPhaseActions(project: PhaseState): GuidanceAction[] {
  const actions: GuidanceAction[] = [];
  if (canEnterPhase(project, getNextPhase(project.method))) {
    actions.push('changePhase');
  }
  if (canEnterPhase(project, 'finished')) {
    actions.push('harvest');
  }
  return actions;
}

/** Returns the transition that `guidance` recommends, if any. */
export function getSuggestedAction(
  guidance: Guidance,
): GuidanceAction | undefined {
  return getGuidanceText(guidance).action;
}
