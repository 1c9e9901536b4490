import type { ReactElement } from 'react';
import { ActionButton } from '../../../../components/controls/ActionButton';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';

export function MarkFullButton({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { feedback, phases } = useAppStores();
  const { runAction: markProjectFull } = useAsyncAction(async () => {
    feedback.showConfirmation(
      'Marked as full',
      await phases.markProjectFull(projectId),
    );
  });
  return (
    <ActionButton
      label="Mark as full"
      icon="check"
      emphasis="tonal"
      isCompact
      onPress={markProjectFull}
    />
  );
}
