import { range } from 'd3-array';
import dayjs from 'dayjs';
import { MAX_SCHEDULED_REMINDER_COUNT } from '../../../src/stores/reminders/planReminders';
import {
  getDateDaysAgo,
  insertProject,
  openStores,
} from '../../helpers/openStores';
import {
  listFireTimes,
  openReconciledProject,
  resumeApp,
  waitForReconcilers,
} from '../../helpers/reminders';

let app;
let services;
let notifier;

beforeEach(async () => {
  app = await openReconciledProject();
  ({ services } = app);
  ({ notifier } = services);
});

async function restartApp() {
  await openStores({
    storage: services.storage,
    clock: services.clock,
    notifier,
  });
  await waitForReconcilers();
}

function listDisplayedTitles() {
  return notifier.displayed.map(({ title }) => title);
}

describe('the schedule', () => {
  it('moves the turn reminder after a turn', async () => {
    await app.advanceTo('2027-05-16 17:30');
    await app.logTurn();

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-19 09:00']);
  });

  it('moves the turn reminder after a turn arrives by sync', async () => {
    await app.advanceTo('2027-05-17 12:00');
    const turnedAt = services.clock.getCurrentTime();
    const record = {
      kind: 'turn',
      id: 'remote-turn',
      projectId: app.projectId,
      updatedAt: turnedAt,
      deleted: false,
      body: { turnedAt },
      syncState: 'synced',
    };
    await app.stores.database.repository.writeRecords(
      'sync',
      [record],
      () => record,
    );
    await waitForReconcilers();

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-20 09:00']);
  });

  it('follows the reminder hour', async () => {
    await app.saveSetting('reminderHour', 18);

    expect(listFireTimes(services, 'reading')).toEqual(['2027-05-18 18:00']);
  });

  it('omits a kind that is turned off', async () => {
    await app.saveSetting('isTurnReminderOn', false);

    expect(notifier.scheduled).toMatchObject([{ kind: 'reading' }]);
  });

  it('has no turn reminder during curing', async () => {
    await app.startCuring();

    expect(listFireTimes(services, 'turn')).toEqual([]);
  });

  it('is empty after a harvest', async () => {
    await app.harvestProject();

    expect(notifier.scheduled).toEqual([]);
  });

  it('is restored when a harvest is undone', async () => {
    const { scheduled } = notifier;
    await app.harvestProject();
    await app.stores.phases.undoHarvest(app.projectId);
    await waitForReconcilers();

    expect(notifier.scheduled).toEqual(scheduled);
  });

  it('is submitted again by a restart, which restores lost alarms', async () => {
    const { scheduled } = notifier;
    jest.spyOn(notifier, 'schedule');
    await restartApp();

    expect(notifier.schedule.mock.calls.flat()).toEqual(scheduled);
  });

  it('is not submitted again by a resume', async () => {
    jest.spyOn(notifier, 'schedule');
    await resumeApp(services);

    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  it('retains a due reminder that the system has not delivered yet', async () => {
    services.clock.setCurrentTime(dayjs('2027-05-18 09:05').valueOf());
    await resumeApp(services);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 09:00']);
  });

  it('holds only the earliest reminders beyond the limit', async () => {
    for (const ageDays of range(30)) {
      const startedAt = getDateDaysAgo(ageDays);
      await insertProject(app.stores, { method: 'cold', startedAt });
      await insertProject(app.stores, { method: 'bokashi', startedAt });
    }
    await waitForReconcilers();

    expect(notifier.scheduled).toHaveLength(MAX_SCHEDULED_REMINDER_COUNT);
    expect(listFireTimes(services, 'turn')[0]).toBe('2027-05-16 09:00');
  });

  it('is retried on resume after a failure', async () => {
    jest
      .spyOn(notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Simulated failure'));
    await app.saveSetting('reminderHour', 18);
    await resumeApp(services);

    expect(listFireTimes(services, 'reading')).toEqual(['2027-05-18 18:00']);
  });

  it('is refilled when permission is granted in the system settings', async () => {
    notifier.isPermissionGranted = false;
    await resumeApp(services);
    expect(notifier.scheduled).toEqual([]);

    notifier.isPermissionGranted = true;
    await resumeApp(services);
    expect(notifier.scheduled).toHaveLength(2);
  });
});

describe('an overdue task without a delivered reminder', () => {
  async function insertOverdueProject(ageDays) {
    await insertProject(app.stores, {
      name: 'South bay',
      startedAt: getDateDaysAgo(ageDays),
    });
    await waitForReconcilers();
  }

  async function resumeWithoutDelivery(localTime) {
    services.clock.setCurrentTime(dayjs(localTime).valueOf());
    await resumeApp(services);
  }

  it('is scheduled at the next reminder hour', async () => {
    await insertOverdueProject(7);

    expect(listFireTimes(services, 'turn')).toEqual([
      '2027-05-16 09:00',
      '2027-05-18 09:00',
    ]);
  });

  it('moves to the next day when the hour is set to one that has passed', async () => {
    await app.advanceTo('2027-05-18 07:30');
    await app.saveSetting('reminderHour', 7);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-19 07:00']);
  });

  it('is scheduled when permission is granted after its due date', async () => {
    notifier.setPermission(false);
    await resumeApp(services);
    await app.advanceTo('2027-05-20 08:00');
    notifier.setPermission(true);
    await resumeApp(services);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-20 09:00']);
  });

  it('shares one notification with tasks of other due dates', async () => {
    await insertOverdueProject(7);
    await insertOverdueProject(8);
    await app.advanceTo('2027-05-16 09:00');

    expect(listDisplayedTitles()).toEqual([
      'Check on 2 batches',
      'Turn 2 batches',
    ]);
  });

  it('is not postponed again while the system delivers it late', async () => {
    await insertOverdueProject(7);
    await resumeWithoutDelivery('2027-05-16 09:05');

    expect(listFireTimes(services, 'turn')[0]).toBe('2027-05-16 09:00');
  });

  it('is scheduled again when its alarm was lost', async () => {
    await resumeWithoutDelivery('2027-05-18 15:00');

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-19 09:00']);
  });

  it('is delivered once', async () => {
    await insertOverdueProject(7);
    await app.advanceTo('2027-05-16 09:00');
    await resumeApp(services);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 09:00']);
  });
});

describe('a time zone change', () => {
  it('keeps reminders at the chosen local hour', async () => {
    setTimeZone('America/Los_Angeles');
    await resumeApp(services);

    expect(notifier.scheduled[0].fireAt).toBe(
      Date.parse('2027-05-18T09:00-07:00'),
    );
  });

  it('counts from the date that the last turn has in the new zone', async () => {
    await app.advanceTo('2027-05-16 22:00');
    await app.logTurn();
    await app.advanceTo('2027-05-17 10:00');
    setTimeZone('Europe/London');
    await resumeApp(services);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-20 09:00']);
  });
});

describe('a delivered reminder', () => {
  beforeEach(() => app.advanceTo('2027-05-18 09:00'));

  it('stays displayed while its task is overdue', async () => {
    await app.advanceTo('2027-05-20 09:00');

    expect(listDisplayedTitles()).toEqual([
      'Check on North bay',
      'Turn North bay',
    ]);
  });

  it('is not repeated after a dismissal and a restart', async () => {
    notifier.dismissNotification('turn/2027-05-18');
    await restartApp();

    expect(notifier.scheduled).toEqual([]);
  });

  it('is removed when its task is done', async () => {
    await app.logTurn();

    expect(listDisplayedTitles()).toEqual(['Check on North bay']);
  });
});

describe('the reheat alert', () => {
  beforeEach(async () => {
    await app.startCuring();
    await app.logTemperature(35);
    await app.logTemperature(48);
    jest.spyOn(notifier, 'displayNotification');
  });

  it('is displayed immediately', () => {
    expect(listDisplayedTitles()).toEqual(['North bay is heating up again']);
  });

  it('is not repeated by another hot reading', async () => {
    await app.logTemperature(50);

    expect(notifier.displayNotification).not.toHaveBeenCalled();
  });

  it('is not repeated by a restart', async () => {
    await restartApp();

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

  expect(listDisplayedTitles()).toEqual(['North bay is still hot']);
});
