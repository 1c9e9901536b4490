import { listCareTypes } from '../domain/care/careEvents';
import { UserFacingError } from '../domain/errors';
import type { LogEntry } from '../domain/log/logEntry';
import {
  findPhotoReading,
  isPhotoOnlyReading,
} from '../domain/photos/photoEntries';
import { canHarvestPartially, canLogTurn } from '../domain/project/project';
import type { LogKind, RecordBody } from '../domain/records/recordKinds';
import type { Clock } from '../services/Clock';
import type { RecordRepository } from '../storage/RecordRepository';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
  type RecordEdit,
  type RecordWriter,
} from '../storage/RecordWriter';
import type { CareType, SymptomId } from '../types/care';
import type { UndoAction } from './FeedbackStore';
import { ProjectLog } from './ProjectLog';
import type { ProjectStore } from './ProjectStore';

/** Reads and changes the log entries of projects. */
export class LogStore {
  private readonly logsByProjectId = new Map<string, ProjectLog>();

  constructor(
    private readonly projects: ProjectStore,
    private readonly repository: RecordRepository,
    private readonly writer: RecordWriter,
    private readonly clock: Clock,
  ) {}

  getLog(projectId: string): ProjectLog {
    let log = this.logsByProjectId.get(projectId);
    if (!log) {
      log = new ProjectLog(projectId, this.repository);
      this.logsByProjectId.set(projectId, log);
    }
    return log;
  }

  /** With `isTurned`, also logs a turn at the time of the reading. */
  async addReading(
    projectId: string,
    reading: RecordBody<'reading'>,
    isTurned = false,
  ): Promise<UndoAction> {
    return this.insertEntries(
      projectId,
      this.buildReadingInserts(projectId, reading, isTurned),
    );
  }

  async addTurn(
    projectId: string,
    turn: RecordBody<'turn'> = { turnedAt: this.clock.getCurrentTime() },
  ): Promise<UndoAction> {
    return this.insertEntries(projectId, [
      this.buildTurnInsert(projectId, turn),
    ]);
  }

  /** `performedAt` defaults to the current time. */
  async addCareEvent(
    projectId: string,
    event: Partial<RecordBody<'careEvent'>> & { careType: CareType },
  ): Promise<UndoAction> {
    const project = this.projects.getUnfinishedProject(projectId);
    if (!listCareTypes(project).includes(event.careType)) {
      throw new UserFacingError('That doesn’t apply to this batch.');
    }
    const performedAt = event.performedAt ?? this.clock.getCurrentTime();
    return this.insertEntries(projectId, [
      buildInsert('careEvent', { ...event, performedAt }, projectId),
    ]);
  }

  async addSymptom(
    projectId: string,
    symptomId: SymptomId,
  ): Promise<UndoAction> {
    const observedAt = this.clock.getCurrentTime();
    return this.insertEntries(projectId, [
      buildInsert(
        'symptom',
        { symptomId, observedAt, isResolved: false },
        projectId,
      ),
    ]);
  }

  async resolveSymptom(
    projectId: string,
    symptomId: SymptomId,
  ): Promise<UndoAction> {
    const observation = this.projects
      .findAssessment(projectId)
      ?.summary.openSymptoms.find((symptom) => symptom.symptomId === symptomId);
    // Follows the observation even if another device's clock is ahead.
    const observedAt = Math.max(
      this.clock.getCurrentTime(),
      (observation?.observedAt ?? 0) + 1,
    );
    return this.insertEntries(projectId, [
      buildInsert(
        'symptom',
        { symptomId, observedAt, isResolved: true },
        projectId,
      ),
    ]);
  }

  async addPartialHarvest(
    projectId: string,
    harvest: RecordBody<'partialHarvest'>,
  ): Promise<UndoAction> {
    if (!canHarvestPartially(this.projects.getProject(projectId))) {
      throw new UserFacingError(
        'Only an active worm bin or cold pile can be harvested in part.',
      );
    }
    return this.insertEntries(projectId, [
      buildInsert('partialHarvest', harvest, projectId),
    ]);
  }

  /** Stores `inserts` atomically. The returned action deletes them again. */
  async insertEntries(
    projectId: string,
    inserts: RecordEdit[],
  ): Promise<UndoAction> {
    this.projects.assertProjectUnfinished(projectId);
    await this.writer.saveEdits(inserts);
    return () => this.writer.saveEdits(inserts.map(buildDeletion));
  }

  /** Stores `relatedEdits` in the same atomic write. */
  async updateEntry<Kind extends LogKind>(
    entry: { kind: Kind; id: string; projectId: string },
    fields: Partial<RecordBody<Kind>>,
    relatedEdits: RecordEdit[] = [],
  ): Promise<void> {
    this.projects.assertProjectUnfinished(entry.projectId);
    await this.writer.saveEdits([buildUpsert(entry, fields), ...relatedEdits]);
  }

  async deleteEntry(entry: LogEntry): Promise<void> {
    this.projects.assertProjectUnfinished(entry.projectId);
    await this.writer.saveEdits([
      buildDeletion(entry),
      ...(await this.buildDependentDeletions(entry)),
    ]);
  }

  buildReadingInserts(
    projectId: string,
    reading: RecordBody<'reading'>,
    isTurned: boolean,
  ): RecordEdit[] {
    const inserts = [buildInsert('reading', reading, projectId)];
    if (isTurned) {
      inserts.push(
        this.buildTurnInsert(projectId, { turnedAt: reading.takenAt }),
      );
    }
    return inserts;
  }

  /**
   * A photo is deleted with its reading, and a reading with the photo that was
   * its only content. Any other reading keeps its `photoId`, because writing it
   * could overwrite an edit from another device.
   */
  private async buildDependentDeletions(
    entry: LogEntry,
  ): Promise<RecordEdit[]> {
    const { projectId } = entry;
    if (entry.kind === 'reading' && entry.photoId !== undefined) {
      return [buildDeletion({ kind: 'photo', id: entry.photoId, projectId })];
    }
    if (entry.kind === 'photo') {
      const reading = findPhotoReading(
        await this.repository.loadLog(projectId),
        entry,
      );
      return reading && isPhotoOnlyReading(reading)
        ? [buildDeletion(reading)]
        : [];
    }
    return [];
  }

  private buildTurnInsert(
    projectId: string,
    turn: RecordBody<'turn'>,
  ): RecordEdit {
    if (!canLogTurn(this.projects.getProject(projectId))) {
      throw new UserFacingError('This batch doesn’t get turned.');
    }
    return buildInsert('turn', turn, projectId);
  }
}
