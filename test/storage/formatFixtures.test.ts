import { readFileSync } from 'node:fs';
import { MemoryFileStore } from '../../dev/fakes/files/MemoryFileStore';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { BODY_SCHEMAS } from '../../src/domain/records/recordKinds';
import { getParentDirectory } from '../../src/utils/filePaths';
import expected from '../fixtures/formats/expected-v1.json';
import storedValues from '../fixtures/formats/storage-v1.json';
import {
  loadUserData,
  omitTombstones,
  restoreZip,
} from '../helpers/export/restore';
import { loadPhotos, restartApp } from '../helpers/files';
import { openStores } from '../helpers/openStores';

describe('phone storage in format version 1', () => {
  let phone;

  function findProjectId() {
    return phone.stores.catalog
      .listEntities('project')
      .find(({ name }) => name === 'North bay').id;
  }

  beforeEach(async () => {
    const storage = new MemoryStorage(new Map(Object.entries(storedValues)));
    const fileStore = new MemoryFileStore();
    for (const [path, base64] of Object.entries(expected.photos)) {
      await fileStore.createDirectory(getParentDirectory(path));
      await fileStore.writeBytes(path, Buffer.from(base64, 'base64'));
    }
    phone = await restartApp({ storage, fileStore });
  });

  it('keeps every record, tombstone and photo', async () => {
    expect(await loadUserData(phone)).toEqual(expected);
  });

  it('holds only bodies that the current schemas accept', async () => {
    const { records } = omitTombstones(await loadUserData(phone));
    const invalidRecords = Object.values(records).filter(
      ({ kind, body }) =>
        !BODY_SCHEMAS[kind].safeParse(JSON.parse(body)).success,
    );
    expect(invalidRecords).toEqual([]);
  });

  it('quarantines no value', async () => {
    await loadUserData(phone);
    expect(await phone.stores.database.storage.readQuarantine()).toEqual({});
  });

  it('summarizes the log', () => {
    expect(phone.stores.catalog.getSummary(findProjectId())).toMatchObject({
      readingCount: 3,
      turnCount: 1,
      photoCount: 1,
    });
  });

  it('finds the file of the photo', async () => {
    const [photo] = await loadPhotos(phone.stores, findProjectId());
    expect(await phone.stores.photoFiles.requestFile(photo)).toBe('present');
  });

  it('keeps the unsynced reading in the outbox', () => {
    expect(phone.stores.sync.outbox.pendingCount).toBe(1);
  });

  it('keeps the owner of the data', () => {
    expect(phone.stores.session.owner.email).toBe('grower@example.com');
  });
});

describe('an export in format version 1', () => {
  const zip = readFileSync(`${__dirname}/../fixtures/formats/export-v1.zip`);

  it('restores every record and photo', async () => {
    const phone = await openStores();
    await restoreZip(phone, zip);
    expect(await loadUserData(phone)).toEqual(omitTombstones(expected));
  });

  it('holds no unsupported record', async () => {
    const summary = await restoreZip(await openStores(), zip);
    expect(summary.unsupportedRecordCount).toBe(0);
  });
});
