import { HOUR_MS } from '../../../src/domain/calendar';
import { saveHarvest, startCuring } from '../../helpers/harvest';
import { insertProject } from '../../helpers/openStores';
import {
  disconnectDevices,
  openDevicePair,
  reconnectDevices,
  waitForIdle,
} from '../../helpers/syncDevices';
import { renameProject } from './renameProject';

test('a later harvest note does not repeat an undone harvest', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  await saveHarvest(phone.stores, projectId);
  await waitForIdle();
  disconnectDevices(tablet);
  await phone.stores.phases.undoHarvest(projectId);
  tablet.services.clock.advanceTime(HOUR_MS);
  const { harvest } = tablet.stores.projects.getProject(projectId);
  await tablet.stores.projects.updateRecordNote(harvest!, 'Crumbly');

  await reconnectDevices(tablet);

  expect(phone.stores.projects.getProject(projectId).phase).toBe('active');
});

test('a later planned length does not repeat an undone phase change', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  const undoChange = await startCuring(phone.stores, projectId);
  await waitForIdle();
  disconnectDevices(tablet);
  await undoChange();
  tablet.services.clock.advanceTime(HOUR_MS);
  await tablet.stores.phases.changePlannedLength(projectId, 35);

  await reconnectDevices(tablet);

  expect(phone.stores.projects.getProject(projectId).phase).toBe('active');
});

test.each([
  ['harvest', saveHarvest],
  ['deletion', (stores, id) => stores.projects.deleteProject(id)],
])('a later %s does not unpin another project', async (_, endProject) => {
  const { phone, tablet, projectId } = await openDevicePair();
  await phone.stores.preferences.saveSetting('pinnedProjectId', projectId);
  await waitForIdle();
  disconnectDevices(tablet);
  const otherId = await insertProject(phone.stores);
  await phone.stores.preferences.saveSetting('pinnedProjectId', otherId);
  tablet.services.clock.advanceTime(HOUR_MS);
  await endProject(tablet.stores, projectId);

  await reconnectDevices(tablet);

  expect(phone.stores.projects.getProject(otherId).pinned).toBe(true);
});

test('a later rename and pin do not undo a harvest', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  disconnectDevices(phone, tablet);
  await saveHarvest(phone.stores, projectId);
  tablet.services.clock.advanceTime(HOUR_MS);
  await renameProject(tablet, projectId, 'Renamed');
  await tablet.stores.preferences.saveSetting('pinnedProjectId', projectId);

  await reconnectDevices(phone, tablet);

  expect(phone.stores.projects.getProject(projectId)).toMatchObject({
    name: 'Renamed',
    phase: 'finished',
    pinned: false,
  });
});

test('concurrent pins leave one project pinned', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  disconnectDevices(phone, tablet);
  await phone.stores.preferences.saveSetting('pinnedProjectId', projectId);
  tablet.services.clock.advanceTime(HOUR_MS);
  const otherId = await insertProject(tablet.stores);
  await tablet.stores.preferences.saveSetting('pinnedProjectId', otherId);

  await reconnectDevices(phone, tablet);

  expect(phone.stores.projects.getProject(projectId).pinned).toBe(false);
  expect(phone.stores.projects.getProject(otherId).pinned).toBe(true);
});
