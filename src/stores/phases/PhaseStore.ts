import { UserFacingError } from '../../domain/errors';
import type { HarvestInput } from '../../domain/harvest/harvestForm';
import {
  canUndoHarvest,
  HARVEST_UNDO_HOURS,
} from '../../domain/harvest/harvestUndo';
import { assertTransition } from '../../domain/phases/transitions';
import type { RecordBody } from '../../domain/records/recordKinds';
import type { Clock } from '../../services/Clock';
import {
  buildUpsert,
  type RecordEdit,
  type RecordWriter,
} from '../../storage/RecordWriter';
import type { UndoAction } from '../FeedbackStore';
import type { ProjectStore } from '../ProjectStore';

/** A project's phase and harvest records both use the project's id. */
function buildTransitionEdit<Kind extends 'phase' | 'harvest'>(
  kind: Kind,
  projectId: string,
  fields: Partial<RecordBody<Kind>>,
): RecordEdit {
  return buildUpsert({ kind, id: projectId, projectId }, fields);
}

/** Moves projects between phases. A harvest is the only way to finish one. */
export class PhaseStore {
  constructor(
    private readonly projects: ProjectStore,
    private readonly writer: RecordWriter,
    private readonly clock: Clock,
  ) {}

  async changePhase(
    projectId: string,
    { phase, changedAt, plannedDays }: RecordBody<'phase'>,
  ): Promise<UndoAction> {
    assertTransition(this.projects.getProject(projectId), phase);
    await this.writer.saveEdits([
      buildTransitionEdit('phase', projectId, {
        phase,
        changedAt,
        plannedDays,
      }),
    ]);
    return () => this.undoPhaseChange(projectId);
  }

  /** Finishes and unpins the project in one atomic write. */
  async harvestProject(projectId: string, input: HarvestInput): Promise<void> {
    assertTransition(this.projects.getProject(projectId), 'finished');
    await this.writer.saveEdits([
      buildTransitionEdit('harvest', projectId, {
        ...input,
        // An explicit undefined clears the note of an undone harvest.
        note: input.note,
        enteredAt: this.clock.getCurrentTime(),
        isUndone: false,
      }),
      ...this.projects.buildUnpinEdits(projectId),
    ]);
  }

  /** A harvest leaves the phase record intact, so that phase applies again. */
  async undoHarvest(projectId: string): Promise<void> {
    const { harvest } = this.projects.getProject(projectId);
    if (!harvest) {
      throw new UserFacingError('This batch has no harvest to undo.');
    }
    if (!canUndoHarvest(harvest, this.clock.getCurrentTime())) {
      throw new UserFacingError(
        `A harvest can only be undone for ${HARVEST_UNDO_HOURS} hours.`,
      );
    }
    await this.writer.saveEdits([
      buildTransitionEdit('harvest', projectId, { isUndone: true }),
    ]);
  }

  private async undoPhaseChange(projectId: string): Promise<void> {
    this.projects.getUnfinishedProject(projectId);
    await this.writer.saveEdits([
      buildTransitionEdit('phase', projectId, {
        phase: 'active',
        plannedDays: undefined,
      }),
    ]);
  }
}
