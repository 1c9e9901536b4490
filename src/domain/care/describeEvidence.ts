import type { Timestamp } from '../../types/compost';
import { getAdviceTemperature } from '../assessment/conditions';
import type { Diagnosis } from '../assessment/diagnosis';
import type { ProjectState } from '../assessment/projectState';
import type { DisplayFormat } from '../format/displayFormat';
import { formatAge } from '../format/formatDates';
import { formatMoisture, formatTemperature } from '../format/formatQuantities';

/** Names the reading that selected the cause, or returns undefined if none did. */
export function describeEvidence(
  { evidence }: Diagnosis,
  { conditions, summary }: ProjectState,
  now: Timestamp,
  format: DisplayFormat,
): string | undefined {
  const temperature = getAdviceTemperature(conditions);
  const { moisture } = conditions;
  const describeReading = (valueText: string, takenAt: Timestamp): string =>
    `Based on your latest reading: ${valueText}, ${formatAge(takenAt, now)}.`;
  switch (evidence) {
    case 'overheated':
    case 'warm':
    case 'atLeastInRange':
    case 'nearFreezing':
      return (
        temperature &&
        describeReading(
          formatTemperature(temperature.value, format),
          temperature.takenAt,
        )
      );
    case 'wet':
    case 'damp':
    case 'dry':
      return (
        moisture &&
        describeReading(
          formatMoisture(moisture.value, summary.latestSqueezeLevel, format),
          moisture.takenAt,
        )
      );
    default:
      return undefined;
  }
}
