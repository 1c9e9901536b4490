import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { Chip } from '../../components/controls/Chip';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { EmptyListMessage } from '../../components/states/EmptyListMessage';
import { MIN_COMPARED_COUNT } from '../../domain/analytics/comparison';
import { CandidateList } from './components/CandidateList';
import { ComparisonCharts } from './components/ComparisonCharts';
import { MethodChip } from './components/MethodChip';
import { PeakTable } from './components/PeakTable';
import { SelectionFooter } from './components/SelectionFooter';
import { TooFewProjectsMessage } from './components/TooFewProjectsMessage';
import { useComparisonSelection } from './useComparisonSelection';

type CompareScreenProps = StaticScreenProps<{
  /** The project that is selected initially. */
  projectId?: string;
}>;

export const CompareScreen = observer(function CompareScreen({
  route,
}: CompareScreenProps): ReactElement {
  const selection = useComparisonSelection(route.params.projectId);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { method, candidates, selectedStates } = selection;

  // A method change or a deletion reopens the list until the next confirmation.
  if (isConfirmed && selectedStates.length < MIN_COMPARED_COUNT) {
    setIsConfirmed(false);
  }

  const header = <ScreenHeader title="Compare" />;
  const methodChip = <MethodChip selection={selection} />;

  if (candidates.length < MIN_COMPARED_COUNT) {
    return (
      <ScreenLayout header={header}>
        <ScrollContent>
          <WrappingRow>{methodChip}</WrappingRow>
          <TooFewProjectsMessage method={method} />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  if (!isConfirmed) {
    return (
      <ScreenLayout
        header={header}
        footer={
          <SelectionFooter
            selection={selection}
            onConfirm={() => setIsConfirmed(true)}
          />
        }
      >
        <CandidateList key={method} selection={selection}>
          {methodChip}
        </CandidateList>
      </ScreenLayout>
    );
  }
  const hasReadings = selectedStates.some(
    ({ summary }) => summary.readingCount > 0,
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent>
        <WrappingRow>
          {methodChip}
          <Chip
            label={`${selectedStates.length} of ${candidates.length} batches`}
            trailingIcon="chevron-down"
            onPress={() => setIsConfirmed(false)}
          />
        </WrappingRow>
        {hasReadings ? (
          <>
            <ComparisonCharts method={method} states={selectedStates} />
            <PeakTable states={selectedStates} />
          </>
        ) : (
          <EmptyListMessage
            icon="chart-line"
            title="No readings to compare"
            message="Log a temperature or moisture reading for these batches, or pick others."
          >
            <ActionButton
              label="Pick other batches"
              onPress={() => setIsConfirmed(false)}
            />
          </EmptyListMessage>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
});
