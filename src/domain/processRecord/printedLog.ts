import type { DisplayFormat } from '../format/displayFormat';
import { formatNumber } from '../format/formatQuantities';
import type { LogEntry } from '../log/logEntry';
import type { ProcessDay } from './processDays';

/** About 70 pages. Android cancels a conversion after 30 seconds. */
export const MAX_PRINTED_ENTRY_COUNT = 3000;

export interface PrintedLog {
  coverage: 'full' | 'dailyExtremes' | 'tooLong';
  entries: readonly LogEntry[];
  totalEntryCount: number;
}

/**
 * Above `MAX_PRINTED_ENTRY_COUNT`, omits each reading that has no note and is
 * neither the lowest nor the highest of its day.
 */
export function selectPrintedLog(
  allEntries: readonly LogEntry[],
  days: readonly ProcessDay[],
): PrintedLog {
  const totalEntryCount = allEntries.length;
  if (totalEntryCount <= MAX_PRINTED_ENTRY_COUNT) {
    return { coverage: 'full', entries: allEntries, totalEntryCount };
  }
  const extremeReadings = new Set(
    days.flatMap(({ temperatures }) => [
      temperatures?.lowest.reading,
      temperatures?.highest.reading,
    ]),
  );
  const entries = allEntries.filter(
    (entry) =>
      entry.kind !== 'reading' || entry.note || extremeReadings.has(entry),
  );
  return entries.length <= MAX_PRINTED_ENTRY_COUNT
    ? { coverage: 'dailyExtremes', entries, totalEntryCount }
    : { coverage: 'tooLong', entries: [], totalEntryCount };
}

/** Returns undefined if the log is printed in full. */
export function describeOmissions(
  { coverage, totalEntryCount }: PrintedLog,
  format: DisplayFormat,
): string | undefined {
  if (coverage === 'full') {
    return undefined;
  }
  return [
    `This log has ${formatNumber(totalEntryCount, format)} entries, and the PDF lists up to ${formatNumber(MAX_PRINTED_ENTRY_COUNT, format)}.`,
    coverage === 'dailyExtremes'
      ? 'It lists each day’s lowest and highest reading, and every turn and note.'
      : 'It shows each day’s lowest and highest temperature and its turns, but no single entries or notes.',
    'The counts use every reading. Export, in Tilth’s Settings, has the whole log.',
  ].join(' ');
}
