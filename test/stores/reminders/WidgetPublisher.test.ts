import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createAppStores } from '../../../src/stores/createAppStores';
import { openStores } from '../../helpers/openStores';
import { openReconciledProject, resumeApp } from '../../helpers/reminders';
import { waitForIdle } from '../../helpers/syncDevices';

it('writes an empty snapshot on the first launch', async () => {
  const { services } = await openStores();
  await waitForIdle();

  expect(services.widgets.snapshot).toEqual({ version: 1, projects: [] });
});

it('writes nothing before the database is open', async () => {
  const services = createFakeServices();
  createAppStores(services);
  await resumeApp(services);

  expect(services.widgets.writeCount).toBe(0);
});

it('writes the latest temperature in the chosen unit', async () => {
  const { services, logTemperature, saveSetting } =
    await openReconciledProject();
  await logTemperature(60);
  await saveSetting('temperatureUnit', 'F');

  expect(services.widgets.snapshot.projects[0].temperatureText).toBe('140°');
});

it('starts the snapshot at the new date after midnight', async () => {
  const { services, advanceTo } = await openReconciledProject();
  await advanceTo('2027-05-16 00:01');

  expect(services.widgets.snapshot.projects[0].days[0].date).toBe('2027-05-16');
});

it('omits a finished project', async () => {
  const { services, harvestProject } = await openReconciledProject();
  await harvestProject();

  expect(services.widgets.snapshot.projects).toEqual([]);
});

it('does not rewrite an unchanged snapshot', async () => {
  const { services } = await openReconciledProject();
  const { writeCount } = services.widgets;
  await resumeApp(services);

  expect(services.widgets.writeCount).toBe(writeCount);
});

it('retries a failed write on resume', async () => {
  const { services, logTemperature } = await openReconciledProject();
  const writeSnapshot = jest
    .spyOn(services.widgets, 'writeSnapshot')
    .mockRejectedValue(new Error('E_SNAPSHOT_WRITE'));
  await logTemperature(60);
  writeSnapshot.mockRestore();
  await resumeApp(services);

  expect(services.widgets.snapshot.projects[0].temperatureText).toBe('60°');
});
