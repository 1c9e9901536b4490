import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { formatReadingCount } from '../../../../domain/import/describeImport';
import {
  type ConflictResolution,
  MAX_UPDATE_COUNT,
} from '../../../../domain/import/planImport';
import { useDialogs } from '../../../../hooks/dialogs/useDialogs';
import { useAppStores } from '../../../../hooks/useAppStores';

const RESOLUTION_TEXT: Record<
  ConflictResolution,
  { label: string; detail: string }
> = {
  skip: { label: 'Keep the batch’s', detail: 'Leaves these rows out' },
  update: {
    label: 'Use the file’s',
    detail: 'For a sheet that you have corrected',
  },
  add: {
    label: 'Keep both',
    detail: 'For separate readings with the same time',
  },
};

export const ConflictRow = observer(function ConflictRow({
  conflictCount,
}: {
  conflictCount: number;
}): ReactElement {
  const { csvImport, preferences } = useAppStores();
  const { showMenu } = useDialogs();
  const selectedResolution = csvImport.settings.conflictResolution;
  const canUpdate = conflictCount <= MAX_UPDATE_COUNT;
  const resolutions: ConflictResolution[] = canUpdate
    ? ['skip', 'update', 'add']
    : ['skip', 'add'];
  const detail = `The file has other values for ${formatReadingCount(conflictCount, preferences.format)} in this batch`;

  function openMenu(): void {
    showMenu({
      title: 'Which values do you want?',
      items: resolutions.map((conflictResolution) => ({
        ...RESOLUTION_TEXT[conflictResolution],
        isSelected: conflictResolution === selectedResolution,
        onPress: () => csvImport.updateSettings({ conflictResolution }),
      })),
    });
  }

  return (
    <ListRow
      title="Different values"
      value={RESOLUTION_TEXT[selectedResolution].label}
      detail={
        canUpdate
          ? detail
          : `${detail}. To replace so many, undo the earlier import first.`
      }
      onPress={openMenu}
    />
  );
});
