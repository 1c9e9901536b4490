import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { getUserMessage } from '../../../domain/errors';
import type { PhotoDraft } from '../../../domain/photos/photoEntries';
import { useDialogs } from '../../../hooks/dialogs/useDialogs';
import { usePhotoMenu } from '../../../hooks/dialogs/usePhotoMenu';
import { useAppStores } from '../../../hooks/useAppStores';

export function AddPhotoButton({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { feedback, photos } = useAppStores();
  const { requestConfirmation } = useDialogs();

  /** A camera's draft is the only copy, so a failure asks before dropping it. */
  async function saveDraft(draft: PhotoDraft): Promise<void> {
    try {
      feedback.showConfirmation(
        'Photo added',
        await photos.addPhoto(projectId, draft),
      );
    } catch (error) {
      const shouldRetry = await requestConfirmation({
        title: 'The photo wasn’t saved',
        message: getUserMessage(error),
        confirmLabel: 'Try again',
        cancelLabel: 'Discard photo',
        isDestructive: false,
      });
      if (shouldRetry) {
        await saveDraft(draft);
      }
    }
  }

  const { showPhotoMenu } = usePhotoMenu(async (draft) => {
    await saveDraft(draft);
    await photos.discardDraft(draft);
  });

  return (
    <IconButton
      icon="camera-outline"
      label="Add Photo"
      emphasis="tonal"
      onPress={() => showPhotoMenu('Add Photo')}
    />
  );
}
