import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { PHASE_LABELS } from '../../../data/labels';
import type { ProjectFilter } from '../../../domain/project/projectFilters';

interface NoMatchesMessageProps {
  filter: ProjectFilter;
  /** The other filters under which the query has results. */
  matchingFilters: ProjectFilter[];
  onSelectFilter: (filter: ProjectFilter) => void;
}

export function NoMatchesMessage({
  filter,
  matchingFilters,
  onSelectFilter,
}: NoMatchesMessageProps): ReactElement {
  if (matchingFilters.length === 0) {
    return (
      <EmptyListMessage
        icon="magnify"
        title="No batch matches"
        message="Try fewer words. Search looks at each batch’s name, note and harvest note."
      />
    );
  }
  return (
    <EmptyListMessage
      icon="magnify"
      title={`No match in ${PHASE_LABELS[filter]}`}
      message="What you’re looking for is in another list."
    >
      {matchingFilters.map((matchingFilter) => (
        <ActionButton
          key={matchingFilter}
          label={`Show ${PHASE_LABELS[matchingFilter]}`}
          emphasis="outlined"
          onPress={() => onSelectFilter(matchingFilter)}
        />
      ))}
    </EmptyListMessage>
  );
}
