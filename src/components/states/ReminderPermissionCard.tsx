import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../controls/ActionButton';
import { AdviceCard } from '../display/AdviceCard';
import { layoutStyles } from '../layout/layoutStyles';
import { WrappingRow } from '../layout/WrappingRow';

interface ReminderPermissionCardProps {
  /** Why the app asks for the permission. */
  reason: string;
  /** Adds "Not now", which hides every dismissible card. */
  isDismissible?: boolean;
}

/** Renders nothing once the system's permission prompt has been answered. */
export const ReminderPermissionCard = observer(function ReminderPermissionCard({
  reason,
  isDismissible = false,
}: ReminderPermissionCardProps): ReactElement | null {
  const { feedback, notificationPermission } = useAppStores();
  const { runAction: requestPermission } = useAsyncAction(async () => {
    await notificationPermission.requestPermission();
    if (notificationPermission.status === 'granted') {
      feedback.showConfirmation('Reminders are on');
    }
  });
  const { runAction: postponeRequest } = useAsyncAction(() =>
    notificationPermission.postponeRequest(),
  );

  const { status } = notificationPermission;
  const isVisible =
    status === 'notRequested' || (status === 'postponed' && !isDismissible);
  if (!isVisible) {
    return null;
  }
  return (
    <AdviceCard
      icon="bell-outline"
      color="primaryAction"
      title="Get a reminder when it’s time"
      body={reason}
    >
      <WrappingRow>
        <ActionButton
          label="Allow reminders"
          isCompact
          onPress={requestPermission}
          style={layoutStyles.grow}
        />
        {isDismissible && (
          <ActionButton
            label="Not now"
            emphasis="tonal"
            isCompact
            onPress={postponeRequest}
            style={layoutStyles.grow}
          />
        )}
      </WrappingRow>
    </AdviceCard>
  );
});
