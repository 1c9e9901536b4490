import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { PHASE_LABELS } from '../../../data/labels';
import type { Assessment } from '../../../domain/assessment/assessProject';
import {
  PROJECT_FILTERS,
  type ProjectFilter,
} from '../../../domain/project/projectFilters';
import { spacingScale } from '../../../theme/metrics';

interface FilterChipsProps {
  assessmentsByFilter: Map<ProjectFilter, Assessment[]>;
  value: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
}

/** One line of chips, which scrolls if it is wider than the screen. */
export function FilterChips({
  assessmentsByFilter,
  value,
  onChange,
}: FilterChipsProps): ReactElement {
  const options = PROJECT_FILTERS.map((filter) => ({
    value: filter,
    label: `${PHASE_LABELS[filter]} ${assessmentsByFilter.get(filter)?.length ?? 0}`,
  }));
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label="Phase"
        options={options}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacingScale.lg },
  content: { paddingHorizontal: spacingScale.lg },
});
