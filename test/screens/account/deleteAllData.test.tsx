import { screen } from '@testing-library/react-native';
import {
  runUntilIdle,
  setOnline,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';
import { EMAIL } from '../../helpers/syncDevices';

const PENDING_NOTICE = /still to be erased/;

let stores;
let services;

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

beforeEach(async () => {
  ({ stores, services } = await renderApp({ seedData: insertProject }));
  await pressButton('Settings');
});

describe('without an account', () => {
  it('returns to the first-use state', async () => {
    await deleteAllData();

    expect(screen.getByText('Start your first batch')).toBeOnTheScreen();
  });

  it('sends no request', async () => {
    await deleteAllData();

    expect(services.api.requestNames).toEqual([]);
  });

  it('does not mention the server', async () => {
    await pressButton('Delete all data');

    expect(screen.getByText(/erased from this phone/)).not.toHaveTextContent(
      /server/,
    );
  });

  it('keeps the data after Cancel', async () => {
    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(stores.projects.assessments).toHaveLength(1);
  });

  it('reports a storage failure', async () => {
    services.storage.remainingWriteCount = 0;

    await deleteAllData();

    expect(screen.getByText(/couldn’t delete everything/)).toBeOnTheScreen();
  });
});

describe('with a session', () => {
  beforeEach(() => startSession({ stores, services }));

  it('explains the effect on other devices', async () => {
    await pressButton('Delete all data');

    expect(
      screen.getByText(/signed out.*only the photos they have already shown/),
    ).toBeOnTheScreen();
  });

  it('deletes the account from the server', async () => {
    await deleteAllData();

    expect(services.server.findAccount(EMAIL)).toBeUndefined();
  });

  it('states that the server copy remains while offline', async () => {
    await setOnline(services, false);

    await deleteAllData();

    expect(screen.getByText(PENDING_NOTICE)).toBeOnTheScreen();
  });

  it('erases the server copy after reconnecting', async () => {
    await setOnline(services, false);
    await deleteAllData();

    await setOnline(services, true);

    expect(services.server.findAccount(EMAIL)).toBeUndefined();
    expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
  });
});

it('explains how to erase the server copy after a sign-out', async () => {
  await startSession({ stores, services });
  await runUntilIdle(() => stores.session.signOut());

  await deleteAllData();

  expect(screen.getByText(/To erase it, sign in/)).toBeOnTheScreen();
});
