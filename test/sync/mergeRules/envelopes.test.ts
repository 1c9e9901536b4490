import {
  type Device,
  loadEnvelopes,
  loadLog,
  openDevicePair,
  waitForIdle,
} from '../../helpers/syncDevices';

/** Pushes a record as a newer version of the app would. */
async function pushRawRecord(
  device: Device,
  kind: string,
  projectId: string,
  body: object,
) {
  const envelope = {
    kind,
    id: 'raw',
    projectId,
    updatedAt: 1,
    deleted: false,
    body: JSON.stringify(body),
  };
  device.services.server.pushRecords(device.stores.session.credentials!.token, [
    envelope,
  ]);
  await waitForIdle();
  return envelope;
}

test('an edit keeps the fields of a newer app version', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  await pushRawRecord(tablet, 'reading', projectId, {
    takenAt: 1,
    oxygenPct: 12,
  });

  await phone.stores.logs.updateEntry(
    { kind: 'reading', id: 'raw', projectId },
    { tempC: 60 },
  );
  await waitForIdle();

  expect(await loadLog(tablet, projectId)).toMatchObject([
    { tempC: 60, oxygenPct: 12 },
  ]);
});

test.each([
  ['an unknown kind', 'soilTest', { ph: 7 }],
  ['an invalid body', 'reading', { takenAt: 'yesterday' }],
])('a record with %s is stored unchanged and hidden', async (_, kind, body) => {
  const { phone, tablet, projectId } = await openDevicePair();

  const envelope = await pushRawRecord(tablet, kind, projectId, body);

  expect(await loadLog(phone, projectId)).toEqual([]);
  expect(Object.values(await loadEnvelopes(phone))).toContainEqual(envelope);
});
