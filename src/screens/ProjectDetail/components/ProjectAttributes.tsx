import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowsCard } from '../../../components/layout/Card';
import { formatVolume } from '../../../domain/format/formatQuantities';
import type { Project } from '../../../domain/project/project';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { FullDateRow } from './care/FullDateRow';

/** The project's optional fields. Renders nothing if none is set. */
export const ProjectAttributes = observer(function ProjectAttributes({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { format } = useAppStores().preferences;
  const navigation = useAppNavigation();
  const { filledAt, volumeL, recipe, note } = project;
  if (filledAt === undefined && volumeL === undefined && !recipe && !note) {
    return null;
  }
  return (
    <RowsCard>
      {filledAt !== undefined && <FullDateRow project={project} />}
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
            navigation.navigate('NoteForm', { projectId: project.id })
          }
        />
      )}
    </RowsCard>
  );
});
