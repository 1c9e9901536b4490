import dayjs from 'dayjs';
import { type Steps, visitInSteps } from '../../../utils/async/steps';
import { formatUtcDate } from '../../calendar';
import { AmbiguityError, quoteCell } from '../csvErrors';
import type { CsvQuestion, DateOrder } from '../csvTypes';
import { type CsvColumn, type CsvRow, getCell } from '../table/csvTable';
import {
  DATE_ORDERS,
  parseDate,
  splitDateCell,
  splitDateFields,
} from './parseDate';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

/** In "13/05/27, 14/05/27", the field that varies more is not the year. */
function listPlausibleOrders(dateTexts: string[]): DateOrder[] {
  const fieldLists = dateTexts.map(splitDateFields);
  const countValues = (index: number): number =>
    new Set(fieldLists.map((fields) => fields[index])).size;
  return countValues(0) > countValues(2)
    ? ['dayFirst', 'monthFirst']
    : DATE_ORDERS;
}

function describeDate(dateText: string, order: DateOrder): string {
  const date = parseDate(dateText, order);
  return date === undefined
    ? 'Rows with dates like this are skipped'
    : dayjs(formatUtcDate(date)).format('D MMMM YYYY');
}

function buildQuestion(dateText: string, orders: DateOrder[]): CsvQuestion {
  return {
    answerLabel: 'Dates',
    title: `Which date is ${quoteCell(dateText)}?`,
    explanation: 'The dates in this file can be read in more than one order.',
    choices: orders.map((dateOrder) => ({
      label: ORDER_LABELS[dateOrder],
      detail: describeDate(dateText, dateOrder),
      options: { dateOrder },
    })),
  };
}

/** Returns the one order that fits every date, or throws an `AmbiguityError`. */
export function* selectDateOrder(
  rows: CsvRow[],
  dateColumn: CsvColumn | undefined,
): Steps<DateOrder> {
  const distinctTexts = new Set<string>();
  yield* visitInSteps(rows, (row) => {
    const cell = getCell(row, dateColumn);
    if (!/^\d{4}/.test(cell)) {
      distinctTexts.add(splitDateCell(cell).dateText);
    }
  });
  const isValid = (text: string, order: DateOrder): boolean =>
    parseDate(text, order) !== undefined;
  const dateTexts = [...distinctTexts].filter((text) =>
    DATE_ORDERS.some((order) => isValid(text, order)),
  );
  const plausibleOrders = listPlausibleOrders(dateTexts);
  const consistentOrders = plausibleOrders.filter((order) =>
    dateTexts.every((text) => isValid(text, order)),
  );
  const orders =
    consistentOrders.length > 0
      ? consistentOrders
      : plausibleOrders.filter((order) =>
          dateTexts.some((text) => isValid(text, order)),
        );
  const ambiguousText = dateTexts.find(
    (text) => new Set(orders.map((order) => parseDate(text, order))).size > 1,
  );
  if (ambiguousText !== undefined) {
    throw new AmbiguityError(buildQuestion(ambiguousText, orders));
  }
  return orders[0] ?? 'dayFirst';
}
