import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionButton } from '../../../../components/controls/ActionButton';
import { ListRow } from '../../../../components/controls/ListRow';
import { IconTile } from '../../../../components/display/IconTile';
import { useRefusalDialog } from '../../../../hooks/dialogs/useRefusalDialog';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { usePalette } from '../../../../theme/ThemeContext';
import { describeSyncStatus } from './describeSyncStatus';

/** The state of sync, with the one action that moves it forward. */
export const SyncStatusRow = observer(function SyncStatusRow(): ReactElement {
  const { feedback, sync, time } = useAppStores();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const openRefusalDialog = useRefusalDialog(() => sync.loadFailedRecords());
  const retryAction = useAsyncAction(async () => {
    await sync.retryRecords();
    if (sync.status === 'offline' || sync.status === 'retrying') {
      feedback.showError('Still can’t sync. Tilth will keep trying.');
    }
  });

  const { icon, color, ...text } = describeSyncStatus(sync, time.now);
  const rowProps = { ...text, leading: <IconTile icon={icon} color={color} /> };
  switch (sync.status) {
    case 'off':
    case 'paused':
      return (
        <ListRow {...rowProps} onPress={() => navigation.navigate('SignIn')} />
      );
    case 'refused':
      return <ListRow {...rowProps} onPress={openRefusalDialog} />;
    case 'offline':
    case 'retrying':
      return (
        <ListRow
          {...rowProps}
          trailing={
            <ActionButton
              label="Retry"
              emphasis="tonal"
              isCompact
              isBusy={retryAction.isRunning}
              onPress={retryAction.runAction}
            />
          }
        />
      );
    case 'syncing':
      return (
        <ListRow
          {...rowProps}
          trailing={<ActivityIndicator aria-hidden color={palette.mutedText} />}
        />
      );
    case 'synced':
      return <ListRow {...rowProps} />;
  }
});
