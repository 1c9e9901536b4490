import { CARE_LABELS, SYMPTOM_LABELS } from '../../data/care/careLabels';
import type { Method } from '../../types/compost';
import type { IconName } from '../../types/icon';
import { getCareLabel } from '../care/careEvents';
import type { DisplayFormat } from '../format/displayFormat';
import {
  formatDegrees,
  formatMoisture,
  formatTemperature,
} from '../format/formatQuantities';
import { formatYield } from '../harvest/formatYield';
import { isPhotoOnlyReading } from '../photos/photoEntries';
import type { LogEntry, Reading } from './logEntry';

interface EntryDescription {
  icon: IconName;
  title: string;
  /** The values behind `title`, such as a reading's probe points. */
  detail?: string;
  note?: string;
}

const PHOTO_DESCRIPTION: EntryDescription = {
  icon: 'camera-outline',
  title: 'Photo',
};

function describeReading(
  reading: Reading,
  format: DisplayFormat,
): EntryDescription {
  const { tempC, probeTempsC, moisturePct, squeezeLevel, note } = reading;
  const moistureText =
    moisturePct === undefined
      ? undefined
      : formatMoisture(moisturePct, squeezeLevel, format);
  if (tempC !== undefined) {
    const title = [formatTemperature(tempC, format), moistureText]
      .filter(Boolean)
      .join(' · ');
    const detail =
      probeTempsC &&
      `Average of ${probeTempsC.map((probeTempC) => formatDegrees(probeTempC, format)).join(', ')}`;
    return { icon: 'thermometer', title, detail, note };
  }
  return moistureText
    ? { icon: 'water-percent', title: moistureText, note }
    : { icon: 'note-text-outline', title: 'Note', note };
}

/** `method` selects a method's own wording, such as "Fed" for a worm bin. */
export function describeEntry(
  entry: LogEntry,
  format: DisplayFormat,
  method?: Method,
): EntryDescription {
  switch (entry.kind) {
    case 'reading':
      return isPhotoOnlyReading(entry)
        ? PHOTO_DESCRIPTION
        : describeReading(entry, format);
    case 'turn':
      return { icon: 'shovel', title: 'Turned', note: entry.note };
    case 'photo':
      return PHOTO_DESCRIPTION;
    case 'careEvent':
      return {
        icon: CARE_LABELS[entry.careType].icon,
        title: getCareLabel(entry.careType, method),
        note: entry.note,
      };
    case 'symptom': {
      const { icon, label } = SYMPTOM_LABELS[entry.symptomId];
      return entry.isResolved
        ? { icon: 'check', title: `Resolved: ${label}`, note: entry.note }
        : { icon, title: label, note: entry.note };
    }
    case 'partialHarvest':
      return {
        icon: 'basket-outline',
        title: `Harvested ${formatYield(entry, format)}`,
        note: entry.note,
      };
  }
}
