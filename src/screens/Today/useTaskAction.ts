import { TASK_ACTION_LABELS } from '../../data/taskText';
import type { Task } from '../../domain/tasks/task';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/**
 * Returns the handler of the task buttons. All rows share its double-tap guard,
 * because the next row takes the position of a completed one.
 */
export function useTaskAction(): (task: Task) => void {
  const { feedback, tasks } = useAppStores();
  const navigation = useAppNavigation();
  return useAsyncAction(async (task: Task) => {
    const { action, project } = task;
    const params = { projectId: project.id };
    switch (action) {
      case 'reading':
        return navigation.navigate('LogReading', params);
      case 'changePhase':
        return navigation.navigate('ChangePhase', params);
      case 'harvest':
        return navigation.navigate('Harvest', params);
      default:
        return feedback.showConfirmation(
          `${TASK_ACTION_LABELS[action]}: ${project.name}`,
          await tasks.completeTask(task, action),
        );
    }
  }).runAction;
}
