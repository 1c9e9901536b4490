import dayjs from 'dayjs';
import { getDateDaysAgo, insertProject } from '../../helpers/openStores';
import {
  listFireTimes,
  openReconciledProject,
  resumeApp,
} from '../../helpers/reminders';
import { waitForIdle } from '../../helpers/syncDevices';
import { listDisplayedTitles, restartApp } from './schedulerHelpers';

let app;
let services;
let notifier;

beforeEach(async () => {
  app = await openReconciledProject();
  ({ services } = app);
  ({ notifier } = services);
});

describe('an overdue task without a delivered reminder', () => {
  async function insertOverdueProject(ageDays) {
    await insertProject(app.stores, {
      name: 'South bay',
      startedAt: getDateDaysAgo(ageDays),
    });
    await waitForIdle();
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

    expect(listDisplayedTitles(services)).toEqual([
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

describe('a delivered reminder', () => {
  beforeEach(() => app.advanceTo('2027-05-18 09:00'));

  it('stays displayed while its task is overdue', async () => {
    await app.advanceTo('2027-05-20 09:00');

    expect(listDisplayedTitles(services)).toEqual([
      'Check on North bay',
      'Turn North bay',
    ]);
  });

  it('is not repeated after a dismissal and a restart', async () => {
    notifier.dismissNotification('turn/2027-05-18');
    await restartApp(services);

    expect(notifier.scheduled).toEqual([]);
  });

  it('is removed when its task is done', async () => {
    await app.logTurn();

    expect(listDisplayedTitles(services)).toEqual(['Check on North bay']);
  });
});
