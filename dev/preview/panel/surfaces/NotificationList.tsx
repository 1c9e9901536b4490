import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatTimestamp } from '../../../../src/domain/format/formatDates';
import type { LocalNotification } from '../../../../src/types/notification';
import type { SurfaceProps } from './LockScreen';

export const NotificationList = observer(function NotificationList({
  stores: { notificationPermission, preferences, time },
  fakes: { notifier },
}: SurfaceProps): ReactElement {
  function setPermission(isGranted: boolean): void {
    notifier.setPermission(isGranted);
    void notificationPermission.reconciler.requestRun();
  }

  const renderNotification = (
    notification: LocalNotification,
    timeText: string,
  ): ReactElement => (
    <li key={notification.id} className="notification">
      <button
        className="column"
        onClick={() =>
          void notifier.emitPress({ notification, action: 'open' })
        }
      >
        <small>{timeText}</small>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      {notification.hasTurnAction && (
        <button
          className="action"
          onClick={() =>
            void notifier.emitPress({ notification, action: 'logTurn' })
          }
        >
          Turned
        </button>
      )}
    </li>
  );

  const { displayed, scheduled } = notifier;
  return (
    <section aria-label="Reminders">
      <h2>Reminders</h2>
      <label>
        <input
          type="checkbox"
          checked={notificationPermission.status === 'granted'}
          onChange={({ target }) => setPermission(target.checked)}
        />{' '}
        The phone allows notifications
      </label>
      {displayed.length + scheduled.length === 0 && <p>None is scheduled.</p>}
      <ul className="notifications">
        {displayed.map((notification) =>
          renderNotification(notification, 'Delivered'),
        )}
        {scheduled.map((notification) =>
          renderNotification(
            notification,
            formatTimestamp(
              notification.fireAt,
              time.today,
              preferences.format,
            ),
          ),
        )}
      </ul>
    </section>
  );
});
