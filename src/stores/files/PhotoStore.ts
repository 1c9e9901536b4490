import { UserFacingError } from '../../domain/errors';
import type { ReadingInput } from '../../domain/log/entryForms';
import type { Photo, Reading } from '../../domain/log/logEntry';
import { pickReadingChanges } from '../../domain/log/pickReadingChanges';
import {
  MAX_PHOTO_BYTE_COUNT,
  type PhotoDraft,
} from '../../domain/photos/photoEntries';
import type {
  PhotoSelection,
  PhotoSource,
} from '../../services/files/PhotoPicker';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
  type RecordEdit,
} from '../../storage/RecordWriter';
import type { Timestamp } from '../../types/compost';
import type { CoreStores } from '../createCoreStores';
import type { UndoAction } from '../FeedbackStore';
import type { PhotoDirectory } from './PhotoDirectory';
import type { TemporaryFiles } from './TemporaryFiles';

/** Selects and saves photos, alone or as part of a reading. */
export class PhotoStore {
  constructor(
    private readonly core: CoreStores,
    private readonly directory: PhotoDirectory,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /** The caller passes the draft to `discardDraft`, whether saved or not. */
  async selectPhoto(source: PhotoSource): Promise<PhotoSelection> {
    const { fileStore, photoPicker } = this.core.services;
    const selection = await photoPicker.selectPhoto(source);
    if (selection.status !== 'selected') {
      return selection;
    }
    const { draft } = selection;
    try {
      if (draft.byteCount > MAX_PHOTO_BYTE_COUNT) {
        throw new UserFacingError(
          'That picture is larger than 10 MB. Choose a smaller one.',
        );
      }
      // The picker's own directory is not cleaned at launch.
      const path = await this.temporaryFiles.allocatePath(draft.fileExtension);
      await fileStore.moveFile(draft.path, path);
      return { status: 'selected', draft: { ...draft, path } };
    } catch (error) {
      await this.discardDraft(draft);
      throw error;
    }
  }

  discardDraft(draft: PhotoDraft): Promise<void> {
    return this.temporaryFiles.discardPath(draft.path);
  }

  addPhoto(
    projectId: string,
    draft: PhotoDraft,
    takenAt = this.core.services.clock.getCurrentTime(),
  ): Promise<UndoAction> {
    return this.saveDraft(projectId, draft, takenAt, (photoInsert) =>
      this.core.logs.insertEntries(projectId, [photoInsert]),
    );
  }

  /** Stores a new reading and its photo, if it has one, atomically. */
  addReading(
    projectId: string,
    { reading, photo, isTurned }: ReadingInput,
  ): Promise<UndoAction> {
    const { logs } = this.core;
    if (photo?.kind !== 'draft') {
      return logs.addReading(projectId, reading, isTurned);
    }
    return this.saveDraft(projectId, photo, reading.takenAt, (photoInsert) =>
      logs.insertEntries(projectId, [
        photoInsert,
        ...logs.buildReadingInserts(
          projectId,
          { ...reading, photoId: photoInsert.id },
          isTurned,
        ),
      ]),
    );
  }

  /** Changes a reading, and keeps, replaces or deletes `storedPhoto` with it. */
  updateReading(
    storedReading: Reading,
    storedPhoto: Photo | undefined,
    { reading, photo }: ReadingInput,
  ): Promise<void> {
    const { logs } = this.core;
    const { takenAt } = reading;
    const changes = pickReadingChanges(reading, storedReading);
    const photoEdits: RecordEdit[] = [];
    if (storedPhoto && photo?.kind !== 'photo') {
      photoEdits.push(buildDeletion(storedPhoto));
    } else if (storedPhoto && storedPhoto.takenAt !== takenAt) {
      photoEdits.push(buildUpsert(storedPhoto, { takenAt }));
    }
    if (photo?.kind !== 'draft') {
      return logs.updateEntry(storedReading, changes, photoEdits);
    }
    return this.saveDraft(
      storedReading.projectId,
      photo,
      takenAt,
      (photoInsert) =>
        logs.updateEntry(
          storedReading,
          { ...changes, photoId: photoInsert.id },
          [...photoEdits, photoInsert],
        ),
    );
  }

  private saveDraft<Result>(
    projectId: string,
    { path, fileExtension, byteCount }: PhotoDraft,
    takenAt: Timestamp,
    saveRecords: (photoInsert: RecordEdit) => Promise<Result>,
  ): Promise<Result> {
    const insert = buildInsert(
      'photo',
      { takenAt, fileExtension, byteCount },
      projectId,
    );
    const target = { id: insert.id, projectId, fileExtension };
    return this.directory.addFiles([{ sourcePath: path, target }], () =>
      saveRecords(insert),
    );
  }
}
