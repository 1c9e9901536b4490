import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { DeleteEntryButton } from '../../components/forms/DeleteEntryButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../components/states/EmptyListMessage';
import { LogLoadState } from '../../components/states/LogLoadState';
import { ProjectGate } from '../../components/states/ProjectGate';
import { listPhotos } from '../../domain/photos/photoEntries';
import type { Project } from '../../domain/project/project';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { darkPalette } from '../../theme/palettes';
import { PaletteContext } from '../../theme/ThemeContext';
import { PhotoCaption } from './components/PhotoCaption';
import { PhotoPager } from './components/PhotoPager';

interface PhotoViewerProps {
  project: Project;
  initialPhotoId: string;
}

const PhotoViewer = observer(function PhotoViewer({
  project,
  initialPhotoId,
}: PhotoViewerProps): ReactElement {
  const navigation = useAppNavigation();
  const log = useAppStores().logs.getLog(project.id);
  const { entries } = log;
  const photos = useMemo(() => listPhotos(entries), [entries]);
  const [photoId, setPhotoId] = useState<string | undefined>(initialPhotoId);
  // Another device can delete the selected photo.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];

  function selectIndex(nextIndex: number): void {
    setPhotoId(photos[nextIndex]?.id);
  }

  function handlePhotoDeleted(): void {
    if (photos.length === 1) {
      navigation.goBack();
    } else {
      selectIndex(index === 0 ? 1 : index - 1);
    }
  }

  if (!photo) {
    return (
      <ScreenLayout header={<ScreenHeader title={project.name} isModal />}>
        <ScrollContent>
          <LogLoadState log={log} />
          {log.state.status === 'loaded' && (
            <EmptyListMessage
              icon="image-off-outline"
              title="This photo is gone"
              message="It was deleted, here or on another of your phones."
            />
          )}
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={project.name}
          isModal
          actions={
            project.phase !== 'finished' && (
              <DeleteEntryButton
                entry={photo}
                noun="photo"
                emphasis="plain"
                onDeleted={handlePhotoDeleted}
              />
            )
          }
        />
      }
      footer={
        <PhotoCaption
          photo={photo}
          entries={entries}
          startedAt={project.startedAt}
          index={index}
          photoCount={photos.length}
          onIndexChange={selectIndex}
        />
      }
    >
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
    </ScreenLayout>
  );
});

/** Dark in both appearances, so that nothing competes with the photo. */
export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{ projectId: string; photoId: string }>): ReactElement {
  const { projectId, photoId } = route.params;
  return (
    <PaletteContext value={darkPalette}>
      <StatusBar barStyle="light-content" />
      <ProjectGate projectId={projectId}>
        {({ project }) => (
          <PhotoViewer project={project} initialPhotoId={photoId} />
        )}
      </ProjectGate>
    </PaletteContext>
  );
}
