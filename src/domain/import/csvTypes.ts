import type { Timestamp } from '../../types/compost';
import type { TemperatureUnit } from '../format/displayFormat';
import type { RecordBody } from '../records/recordKinds';

export type ImportedReading = Omit<RecordBody<'reading'>, 'photoId'>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** Each option except `now` answers a `CsvQuestion`. Column indexes start at 0. */
export interface CsvOptions {
  /** Later rows are skipped. */
  now?: Timestamp;
  /** One of the file's stacked tables, or null for all of them. */
  tableIndex?: number | null;
  dateColumnIndex?: number;
  timeColumnIndex?: number;
  /** Several columns become the probe points of one reading. */
  temperatureColumnIndexes?: number[];
  /** Null imports no moisture column. */
  moistureColumnIndex?: number | null;
  /** Applies to temperatures whose unit the file does not state. */
  temperatureUnit?: TemperatureUnit;
  /** If true, a moisture of 0.55 is 55 %. */
  isMoistureFraction?: boolean;
  dateOrder?: DateOrder;
  /** A lower-case value of the batch column, or null for every row. */
  projectKey?: string | null;
}

export interface CsvChoice {
  label: string;
  detail?: string;
  /** To be merged into the options of the next call. */
  options: CsvOptions;
}

export interface CsvQuestion {
  /** Labels the answer in the preview. */
  answerLabel: string;
  title: string;
  explanation: string;
  choices: CsvChoice[];
}

export interface CsvAnswer {
  question: CsvQuestion;
  choice: CsvChoice;
}

export interface SkippedRow {
  /** Starts at 1, as in a spreadsheet. */
  rowNumber: number;
  reason: string;
}

export interface ParsedCsv {
  /** Oldest first. Empty if there is a `question`. */
  readings: ImportedReading[];
  /** The times of the rows that are marked as turned, oldest first. */
  turnTimes: Timestamp[];
  skippedRows: SkippedRow[];
  /** The columns that the header identified. The user can change them. */
  inferredAnswers: CsvAnswer[];
  ignoredColumnNames: string[];
  /** The offset that the header, or a line above it, states. */
  utcOffsetMinutes?: number;
  question?: CsvQuestion;
}
