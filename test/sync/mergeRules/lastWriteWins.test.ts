import { HOUR_MS } from '../../../src/domain/calendar';
import {
  disconnectDevices,
  listProjectNames,
  openDevicePair,
  reconnectDevices,
} from '../../helpers/syncDevices';
import { renameProject } from './renameProject';

test('the later edit wins, although it is uploaded first', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  disconnectDevices(phone, tablet);
  await renameProject(phone, projectId, 'Earlier');
  tablet.services.clock.advanceTime(HOUR_MS);
  await renameProject(tablet, projectId, 'Later');

  await reconnectDevices(tablet, phone);

  expect([phone, tablet].flatMap(listProjectNames)).toEqual(['Later', 'Later']);
});

test('an edit replaces the version that it changed, despite a slow clock', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  tablet.services.clock.advanceTime(-HOUR_MS);

  await renameProject(tablet, projectId, 'Renamed');

  expect(listProjectNames(phone)).toEqual(['Renamed']);
});

test('the server’s copy wins a tie', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  disconnectDevices(phone, tablet);
  await renameProject(phone, projectId, 'First');
  await renameProject(tablet, projectId, 'Second');

  await reconnectDevices(phone, tablet);

  expect([phone, tablet].flatMap(listProjectNames)).toEqual(['First', 'First']);
});
