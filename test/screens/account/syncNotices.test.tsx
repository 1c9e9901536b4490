import { screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../dev/fakes/sync/MemoryServer';
import {
  completeSignIn,
  runUntilIdle,
  setOnline,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';
import { EMAIL, openSignedInDevice } from '../../helpers/syncDevices';

describe('the first download', () => {
  let app;
  let releaseRequest;

  beforeEach(async () => {
    const server = new MemoryServer();
    const otherDevice = await openSignedInDevice({ server });
    for (const name of ['North bay', 'South bay', 'West bay']) {
      await runUntilIdle(() => insertProject(otherDevice.stores, { name }));
    }
    server.pageSize = 2;
    app = await renderApp({ services: { server } });
    app.services.api.beforeRequest = async (name) => {
      if (name === 'pullRecords') {
        await new Promise((resolve) => (releaseRequest = resolve));
      }
    };
    await startSession(app);
  });

  it('replaces the first-use message', () => {
    expect(screen.getByText('Downloading your batches')).toBeOnTheScreen();
    expect(screen.queryByText('Start your first batch')).toBeNull();
  });

  it('counts the records that have arrived', async () => {
    await runUntilIdle(releaseRequest);

    expect(screen.getByText('2 entries so far')).toBeOnTheScreen();
  });

  it('counts one record in the singular', async () => {
    app.services.server.pageSize = 1;
    await runUntilIdle(releaseRequest);

    expect(screen.getByText('1 entry so far')).toBeOnTheScreen();
  });

  it('pauses while offline', async () => {
    await setOnline(app.services, false);

    expect(screen.getByText('Download paused')).toBeOnTheScreen();
  });

  it('disappears after the last page', async () => {
    await runUntilIdle(releaseRequest);
    await runUntilIdle(releaseRequest);

    expect(screen.queryByText('Downloading your batches')).toBeNull();
    expect(screen.getByText('West bay')).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await startSession(app);
    app.services.server.revokeAllTokens();
    await runUntilIdle(() => insertProject(app.stores));
  });

  it('keeps the change pending', () => {
    expect(screen.getByText(/^Sync is paused/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('prefills the address', async () => {
    await pressButton('Sign in again');

    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it('sends the change after a new code', async () => {
    await pressButton('Sign in again');
    await completeSignIn(app.services);

    expect(app.services.server.findAccount(EMAIL).records).toHaveLength(1);
    expect(screen.queryByText(/^Sync is paused/)).toBeNull();
  });
});

describe('a pending reading of a project that another device deleted', () => {
  const NOTICE = /^Deleted on another phone: “North bay”/;

  beforeEach(async () => {
    const { stores, services } = await renderApp({ seedData: insertProject });
    const projectId = stores.projects.assessments[0].project.id;
    await startSession({ stores, services });
    const otherDevice = await openSignedInDevice({ server: services.server });
    await setOnline(services, false);
    await runUntilIdle(async () => {
      const takenAt = services.clock.getCurrentTime();
      await stores.logs.addReading(projectId, { takenAt, tempC: 61 });
      await otherDevice.stores.projects.deleteProject(projectId);
    });
    await setOnline(services, true);
  });

  it('is reported as discarded', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('has a notice that can be dismissed', async () => {
    await pressButton('Got it');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
