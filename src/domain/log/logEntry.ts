import type { Timestamp } from '../../types/compost';
import type { Entity, LogKind } from '../records/recordKinds';

export type LogEntry<Kind extends LogKind = LogKind> = Entity<Kind> & {
  projectId: string;
};
export type Reading = LogEntry<'reading'>;
export type Turn = LogEntry<'turn'>;
export type Photo = LogEntry<'photo'>;
export type CareEvent = LogEntry<'careEvent'>;
export type SymptomEntry = LogEntry<'symptom'>;
export type PartialHarvest = LogEntry<'partialHarvest'>;

export function getEntryTime(entry: LogEntry): Timestamp {
  switch (entry.kind) {
    case 'reading':
    case 'photo':
      return entry.takenAt;
    case 'turn':
      return entry.turnedAt;
    case 'careEvent':
      return entry.performedAt;
    case 'symptom':
      return entry.observedAt;
    case 'partialHarvest':
      return entry.harvestedAt;
  }
}

/**
 * Orders entries oldest first, identically on every device. At equal times a
 * reading precedes the actions that were logged with it.
 */
export function compareEntries(first: LogEntry, second: LogEntry): number {
  return (
    getEntryTime(first) - getEntryTime(second) ||
    Number(second.kind === 'reading') - Number(first.kind === 'reading') ||
    (first.id < second.id ? -1 : 1)
  );
}
