import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Method } from '../../../types/compost';

export function TooFewProjectsMessage({
  method,
}: {
  method: Method;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyListMessage
      icon="compare-horizontal"
      title="It takes two to compare"
      message="With two batches of the same method, you can lay their curves over each other and see which peaked first."
    >
      <ActionButton
        label="Start a batch"
        onPress={() =>
          navigation.navigate('ProjectForm', { template: { method } })
        }
      />
    </EmptyListMessage>
  );
}
