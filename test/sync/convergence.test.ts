import { group, max, range } from 'd3-array';
import type { MemoryAccount } from '../../dev/fakes/sync/MemoryAccount';
import type { RecordEnvelope } from '../../src/services/sync/ApiClient';
import { getRecordKey } from '../../src/storage/storedRecord';
import {
  type Device,
  loadEnvelopes,
  openSignedInDevice,
} from '../helpers/syncDevices';
import { SeededRandom } from './simulation/SeededRandom';
import { Simulation } from './simulation/Simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const STEP_COUNT = 80;

type Snapshot = Awaited<ReturnType<typeof loadSnapshot>>;

/**
 * Returns the versions that may survive, by record key, without the app's merge
 * code. A record has several if devices saved it in the same millisecond.
 */
function findWinningVersions(savedVersions: RecordEnvelope[]) {
  const deletedProjectIds = savedVersions
    .filter(({ kind, deleted }) => kind === 'project' && deleted)
    .map(({ id }) => id);
  const versionsByKey = group(
    savedVersions.filter(
      ({ projectId }) => !deletedProjectIds.includes(projectId!),
    ),
    getRecordKey,
  );
  const winnersByKey: Record<string, RecordEnvelope[]> = {};
  for (const [key, versions] of versionsByKey) {
    const tombstones = versions.filter(({ deleted }) => deleted);
    const candidates = tombstones.length > 0 ? tombstones : versions;
    const latestTime = max(candidates, ({ updatedAt }) => updatedAt);
    winnersByKey[key] = candidates.filter(
      ({ updatedAt }) => updatedAt === latestTime,
    );
  }
  return winnersByKey;
}

async function loadSnapshot(device: Device) {
  const { catalog, projects, sync } = device.stores;
  const projectIds = catalog.listIds('project').sort();
  return {
    status: sync.status,
    outbox: sync.outbox,
    envelopes: await loadEnvelopes(device),
    summaries: projectIds.map((id) => catalog.getSummary(id)),
    pinnedIds: projectIds.filter((id) => projects.getProject(id).pinned),
  };
}

function listLiveRecords({ envelopes }: Snapshot, kind: string) {
  return Object.values(envelopes).filter(
    (envelope) => envelope.kind === kind && !envelope.deleted,
  );
}

function expectWinningVersions(
  { envelopes }: Snapshot,
  savedVersions: RecordEnvelope[],
) {
  const winnersByKey = findWinningVersions(savedVersions);
  expect(Object.keys(envelopes).sort()).toEqual(
    Object.keys(winnersByKey).sort(),
  );
  for (const [key, envelope] of Object.entries(envelopes)) {
    expect(winnersByKey[key]).toContainEqual(envelope);
  }
}

function expectUniquePinAndHarvests(snapshot: Snapshot) {
  const harvestedIds = listLiveRecords(snapshot, 'harvest').map(
    ({ projectId }) => projectId,
  );
  expect(snapshot.pinnedIds.length).toBeLessThanOrEqual(1);
  expect(new Set(harvestedIds).size).toBe(harvestedIds.length);
}

function expectPhotosUploaded(snapshot: Snapshot, account: MemoryAccount) {
  const photoIds = listLiveRecords(snapshot, 'photo').map(({ id }) => id);
  expect([...account.media.keys()].sort()).toEqual(photoIds.sort());
}

afterEach(() => jest.restoreAllMocks());

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'all devices converge on the winning versions with seed %i',
  async (seed) => {
    const random = new SeededRandom(seed);
    jest.spyOn(Math, 'random').mockImplementation(random.getFraction);
    const simulation = new Simulation(random);
    await simulation.openDevices();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await simulation.runStep();
    }
    await simulation.recoverDevices();

    const newDevice = await openSignedInDevice({ server: simulation.server });
    const snapshot = await loadSnapshot(newDevice);
    expect(snapshot.status).toBe('synced');
    for (const device of simulation.devices) {
      expect(await loadSnapshot(device)).toEqual(snapshot);
    }
    expectWinningVersions(snapshot, simulation.savedVersions);
    expectUniquePinAndHarvests(snapshot);
    expectPhotosUploaded(snapshot, simulation.account);
  },
);
