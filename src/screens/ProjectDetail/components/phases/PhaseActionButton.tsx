import type { ReactElement } from 'react';
import { ActionButton } from '../../../../components/controls/ActionButton';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import type { GuidanceAction } from '../../../../data/guidanceText';
import { PHASE_LABELS } from '../../../../data/labels';
import { PHASE_TEXT } from '../../../../data/phaseText';
import { getNextPhase, type Project } from '../../../../domain/project/project';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

interface PhaseActionButtonProps {
  project: Project;
  action: GuidanceAction;
  emphasis: 'primary' | 'outlined';
}

export function PhaseActionButton({
  project,
  action,
  emphasis,
}: PhaseActionButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const nextPhase = getNextPhase(project.method);
  const isHarvest = action === 'harvest';
  return (
    <ActionButton
      label={isHarvest ? 'Harvest' : `Move to ${PHASE_LABELS[nextPhase]}`}
      icon={isHarvest ? 'basket-outline' : PHASE_TEXT[nextPhase].icon}
      emphasis={emphasis}
      isCompact
      onPress={() =>
        navigation.navigate(isHarvest ? 'Harvest' : 'ChangePhase', {
          projectId: project.id,
        })
      }
      style={layoutStyles.grow}
    />
  );
}
