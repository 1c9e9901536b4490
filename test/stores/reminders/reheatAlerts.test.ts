import { openReconciledProject } from '../../helpers/reminders';
import { listDisplayedTitles, restartApp } from './schedulerHelpers';

let app;
let services;
let notifier;

beforeEach(async () => {
  app = await openReconciledProject();
  ({ services } = app);
  ({ notifier } = services);
});

describe('the reheat alert', () => {
  beforeEach(async () => {
    await app.startCuring();
    await app.logTemperature(35);
    await app.logTemperature(48);
    jest.spyOn(notifier, 'displayNotification');
  });

  it('is displayed immediately', () => {
    expect(listDisplayedTitles(services)).toEqual([
      'North bay is heating up again',
    ]);
  });

  it('is not repeated by another hot reading', async () => {
    await app.logTemperature(50);

    expect(notifier.displayNotification).not.toHaveBeenCalled();
  });

  it('is not repeated by a restart', async () => {
    await restartApp(services);

    expect(notifier.displayNotification).not.toHaveBeenCalled();
  });

  it('is removed by a normal reading', async () => {
    await app.logTemperature(36);

    expect(notifier.displayed).toEqual([]);
  });

  it('is displayed again for a new episode', async () => {
    await app.logTemperature(36);
    await app.logTemperature(49);

    expect(notifier.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('is not displayed when it is turned off', async () => {
    await app.logTemperature(36);
    await app.saveSetting('isReheatReminderOn', false);
    await app.logTemperature(49);

    expect(notifier.displayNotification).not.toHaveBeenCalled();
  });
});

it('words a hot first curing reading as "still hot"', async () => {
  await app.startCuring();
  await app.logTemperature(50);

  expect(listDisplayedTitles(services)).toEqual(['North bay is still hot']);
});
