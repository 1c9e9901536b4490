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

  const { runAction: pinProject } = useAsyncAction(async () => {
    const isOnLockScreen = await pinnedStatus.pinProject(project.id);
    feedback.showConfirmation(
      isOnLockScreen
        ? 'Pinned to your lock screen'
        : 'Pinned to widgets. For the lock screen, allow notifications in Settings.',
    );
  });
  const { runAction: unpinProject } = useAsyncAction(async () => {
    await pinnedStatus.unpinProject();
    feedback.showConfirmation('Unpinned');
  });

  if (project.phase === 'finished') {
    return null;
  }
  return project.pinned ? (
    <IconButton
      icon="pin"
      label="Unpin from lock screen"
      onPress={unpinProject}
    />
  ) : (
    <IconButton
      icon="pin-outline"
      label="Pin to lock screen"
      onPress={pinProject}
    />
  );
}
