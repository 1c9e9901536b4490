import type { ReactElement } from 'react';
import { Typography } from '../display/Typography';
import { WrappingRow } from '../layout/WrappingRow';
import { ProgressBar } from './ProgressBar';

interface LabeledProgressProps {
  /** Describes the current step. */
  text: string;
  /** The bar's accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function LabeledProgress({
  text,
  label,
  fraction,
}: LabeledProgressProps): ReactElement {
  return (
    <>
      <WrappingRow isJustified>
        <Typography variant="label">{text}</Typography>
        <Typography color="mutedText">{Math.round(fraction * 100)}%</Typography>
      </WrappingRow>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
