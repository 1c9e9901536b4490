import { createNetworkError } from '../../../dev/fakes/sync/serverErrors';
import {
  insertReading,
  listProjectNames,
  loadLog,
  openDevicePair,
  restartDevice,
} from '../../helpers/syncDevices';
import { renameProject } from './renameProject';

test('an edit during a push stays pending and is pushed next', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  const { api } = phone.services;
  api.beforeResponse = async () => {
    api.beforeResponse = undefined;
    await phone.stores.projects.updateProject(projectId, { name: 'Second' });
  };

  await renameProject(phone, projectId, 'First');

  expect(listProjectNames(tablet)).toEqual(['Second']);
});

test('a push whose acknowledgement is lost creates no duplicate', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  phone.services.api.beforeResponse = () =>
    Promise.reject(createNetworkError());
  await insertReading(phone, projectId);
  expect(phone.stores.sync.outbox.pendingCount).toBe(1);

  const restarted = await restartDevice(phone);

  expect(restarted.stores.sync.outbox.pendingCount).toBe(0);
  expect(await loadLog(tablet, projectId)).toHaveLength(1);
});
