import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAppStores } from '../../src/stores/createAppStores';
import { fillField, pressButton } from '../helpers/actions/userActions';
import { getDateDaysAgo, insertProject } from '../helpers/openStores';
import { listFireTimes, openReconciledProject } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';

let projectId;
let turnReminder;
/** The storage and the time of a closed app whose turn reminder has fired. */
let closedApp;

beforeEach(async () => {
  const app = await openReconciledProject({ startedAt: getDateDaysAgo(1) });
  await app.advanceTo('2027-05-17 09:30');
  const { storage, clock, notifier } = app.services;
  ({ projectId } = app);
  turnReminder = notifier.displayed.find(({ kind }) => kind === 'turn');
  closedApp = { storage, clock };
});

function launchApp({ initialUrl = null, initialPress = undefined } = {}) {
  return renderApp({
    services: closedApp,
    seedData: async ({ services }) => {
      services.links.initialUrl = initialUrl;
      services.notifier.initialPress = initialPress;
    },
  });
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('a project link', () => {
  it('opens the project on a cold start, with the list beneath', async () => {
    await launchApp({ initialUrl: `tilth://projects/${projectId}` });
    expect(await findHeading('North bay')).toBeOnTheScreen();

    await pressButton('Back');
    expect(await findHeading('Batches')).toBeOnTheScreen();
  });

  it('replaces another open project', async () => {
    const { stores, services } = await launchApp();
    await act(() => insertProject(stores, { name: 'South bay' }));
    await pressButton('South bay');
    await act(async () =>
      services.links.emitUrl(`tilth://projects/${projectId}`),
    );
    expect(await findHeading('North bay')).toBeOnTheScreen();

    await pressButton('Back');
    expect(await findHeading('Batches')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    const { services } = await launchApp();
    await pressButton('New batch');
    await fillField('Name', 'Leaf pile');
    await act(async () =>
      services.links.emitUrl(`tilth://projects/${projectId}`),
    );
    await pressButton('Discard');

    expect(await findHeading('North bay')).toBeOnTheScreen();
  });

  it('explains that a deleted project is gone', async () => {
    await launchApp({ initialUrl: 'tilth://projects/unknown-id' });

    expect(await screen.findByText('This batch is gone')).toBeOnTheScreen();
  });

  it('opens the list if the URL has no project id', async () => {
    const { services } = await launchApp();
    await pressButton('North bay');
    await act(async () => services.links.emitUrl('tilth://projects/'));

    expect(await findHeading('Batches')).toBeOnTheScreen();
  });
});

describe('a press on a reminder', () => {
  it('opens its project on a cold start without logging a turn', async () => {
    const { stores } = await launchApp({
      initialPress: { notification: turnReminder, action: 'open' },
    });

    expect(await findHeading('North bay')).toBeOnTheScreen();
    expect(stores.catalog.getSummary(projectId).turnCount).toBe(0);
  });

  it('opens the list if the reminder is for several projects', async () => {
    const { services } = await launchApp();
    await pressButton('North bay');
    const notification = { ...turnReminder, projectId: undefined };
    await act(() =>
      services.notifier.emitPress({ notification, action: 'open' }),
    );

    expect(await findHeading('Batches')).toBeOnTheScreen();
  });
});

describe('the Turned action', () => {
  const createPress = () => ({ notification: turnReminder, action: 'logTurn' });

  it('logs one turn when a cold start reports it twice', async () => {
    const { stores, services } = await launchApp({
      initialPress: createPress(),
    });
    await act(() => services.notifier.emitPress(createPress()));

    expect(screen.getByText('Turn in 3 days')).toBeOnTheScreen();
    expect(stores.catalog.getSummary(projectId).turnCount).toBe(1);
  });

  it('can be undone', async () => {
    await launchApp({ initialPress: createPress() });
    await pressButton('Undo');

    expect(await screen.findByText('Turn today')).toBeOnTheScreen();
  });

  it('completes in the background, before any screen is mounted', async () => {
    const services = createFakeServices(closedApp);
    const { database } = createAppStores(services);
    await Promise.all([
      services.notifier.emitPress(createPress()),
      database.openDatabase(),
    ]);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-20 09:00']);
  });

  it('reports a failed save', async () => {
    const { services } = await launchApp();
    services.storage.remainingWriteCount = 0;
    await act(() => services.notifier.emitPress(createPress()));

    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  });
});
