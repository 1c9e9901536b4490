import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { rankYields } from '../../src/domain/analytics/rankYields';
import { HOUR_MS } from '../../src/domain/calendar';
import { openExportZip } from '../helpers/export/openExportZip';
import { saveHarvest } from '../helpers/harvest';
import { insertProject } from '../helpers/openStores';
import {
  disconnectDevices,
  loadLog,
  openDevicePair,
  reconnectDevices,
  waitForIdle,
} from '../helpers/syncDevices';

const PARTIAL_HARVEST = {
  harvestedAt: FAKE_START_TIME,
  yieldAmount: 4,
  yieldUnit: 'kg',
};

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await openDevicePair());
});

async function insertSyncedProject(fields: object) {
  const projectId = await insertProject(phone.stores, fields);
  await waitForIdle();
  return projectId;
}

async function exportTabletBodies(kind: string) {
  await waitForIdle();
  await tablet.stores.dataExport.startExport();
  const { records } = openExportZip(
    tablet.services.sharer.sharedFiles.at(-1).bytes,
  );
  return records
    .filter((record) => record.kind === kind)
    .map(({ body }) => body);
}

/** The tablet's edit is the later one. */
async function editConcurrently(editOnPhone, editOnTablet) {
  await waitForIdle();
  disconnectDevices(phone, tablet);
  await editOnPhone(phone.stores);
  tablet.services.clock.advanceTime(HOUR_MS);
  await editOnTablet(tablet.stores);
  await reconnectDevices(phone, tablet);
}

describe('the export of another device', () => {
  it.each([
    [
      'careEvent',
      (logs, id) => logs.addCareEvent(id, { careType: 'added' }),
      { careType: 'added', performedAt: FAKE_START_TIME },
    ],
    [
      'symptom',
      (logs, id) => logs.addSymptom(id, 'flies'),
      { symptomId: 'flies', observedAt: FAKE_START_TIME, isResolved: false },
    ],
    [
      'partialHarvest',
      (logs, id) => logs.addPartialHarvest(id, PARTIAL_HARVEST),
      PARTIAL_HARVEST,
    ],
  ])('contains a synced %s entry', async (kind, addEntry, expectedBody) => {
    await addEntry(
      phone.stores.logs,
      await insertSyncedProject({ method: 'vermi' }),
    );
    expect(await exportTabletBodies(kind)).toEqual([expectedBody]);
  });

  it.each([
    ['filling', { isFilling: true }, { isFilling: true }],
    ['turnInterval', { turnIntervalDays: 5 }, { days: 5 }],
    ['readingInterval', { readingIntervalDays: 7 }, { days: 7 }],
  ])('contains a synced %s record', async (kind, fields, expectedBody) => {
    await insertSyncedProject({ method: 'tumbler', ...fields });
    expect(await exportTabletBodies(kind)).toEqual([expectedBody]);
  });
});

describe('concurrent edits', () => {
  it('keep both a full mark and a rename', async () => {
    const projectId = await insertSyncedProject({
      method: 'bokashi',
      isFilling: true,
    });
    await editConcurrently(
      ({ phases }) => phases.markProjectFull(projectId),
      ({ projects }) => projects.updateProject(projectId, { name: 'Renamed' }),
    );
    expect(phone.stores.projects.getProject(projectId)).toMatchObject({
      name: 'Renamed',
      isFilling: false,
    });
  });

  it('keep an interval beside a rename and the other interval', async () => {
    const projectId = await insertSyncedProject({});
    await editConcurrently(
      ({ projects }) =>
        projects.updateProject(projectId, {
          name: 'Renamed',
          turnIntervalDays: 5,
        }),
      ({ projects }) =>
        projects.updateProject(projectId, { readingIntervalDays: 7 }),
    );
    expect(phone.stores.projects.getProject(projectId)).toMatchObject({
      name: 'Renamed',
      turnIntervalDays: 5,
      readingIntervalDays: 7,
    });
  });

  it('keep a symptom resolved although its note changed later', async () => {
    const projectId = await insertSyncedProject({});
    await phone.stores.logs.addSymptom(projectId, 'flies');
    const [observation] = await loadLog(phone, projectId);
    await editConcurrently(
      ({ logs }) => logs.resolveSymptom(projectId, 'flies'),
      ({ logs }) => logs.updateEntry(observation, { note: 'Near the lid' }),
    );
    expect(tablet.stores.projects.findAssessment(projectId).status).toBe('ok');
  });
});

it('resolves a symptom from a device whose clock is ahead', async () => {
  const projectId = await insertSyncedProject({});
  tablet.services.clock.advanceTime(HOUR_MS);
  await tablet.stores.logs.addSymptom(projectId, 'flies');
  await waitForIdle();
  await phone.stores.logs.resolveSymptom(projectId, 'flies');
  expect(phone.stores.projects.findAssessment(projectId).status).toBe('ok');
});

it('refuses a care event of another method', async () => {
  const projectId = await insertSyncedProject({ method: 'hot' });
  await expect(
    phone.stores.logs.addCareEvent(projectId, { careType: 'drained' }),
  ).rejects.toThrow('That doesn’t apply to this batch.');
});

it('refuses a partial harvest of a hot project', async () => {
  const projectId = await insertSyncedProject({ method: 'hot' });
  await expect(
    phone.stores.logs.addPartialHarvest(projectId, PARTIAL_HARVEST),
  ).rejects.toThrow(/^Only an active worm bin/);
});

it('ranks a finished project by its partial and final yields together', async () => {
  const { stores } = phone;
  const projectId = await insertSyncedProject({
    method: 'vermi',
    volumeL: 100,
  });
  await stores.logs.addPartialHarvest(projectId, PARTIAL_HARVEST);
  await saveHarvest(stores, projectId, { yieldAmount: 6 });
  expect(rankYields(stores.projects.assessments).rankings).toMatchObject([
    { entries: [{ yieldPerLitre: 0.1 }] },
  ]);
});
