import { screen } from '@testing-library/react-native';
import {
  completeSignIn,
  openSignIn,
  runUntilIdle,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { insertRemotePhoto } from '../../helpers/files';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';
import { EMAIL, openSignedInDevice } from '../../helpers/syncDevices';

const OTHER_EMAIL = 'neighbour@example.com';

let stores;
let services;

const listServerRecords = (email) => services.server.findAccount(email).records;

beforeEach(async () => {
  ({ stores, services } = await renderApp({ seedData: insertProject }));
  await startSession({ stores, services });
});

describe('signing in to another account', () => {
  beforeEach(async () => {
    await runUntilIdle(() => stores.session.signOut());
    await openSignIn();
    await completeSignIn(services, OTHER_EMAIL);
  });

  it('asks about the local data before moving it', () => {
    expect(
      screen.getByText(`belong to ${EMAIL}`, { exact: false }),
    ).toBeOnTheScreen();
    expect(listServerRecords(OTHER_EMAIL)).toEqual([]);
  });

  it('copies the local data on request', async () => {
    await pressButton('Copy them to this account');
    await screen.findByText('Up to date');

    expect(listServerRecords(OTHER_EMAIL)).toMatchObject([{ kind: 'project' }]);
  });

  it('removes the local data from this device only', async () => {
    await pressButton('Remove them from this phone');
    await pressButton('Remove');
    await screen.findByText('Up to date');

    expect(stores.projects.assessments).toEqual([]);
    expect(listServerRecords(EMAIL)).toMatchObject([{ deleted: false }]);
  });

  it('changes nothing if the screen is closed', async () => {
    await pressButton('Close');

    expect(stores.session.status).toBe('signedOut');
    expect(stores.projects.assessments).toHaveLength(1);
  });
});

it('warns before removing the last copy of a deleted account', async () => {
  const otherDevice = await openSignedInDevice({ server: services.server });
  await runUntilIdle(() => otherDevice.stores.erasure.deleteAllData());
  await pressButton('Sign in again');
  await completeSignIn(services);

  await pressButton('Remove them from this phone');

  expect(screen.getByText(/this may be the last copy/)).toBeOnTheScreen();
});

it('states how many photos a copy lacks', async () => {
  const [projectId] = stores.catalog.listIds('project');
  await runUntilIdle(() => insertRemotePhoto(stores, projectId));
  await runUntilIdle(() => stores.session.signOut());
  await openSignIn();

  await completeSignIn(services, OTHER_EMAIL);

  expect(screen.getByText(/without 1 photo that/)).toBeOnTheScreen();
});
