import { PHOTO_PERMISSION_TEXT, PHOTO_ERROR_TEXT } from '../../data/photoText';
import type { PhotoDraft } from '../../domain/photos/photoEntries';
import type { PhotoSource } from '../../services/files/PhotoPicker';
import { useAppStores } from '../useAppStores';
import { useAsyncAction } from '../useAsyncAction';
import { useOpenSystemSettings } from '../useOpenSystemSettings';
import { type MenuItem, useDialogs } from './useDialogs';

interface PhotoMenu {
  /** Offers the camera, the library and `extraItems`. */
  showPhotoMenu: (title: string, extraItems?: MenuItem[]) => void;
}

/** `onSelected` owns the draft, and must pass it to `photos.discardDraft`. */
export function usePhotoMenu(
  onSelected: (draft: PhotoDraft) => Promise<void> | void,
): PhotoMenu {
  const { feedback, photos } = useAppStores();
  const { showMenu } = useDialogs();
  const openSettings = useOpenSystemSettings();
  const { runAction: openPicker } = useAsyncAction(
    selectPhoto,
    'Tilth couldn’t add that photo. Check that your phone has free space, then try again.',
  );
  const cameraItem: MenuItem = {
    label: 'Take a photo',
    icon: 'camera-outline',
    onPress: () => openPicker('camera'),
  };
  const libraryItem: MenuItem = {
    label: 'Choose from library',
    icon: 'image-multiple-outline',
    onPress: () => openPicker('library'),
  };

  function showPermissionMenu(source: PhotoSource): void {
    const { title, message } = PHOTO_PERMISSION_TEXT[source];
    showMenu({
      title,
      items: [
        {
          label: 'Open Settings',
          detail: message,
          icon: 'cog-outline',
          onPress: openSettings,
        },
        source === 'camera' ? libraryItem : cameraItem,
      ],
    });
  }

  async function selectPhoto(source: PhotoSource): Promise<void> {
    const selection = await photos.selectPhoto(source);
    if (selection.status === 'selected') {
      await onSelected(selection.draft);
    } else if (selection.status === 'denied') {
      showPermissionMenu(source);
    } else if (selection.status !== 'cancelled') {
      feedback.showError(PHOTO_ERROR_TEXT[selection.status]);
    }
  }

  return {
    showPhotoMenu: (title, extraItems = []) =>
      showMenu({ title, items: [cameraItem, libraryItem, ...extraItems] }),
  };
}
