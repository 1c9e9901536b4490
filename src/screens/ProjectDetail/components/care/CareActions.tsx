import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { RowsCard } from '../../../../components/layout/Card';
import {
  getCareLabel,
  listCareTypes,
} from '../../../../domain/care/careEvents';
import {
  canHarvestPartially,
  type Project,
} from '../../../../domain/project/project';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

export function CareActions({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const projectId = project.id;
  if (project.phase === 'finished') {
    return null;
  }
  return (
    <RowsCard>
      <ListRow
        icon="help-circle-outline"
        title="Something looks or smells wrong?"
        onPress={() => navigation.navigate('SymptomCheck', { projectId })}
      />
      <ListRow
        icon="watering-can-outline"
        title="Log care"
        detail={listCareTypes(project)
          .map((careType) => getCareLabel(careType, project.method))
          .join(' · ')}
        onPress={() => navigation.navigate('LogCare', { projectId })}
      />
      {canHarvestPartially(project) && (
        <ListRow
          icon="basket-plus-outline"
          title="Partial harvest"
          detail="Take some and keep it going"
          onPress={() => navigation.navigate('PartialHarvest', { projectId })}
        />
      )}
    </RowsCard>
  );
}
