import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { RowsCard } from '../../../../components/layout/Card';
import type { DisplayFormat } from '../../../../domain/format/displayFormat';
import type { ImportedReading } from '../../../../domain/import/csvTypes';
import {
  describeValues,
  formatFullTimestamp,
  formatReadingCount,
} from '../../../../domain/import/describeImport';
import { sampleEvenly } from '../../../../utils/sampleEvenly';

const SAMPLE_COUNT = 4;

interface SampleReadingsProps {
  readings: ImportedReading[];
  format: DisplayFormat;
}

export function SampleReadings({
  readings,
  format,
}: SampleReadingsProps): ReactElement | null {
  if (readings.length === 0) {
    return null;
  }
  const samples = sampleEvenly(readings, SAMPLE_COUNT);
  return (
    <>
      <GroupHeading
        title="First to last"
        detail={`${samples.length} of ${formatReadingCount(readings.length, format)}`}
      />
      <RowsCard>
        {samples.map((reading, index) => (
          <ListRow
            key={index}
            title={formatFullTimestamp(reading.takenAt, format)}
            value={describeValues(reading, format)}
            detail={reading.note}
            maxDetailLineCount={2}
          />
        ))}
      </RowsCard>
    </>
  );
}
