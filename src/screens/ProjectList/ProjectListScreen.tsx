import { group } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { TabScreenLayout } from '../../components/layout/TabScreenLayout';
import { UnreadableDataNotice } from '../../components/states/UnreadableDataNotice';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  getPhaseFilter,
  PROJECT_FILTERS,
  type ProjectFilter,
} from '../../domain/project/projectFilters';
import { searchProjects } from '../../domain/project/searchProjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { EmptyFilterMessage } from './components/EmptyFilterMessage';
import { FilterChips } from './components/FilterChips';
import { FirstUseMessage } from './components/FirstUseMessage';
import { NoMatchesMessage } from './components/NoMatchesMessage';
import { ProjectCard } from './components/ProjectCard';
import { SyncNotices } from './components/SyncNotices';

const INITIAL_CARD_COUNT = 6;
/** Search is offered once a filter lists more cards than this. */
const CARDS_PER_SCREEN = 4;

const renderCard: ListRenderItem<Assessment> = ({ item }) => (
  <ProjectCard assessment={item} />
);

export const ProjectListScreen = observer(
  function ProjectListScreen(): ReactElement {
    const { assessments } = useAppStores().projects;
    const navigation = useAppNavigation();
    const [filter, setFilter] = useState<ProjectFilter>('active');
    // Null while the search field is closed.
    const [query, setQuery] = useState<string | null>(null);
    const isSearching = query !== null;

    const hasProjects = assessments.length > 0;
    const matches = searchProjects(assessments, query ?? '');
    const assessmentsByFilter = group(matches, ({ project }) =>
      getPhaseFilter(project.phase),
    );
    const isSearchAvailable =
      isSearching ||
      [...assessmentsByFilter.values()].some(
        ({ length }) => length > CARDS_PER_SCREEN,
      );

    function openProjectForm(): void {
      setQuery(null);
      setFilter('active');
      navigation.navigate('ProjectForm', {});
    }

    function renderEmptyMessage(): ReactElement {
      if (!hasProjects) {
        return <FirstUseMessage onCreate={openProjectForm} />;
      }
      return query?.trim() ? (
        <NoMatchesMessage
          filter={filter}
          matchingFilters={PROJECT_FILTERS.filter((value) =>
            assessmentsByFilter.has(value),
          )}
          onSelectFilter={setFilter}
        />
      ) : (
        <EmptyFilterMessage filter={filter} onCreate={openProjectForm} />
      );
    }

    return (
      <TabScreenLayout
        title="Batches"
        primaryAction={
          <>
            {isSearchAvailable && (
              <IconButton
                icon={isSearching ? 'magnify-close' : 'magnify'}
                label={isSearching ? 'Close search' : 'Search batches'}
                onPress={() => setQuery(isSearching ? null : '')}
              />
            )}
            <IconButton
              icon="plus"
              label="New batch"
              emphasis="primary"
              onPress={openProjectForm}
            />
          </>
        }
      >
        {isSearching && (
          <SearchField
            placeholder="Name or note"
            autoFocus
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
        )}
        <FlatList
          // Remounting scrolls to the top, where the chips count the matches.
          key={String(isSearching)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          data={assessmentsByFilter.get(filter)}
          keyExtractor={({ project }) => project.id}
          renderItem={renderCard}
          initialNumToRender={INITIAL_CARD_COUNT}
          contentContainerStyle={[
            layoutStyles.screenContent,
            layoutStyles.stack,
          ]}
          ListHeaderComponent={
            <View style={layoutStyles.stack}>
              <UnreadableDataNotice />
              <SyncNotices />
              {hasProjects && (
                <FilterChips
                  assessmentsByFilter={assessmentsByFilter}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </View>
          }
          ListEmptyComponent={renderEmptyMessage()}
        />
      </TabScreenLayout>
    );
  },
);

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.sm,
  },
});
