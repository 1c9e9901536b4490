import type { GuidanceAction } from '../../data/guidanceText';
import { PHASE_LABELS } from '../../data/labels';
import type { Phase } from '../../types/compost';
import { getGuidanceText, type Guidance } from '../assessment/guidance';
import { UserFacingError } from '../errors';
import { getNextPhase, type Project } from '../project/project';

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
