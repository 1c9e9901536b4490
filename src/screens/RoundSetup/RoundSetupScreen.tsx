import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { CheckboxRow } from '../../components/controls/CheckboxRow';
import { Typography } from '../../components/display/Typography';
import { CardSegment } from '../../components/layout/CardSegment';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import type { Assessment } from '../../domain/assessment/assessProject';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatTimestamp } from '../../domain/format/formatDates';
import {
  listRoundCandidates,
  selectDefaultProjectIds,
} from '../../domain/tasks/rounds';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';

function describeLastReading(
  { summary, today }: Assessment,
  format: DisplayFormat,
): string {
  return summary.lastReadingAt === undefined
    ? 'No readings yet'
    : `Last reading: ${formatTimestamp(summary.lastReadingAt, today, format)}`;
}

export const RoundSetupScreen = observer(
  function RoundSetupScreen(): ReactElement {
    const { preferences, projects } = useAppStores();
    const { format } = preferences;
    const navigation = useAppNavigation();
    const candidates = listRoundCandidates(projects.assessments);
    const [selectedIds, setSelectedIds] = useState(
      () => new Set(selectDefaultProjectIds(candidates)),
    );
    const candidateIds = candidates.map(({ project }) => project.id);
    const projectIds = candidateIds.filter((id) => selectedIds.has(id));
    const isAllSelected = projectIds.length === candidateIds.length;

    function toggleProject(projectId: string): void {
      const ids = new Set(selectedIds);
      if (ids.has(projectId)) {
        ids.delete(projectId);
      } else {
        ids.add(projectId);
      }
      setSelectedIds(ids);
    }

    return (
      <ScreenLayout
        header={
          <ScreenHeader
            title="Start a round"
            isModal
            actions={
              <ActionButton
                label={isAllSelected ? 'Clear' : 'Select all'}
                emphasis="link"
                isCompact
                onPress={() =>
                  setSelectedIds(new Set(isAllSelected ? [] : candidateIds))
                }
              />
            }
          />
        }
        footer={
          <ActionButton
            label={
              projectIds.length === 0
                ? 'Choose a batch'
                : `Log ${formatCount(projectIds.length, 'batch', 'batches')}`
            }
            isDisabled={projectIds.length === 0}
            onPress={() => navigation.replace('Round', { projectIds })}
          />
        }
      >
        <FlatList
          data={candidates}
          keyExtractor={({ project }) => project.id}
          contentContainerStyle={layoutStyles.screenContent}
          ListHeaderComponent={
            <Typography color="mutedText" style={styles.introduction}>
              You’ll go through them in this order. Each reading is saved as you
              go, so you can stop at any time.
            </Typography>
          }
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === candidates.length - 1}
            >
              <CheckboxRow
                title={item.project.name}
                detail={describeLastReading(item, format)}
                isSelected={selectedIds.has(item.project.id)}
                onToggle={() => toggleProject(item.project.id)}
              />
            </CardSegment>
          )}
        />
      </ScreenLayout>
    );
  },
);

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacingScale.md },
});
