import type { ReactElement } from 'react';
import type { LogEntry } from '../../domain/log/logEntry';
import { useConfirmedAction } from '../../hooks/dialogs/useConfirmedAction';
import { useAppStores } from '../../hooks/useAppStores';
import { IconButton } from '../controls/IconButton';

interface DeleteEntryButtonProps {
  entry: LogEntry;
  /** What the user calls the entry, such as "reading". */
  noun: string;
  emphasis?: 'plain' | 'tonal';
  onDeleted: () => void;
}

export function DeleteEntryButton({
  entry,
  noun,
  emphasis = 'tonal',
  onDeleted,
}: DeleteEntryButtonProps): ReactElement {
  const { feedback, logs } = useAppStores();
  const confirmDeletion = useConfirmedAction(
    {
      title: `Delete this ${noun}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
    },
    async () => {
      await logs.deleteEntry(entry);
      onDeleted();
      feedback.showConfirmation('Removed from the log');
    },
  );

  return (
    <IconButton
      icon="delete-outline"
      label={`Delete ${noun}`}
      emphasis={emphasis}
      onPress={confirmDeletion}
    />
  );
}
