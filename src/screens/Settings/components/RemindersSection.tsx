import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { RowsCard } from '../../../components/layout/Card';
import { PermissionDeniedMessage } from '../../../components/states/PermissionDeniedMessage';
import { ReminderPermissionCard } from '../../../components/states/ReminderPermissionCard';
import { REMINDER_LABELS } from '../../../data/reminderLabels';
import { REMINDER_SETTING_NAMES } from '../../../domain/reminders/expectedReminders';
import { formatReminderHour } from '../../../domain/reminders/formatReminderHour';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { useSetting } from '../../../hooks/useSetting';
import { REMINDER_KINDS, type ReminderKind } from '../../../types/notification';

const ReminderSwitch = observer(function ReminderSwitch({
  kind,
}: {
  kind: ReminderKind;
}): ReactElement {
  const setting = useSetting(REMINDER_SETTING_NAMES[kind]);
  return <SwitchRow {...REMINDER_LABELS[kind]} {...setting} />;
});

export const RemindersSection = observer(
  function RemindersSection(): ReactElement {
    const { notificationPermission, preferences, reminders } = useAppStores();
    const navigation = useAppNavigation();
    return (
      <>
        <GroupHeading title="Reminders" />
        <ReminderPermissionCard reason="Tilth needs your permission to send the reminders below." />
        {notificationPermission.status === 'denied' && (
          <PermissionDeniedMessage text="Notifications are off for Tilth, so it can’t remind you. The badges on your batches still work." />
        )}
        {reminders.reconciler.hasFailed && (
          <InlineMessage
            status="problem"
            text="Your phone didn’t accept the latest reminders."
            action={{
              label: 'Try again',
              onPress: () => void reminders.reconciler.requestRun(),
            }}
          />
        )}
        <RowsCard>
          {REMINDER_KINDS.map((kind) => (
            <ReminderSwitch key={kind} kind={kind} />
          ))}
          <ListRow
            title="Remind me at"
            icon="clock-outline"
            value={formatReminderHour(
              preferences.settings.reminderHour,
              preferences.format,
            )}
            onPress={() => navigation.navigate('ReminderHour')}
          />
        </RowsCard>
      </>
    );
  },
);
