import { computed, type IComputedValue, makeObservable } from 'mobx';
import {
  type Assessment,
  assessProject,
  compareByUrgency,
} from '../domain/assessment/assessProject';
import { UserFacingError } from '../domain/errors';
import {
  composeProject,
  type Project,
  type ProjectInput,
  type ProjectSchedule,
} from '../domain/project/project';
import { projectBodySchema } from '../domain/records/projectSchemas';
import type { Entity, LogKind } from '../domain/records/recordKinds';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
  type RecordEdit,
  type RecordWriter,
} from '../storage/RecordWriter';
import type { CatalogStore } from './CatalogStore';
import type { PreferencesStore } from './PreferencesStore';
import type { TimeStore } from './TimeStore';

/** A project, or one of its records that has a note. */
export type AnnotatedRecord = Entity<
  'project' | 'harvest' | Exclude<LogKind, 'photo'>
>;

const PROJECT_FIELDS_SCHEMA = projectBodySchema.partial();

/** Returns an edit for each record whose value differs from `current`. */
function buildScheduleEdits(
  current: ProjectSchedule & { id: string },
  { isFilling = false, turnIntervalDays, readingIntervalDays }: ProjectSchedule,
): RecordEdit[] {
  const target = { id: current.id, projectId: current.id };
  const edits: RecordEdit[] = [];
  if (isFilling !== current.isFilling) {
    edits.push(
      buildUpsert(
        { kind: 'filling', ...target },
        { isFilling, filledAt: undefined },
      ),
    );
  }
  if (turnIntervalDays !== current.turnIntervalDays) {
    edits.push(
      buildUpsert(
        { kind: 'turnInterval', ...target },
        { days: turnIntervalDays },
      ),
    );
  }
  if (readingIntervalDays !== current.readingIntervalDays) {
    edits.push(
      buildUpsert(
        { kind: 'readingInterval', ...target },
        { days: readingIntervalDays },
      ),
    );
  }
  return edits;
}

export class ProjectStore {
  /** One computed value per project, so that a save reassesses only that one. */
  private readonly assessmentsById = new Map<
    string,
    IComputedValue<Assessment | undefined>
  >();

  constructor(
    private readonly catalog: CatalogStore,
    private readonly preferences: PreferencesStore,
    private readonly time: TimeStore,
    private readonly writer: RecordWriter,
  ) {
    makeObservable(this, {
      assessments: computed({ keepAlive: true }),
    });
  }

  /** Every project, most urgent first. */
  get assessments(): Assessment[] {
    return this.catalog
      .listIds('project')
      .flatMap((projectId) => this.findAssessment(projectId) ?? [])
      .sort(compareByUrgency);
  }

  findAssessment(projectId: string): Assessment | undefined {
    let assessment = this.assessmentsById.get(projectId);
    if (!assessment) {
      const isPinned = computed(() => this.pinnedProjectId === projectId);
      assessment = computed(() =>
        this.computeAssessment(projectId, isPinned.get()),
      );
      this.assessmentsById.set(projectId, assessment);
    }
    return assessment.get();
  }

  /** Throws a `UserFacingError` if the project is deleted. */
  getProject(projectId: string): Project {
    const project = this.findAssessment(projectId)?.project;
    if (!project) {
      throw new UserFacingError('This batch has been deleted.');
    }
    return project;
  }

  /** Throws a `UserFacingError` if the project is deleted or finished. */
  assertProjectUnfinished(projectId: string): void {
    if (this.getProject(projectId).phase === 'finished') {
      throw new UserFacingError(
        'This batch is finished, so only its notes can be changed.',
      );
    }
  }

  getUnfinishedProject(projectId: string): Project {
    this.assertProjectUnfinished(projectId);
    return this.getProject(projectId);
  }

  /** Returns the new project's id. */
  async createProject(input: ProjectInput): Promise<string> {
    const { isFilling, turnIntervalDays, readingIntervalDays, ...body } = input;
    const edit = buildInsert('project', body);
    await this.writer.saveEdits([
      edit,
      ...buildScheduleEdits(
        { id: edit.id, isFilling: false },
        { isFilling, turnIntervalDays, readingIntervalDays },
      ),
    ]);
    return edit.id;
  }

  async updateProject(
    projectId: string,
    fields: Partial<ProjectInput>,
  ): Promise<void> {
    const project = this.getUnfinishedProject(projectId);
    const changesMethod =
      fields.method !== undefined && fields.method !== project.method;
    if (changesMethod && project.phase !== 'active') {
      throw new UserFacingError(
        'The method can only change while a batch is active.',
      );
    }
    // Parsing drops the fields that belong to other records.
    const bodyFields = PROJECT_FIELDS_SCHEMA.parse(fields);
    await this.writer.saveEdits([
      ...(Object.keys(bodyFields).length > 0
        ? [buildUpsert(project, bodyFields)]
        : []),
      ...buildScheduleEdits(project, { ...project, ...fields }),
    ]);
  }

  /** Unlike other fields, notes can change after the project is finished. */
  updateRecordNote(
    record: AnnotatedRecord,
    note: string | undefined,
  ): Promise<void> {
    // Rewriting a harvest record would reverse an undo on another device.
    const edit =
      record.kind === 'harvest'
        ? buildUpsert(
            { kind: 'harvestNote', id: record.id, projectId: record.id },
            { enteredAt: record.enteredAt, note },
          )
        : buildUpsert(record, { note });
    return this.writer.saveEdits([edit]);
  }

  deleteProject(projectId: string): Promise<void> {
    return this.writer.saveEdits([
      buildDeletion({ kind: 'project', id: projectId }),
    ]);
  }

  /**
   * May refer to a finished or deleted project, which then counts as unpinned.
   * Clearing the setting instead would overwrite a pin from another device.
   */
  private get pinnedProjectId(): string | null {
    return this.preferences.settings.pinnedProjectId;
  }

  private computeAssessment(
    projectId: string,
    isPinned: boolean,
  ): Assessment | undefined {
    const record = this.catalog.findEntity('project', projectId);
    if (!record) {
      return undefined;
    }
    const project = composeProject({
      project: record,
      phase: this.catalog.findEntity('phase', projectId),
      plannedLength: this.catalog.findEntity('plannedLength', projectId),
      harvest: this.catalog.findEntity('harvest', projectId),
      harvestNote: this.catalog.findEntity('harvestNote', projectId),
      filling: this.catalog.findEntity('filling', projectId),
      turnInterval: this.catalog.findEntity('turnInterval', projectId),
      readingInterval: this.catalog.findEntity('readingInterval', projectId),
      isPinned,
    });
    return assessProject(
      project,
      this.catalog.getSummary(projectId),
      this.time.today,
    );
  }
}
