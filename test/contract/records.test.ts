import { range } from 'd3-array';
import { buildRecord, describeEachBackend, TOMBSTONE } from './backends';

describeEachBackend((openSession) => {
  test('a body of any kind is returned unchanged', async () => {
    const { pushAndPull } = await openSession();
    const record = buildRecord({
      kind: 'soilTest',
      projectId: 'p',
      body: '{ "note": "🌱 \\u0000" }',
    });

    expect((await pushAndPull(record)).records).toEqual([record]);
  });

  test('another account receives none of the records', async () => {
    const { api, pushAndPull } = await openSession();
    await pushAndPull(buildRecord());
    const otherSession = await openSession();

    expect((await api.pullRecords(otherSession.token)).records).toEqual([]);
  });

  test.each([
    ['a later version', { updatedAt: 1001, body: '1' }],
    ['an earlier tombstone', { updatedAt: 999, ...TOMBSTONE }],
  ])('%s replaces the stored version', async (_, fields) => {
    const { pushAndPull } = await openSession();
    const stored = buildRecord();
    const pushed = { ...stored, ...fields };

    expect((await pushAndPull(stored, pushed)).records).toEqual([pushed]);
  });

  test.each([
    ['an earlier version', {}, 999],
    ['a tie', {}, 1000],
    ['an edit of a tombstone', TOMBSTONE, 1001],
  ])(
    '%s loses, and the winner is delivered again',
    async (_, storedFields, updatedAt) => {
      const { api, token, pushAndPull } = await openSession();
      const stored = buildRecord(storedFields);
      const { since } = await pushAndPull(stored);

      await pushAndPull({ ...stored, updatedAt, deleted: false, body: '1' });

      expect((await api.pullRecords(token, since)).records).toEqual([stored]);
    },
  );

  test('a repeated push delivers nothing new', async () => {
    const { api, token, pushAndPull } = await openSession();
    const record = buildRecord();
    const { since } = await pushAndPull(record);

    await pushAndPull(record);

    expect(await api.pullRecords(token, since)).toEqual({
      records: [],
      since,
      hasMore: false,
    });
  });

  test('a project’s deletion drops its earlier and later children', async () => {
    const { pushAndPull } = await openSession();
    const tombstone = buildRecord({ kind: 'project', ...TOMBSTONE });
    const buildChild = () => buildRecord({ projectId: tombstone.id });

    const page = await pushAndPull(buildChild(), tombstone, buildChild());

    expect(page.records).toEqual([tombstone]);
  });

  test('a body above 32 KiB is rejected without its batch', async () => {
    const { api, token } = await openSession();
    const accepted = buildRecord({ body: 'é'.repeat(16_384) });
    const oversized = buildRecord({ body: 'é'.repeat(16_385) });

    const rejected = await api.pushRecords(token, [oversized, accepted]);

    expect(rejected).toEqual([
      {
        kind: 'reading',
        id: oversized.id,
        status: 413,
        message: 'This entry is too long to sync. Shorten it.',
      },
    ]);
    expect((await api.pullRecords(token)).records).toEqual([accepted]);
  });

  test('a push of 1,001 records gets 413', async () => {
    const { api, token } = await openSession();
    const records = range(1001).map(() => buildRecord());

    await expect(api.pushRecords(token, records)).rejects.toMatchObject({
      status: 413,
    });
  });

  test('a page holds 1,000 records', async () => {
    const { api, token, pushAndPull } = await openSession();
    const records = range(1000).map(() => buildRecord());
    const lastRecord = buildRecord();
    await api.pushRecords(token, records);

    const page = await pushAndPull(lastRecord);

    expect(page).toMatchObject({ records, hasMore: true });
    expect(await api.pullRecords(token, page.since)).toMatchObject({
      records: [lastRecord],
      hasMore: false,
    });
  });

  test('a cursor from another epoch gets 409', async () => {
    const { api, token } = await openSession();

    await expect(api.pullRecords(token, 'abc.0')).rejects.toMatchObject({
      status: 409,
      code: 'staleCursor',
    });
  });

  test('a push sends a change hint', async () => {
    const { pushAndPull, countHints } = await openSession();

    expect(await countHints(() => pushAndPull(buildRecord()))).toBe(2);
  });
});
