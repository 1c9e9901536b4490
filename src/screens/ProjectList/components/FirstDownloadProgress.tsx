import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { IconTile } from '../../../components/display/IconTile';
import { RowsCard } from '../../../components/layout/Card';
import { formatNumber } from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { usePalette } from '../../../theme/ThemeContext';
import { pluralizeNoun } from '../../../utils/pluralizeNoun';

/** The server reports no total, so the progress is a count and not a bar. */
export const FirstDownloadProgress = observer(
  function FirstDownloadProgress(): ReactElement | null {
    const { preferences, sync } = useAppStores();
    const palette = usePalette();
    const recordCount = sync.firstDownloadRecordCount;
    if (recordCount === undefined) {
      return null;
    }
    const isDownloading = sync.status === 'syncing';
    const progressText =
      recordCount === 0
        ? 'They appear here as they arrive.'
        : `${formatNumber(recordCount, preferences.format)} ${pluralizeNoun(recordCount, 'entry', 'entries')} so far`;
    return (
      <RowsCard>
        <ListRow
          leading={
            <IconTile icon="cloud-download-outline" color="moistureSeries" />
          }
          title={isDownloading ? 'Downloading your batches' : 'Download paused'}
          detail={
            isDownloading
              ? progressText
              : 'It carries on when Tilth can reach the server.'
          }
          trailing={
            isDownloading && (
              <ActivityIndicator aria-hidden color={palette.mutedText} />
            )
          }
        />
      </RowsCard>
    );
  },
);
