import { DeviceEventEmitter, Platform } from 'react-native';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeNotifier } from '../../../dev/fakes/reminders/FakeNotifier';
import { REMINDER_KINDS } from '../../../src/types/notification';
import {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  headlessTaskProviders,
  nativeModule,
  NotifeeNotifier,
} from './notifeeMock';

const EVENT_NAME = 'app.notifee.notification-event';
const TURN_REMINDER = {
  id: 'turn/2099-05-18',
  kind: 'turn',
  title: 'Turn <North> & bay',
  body: 'A turn lets in air.',
  fireAt: Date.UTC(2099, 4, 18, 9),
  projectId: 'project-1',
  hasTurnAction: true,
};
const PINNED_NOTIFICATION = {
  ...TURN_REMINDER,
  id: 'pinned',
  kind: 'pinned',
  hasTurnAction: false,
};

const notifier = new NotifeeNotifier(jest.fn());

/** Returns what Notifee passes to native code after validation. */
async function displayNotification(notification) {
  await notifier.displayNotification(notification);
  return nativeModule.displayNotification.mock.lastCall[0];
}

describe.each([
  ['NotifeeNotifier', notifier],
  ['FakeNotifier', new FakeNotifier(new FakeClock(Date.now()))],
])('%s.schedule', (_name, implementation) => {
  it.each([...REMINDER_KINDS, 'pinned'])(
    'accepts the kind %s',
    async (kind) => {
      await expect(
        implementation.schedule({
          ...TURN_REMINDER,
          kind,
          hasTurnAction: kind === 'turn',
        }),
      ).resolves.toBeUndefined();
    },
  );

  it('rejects a fireAt in the past', async () => {
    await expect(
      implementation.schedule({ ...TURN_REMINDER, fireAt: 1000 }),
    ).rejects.toThrow('must be in the future');
  });

  it('rejects an empty id', async () => {
    await expect(
      implementation.schedule({ ...TURN_REMINDER, id: '' }),
    ).rejects.toThrow('notification.id');
  });
});

it('schedules a single inexact alarm', async () => {
  await notifier.schedule(TURN_REMINDER);

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject(
    {
      timestamp: TURN_REMINDER.fireAt,
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it('lists a scheduled notification unchanged', async () => {
  await notifier.schedule(TURN_REMINDER);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  nativeModule.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await notifier.listScheduledNotifications()).toEqual([TURN_REMINDER]);
});

it('omits displayed notifications that the system created', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { notification: await displayNotification(TURN_REMINDER) },
    { notification: { id: '2147483647' } },
  ]);

  expect(await notifier.listDisplayedNotifications()).toEqual([TURN_REMINDER]);
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps the authorization status %s to %s', async (statusName, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);

  expect(await notifier.hasPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

describe('presses', () => {
  const handler = jest.fn();
  notifier.setPressHandler(handler);
  beforeEach(() => handler.mockClear());

  async function createEvent(type: number, actionId: string) {
    const notification = await displayNotification(TURN_REMINDER);
    return { type, detail: { notification, pressAction: { id: actionId } } };
  }

  it('reports a press in the foreground', async () => {
    DeviceEventEmitter.emit(
      EVENT_NAME,
      await createEvent(EventType.PRESS, 'default'),
    );

    expect(handler).toHaveBeenCalledWith({
      notification: TURN_REMINDER,
      action: 'open',
    });
  });

  it('reports the Turned action in the background', async () => {
    const event = await createEvent(EventType.ACTION_PRESS, 'logTurn');
    if (Platform.OS === 'android') {
      await headlessTaskProviders.get(EVENT_NAME)()(event);
    } else {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    }

    expect(handler).toHaveBeenCalledWith({
      notification: TURN_REMINDER,
      action: 'logTurn',
    });
  });

  it('ignores a dismissal', async () => {
    DeviceEventEmitter.emit(
      EVENT_NAME,
      await createEvent(EventType.DISMISSED, 'default'),
    );

    expect(handler).not.toHaveBeenCalled();
  });

  it('returns the press that launched the app', async () => {
    const { detail } = await createEvent(EventType.ACTION_PRESS, 'logTurn');
    nativeModule.getInitialNotification.mockResolvedValue(detail);

    expect(await notifier.getInitialPress()).toEqual({
      notification: TURN_REMINDER,
      action: 'logTurn',
    });
  });

  it('returns no initial press after an ordinary launch', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(null);

    expect(await notifier.getInitialPress()).toBeUndefined();
  });
});

if (Platform.OS === 'android') {
  it('posts to a channel that it has created', async () => {
    const { android } = await displayNotification(TURN_REMINDER);

    expect(nativeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: android.channelId }),
    );
  });

  it('escapes text that Android would parse as HTML', async () => {
    const { title } = await displayNotification(TURN_REMINDER);

    expect(title).toBe('Turn &lt;North> &amp; bay');
  });

  it('opens the app from the Turned action', async () => {
    const { android } = await displayNotification(TURN_REMINDER);

    expect(android.actions).toMatchObject([
      {
        title: 'Turned',
        pressAction: { id: 'logTurn', launchActivity: 'default' },
      },
    ]);
  });

  it('keeps the pinned notification on the lock screen', async () => {
    const { android } = await displayNotification(PINNED_NOTIFICATION);

    expect(android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
    });
  });

  it('cancels by id', async () => {
    await notifier.cancel('pinned');

    expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(
      ['pinned'],
    );
  });
} else {
  it('passes text unchanged', async () => {
    const { title } = await displayNotification(TURN_REMINDER);

    expect(title).toBe(TURN_REMINDER.title);
  });

  it('opens the app from the Turned action', async () => {
    const { ios } = await displayNotification(TURN_REMINDER);

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: ios.categoryId,
        actions: [{ id: 'logTurn', title: 'Turned', foreground: true }],
      },
    ]);
  });

  it('posts the pinned notification silently', async () => {
    const { ios } = await displayNotification(PINNED_NOTIFICATION);

    expect(ios.interruptionLevel).toBe('passive');
    expect(ios.sound).toBeUndefined();
  });

  it('cancels by id', async () => {
    await notifier.cancel('pinned');

    expect(nativeModule.cancelNotification).toHaveBeenCalledWith('pinned');
  });
}
