import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../../components/controls/SwitchRow';
import { RowsCard } from '../../../../components/layout/Card';
import { formatCalendarDate } from '../../../../domain/format/formatDates';
import { formatNumber } from '../../../../domain/format/formatQuantities';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import {
  formatEntryCounts,
  formatReadingCount,
} from '../../../../domain/import/describeImport';
import type { ImportPlan } from '../../../../domain/import/planImport';
import { useAppStores } from '../../../../hooks/useAppStores';
import { formatCount } from '../../../../utils/formatCount';
import { ConflictRow } from './ConflictRow';

interface ImportOptionsProps {
  preview: ImportPreview;
  plan: ImportPlan;
}

export const ImportOptions = observer(function ImportOptions({
  preview: { hourlyCount, newTurnTimes, readings },
  plan: { conflictCount, earlierStart },
}: ImportOptionsProps): ReactElement | null {
  const { csvImport, preferences, time } = useAppStores();
  const { settings } = csvImport;
  const { format } = preferences;
  const hasTurns = newTurnTimes.length > 0;
  if (
    !earlierStart &&
    !hasTurns &&
    conflictCount === 0 &&
    hourlyCount === undefined
  ) {
    return null;
  }
  return (
    <RowsCard>
      {conflictCount > 0 && <ConflictRow conflictCount={conflictCount} />}
      {earlierStart && (
        <SwitchRow
          title={`Move the start to ${formatCalendarDate(earlierStart.date, time.today, format)}`}
          detail={`${settings.movesStart ? 'Adds' : 'Otherwise Tilth skips'} ${formatEntryCounts(earlierStart, format)} from before this batch started`}
          value={settings.movesStart}
          onChange={(movesStart) => csvImport.updateSettings({ movesStart })}
        />
      )}
      {hasTurns && (
        <SwitchRow
          title="Log the turns too"
          detail={`The file marks ${formatCount(newTurnTimes.length, 'new turn')}`}
          value={settings.logsTurns}
          onChange={(logsTurns) => csvImport.updateSettings({ logsTurns })}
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
