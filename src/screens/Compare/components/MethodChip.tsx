import type { ReactElement } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { METHOD_LABELS } from '../../../data/labels';
import { useDialogs } from '../../../hooks/dialogs/useDialogs';
import { formatCount } from '../../../utils/formatCount';
import type { ComparisonSelection } from '../useComparisonSelection';

/** Offers the methods that have a project. Renders nothing if none has. */
export function MethodChip({
  selection,
}: {
  selection: ComparisonSelection;
}): ReactElement | null {
  const { showMenu } = useDialogs();
  const { name, icon } = METHOD_LABELS[selection.method];
  const items = selection.methodCounts.map(({ method, projectCount }) => ({
    label: METHOD_LABELS[method].name,
    detail: formatCount(projectCount, 'batch', 'batches'),
    icon: METHOD_LABELS[method].icon,
    isSelected: method === selection.method,
    onPress: () => selection.selectMethod(method),
  }));
  if (items.length === 0) {
    return null;
  }
  return (
    <Chip
      label={name}
      accessibilityLabel={`Method, ${name}`}
      icon={icon}
      trailingIcon="chevron-down"
      onPress={() => showMenu({ title: 'Method', items })}
    />
  );
}
