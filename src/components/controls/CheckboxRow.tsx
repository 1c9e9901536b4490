import type { ReactElement } from 'react';
import { Icon } from '../display/Icon';
import { ListRow } from './ListRow';
import { PressableArea } from './PressableArea';

interface CheckboxRowProps {
  title: string;
  detail: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function CheckboxRow({
  title,
  detail,
  isSelected,
  onToggle,
}: CheckboxRowProps): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-label={`${title}, ${detail}`}
      aria-checked={isSelected}
      onPress={onToggle}
    >
      <ListRow
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'primaryAction' : 'mutedText'}
          />
        }
        title={title}
        detail={detail}
      />
    </PressableArea>
  );
}
