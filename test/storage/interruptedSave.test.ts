import { loadLog, openStoredProject } from '../helpers/storedProject';

const READING_COUNT = 3;

async function saveAndRestart(remainingWriteCount: number) {
  const { stores, storage, projectId, restartApp } =
    await openStoredProject(READING_COUNT);
  storage.remainingWriteCount = remainingWriteCount;
  const [{ status }] = await Promise.allSettled([
    stores.photos.addReading(projectId, {
      reading: { takenAt: stores.time.now, tempC: 61 },
      photo: null,
      isTurned: true,
    }),
  ]);
  storage.remainingWriteCount = Infinity;
  const restarted = await restartApp();
  const { readingCount, turnCount } = restarted.catalog.getSummary(projectId);
  const entries = await loadLog(restarted, projectId);
  return { status, readingCount, turnCount, entryCount: entries.length };
}

it('stores a reading with its turn and summary, or none, whichever write fails', async () => {
  const outcomes = [];
  while (outcomes.at(-1)?.status !== 'fulfilled') {
    outcomes.push(await saveAndRestart(outcomes.length));
  }

  expect(outcomes).toEqual([
    { status: 'rejected', readingCount: 3, turnCount: 0, entryCount: 3 },
    { status: 'fulfilled', readingCount: 4, turnCount: 1, entryCount: 5 },
  ]);
});
