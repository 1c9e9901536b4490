import type { ReactElement } from 'react';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import {
  formatYield,
  formatYieldParts,
  type Yield,
} from '../../domain/harvest/formatYield';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { LargeValue } from './LargeValue';
import { Typography } from './Typography';

/** How many characters of the display size fit on one line of a card. */
const MAX_VALUE_LENGTH = { compact: 6, regular: 9 };

interface YieldValueProps {
  amount: Yield;
  format: DisplayFormat;
}

/** A yield as a headline figure. A long number uses a smaller type size. */
export function YieldValue({ amount, format }: YieldValueProps): ReactElement {
  const { value, unit } = formatYieldParts(amount, format);
  const maxLength =
    MAX_VALUE_LENGTH[useIsCompactWidth() ? 'compact' : 'regular'];
  return value.length > maxLength ? (
    <Typography variant="title">{formatYield(amount, format)}</Typography>
  ) : (
    <LargeValue value={value} unit={` ${unit}`} />
  );
}
