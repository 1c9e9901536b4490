import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { RowsCard } from '../../../../components/layout/Card';
import { formatTimestamp } from '../../../../domain/format/formatDates';
import {
  canUndoHarvest,
  getUndoDeadline,
} from '../../../../domain/harvest/harvestUndo';
import type { Harvest, Project } from '../../../../domain/project/project';
import { buildProjectTemplate } from '../../../../domain/project/projectTemplate';
import { useConfirmedAction } from '../../../../hooks/dialogs/useConfirmedAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';

interface FinishedActionsProps {
  project: Project;
  harvest: Harvest;
}

export const FinishedActions = observer(function FinishedActions({
  project,
  harvest,
}: FinishedActionsProps): ReactElement {
  const { feedback, phases, preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const projectId = project.id;

  const confirmUndo = useConfirmedAction(
    {
      title: 'Undo this harvest?',
      message:
        'The batch carries on where it left off. The yield, rating and harvest note are removed.',
      confirmLabel: 'Undo harvest',
    },
    async () => {
      await phases.undoHarvest(projectId);
      feedback.showConfirmation('Harvest undone');
    },
  );

  return (
    <RowsCard>
      <ListRow
        icon="card-text-outline"
        title="Run Summary"
        onPress={() => navigation.navigate('RunSummary', { projectId })}
      />
      <ListRow
        icon="restart"
        title="Start again"
        detail="A new batch with the same settings and recipe"
        onPress={() =>
          navigation.navigate('ProjectForm', {
            template: buildProjectTemplate(project),
          })
        }
      />
      <ListRow
        icon="note-text-outline"
        title={harvest.note ? 'Harvest note' : 'Add a harvest note'}
        detail={harvest.note}
        maxDetailLineCount={4}
        onPress={() =>
          navigation.navigate('NoteForm', { projectId, entry: harvest })
        }
      />
      {canUndoHarvest(harvest, time.now) && (
        <ListRow
          icon="undo"
          title="Undo harvest"
          detail={`Last chance: ${formatTimestamp(getUndoDeadline(harvest), time.today, preferences.format)}`}
          trailing={null}
          onPress={confirmUndo}
        />
      )}
    </RowsCard>
  );
});
