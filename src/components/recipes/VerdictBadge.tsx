import type { ReactElement } from 'react';
import type { Verdict } from '../../domain/recipes/analyzeMix';
import { VERDICT_LABELS } from '../../domain/recipes/describeMix';
import { StatusBadge } from '../indicators/StatusBadge';

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactElement {
  return (
    <StatusBadge
      status={verdict === 'balanced' ? 'ok' : 'attention'}
      label={VERDICT_LABELS[verdict]}
    />
  );
}
