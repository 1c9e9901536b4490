import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { useDialogs } from '../../../hooks/dialogs/useDialogs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { SessionStore } from '../../../stores/sync/SessionStore';
import { usePalette } from '../../../theme/ThemeContext';

function describeErasure({ status, owner }: SessionStore): string {
  const localText =
    'Every batch, photo, recipe and reminder is erased from this phone';
  if (status === 'signedIn') {
    return `${localText} and from the sync server. Your other phones are signed out. They keep their batches, but only the photos they have already shown. To keep everything, use Export first.`;
  }
  return owner
    ? `${localText}. The sync server keeps its copy: to erase that too, sign in first.`
    : `${localText}.`;
}

export function DeleteAllDataRow(): ReactElement {
  const { erasure, feedback, session } = useAppStores();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { requestConfirmation } = useDialogs();

  const deletion = useAsyncAction(async () => {
    const serverErasure = await erasure.deleteAllData();
    // The user may have left Settings while a slow server was answering.
    if (navigation.isFocused()) {
      navigation.reset({ routes: [{ name: 'ProjectList' }] });
    }
    feedback.showConfirmation(
      serverErasure === 'erased'
        ? 'Deleted from this phone and the server'
        : 'Deleted from this phone',
    );
  }, 'Tilth couldn’t delete everything. Try again.');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message: `This can’t be undone. ${describeErasure(session)}`,
      confirmLabel: 'Delete everything',
    });
    if (isConfirmed) {
      deletion.runAction();
    }
  }

  return (
    <ListRow
      icon="delete-outline"
      title="Delete all data"
      color="statusProblem"
      trailing={
        deletion.isRunning && (
          <ActivityIndicator
            accessible
            aria-label="Deleting"
            color={palette.mutedText}
          />
        )
      }
      onPress={() => void confirmDeletion()}
    />
  );
}
