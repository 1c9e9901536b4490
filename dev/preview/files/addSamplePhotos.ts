import { DAY_MS } from '../../../src/domain/calendar';
import type { Reading } from '../../../src/domain/log/logEntry';
import { getPhotoPath } from '../../../src/domain/photos/photoPaths';
import { buildInsert, buildUpsert } from '../../../src/storage/RecordWriter';
import type { CoreStores } from '../../../src/stores/createCoreStores';
import { getParentDirectory } from '../../../src/utils/filePaths';
import { sampleEvenly } from '../../../src/utils/sampleEvenly';
import { browserFileStore } from './browserFileStore';
import { writeDraft } from './BrowserPhotoPicker';
import { drawCompostPhoto } from './drawCompostPhoto';

const PHOTO_COUNTS_BY_PROJECT_NAME: Record<string, number> = {
  'North bay': 3,
  'Stable mix': 4,
};
const MATURATION_MS = 56 * DAY_MS;

/** Bypasses `PhotoStore`, which refuses to change a finished project. */
async function attachPhoto(
  stores: CoreStores,
  reading: Reading,
  maturity: number,
): Promise<void> {
  const { projectId, takenAt } = reading;
  const { path, fileExtension, byteCount } = await writeDraft(
    drawCompostPhoto(maturity),
  );
  const insert = buildInsert(
    'photo',
    { takenAt, fileExtension, byteCount },
    projectId,
  );
  const photoPath = getPhotoPath(browserFileStore.documentDirectory, {
    id: insert.id,
    projectId,
    fileExtension,
  });
  // The record is first, so that a concurrent cleanup keeps the file.
  await stores.writer.saveEdits([
    insert,
    buildUpsert(reading, { photoId: insert.id }),
  ]);
  await browserFileStore.createDirectory(getParentDirectory(photoPath));
  await browserFileStore.moveFile(path, photoPath);
}

/** Attaches drawn photos to evenly spaced readings of the garden sample. */
export async function addSamplePhotos(stores: CoreStores): Promise<void> {
  for (const { id, name } of stores.catalog.listEntities('project')) {
    const photoCount = PHOTO_COUNTS_BY_PROJECT_NAME[name];
    const summary = stores.catalog.getSummary(id);
    if (!photoCount || summary.photoCount > 0) {
      continue;
    }
    const entries = await stores.database.repository.loadLog(id);
    const readings = entries.filter((entry) => entry.kind === 'reading');
    for (const reading of sampleEvenly(readings, photoCount)) {
      const ageMs = reading.takenAt - (summary.firstEntryAt ?? 0);
      await attachPhoto(stores, reading, ageMs / MATURATION_MS);
    }
  }
}
