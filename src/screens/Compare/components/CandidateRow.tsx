import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CheckboxRow } from '../../../components/controls/CheckboxRow';
import { PHASE_LABELS } from '../../../data/labels';
import type { ProjectState } from '../../../domain/assessment/projectState';
import { formatCalendarDate } from '../../../domain/format/formatDates';
import { formatDegrees } from '../../../domain/format/formatQuantities';
import { useAppStores } from '../../../hooks/useAppStores';
import { preventLineBreaks } from '../../../utils/preventLineBreaks';

interface CandidateRowProps {
  state: ProjectState;
  isSelected: boolean;
  onToggle: () => void;
}

export const CandidateRow = observer(function CandidateRow({
  state,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { project, summary, today } = state;
  const detail = [
    formatCalendarDate(project.startedAt, today, format),
    PHASE_LABELS[project.phase],
    summary.peakTemperature
      ? preventLineBreaks(
          `Peak ${formatDegrees(summary.peakTemperature.value, format)}`,
        )
      : 'No temperatures',
  ].join(' · ');
  return (
    <CheckboxRow
      title={project.name}
      detail={detail}
      isSelected={isSelected}
      onToggle={onToggle}
    />
  );
});
