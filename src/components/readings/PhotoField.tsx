import { type ReactElement, useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ReadingPhoto } from '../../domain/log/entryForms';
import { usePhotoMenu } from '../../hooks/dialogs/usePhotoMenu';
import { useAppStores } from '../../hooks/useAppStores';
import { MIN_TOUCH_SIZE, radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Chip } from '../controls/Chip';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../display/Icon';
import { PhotoImage } from '../photos/PhotoImage';

interface PhotoFieldProps {
  value: ReadingPhoto;
  onChange: (value: ReadingPhoto) => void;
}

/** A chip that adds a photo to a reading, and then shows that photo. */
export function PhotoField({ value, onChange }: PhotoFieldProps): ReactElement {
  const { photos, services } = useAppStores();
  const palette = usePalette();
  const { showPhotoMenu } = usePhotoMenu(onChange);
  // A save copies the draft, so it is discarded however it leaves the form.
  useEffect(
    () => () => {
      if (value?.kind === 'draft') {
        void photos.discardDraft(value);
      }
    },
    [photos, value],
  );

  if (!value) {
    return (
      <Chip
        label="Photo"
        icon="camera-outline"
        onPress={() => showPhotoMenu('Add Photo')}
      />
    );
  }
  return (
    <PressableArea
      aria-label="Change photo"
      onPress={() =>
        showPhotoMenu('Change photo', [
          {
            label: 'Remove photo',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ])
      }
      style={styles.preview}
    >
      {value.kind === 'draft' ? (
        <Image
          source={{ uri: services.fileStore.getUri(value.path) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PhotoImage photo={value} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.badge, { backgroundColor: palette.cardSurface }]}>
        <Icon name="pencil-outline" size={16} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: 2 * MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.sm,
    borderRadius: radiusScale.pill,
    overflow: 'hidden',
  },
  badge: { padding: spacingScale.xs, borderRadius: radiusScale.pill },
});
