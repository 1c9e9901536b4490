import { setImmediate } from 'node:timers/promises';
import { range } from 'd3-array';
import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { DAY_MS } from '../../src/domain/calendar';
import { buildInsert } from '../../src/storage/RecordWriter';
import { getDateDaysAgo, insertProject, openStores } from './openStores';

const LOG_DURATION_DAYS = 30;

export function buildReadingInserts(
  projectId: string,
  readingCount: number,
  fields = {},
) {
  const intervalMs = Math.floor((LOG_DURATION_DAYS * DAY_MS) / readingCount);
  return range(readingCount, 0, -1).map((index) =>
    buildInsert(
      'reading',
      { takenAt: FAKE_START_TIME - index * intervalMs, tempC: 60, ...fields },
      projectId,
    ),
  );
}

/** Opens stores that hold one hot project with `readingCount` readings. */
export async function openStoredProject(readingCount: number) {
  const { stores, services } = await openStores();
  const projectId = await insertProject(stores, {
    startedAt: getDateDaysAgo(LOG_DURATION_DAYS),
  });
  await stores.writer.saveEdits(buildReadingInserts(projectId, readingCount));
  // Lets background writes finish, so that a test can count the later ones.
  await setImmediate();
  const { storage } = services;
  const restartApp = async () => (await openStores({ storage })).stores;
  return { stores, storage, projectId, restartApp };
}

export function loadLog(stores, projectId: string) {
  return stores.database.repository.loadLog(projectId);
}
