import { autorun } from 'mobx';
import { computePerProject } from '../../src/stores/computePerProject';
import { insertProject, openStores } from '../helpers/openStores';

it('recomputes only the project that a save changes', async () => {
  const { stores } = await openStores();
  const changedProjectId = await insertProject(stores);
  await insertProject(stores, { name: 'South bay' });
  const computeValue = jest.fn(({ project }) => project.id);
  const values = computePerProject(stores.projects, computeValue);
  autorun(() => values.get());
  computeValue.mockClear();

  await stores.logs.addTurn(changedProjectId);

  expect(computeValue).toHaveBeenCalledTimes(1);
  expect(computeValue).toHaveReturnedWith(changedProjectId);
});
