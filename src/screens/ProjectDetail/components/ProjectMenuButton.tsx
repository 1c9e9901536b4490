import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { PHASE_LABELS } from '../../../data/labels';
import {
  canUndoPhaseChange,
  isInIntermediatePhase,
} from '../../../domain/phases/transitions';
import { hasProcessRecord } from '../../../domain/processRecord/processRules';
import { canLogTurn, type Project } from '../../../domain/project/project';
import { useConfirmedAction } from '../../../hooks/dialogs/useConfirmedAction';
import { type MenuItem, useDialogs } from '../../../hooks/dialogs/useDialogs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

export function ProjectMenuButton({
  project,
}: {
  project: Project;
}): ReactElement {
  const { feedback, phases, projects, time } = useAppStores();
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const projectId = project.id;

  const confirmDeletion = useConfirmedAction(
    {
      title: `Delete “${project.name}”?`,
      message:
        'Its readings, turns and photos go with it. This can’t be undone.',
      confirmLabel: 'Delete',
    },
    async () => {
      await projects.deleteProject(projectId);
      navigation.popToTop();
      feedback.showConfirmation('Batch deleted');
    },
  );

  const confirmPhaseUndo = useConfirmedAction(
    {
      title: `Undo the move to ${PHASE_LABELS[project.phase]}?`,
      message: 'The batch becomes active again and keeps its log.',
      confirmLabel: 'Undo move',
      isDestructive: false,
    },
    async () => {
      await phases.undoPhaseChange(projectId);
      feedback.showConfirmation('Move undone');
    },
  );

  function openMenu(): void {
    const items: MenuItem[] = [];
    if (project.phase !== 'finished') {
      items.push({
        label: 'Edit batch',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('ProjectForm', { projectId }),
      });
    }
    items.push({
      label: project.note ? 'Edit note' : 'Add a note',
      icon: 'note-text-outline',
      onPress: () => navigation.navigate('NoteForm', { projectId }),
    });
    if (isInIntermediatePhase(project)) {
      items.push({
        label: 'Change planned length',
        icon: 'timer-sand',
        onPress: () => navigation.navigate('PlannedLength', { projectId }),
      });
    }
    if (canUndoPhaseChange(project, time.now)) {
      items.push({
        label: `Undo move to ${PHASE_LABELS[project.phase]}`,
        icon: 'undo',
        onPress: confirmPhaseUndo,
      });
    }
    if (canLogTurn(project)) {
      items.push({
        label: 'Log an earlier turn',
        icon: 'history',
        onPress: () => navigation.navigate('LogTurn', { projectId }),
      });
    }
    if (project.phase !== 'finished') {
      items.push({
        label: 'Import readings',
        icon: 'file-import-outline',
        onPress: () => navigation.navigate('ImportReadings', { projectId }),
      });
    }
    if (hasProcessRecord(project.method)) {
      items.push({
        label: 'Process record',
        icon: 'clipboard-text-outline',
        onPress: () => navigation.navigate('ProcessRecord', { projectId }),
      });
    }
    items.push({
      label: 'Compare with other batches',
      icon: 'compare-horizontal',
      onPress: () => navigation.navigate('Compare', { projectId }),
    });
    items.push({
      label: 'Delete batch',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    });
    showMenu({ title: project.name, items });
  }

  return (
    <IconButton
      icon="dots-horizontal"
      label="More actions"
      onPress={openMenu}
    />
  );
}
