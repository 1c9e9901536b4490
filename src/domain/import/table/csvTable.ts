import { isDateCell } from '../time/parseDate';
import { parseTime } from '../time/parseTime';
import {
  type ColumnRole,
  findColumnRole,
  findStatedUnit,
  isDateName,
  normalizeName,
} from './columnRoles';

const SAMPLE_CELL_COUNT = 20;
const MISSING_VALUE_PATTERN = /^([-–—?.]*|#?n\/?a|nan|null|none)$/i;

export interface CsvColumn {
  index: number;
  name: string;
  role?: ColumnRole;
  /** The column's first cells that hold a value. */
  sampleCells: string[];
}

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The text above the header. */
  preamble: string;
  /** The last line of text above the header, or an empty string. */
  title: string;
  delimiter: string;
  headerCells: string[];
  columns: CsvColumn[];
  /** Excludes empty rows and repetitions of the header. */
  rows: CsvRow[];
}

export function createCsvTable(
  header: Omit<CsvTable, 'columns' | 'rows'>,
): CsvTable {
  return {
    ...header,
    columns: header.headerCells.map((name, index) => ({
      index,
      name: name.trim().replace(/\s+/g, ' ') || `Column ${index + 1}`,
      role: findColumnRole(name),
      sampleCells: [],
    })),
    rows: [],
  };
}

/** Returns a table with the same columns and no rows. */
export function copyLayout(table: CsvTable): CsvTable {
  return {
    ...table,
    columns: table.columns.map((column) => ({ ...column, sampleCells: [] })),
    rows: [],
  };
}

/** Tables with equal keys have the same columns in the same unit. */
export function getLayoutKey({ columns, preamble }: CsvTable): string {
  const names = columns.map(({ name }) => normalizeName(name));
  return [...names, findStatedUnit(preamble)].join();
}

/** Returns an empty string for an absent column or cell. */
export function getCell(row: CsvRow, column: CsvColumn | undefined): string {
  return column ? (row.cells[column.index]?.trim() ?? '') : '';
}

export function isMissingValue(text: string): boolean {
  return text === '' || MISSING_VALUE_PATTERN.test(text);
}

export function listColumns(table: CsvTable, role: ColumnRole): CsvColumn[] {
  return table.columns.filter((column) => column.role === role);
}

/** Excludes plain numbers, because `parseTime` reads "140" as 1:40. */
function isDateOrTimeCell(cell: string): boolean {
  const isPlainNumber = Number.isFinite(Number(cell));
  return isDateCell(cell) || (!isPlainNumber && parseTime(cell) !== undefined);
}

function addSampleCell(column: CsvColumn, cell: string): void {
  // The first value distinguishes "Date temp taken" from "Temp on that date".
  if (
    column.sampleCells.length === 0 &&
    isDateName(column.name) &&
    isDateOrTimeCell(cell)
  ) {
    column.role = 'dateOrTime';
  }
  column.sampleCells.push(cell);
}

export function appendRow(table: CsvTable, row: CsvRow): void {
  table.rows.push(row);
  for (const column of table.columns) {
    if (column.sampleCells.length < SAMPLE_CELL_COUNT) {
      const cell = getCell(row, column);
      if (!isMissingValue(cell)) {
        addSampleCell(column, cell);
      }
    }
  }
}
