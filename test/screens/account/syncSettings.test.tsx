import { screen } from '@testing-library/react-native';
import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import {
  runUntilIdle,
  setOnline,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';

let stores;
let services;

const saveChange = () => runUntilIdle(() => insertProject(stores));

beforeEach(async () => {
  ({ stores, services } = await renderApp());
  await startSession({ stores, services });
  await pressButton('Settings');
});

describe('the sync status', () => {
  it('shows the time of the last sync', () => {
    expect(screen.getByText('Last synced just now.')).toBeOnTheScreen();
  });

  it('shows a sync in progress', async () => {
    services.api.beforeRequest = () => new Promise(() => {});

    await saveChange();

    expect(screen.getByText('Syncing')).toBeOnTheScreen();
  });

  it('counts the pending changes while offline', async () => {
    await setOnline(services, false);

    await saveChange();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting to sync.')).toBeOnTheScreen();
  });

  it('reports a failed Retry', async () => {
    await setOnline(services, false);

    await pressButton('Retry');

    expect(screen.getByText(/^Still can’t sync/)).toBeOnTheScreen();
  });

  it('recovers from a server error on Retry', async () => {
    services.api.errors.pushRecords = createServerError('internalError');
    await saveChange();
    services.api.errors = {};

    await pressButton('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('sends refused changes again on Retry', async () => {
    services.server.isStorageFull = true;
    await saveChange();
    services.server.isStorageFull = false;

    await pressButton('1 change not synced');
    await pressButton('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('mentions the changes that have not synced', async () => {
    await setOnline(services, false);
    await saveChange();

    await pressButton('Sign out');

    expect(screen.getByText(/^You have 1 change waiting/)).toBeOnTheScreen();
  });

  it('disables sync', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByText('Sign in to sync')).toBeOnTheScreen();
  });

  it('keeps the local data', async () => {
    await saveChange();
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(stores.projects.assessments).toHaveLength(1);
  });
});
