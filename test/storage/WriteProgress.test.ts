import { range } from 'd3-array';
import { buildInsert } from '../../src/storage/RecordWriter';
import { insertProject, openStores } from '../helpers/openStores';

test('a large save reports its progress every 2,000 records', async () => {
  const { stores } = await openStores();
  const projectId = await insertProject(stores);
  const edits = range(4000).map((takenAt) =>
    buildInsert('reading', { takenAt }, projectId),
  );
  const reportProgress = jest.fn();

  await stores.writer.saveEdits(edits, reportProgress);

  expect(reportProgress.mock.calls.flat()).toEqual(
    range(1, 9).map((reportCount) => reportCount / 8),
  );
});
