import type { ReactElement } from 'react';
import { StatusBadge } from '../../../components/indicators/StatusBadge';
import type { Comparison } from '../../../domain/processRecord/findings';

export function ComparisonBadge({
  comparison,
}: {
  comparison: Comparison;
}): ReactElement {
  return (
    <StatusBadge
      status={comparison.isReached ? 'ok' : 'attention'}
      label={comparison.label}
    />
  );
}
