import fc from 'fast-check';
import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { HOUR_MS } from '../../src/domain/calendar';
import { summarizeLog } from '../../src/domain/log/logSummary';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
} from '../../src/storage/RecordWriter';
import { loadLog, openStoredProject } from '../helpers/storedProject';

const VERSION_2_FIELDS = [
  'partialHarvestCount',
  'recentTurnTimes',
  'lastCareAt',
  'openSymptoms',
  'partialYields',
];

function downgradeField(name: string, value: unknown) {
  if (name === 'summaryVersion') {
    return 1;
  }
  return VERSION_2_FIELDS.includes(name) ? undefined : value;
}

it('rebuilds a summary that was stored by version 1', async () => {
  const { stores, storage, projectId, restartApp } =
    await openStoredProject(60);
  await stores.logs.addTurn(projectId);
  for (const [key, text] of storage.values) {
    storage.values.set(key, JSON.stringify(JSON.parse(text), downgradeField));
  }

  const restartedStores = await restartApp();

  expect(restartedStores.catalog.getSummary(projectId)).toEqual(
    stores.catalog.getSummary(projectId),
  );
});

it('keeps the stored summary equal to a summary of the whole log', async () => {
  const operations = fc.array(
    fc.record({
      type: fc.constantFrom('reading', 'turn', 'delete', 'phase'),
      hour: fc.nat(200),
      tempC: fc.nat(80),
    }),
    { minLength: 10, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(operations, async (steps) => {
      const { stores, projectId, restartApp } = await openStoredProject(48);
      for (const { type, hour, tempC } of steps) {
        const timestamp = FAKE_START_TIME + hour * HOUR_MS;
        const log = await loadLog(stores, projectId);
        const edits = {
          reading: buildInsert(
            'reading',
            { takenAt: timestamp, tempC },
            projectId,
          ),
          turn: buildInsert('turn', { turnedAt: timestamp }, projectId),
          delete: buildDeletion(log[hour % log.length]),
          phase: buildUpsert(
            { kind: 'phase', id: projectId, projectId },
            { phase: 'curing', changedAt: timestamp },
          ),
        };
        await stores.writer.saveEdits([edits[type]]);
      }
      const { project, summary } = (await restartApp()).projects.findAssessment(
        projectId,
      );
      expect(summary).toEqual(
        summarizeLog(await loadLog(stores, projectId), project.phaseChangedAt),
      );
    }),
    { seed: 20270109, numRuns: 40 },
  );
});
