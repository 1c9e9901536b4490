import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  pressButton,
  selectOption,
  setSwitch,
  submitProjectForm,
} from '../helpers/actions/userActions';
import { listFireTimes, resumeApp } from '../helpers/reminders';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';
import { waitForIdle } from '../helpers/syncDevices';

const PROMPT_TITLE = 'Get a reminder when it’s time';
const DENIED_MESSAGE = /^Notifications are off for Tilth/;

function createUnpermittedServices(overrides = {}) {
  const services = createFakeServices(overrides);
  services.notifier.isPermissionGranted = false;
  return services;
}

async function pressAndReconcile(name: string | RegExp) {
  await pressButton(name);
  await act(waitForIdle);
}

/** Starts at a project's detail screen. */
async function openSettings() {
  await pressButton('Back');
  await pressButton('Settings');
}

describe('the permission card', () => {
  let services;

  beforeEach(async () => {
    services = createUnpermittedServices();
    await renderApp({ services });
    await submitProjectForm();
  });

  it('gives the reason before the system asks', () => {
    expect(
      screen.getByText(/is due for a turn or a reading/),
    ).toBeOnTheScreen();
    expect(services.notifier.permissionRequestCount).toBe(0);
  });

  it('schedules reminders once permission is granted', async () => {
    await pressAndReconcile('Allow reminders');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 09:00']);
  });

  it('stays dismissed after a restart', async () => {
    await pressAndReconcile('Not now');
    screen.unmount();
    await renderApp({
      services: createUnpermittedServices({ storage: services.storage }),
    });
    await pressAndReconcile('North bay');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('remains available in Settings after a dismissal', async () => {
    await pressAndReconcile('Not now');
    await openSettings();

    expect(
      screen.getByRole('button', { name: 'Allow reminders' }),
    ).toBeOnTheScreen();
  });

  describe('after a denial', () => {
    beforeEach(async () => {
      services.notifier.grantsPermissionRequest = false;
      await pressAndReconcile('Allow reminders');
      await openSettings();
    });

    it('is replaced by a link to the system settings', async () => {
      await pressButton('Open Settings');

      expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
      expect(services.lifecycle.systemSettingsOpenCount).toBe(1);
    });

    it('leaves no message once permission is granted there', async () => {
      services.notifier.isPermissionGranted = true;
      await act(() => resumeApp(services));

      expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    });
  });
});

describe('the Reminders section', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderProjectDetail());
    await openSettings();
  });

  it('disables one kind', async () => {
    await setSwitch('Time to turn', false);
    await act(waitForIdle);

    expect(services.notifier.scheduled).toMatchObject([{ kind: 'reading' }]);
  });

  it('changes the hour', async () => {
    await pressButton('Remind me at, 9:00');
    await selectOption('18:00');
    await act(waitForIdle);

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 18:00']);
  });

  it('offers a retry when scheduling fails', async () => {
    jest
      .spyOn(services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Simulated failure'));
    await pressButton('Remind me at, 9:00');
    await selectOption('18:00');
    await act(waitForIdle);
    await pressAndReconcile('Try again');

    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 18:00']);
  });
});

describe('the pin button', () => {
  it('pins the project', async () => {
    const { services } = await renderProjectDetail();
    await pressAndReconcile('Pin to lock screen');

    expect(services.liveActivity.state.name).toBe('North bay');
  });

  it('unpins the project', async () => {
    const { services } = await renderProjectDetail();
    await pressAndReconcile('Pin to lock screen');
    await act(async () => services.clock.advanceTime(1000));
    await pressAndReconcile('Unpin from lock screen');

    expect(services.liveActivity.state).toBeUndefined();
  });

  it('asks for permission when the status is a notification', async () => {
    const services = createUnpermittedServices({ liveActivity: undefined });
    await renderProjectDetail({}, services);
    await pressAndReconcile('Pin to lock screen');

    expect(services.notifier.displayed).toMatchObject([{ kind: 'pinned' }]);
  });

  it('explains the effect of a denied permission', async () => {
    const services = createUnpermittedServices({ liveActivity: undefined });
    services.notifier.grantsPermissionRequest = false;
    await renderProjectDetail({}, services);
    await pressAndReconcile('Pin to lock screen');

    expect(
      screen.getByText(/allow notifications in Settings/),
    ).toBeOnTheScreen();
  });
});
