import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import type { ProjectFilter } from '../../../domain/project/projectFilters';

const MESSAGES = {
  active: {
    icon: 'sprout-outline',
    title: 'Nothing on the go',
    message: 'Start a batch when you have scraps to spare.',
  },
  curing: {
    icon: 'timer-sand',
    title: 'Nothing is curing',
    message:
      'Batches show up here while they cure, and bokashi while it is in the soil.',
  },
  finished: {
    icon: 'basket-outline',
    title: 'No harvests yet',
    message: 'Each batch you harvest is kept here with its summary.',
  },
} as const;

interface EmptyFilterMessageProps {
  filter: ProjectFilter;
  onCreate: () => void;
}

export function EmptyFilterMessage({
  filter,
  onCreate,
}: EmptyFilterMessageProps): ReactElement {
  return (
    <EmptyListMessage {...MESSAGES[filter]}>
      {filter === 'active' && (
        <ActionButton label="Start a batch" onPress={onCreate} />
      )}
    </EmptyListMessage>
  );
}
