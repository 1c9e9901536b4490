import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { AdviceCard } from '../../components/display/AdviceCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  type FinishedProjectProps,
  HarvestGate,
} from '../../components/states/HarvestGate';
import { LogLoadState } from '../../components/states/LogLoadState';
import { listPhotos } from '../../domain/photos/photoEntries';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PhotoHighlights } from './components/PhotoHighlights';
import { PhotoTimeline } from './components/PhotoTimeline';
import { SummaryCard } from './components/SummaryCard';
import { SummaryChart } from './components/SummaryChart';
import { usePhotoHighlights } from './usePhotoHighlights';

const RunSummary = observer(function RunSummary({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { logs, sharing } = useAppStores();
  const { project } = assessment;
  const log = logs.getLog(project.id);
  const isLoaded = log.state.status === 'loaded';
  const photos = listPhotos(log.entries);
  const { highlights, areHighlightsLoading, markPhotoLoaded } =
    usePhotoHighlights(photos);
  const cardRef = useRef<View>(null);
  const { runAction: shareCard, isRunning: isSharing } = useAsyncAction(
    () => sharing.shareViewAsImage(cardRef, project.name),
    'Tilth couldn’t make the image. Check that your phone has free space, then try again.',
  );

  return (
    <ScreenLayout
      header={<ScreenHeader isModal title="Run Summary" />}
      footer={
        <ActionButton
          label="Share as image"
          icon="export-variant"
          isBusy={isSharing || areHighlightsLoading}
          isDisabled={!isLoaded || areHighlightsLoading}
          onPress={shareCard}
        />
      }
    >
      <ScrollContent>
        <SummaryCard
          assessment={assessment}
          harvest={harvest}
          captureRef={cardRef}
        >
          <LogLoadState log={log} />
          {isLoaded && (
            <SummaryChart assessment={assessment} entries={log.entries} />
          )}
          <PhotoHighlights
            photos={highlights}
            startedAt={project.startedAt}
            onPhotoLoadEnd={markPhotoLoaded}
          />
        </SummaryCard>
        {photos.length > highlights.length && !areHighlightsLoading && (
          <PhotoTimeline photos={photos} startedAt={project.startedAt} />
        )}
        {harvest.note !== undefined && (
          <AdviceCard
            icon="note-text-outline"
            title="Harvest note"
            body={harvest.note}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
});

export function RunSummaryScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <HarvestGate projectId={route.params.projectId}>
      {(props) => <RunSummary {...props} />}
    </HarvestGate>
  );
}
