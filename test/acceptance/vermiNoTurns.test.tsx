import { act, screen } from '@testing-library/react-native';
import {
  advanceDays,
  submitProjectForm,
  submitReading,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';
import { waitForIdle } from '../helpers/syncDevices';

describe('a vermi project', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    jest.spyOn(services.notifier, 'schedule');
    await submitProjectForm({ name: 'Shed worms', method: 'Worms' });
    await act(waitForIdle);
  });

  it('has no Log Turn button', () => {
    expect(
      screen.getByRole('button', { name: 'Log Reading' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log Turn' })).toBeNull();
  });

  it('shows a day count in the widget snapshot', () => {
    expect(services.widgets.snapshot.projects[0].days[3].countdownText).toBe(
      'Day 3',
    );
  });

  it('never has a turn reminder', async () => {
    await advanceDays(services, 45);
    await submitReading({ temperature: '20' });
    await act(waitForIdle);

    const scheduledKinds = services.notifier.schedule.mock.calls.map(
      ([notification]) => notification.kind,
    );
    expect(new Set(scheduledKinds)).toEqual(new Set(['reading']));
  });
});
