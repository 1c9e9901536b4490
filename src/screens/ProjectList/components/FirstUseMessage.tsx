import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';

export function FirstUseMessage({
  onCreate,
}: {
  onCreate: () => void;
}): ReactElement {
  return (
    <EmptyListMessage
      title="From scraps to soil"
      message="Pick how you compost. Tilth tells you when to turn, water or wait."
    >
      <ActionButton label="Start your first batch" onPress={onCreate} />
    </EmptyListMessage>
  );
}
