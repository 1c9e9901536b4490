import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuOptions } from '../../hooks/dialogs/useDialogs';
import { ListRow } from '../controls/ListRow';
import { Icon } from '../display/Icon';
import { BottomSheet } from './BottomSheet';

interface MenuSheetProps extends MenuOptions {
  onClose: () => void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            color={item.isDestructive ? 'statusProblem' : undefined}
            trailing={
              item.isSelected ? (
                <View accessible role="img" aria-label="Selected">
                  <Icon name="check" color="primaryAction" />
                </View>
              ) : null
            }
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
