import { isDateCell } from '../time/parseDate';
import { findColumnRole, findStatedUnit } from './columnRoles';
import {
  appendRow,
  copyLayout,
  createCsvTable,
  type CsvRow,
  type CsvTable,
  getCell,
  getLayoutKey,
  listColumns,
} from './csvTable';
import { type CsvHeader, isHeaderRow } from './findHeader';

const NUMERIC_CELL_PATTERN = /^\s*-?\d[\d\s.,:/-]*$/;

function formatTitle(cells: string[]): string {
  return cells
    .join(' ')
    .replace(/["\s]+/g, ' ')
    .trim();
}

function isContinuation(table: CsvTable, previousTable: CsvTable): boolean {
  return (
    (table.title === '' || table.title === previousTable.title) &&
    getLayoutKey(table) === getLayoutKey(previousTable)
  );
}

function listTimeCells(table: CsvTable, row: CsvRow): string[] {
  return listColumns(table, 'dateOrTime').map((column) => getCell(row, column));
}

/** Requires two names, because a note such as "Rained all day" resembles one. */
function isNextHeader(cells: string[]): boolean {
  return isHeaderRow(cells) && cells.filter((cell) => cell.trim()).length > 1;
}

/** True for a row of units, or of names below a merged header cell. */
function isSubheader(table: CsvTable, row: CsvRow): boolean {
  const hasUnits =
    row.cells.every((cell) => !/\d/.test(cell)) &&
    row.cells.some((cell) => cell.includes('%') || findStatedUnit(`(${cell})`));
  const hasNames =
    listTimeCells(table, row).join('') === '' &&
    table.headerCells.some(
      (name, index) => !name.trim() && row.cells[index]?.trim(),
    );
  return hasUnits || hasNames;
}

function applySubheader(table: CsvTable, row: CsvRow): void {
  let parentName = '';
  for (const column of table.columns) {
    if (table.headerCells[column.index]?.trim()) {
      parentName = column.name;
    }
    const suffix = getCell(row, column);
    if (suffix) {
      column.name = `${parentName} (${suffix})`;
      column.role = findColumnRole(column.name) ?? column.role;
    }
  }
}

/** Groups rows into tables. A title or a different header starts a new table. */
export class TableBuilder {
  private readonly tables: CsvTable[];
  private table: CsvTable;
  /** Not yet in `table`, because the next row can show that it is a title. */
  private previousRow?: CsvRow;
  private hasSections = false;

  constructor(
    private readonly preamble: string,
    { delimiter, names }: CsvHeader,
  ) {
    const titles = preamble
      .split(/[\r\n]/)
      .map((line) => formatTitle(line.split(delimiter)));
    const title = titles.filter(Boolean).at(-1) ?? '';
    this.table = createCsvTable({
      preamble,
      title,
      delimiter,
      headerCells: names,
    });
    this.tables = [this.table];
  }

  addRow(row: CsvRow): void {
    const hasValues =
      row.cells.some((cell) => NUMERIC_CELL_PATTERN.test(cell)) ||
      listTimeCells(this.table, row).some(isDateCell);
    const isFirstRow = this.previousRow === undefined;
    if (!hasValues && isFirstRow && isSubheader(this.table, row)) {
      applySubheader(this.table, row);
    } else if (!hasValues && isNextHeader(row.cells)) {
      this.addHeader(row.cells);
    } else {
      if (this.previousRow && this.isSectionTitle(this.previousRow, row)) {
        this.addSection(formatTitle(this.previousRow.cells));
      }
      this.flushRow();
      this.previousRow = row;
    }
  }

  /** Omits empty tables, and joins those that only repeat the header. */
  buildTables(): CsvTable[] {
    this.flushRow();
    const tables: CsvTable[] = [];
    for (const table of this.tables.filter(({ rows }) => rows.length > 0)) {
      const previousTable = tables.at(-1);
      if (previousTable && isContinuation(table, previousTable)) {
        table.rows.forEach((row) => appendRow(previousTable, row));
      } else {
        tables.push(table);
      }
    }
    return tables;
  }

  private addHeader(headerCells: string[]): void {
    const { table, previousRow } = this;
    let title = '';
    if (previousRow && !listTimeCells(table, previousRow).some(isDateCell)) {
      title = formatTitle(previousRow.cells);
      this.previousRow = undefined;
    }
    this.flushRow();
    this.table = createCsvTable({
      preamble: `${this.preamble}\n${title}`,
      title,
      delimiter: table.delimiter,
      headerCells,
    });
    this.tables.push(this.table);
  }

  /** A lone label is a title if it is below the header, or the dates restart. */
  private isSectionTitle({ cells }: CsvRow, nextRow: CsvRow): boolean {
    const [label = ''] = cells;
    if (
      cells.some((cell, index) => index > 0 && cell.trim() !== '') ||
      !/[a-z]/i.test(label) ||
      isDateCell(label)
    ) {
      return false;
    }
    const isDateRepeated = listColumns(this.table, 'dateOrTime').some(
      (column) => {
        const cell = getCell(nextRow, column);
        return isDateCell(cell) && column.sampleCells.includes(cell);
      },
    );
    return this.hasSections || this.table.rows.length === 0 || isDateRepeated;
  }

  private addSection(title: string): void {
    this.table = { ...copyLayout(this.table), title };
    this.tables.push(this.table);
    this.previousRow = undefined;
    this.hasSections = true;
  }

  private flushRow(): void {
    if (this.previousRow) {
      appendRow(this.table, this.previousRow);
      this.previousRow = undefined;
    }
  }
}
