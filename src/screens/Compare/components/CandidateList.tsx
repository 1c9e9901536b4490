import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/display/Typography';
import { SearchField } from '../../../components/forms/SearchField';
import { CardSegment } from '../../../components/layout/CardSegment';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../../domain/analytics/comparison';
import { spacingScale } from '../../../theme/metrics';
import { createQueryMatcher } from '../../../utils/textSearch';
import type { ComparisonSelection } from '../useComparisonSelection';
import { CandidateRow } from './CandidateRow';

const MIN_SEARCHABLE_COUNT = 10;

interface CandidateListProps {
  selection: ComparisonSelection;
  /** Controls above the list, which scroll with it. */
  children: ReactNode;
}

export function CandidateList({
  selection,
  children,
}: CandidateListProps): ReactElement {
  const { candidates, selectedStates, toggleProject } = selection;
  const [query, setQuery] = useState('');
  const matchesQuery = createQueryMatcher(query);
  // Selected projects stay listed during a search, so they can be deselected.
  const rows = candidates.filter(
    (state) =>
      selectedStates.includes(state) || matchesQuery(state.project.name),
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={({ project }) => project.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <CandidateRow
            state={item}
            isSelected={selectedStates.includes(item)}
            onToggle={() => toggleProject(item.project.id)}
          />
        </CardSegment>
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.screenContent}
      ListHeaderComponent={
        <View style={[layoutStyles.stack, styles.header]}>
          <WrappingRow isJustified>
            {children}
            <Typography color="mutedText">
              {`Pick ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} batches`}
            </Typography>
          </WrappingRow>
          {(candidates.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              placeholder="Batch name"
              value={query}
              onChange={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyListMessage
          icon="magnify"
          title="No batch by that name"
          message="Check the spelling, or pick another method."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacingScale.md },
});
