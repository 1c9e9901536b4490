import { strToU8, zipSync } from 'fflate';
import { getPhotoFileName } from '../../../src/domain/photos/photoPaths';
import { MAX_RECORD_BYTE_COUNT } from '../../../src/domain/restore/restoreErrors';
import {
  appendRecord,
  replaceEntries,
} from '../../helpers/export/editExportZip';
import { openExportZip } from '../../helpers/export/openExportZip';
import { createExportedProject, selectZip } from '../../helpers/export/restore';
import { openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

let newPhone, projectId, photo, zip;

beforeEach(async () => {
  ({ projectId, photo, zip } = await createExportedProject());
  newPhone = await openStores();
  await waitForIdle();
});

/** A refusal states its reason, and stores no value and no file. */
async function expectRefusal(bytes, expectedReason) {
  const { fileStore, storage } = newPhone.services;
  const expectedValues = new Map(storage.values);
  expect(await selectZip(newPhone, bytes)).toEqual({
    status: 'refused',
    message: expect.stringContaining(expectedReason),
  });
  expect(storage.values).toEqual(expectedValues);
  expect(fileStore.listFilePaths()).toEqual([]);
}

function replaceManifestFields(fields) {
  const { manifest } = openExportZip(zip);
  return replaceEntries(zip, { 'manifest.json': { ...manifest, ...fields } });
}

it.each([
  ['a text file', () => strToU8('date,temperature')],
  ['an empty file', () => new Uint8Array()],
  ['a truncated zip', () => zip.slice(0, zip.length / 2)],
])('refuses %s as not a zip', (_, createBytes) =>
  expectRefusal(createBytes(), 'isn’t a zip'),
);

it.each([
  ['no manifest', () => zipSync({ 'notes.txt': strToU8('Leaves') })],
  [
    'the manifest of another app',
    () => replaceManifestFields({ format: 'other' }),
  ],
])('refuses a zip with %s as foreign', (_, createBytes) =>
  expectRefusal(createBytes(), 'isn’t a Tilth export'),
);

it('refuses a newer format, whatever its other fields are', () =>
  expectRefusal(
    replaceManifestFields({ formatVersion: 2, recordCounts: null }),
    'newer version',
  ));

it.each([
  [
    'a truncated manifest',
    () => replaceEntries(zip, { 'manifest.json': strToU8('{"format') }),
  ],
  [
    'a missing record file',
    () => replaceEntries(zip, { 'records/000001.json': undefined }),
  ],
  [
    'a truncated record file',
    () => replaceEntries(zip, { 'records/000001.json': strToU8('[{') }),
  ],
  ['missing records', () => replaceEntries(zip, { 'records/000001.json': [] })],
  [
    'a missing photo',
    () => replaceEntries(zip, { [getPhotoFileName(photo)]: undefined }),
  ],
  ['a repeated record', () => appendRecord(zip, openExportZip(zip).records[0])],
  [
    'a turn without a project',
    () => appendRecord(zip, { kind: 'turn', id: 'a', body: { turnedAt: 1 } }),
  ],
  [
    'a reserved project id',
    () => appendRecord(zip, { kind: 'project', id: 'catalog', body: {} }),
  ],
])('refuses an export with %s as damaged', (_, createBytes) =>
  expectRefusal(createBytes(), 'damaged'),
);

it.each(['../a.txt', 'photos/../../a.txt', '/a.txt', '..\\a.txt', 'C:\\a.txt'])(
  'refuses the entry path %s',
  (path) =>
    expectRefusal(
      replaceEntries(zip, { [path]: 'text' }),
      'outside its own folder',
    ),
);

it('checks the paths before it extracts any entry', async () => {
  const extractZip = jest.spyOn(newPhone.services.zipArchiver, 'extractZip');
  await selectZip(newPhone, replaceEntries(zip, { '../a.txt': 'text' }));
  expect(extractZip).not.toHaveBeenCalled();
});

it.each([
  ['a photo id', () => ({ kind: 'photo', id: '../../a', projectId })],
  [
    'the project id of a photo',
    () => ({ kind: 'photo', id: 'a', projectId: '..' }),
  ],
  ['a project id', () => ({ kind: 'project', id: '../a' })],
])('refuses %s that forms a path', (_, createRecord) =>
  expectRefusal(
    appendRecord(zip, { ...createRecord(), body: {} }),
    'outside its own folder',
  ),
);

it('refuses records above the size limit', () => {
  jest.spyOn(newPhone.services.zipArchiver, 'listEntries').mockResolvedValue([
    { path: 'manifest.json', byteCount: 1 },
    { path: 'records/000000.json', byteCount: MAX_RECORD_BYTE_COUNT },
  ]);
  return expectRefusal(zip, 'the limit is 200 MB');
});

it('refuses an export that does not fit on the phone', () => {
  newPhone.services.fileStore.freeByteCount = 100;
  return expectRefusal(zip, 'Free up about');
});
