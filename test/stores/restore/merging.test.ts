import { buildDeletion, buildInsert } from '../../../src/storage/RecordWriter';
import {
  appendRecord,
  replaceEntries,
} from '../../helpers/export/editExportZip';
import { openExportZip } from '../../helpers/export/openExportZip';
import {
  createExportedProject,
  exportZip,
  loadUserData,
  restoreZip,
  selectZip,
} from '../../helpers/export/restore';
import { writeSyncedRecord } from '../../helpers/files';
import { insertProject, openStores } from '../../helpers/openStores';
import {
  insertReading,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openSignedInDevice,
  EMAIL,
} from '../../helpers/syncDevices';

let device, projectId, photo, zip;

beforeEach(async () => {
  ({ device, projectId, photo, zip } = await createExportedProject());
});

describe('merging', () => {
  it('stores nothing before the confirmation', async () => {
    const newPhone = await openStores();
    await selectZip(newPhone, zip);
    expect(await loadUserData(newPhone)).toEqual({ records: {}, photos: {} });
  });

  it('keeps the projects and entries that the export lacks', async () => {
    await insertProject(device.stores, { name: 'South bay' });
    await insertReading(device, projectId);
    const expected = await loadUserData(device);
    await restoreZip(device, zip);
    expect(await loadUserData(device)).toEqual(expected);
  });

  it('keeps an edit that is newer than the export', async () => {
    await device.stores.projects.updateProject(projectId, { name: 'Renamed' });
    await restoreZip(device, zip);
    expect(listProjectNames(device)).toEqual(['Renamed']);
  });

  it('applies an exported edit that is newer than the stored one', async () => {
    const newPhone = await openStores();
    await restoreZip(newPhone, zip);
    await device.stores.projects.updateProject(projectId, { name: 'Renamed' });
    await restoreZip(newPhone, await exportZip(device));
    expect(listProjectNames(newPhone)).toEqual(['Renamed']);
  });

  it('writes nothing when it is repeated', async () => {
    const newPhone = await openStores();
    await restoreZip(newPhone, zip);
    const { storage } = newPhone.services;
    storage.writtenCharacterCount = 0;
    await restoreZip(newPhone, zip);
    expect(storage.writtenCharacterCount).toBe(0);
  });

  it('removes the extracted files', async () => {
    const newPhone = await openStores();
    await restoreZip(newPhone, zip);
    expect(newPhone.services.fileStore.listFilePaths('/cache')).toEqual([]);
  });

  it('reads an export that was extracted and zipped again', async () => {
    const entries = Object.entries(openExportZip(zip).files).flatMap(
      ([name, bytes]) => [
        [name, undefined],
        [`tilth-export/${name}`, bytes],
      ],
    );
    entries.push(['__MACOSX/tilth-export/._manifest.json', new Uint8Array(1)]);
    const newPhone = await openStores();
    await restoreZip(
      newPhone,
      replaceEntries(zip, Object.fromEntries(entries)),
    );
    expect(await loadUserData(newPhone)).toEqual(await loadUserData(device));
  });
});

describe('records deleted since the export', () => {
  it('leaves a log entry deleted', async () => {
    await device.stores.writer.saveEdits([buildDeletion(photo)]);
    const expected = await loadUserData(device);
    await restoreZip(device, zip);
    expect(await loadUserData(device)).toEqual(expected);
  });

  it.each([
    ['recipe', { name: 'Autumn mix', items: [], createdAt: 1 }],
    ['ingredient', { name: 'Bracken', carbonPct: 40, nitrogenPct: 1 }],
  ])('makes one copy of a deleted %s in two restores', async (kind, body) => {
    const { catalog, writer } = device.stores;
    const insert = buildInsert(kind, body);
    await writer.saveEdits([insert]);
    zip = await exportZip(device);
    await writer.saveEdits([buildDeletion(insert)]);
    await restoreZip(device, zip);
    await restoreZip(device, zip);
    expect(catalog.listEntities(kind)).toMatchObject([body]);
  });
});

describe('photos', () => {
  it('adds the missing file of a stored photo', async () => {
    const expected = await loadUserData(device);
    await device.services.fileStore.removePath('/documents/photos');
    await restoreZip(device, zip);
    expect(await loadUserData(device)).toEqual(expected);
  });

  it('uploads a file whose record was synced without it', async () => {
    await device.services.fileStore.removePath('/documents/photos');
    const newPhone = await openSignedInDevice();
    await restoreZip(newPhone, await exportZip(device));
    await restoreZip(newPhone, zip);
    const { media } = newPhone.services.server.findAccount(EMAIL);
    expect([...media.keys()]).toEqual([photo.id]);
  });
});

describe('records from a newer app', () => {
  it.each([
    ['an unknown kind', 'soilTest', { ph: 7 }],
    ['an unknown field', 'turn', { turnedAt: 1, tool: 'fork' }],
    ['an unknown value', 'reading', { takenAt: 1, squeezeLevel: 'soaked' }],
  ])('keeps %s for sync', async (_, kind, body) => {
    await restoreZip(
      device,
      appendRecord(zip, { kind, id: 'a', projectId, body }),
    );
    const envelopes = await loadEnvelopes(device);
    expect(envelopes[`${kind}/a`].body).toBe(JSON.stringify(body));
  });

  it('hides an unknown kind from the log', async () => {
    const expected = await loadLog(device, projectId);
    await restoreZip(
      device,
      appendRecord(zip, { kind: 'soilTest', id: 'a', projectId, body: {} }),
    );
    expect(await loadLog(device, projectId)).toEqual(expected);
  });

  it('does not replace a readable project by an unsupported one', async () => {
    const id = await insertProject(device.stores, { name: 'South bay' });
    const updatedAt = device.services.clock.getCurrentTime() + 1;
    await restoreZip(
      device,
      appendRecord(zip, {
        kind: 'project',
        id,
        updatedAt,
        body: { method: 'trench' },
      }),
    );
    expect(listProjectNames(device)).toContain('South bay');
  });

  it('shows a record that an older app stored as unsupported', async () => {
    const unsupportedBody = JSON.stringify({ turnedAt: 1 });
    await writeSyncedRecord(device.stores, {
      kind: 'turn',
      id: 'a',
      projectId,
      unsupportedBody,
    });
    await restoreZip(device, await exportZip(device));
    const [firstEntry] = await loadLog(device, projectId);
    expect(firstEntry).toMatchObject({ kind: 'turn', turnedAt: 1 });
  });
});
