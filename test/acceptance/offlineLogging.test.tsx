import { screen } from '@testing-library/react-native';
import {
  completeSignIn,
  setOnline,
  startSession,
} from '../helpers/actions/accountActions';
import { pressButton, submitReading } from '../helpers/actions/userActions';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';

const READING_ROW = { name: /^61°C/ };

describe('a reading logged in airplane mode', () => {
  let services;

  beforeEach(async () => {
    const app = await renderProjectDetail({ name: 'North bay' });
    services = app.services;
    await startSession(app);
    await setOnline(services, false);
    await submitReading({ temperature: '61' });
  });

  it('is saved', () => {
    expect(screen.getByRole('button', READING_ROW)).toBeOnTheScreen();
  });

  it('shows as pending, on its row and on its project', () => {
    expect(screen.getAllByText('Pending')).toHaveLength(2);
  });

  it('is no longer pending after reconnecting', async () => {
    await setOnline(services, true);

    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('appears on a second device after reconnecting', async () => {
    await setOnline(services, true);
    screen.unmount();

    const secondDevice = await renderApp({
      services: { server: services.server },
    });
    await pressButton('I already use Tilth on another phone');
    await completeSignIn(secondDevice.services);
    await pressButton('North bay');

    expect(await screen.findByRole('button', READING_ROW)).toBeOnTheScreen();
  });
});
