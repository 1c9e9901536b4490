import { group } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItem, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { IconButton } from '../../components/controls/IconButton';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { TabScreenLayout } from '../../components/layout/TabScreenLayout';
import { UnreadableDataNotice } from '../../components/states/UnreadableDataNotice';
import { PHASE_LABELS } from '../../data/labels';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  getPhaseFilter,
  PROJECT_FILTERS,
  type ProjectFilter,
} from '../../domain/project/projectFilters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { EmptyFilterMessage } from './components/EmptyFilterMessage';
import { FirstUseMessage } from './components/FirstUseMessage';
import { ProjectCard } from './components/ProjectCard';
import { SyncNotices } from './components/SyncNotices';

const INITIAL_CARD_COUNT = 6;

const renderCard: ListRenderItem<Assessment> = ({ item }) => (
  <ProjectCard assessment={item} />
);

export const ProjectListScreen = observer(
  function ProjectListScreen(): ReactElement {
    const { assessments } = useAppStores().projects;
    const navigation = useAppNavigation();
    const [filter, setFilter] = useState<ProjectFilter>('active');

    const hasProjects = assessments.length > 0;
    const assessmentsByFilter = group(assessments, ({ project }) =>
      getPhaseFilter(project.phase),
    );
    const filterOptions = PROJECT_FILTERS.map((value) => ({
      value,
      label: `${PHASE_LABELS[value]} ${assessmentsByFilter.get(value)?.length ?? 0}`,
    }));

    function openProjectForm(): void {
      setFilter('active');
      navigation.navigate('ProjectForm', {});
    }

    return (
      <TabScreenLayout
        title="Batches"
        primaryAction={
          <IconButton
            icon="plus"
            label="New batch"
            emphasis="primary"
            onPress={openProjectForm}
          />
        }
      >
        <FlatList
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
                <ChipGroup
                  label="Phase"
                  options={filterOptions}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            hasProjects ? (
              <EmptyFilterMessage filter={filter} onCreate={openProjectForm} />
            ) : (
              <FirstUseMessage onCreate={openProjectForm} />
            )
          }
        />
      </TabScreenLayout>
    );
  },
);
