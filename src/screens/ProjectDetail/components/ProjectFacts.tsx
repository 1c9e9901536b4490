import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowsCard } from '../../../components/layout/Card';
import { formatVolume } from '../../../domain/format/formatQuantities';
import type { Project } from '../../../domain/project/project';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

/** The project's optional fields. Renders nothing if none is set. */
export const ProjectFacts = observer(function ProjectFacts({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { format } = useAppStores().preferences;
  const navigation = useAppNavigation();
  const { volumeL, recipe, note } = project;
  if (volumeL === undefined && !recipe && !note) {
    return null;
  }
  return (
    <RowsCard>
      {volumeL !== undefined && (
        <ListRow
          icon="cube-outline"
          title="Volume"
          value={formatVolume(volumeL, format)}
        />
      )}
      {recipe && (
        <ListRow
          icon="scale-balance"
          title="Recipe"
          value={recipe.name}
          onPress={() => navigation.navigate('ProjectRecipe', { recipe })}
        />
      )}
      {note !== undefined && (
        <ListRow
          icon="note-text-outline"
          title="Note"
          detail={note}
          maxDetailLineCount={4}
          onPress={() =>
            navigation.navigate('EditNote', { projectId: project.id })
          }
        />
      )}
    </RowsCard>
  );
});
