import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  runUntilIdle,
  setOnline,
  startSession,
} from '../../helpers/actions/accountActions';
import { pressButton, submitReading } from '../../helpers/actions/userActions';
import { renderProjectDetail } from '../../helpers/renderApp';

let app;

beforeEach(async () => {
  app = await renderProjectDetail();
});

it('shows no indicator without an account', async () => {
  await submitReading({ temperature: '61' });

  expect(screen.queryByText('Pending')).toBeNull();
});

it('shows no indicator after a sign-out', async () => {
  await startSession(app);
  await runUntilIdle(() => app.stores.session.signOut());

  await submitReading({ temperature: '61' });

  expect(screen.queryByText('Pending')).toBeNull();
});

it('marks the card of a project that has a pending reading', async () => {
  await startSession(app);
  await setOnline(app.services, false);
  await submitReading({ temperature: '61' });

  await pressButton('Back');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

describe.each([
  ['project', 0],
  ['row', 1],
])('the indicator of a refused reading’s %s', (_description, markIndex) => {
  beforeEach(async () => {
    await startSession(app);
    app.services.server.isStorageFull = true;
    await submitReading({ temperature: '61' });
    const marks = await screen.findAllByRole('button', { name: 'Not synced' });
    await fireEventAsync.press(marks[markIndex]);
  });

  it('opens the server’s message', () => {
    expect(screen.getByText(/^Your sync storage is full/)).toBeOnTheScreen();
  });

  it('clears after a successful Retry', async () => {
    app.services.server.isStorageFull = false;

    await pressButton('Retry');

    expect(screen.queryByText(/^(Not synced|Pending)$/)).toBeNull();
  });
});
