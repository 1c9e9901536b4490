import { getLocalDate } from '../../domain/calendar';
import { UserFacingError } from '../../domain/errors';
import type { HarvestInput } from '../../domain/harvest/harvestForm';
import {
  canUndoHarvest,
  HARVEST_UNDO_HOURS,
} from '../../domain/harvest/harvestUndo';
import {
  assertTransition,
  canUndoPhaseChange,
  PHASE_UNDO_HOURS,
} from '../../domain/phases/transitions';
import type { RecordBody } from '../../domain/records/recordKinds';
import type { Clock } from '../../services/Clock';
import {
  buildUpsert,
  type RecordEdit,
  type RecordWriter,
} from '../../storage/RecordWriter';
import type { Timestamp } from '../../types/compost';
import type { UndoAction } from '../FeedbackStore';
import type { ProjectStore } from '../ProjectStore';

/** Records of these kinds use the project's id. */
function buildTransitionEdit<
  Kind extends 'filling' | 'phase' | 'plannedLength' | 'harvest',
>(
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

  /** Ends the filling of a project, or corrects the time at which it ended. */
  async markProjectFull(
    projectId: string,
    filledAt: Timestamp = this.clock.getCurrentTime(),
  ): Promise<UndoAction> {
    const project = this.projects.getUnfinishedProject(projectId);
    const fullDate = getLocalDate(filledAt);
    if (
      fullDate < project.startedAt ||
      fullDate > getLocalDate(this.clock.getCurrentTime())
    ) {
      throw new UserFacingError(
        'Choose a day between the start of this batch and today.',
      );
    }
    const saveFilling = (body: RecordBody<'filling'>): Promise<void> =>
      this.writer.saveEdits([buildTransitionEdit('filling', projectId, body)]);
    await saveFilling({ isFilling: false, filledAt });
    return () =>
      saveFilling({ isFilling: project.isFilling, filledAt: project.filledAt });
  }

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

  async undoPhaseChange(projectId: string): Promise<void> {
    const project = this.projects.getUnfinishedProject(projectId);
    if (!canUndoPhaseChange(project, this.clock.getCurrentTime())) {
      throw new UserFacingError(
        `A move can only be undone for ${PHASE_UNDO_HOURS} hours.`,
      );
    }
    await this.writer.saveEdits([
      buildTransitionEdit('phase', projectId, {
        phase: 'active',
        plannedDays: undefined,
      }),
    ]);
  }

  async changePlannedLength(
    projectId: string,
    plannedDays: number | undefined,
  ): Promise<void> {
    const { phaseChangedAt } = this.projects.getUnfinishedProject(projectId);
    if (phaseChangedAt === undefined) {
      throw new UserFacingError(
        'This batch is active again, so it has no planned length.',
      );
    }
    // Rewriting the phase record would reverse an undo on another device.
    await this.writer.saveEdits([
      buildTransitionEdit('plannedLength', projectId, {
        changedAt: phaseChangedAt,
        plannedDays,
      }),
    ]);
  }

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
}
