import dayjs from 'dayjs';
import { insertProject } from '../../helpers/openStores';
import { openReconciledProject, resumeApp } from '../../helpers/reminders';
import { waitForIdle } from '../../helpers/syncDevices';

const ANDROID_SERVICES = { liveActivity: undefined };

async function openPinnedProject(overrides = {}) {
  const app = await openReconciledProject({}, overrides);
  await app.stores.pinnedStatus.pinProject(app.projectId);
  await app.logTemperature(61);
  return app;
}

describe('the Live Activity', () => {
  it('shows a reading as soon as it is logged', async () => {
    const { services, projectId } = await openPinnedProject();

    expect(services.liveActivity.state).toEqual({
      name: 'North bay',
      method: 'hot',
      url: `tilth://projects/${projectId}`,
      status: 'ok',
      statusText: 'OK',
      temperatureText: '61°C',
      compactText: '61°',
      detailText: 'Turn in 3 days · logged 9:42',
      staleAtMs: dayjs('2027-05-16').valueOf(),
      staleDetailText: 'Turn in 2 days · logged yesterday',
      gauge: {
        position: expect.closeTo(0.52),
        targetRange: { lower: 0.4, upper: 0.6 },
        lowerText: '55°',
        upperText: '65°',
      },
    });
  });

  it('switches to another project when that one is pinned', async () => {
    const { stores, services } = await openPinnedProject();
    await stores.pinnedStatus.pinProject(
      await insertProject(stores, { name: 'South bay' }),
    );
    await waitForIdle();

    expect(services.liveActivity.state.name).toBe('South bay');
  });

  it('ends at the harvest', async () => {
    const { services, harvestProject } = await openPinnedProject();
    await harvestProject();

    expect(services.liveActivity.state).toBeUndefined();
  });

  it('ends when the project is deleted', async () => {
    const { stores, services, projectId } = await openPinnedProject();
    await stores.projects.deleteProject(projectId);
    await waitForIdle();

    expect(services.liveActivity.state).toBeUndefined();
  });

  it('is recreated on resume after the system has ended it', async () => {
    const { services, logTemperature } = await openPinnedProject();
    services.liveActivity.isAppInForeground = false;
    await services.liveActivity.endActivities();
    await logTemperature(63);
    services.liveActivity.isAppInForeground = true;
    await resumeApp(services);

    expect(services.liveActivity.state.temperatureText).toBe('63°C');
  });

  it('falls back to a notification with dates when activities are off', async () => {
    const { services } = await openPinnedProject();
    services.liveActivity.isEnabled = false;
    await resumeApp(services);

    expect(services.notifier.displayed).toMatchObject([
      { title: '61°C · North bay', body: 'Turn due 18 May · logged 15 May' },
    ]);
  });

  it('replaces the fallback when activities are on again', async () => {
    const { services } = await openPinnedProject();
    services.liveActivity.isEnabled = false;
    await resumeApp(services);
    services.liveActivity.isEnabled = true;
    await resumeApp(services);

    expect(services.notifier.displayed).toEqual([]);
  });
});

describe('the Android notification', () => {
  it('shows a reading as soon as it is logged', async () => {
    const { services, projectId } = await openPinnedProject(ANDROID_SERVICES);

    expect(services.notifier.displayed).toMatchObject([
      {
        title: '61°C · OK · North bay',
        body: 'Turn in 3 days · logged 9:42',
        projectId,
      },
    ]);
  });

  it('has a replacement with dates scheduled for midnight', async () => {
    const { notifier } = (await openPinnedProject(ANDROID_SERVICES)).services;

    expect(notifier.scheduled[0]).toMatchObject({
      id: notifier.displayed[0].id,
      body: 'Turn due 18 May · logged 15 May',
      fireAt: dayjs('2027-05-16').valueOf(),
    });
  });

  it('is posted again on resume after a dismissal', async () => {
    const { services } = await openPinnedProject(ANDROID_SERVICES);
    services.notifier.dismissNotification('pinned');
    await resumeApp(services);

    expect(services.notifier.displayed).toMatchObject([{ kind: 'pinned' }]);
  });

  it('is removed with its replacement on unpinning', async () => {
    const { stores, services } = await openPinnedProject(ANDROID_SERVICES);
    await stores.pinnedStatus.unpinProject();
    await waitForIdle();

    const { displayed, scheduled } = services.notifier;
    expect([...displayed, ...scheduled].map(({ kind }) => kind)).toEqual([
      'reading',
      'turn',
    ]);
  });
});

it.each([
  ['iOS', {}],
  ['Android', ANDROID_SERVICES],
])(
  'leaves nothing on any %s surface after "Delete all data"',
  async (_platform, overrides) => {
    const { stores, services, advanceTo, logTurn } =
      await openPinnedProject(overrides);
    await advanceTo('2027-05-18 09:00');
    await logTurn();
    await stores.erasure.deleteAllData();
    await waitForIdle();

    expect(services.notifier.scheduled).toEqual([]);
    expect(services.notifier.displayed).toEqual([]);
    expect(services.liveActivity?.state).toBeUndefined();
    expect(services.widgets.snapshot.projects).toEqual([]);
  },
);
