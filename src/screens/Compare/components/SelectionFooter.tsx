import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { InlineMessage } from '../../../components/display/InlineMessage';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../../domain/analytics/comparison';
import type { ComparisonSelection } from '../useComparisonSelection';

interface SelectionFooterProps {
  selection: ComparisonSelection;
  onConfirm: () => void;
}

export function SelectionFooter({
  selection,
  onConfirm,
}: SelectionFooterProps): ReactElement {
  const selectedCount = selection.selectedStates.length;
  const canCompare = selectedCount >= MIN_COMPARED_COUNT;
  return (
    <>
      {selection.isLimitExceeded && (
        <InlineMessage
          status="attention"
          text={`You can compare up to ${MAX_COMPARED_COUNT} batches. Untick one first.`}
        />
      )}
      <ActionButton
        label={
          canCompare
            ? `Compare ${selectedCount} batches`
            : `Pick at least ${MIN_COMPARED_COUNT}`
        }
        isDisabled={!canCompare}
        onPress={onConfirm}
      />
    </>
  );
}
