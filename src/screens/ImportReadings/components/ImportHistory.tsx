import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useMemo } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ListRow } from '../../../components/controls/ListRow';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { RowsCard } from '../../../components/layout/Card';
import { formatTimestamp } from '../../../domain/format/formatDates';
import { formatEntryCounts } from '../../../domain/import/describeImport';
import {
  listUndoableImports,
  type UndoableImport,
} from '../../../domain/import/importReceipt';
import { useConfirmedAction } from '../../../hooks/dialogs/useConfirmedAction';
import { useAppStores } from '../../../hooks/useAppStores';

const ImportRow = observer(function ImportRow({
  receipt,
  ...counts
}: UndoableImport): ReactElement {
  const { feedback, importHistory, preferences, time } = useAppStores();
  const countText = formatEntryCounts(counts, preferences.format);
  const confirmUndo = useConfirmedAction(
    {
      title: 'Undo this import?',
      message:
        receipt.updates.length > 0
          ? `Readings that ${receipt.fileName} changed get their earlier values back. Whatever it added is removed, with any notes or photos you have added to that.`
          : `This removes ${countText} that came from ${receipt.fileName}, with any notes or photos you have added to them.`,
      confirmLabel: 'Remove',
    },
    async () => {
      await importHistory.undoImport(receipt);
      feedback.showConfirmation('Import undone');
    },
  );
  return (
    <ListRow
      title={receipt.fileName}
      detail={`${countText} · ${formatTimestamp(receipt.importedAt, time.today, preferences.format)}`}
      trailing={
        <ActionButton
          label="Undo"
          accessibilityLabel={`Undo the import of ${receipt.fileName}`}
          emphasis="tonal"
          isCompact
          onPress={confirmUndo}
        />
      }
    />
  );
});

export const ImportHistory = observer(function ImportHistory({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const { feedback, importHistory, logs } = useAppStores();
  const { receipts } = importHistory;
  const { entries } = logs.getLog(projectId);
  const imports = useMemo(
    () => listUndoableImports(receipts, entries),
    [receipts, entries],
  );
  useEffect(() => {
    importHistory
      .loadReceipts()
      .catch(() =>
        feedback.showError(
          'Tilth couldn’t list your earlier imports. Go back and try again.',
        ),
      );
  }, [feedback, importHistory]);

  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeading title="Earlier imports" />
      <RowsCard>
        {imports.map((undoableImport) => (
          <ImportRow
            key={undoableImport.receipt.idPrefix}
            {...undoableImport}
          />
        ))}
      </RowsCard>
    </>
  );
});
