import type { IconName } from '../../types/icon';
import type { DisplayFormat } from '../format/displayFormat';
import { formatMoisture, formatTemperature } from '../format/formatQuantities';
import { isPhotoOnlyReading } from '../photos/photoEntries';
import type { LogEntry, Reading } from './logEntry';

interface EntryDescription {
  icon: IconName;
  title: string;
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
  const { tempC, moisturePct, squeezeLevel, note } = reading;
  const moistureText =
    moisturePct === undefined
      ? undefined
      : formatMoisture(moisturePct, squeezeLevel, format);
  if (tempC !== undefined) {
    const title = [formatTemperature(tempC, format), moistureText]
      .filter(Boolean)
      .join(' · ');
    return { icon: 'thermometer', title, note };
  }
  return moistureText
    ? { icon: 'water-percent', title: moistureText, note }
    : { icon: 'note-text-outline', title: 'Note', note };
}

export function describeEntry(
  entry: LogEntry,
  format: DisplayFormat,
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
  }
}
