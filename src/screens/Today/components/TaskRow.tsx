import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ListRow } from '../../../components/controls/ListRow';
import { MethodTile } from '../../../components/display/IconTile';
import { CardSegment } from '../../../components/layout/CardSegment';
import { TASK_ACTION_LABELS } from '../../../data/taskText';
import { describeTaskCause } from '../../../domain/tasks/describeTaskCause';
import type { Task } from '../../../domain/tasks/task';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';

interface TaskRowProps {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
  onAction: (task: Task) => void;
}

export const TaskRow = observer(function TaskRow({
  task,
  isFirst,
  isLast,
  onAction,
}: TaskRowProps): ReactElement {
  const { preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { project, title } = task;
  const label = TASK_ACTION_LABELS[task.action];
  const button = task.isDue && (
    <ActionButton
      label={label}
      accessibilityLabel={`${label}: ${title}, ${project.name}`}
      emphasis="tonal"
      isCompact
      onPress={() => onAction(task)}
      style={isCompactWidth ? styles.stackedButton : styles.trailingButton}
    />
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<MethodTile method={project.method} />}
        title={title}
        detail={`${project.name} · ${describeTaskCause(task, time.today, preferences.format)}`}
        trailing={!isCompactWidth && button}
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId: project.id })
        }
      />
      {isCompactWidth && button}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  stackedButton: { marginBottom: spacingScale.md },
  trailingButton: { minWidth: 64 },
});
