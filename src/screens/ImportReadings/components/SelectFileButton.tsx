import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

interface SelectFileButtonProps {
  projectId: string;
  label?: string;
  emphasis?: 'primary' | 'tonal';
}

export function SelectFileButton({
  projectId,
  label = 'Choose another file',
  emphasis,
}: SelectFileButtonProps): ReactElement {
  const { csvImport } = useAppStores();
  const { runAction, isRunning } = useAsyncAction(() =>
    csvImport.selectFile(projectId),
  );
  return (
    <ActionButton
      label={label}
      icon="folder-open-outline"
      emphasis={emphasis}
      isBusy={isRunning}
      onPress={runAction}
    />
  );
}
