import { range } from 'd3-array';
import dayjs from 'dayjs';
import { MAX_SCHEDULED_REMINDER_COUNT } from '../../../src/stores/reminders/planReminders';
import { getDateDaysAgo, insertProject } from '../../helpers/openStores';
import {
  listFireTimes,
  openReconciledProject,
  resumeApp,
} from '../../helpers/reminders';
import { waitForIdle } from '../../helpers/syncDevices';
import { restartApp } from './schedulerHelpers';

let app;
let services;
let notifier;

beforeEach(async () => {
  app = await openReconciledProject();
  ({ services } = app);
  ({ notifier } = services);
});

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
    await waitForIdle();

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
    await waitForIdle();

    expect(notifier.scheduled).toEqual(scheduled);
  });

  it('is submitted again by a restart, which restores lost alarms', async () => {
    const { scheduled } = notifier;
    jest.spyOn(notifier, 'schedule');
    await restartApp(services);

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
    await waitForIdle();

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

  it('is cleared when permission is revoked in the system settings', async () => {
    notifier.setPermission(false);
    await resumeApp(services);

    expect(notifier.scheduled).toEqual([]);
  });

  it('is restored when permission is granted in the system settings', async () => {
    notifier.setPermission(false);
    await resumeApp(services);
    notifier.setPermission(true);
    await resumeApp(services);

    expect(notifier.scheduled).toHaveLength(2);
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
