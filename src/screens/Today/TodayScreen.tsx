import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../components/display/GroupHeading';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { TabScreenLayout } from '../../components/layout/TabScreenLayout';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { TaskRow } from './components/TaskRow';
import { TodaySummary } from './components/TodaySummary';
import { useTaskAction } from './useTaskAction';

export const TodayScreen = observer(function TodayScreen(): ReactElement {
  const { dueTasks, upcomingTasks } = useAppStores().tasks;
  const runTaskAction = useTaskAction();
  const sections = [
    { key: 'due', title: 'Now', data: dueTasks },
    { key: 'upcoming', title: 'Coming up', data: upcomingTasks },
  ].filter(({ data }) => data.length > 0);

  return (
    <TabScreenLayout title="Today">
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={layoutStyles.screenContent}
        ListHeaderComponent={<TodaySummary />}
        ListHeaderComponentStyle={
          dueTasks.length === 0 ? layoutStyles.grow : undefined
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <GroupHeading title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <TaskRow
            task={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onAction={runTaskAction}
          />
        )}
      />
    </TabScreenLayout>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacingScale.lg, paddingBottom: spacingScale.sm },
});
