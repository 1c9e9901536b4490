import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../../components/controls/SwitchRow';
import { RowsCard } from '../../../../components/layout/Card';
import { formatCalendarDate } from '../../../../domain/format/formatDates';
import { formatNumber } from '../../../../domain/format/formatQuantities';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import { formatReadingCount } from '../../../../domain/import/describeImport';
import type { ImportPlan } from '../../../../domain/import/planImport';
import { useAppStores } from '../../../../hooks/useAppStores';

interface ImportOffersProps {
  preview: ImportPreview;
  plan: ImportPlan;
}

export const ImportOffers = observer(function ImportOffers({
  preview: { hourlyCount, readings },
  plan: { earlierStart },
}: ImportOffersProps): ReactElement | null {
  const { csvImport, preferences, time } = useAppStores();
  const { settings } = csvImport;
  const { format } = preferences;
  if (!earlierStart && hourlyCount === undefined) {
    return null;
  }
  return (
    <RowsCard>
      {earlierStart && (
        <SwitchRow
          title={`Move the start to ${formatCalendarDate(earlierStart.date, time.today, format)}`}
          detail={`${settings.movesStart ? 'Adds' : 'Otherwise Tilth skips'} ${formatReadingCount(earlierStart.readingCount, format)} from before this batch started`}
          value={settings.movesStart}
          onChange={(movesStart) => csvImport.updateSettings({ movesStart })}
        />
      )}
      {hourlyCount !== undefined && (
        <SwitchRow
          title="Keep each hour’s low and high"
          detail={`${formatReadingCount(hourlyCount, format)} instead of ${formatNumber(readings.length, format)}, with the same peaks`}
          value={settings.keepsHourlyExtremes}
          onChange={(keepsHourlyExtremes) =>
            csvImport.updateSettings({ keepsHourlyExtremes })
          }
        />
      )}
    </RowsCard>
  );
});
