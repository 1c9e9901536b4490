import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/services/sync/ApiError';
import {
  runUntilIdle,
  setOnline,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { insertPhoto } from '../../helpers/files';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';

async function renderSyncStatus() {
  const app = await renderApp();
  await startSession(app);
  await pressButton('Settings');
  return app;
}

it('reports a storage failure during a sync', async () => {
  const { stores, services } = await renderSyncStatus();
  await setOnline(services, false);
  await runUntilIdle(() => insertProject(stores));
  services.storage.remainingWriteCount = 0;

  await setOnline(services, true);

  expect(screen.getByText('Sync is held up')).toBeOnTheScreen();
});

describe.each([
  ['is killed', new ApiError('Network Error')],
  [
    'loses its database connection',
    new ApiError('Unavailable', { status: 503, code: 'databaseUnavailable' }),
  ],
])('when the server %s', (_, error) => {
  it('reports the change of an interrupted push', async () => {
    const { stores, services } = await renderSyncStatus();
    services.api.errors.pushRecords = error;

    await runUntilIdle(() => insertProject(stores));

    expect(screen.getByText(/^1 change waiting to sync/)).toBeOnTheScreen();
  });

  it('reports the photo of an interrupted upload', async () => {
    const { stores, services } = await renderSyncStatus();
    services.api.errors.uploadPhoto = error;

    await runUntilIdle(async () =>
      insertPhoto(stores, await insertProject(stores)),
    );

    expect(screen.getByText(/^1 photo waiting to sync/)).toBeOnTheScreen();
  });
});
