import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import type { Project } from '../../../domain/project/project';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function PinButton({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { feedback, pinnedStatus } = useAppStores();

  const { runAction: togglePin } = useAsyncAction(async () => {
    if (project.pinned) {
      await pinnedStatus.unpinProject();
      feedback.showConfirmation('Unpinned');
      return;
    }
    const isOnLockScreen = await pinnedStatus.pinProject(project.id);
    feedback.showConfirmation(
      isOnLockScreen
        ? 'Pinned to your lock screen'
        : 'Pinned to widgets. For the lock screen, allow notifications in Settings.',
    );
  });

  if (project.phase === 'finished') {
    return null;
  }
  return (
    <IconButton
      icon={project.pinned ? 'pin' : 'pin-outline'}
      label={project.pinned ? 'Unpin from lock screen' : 'Pin to lock screen'}
      onPress={togglePin}
    />
  );
}
