import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { lightPalette } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from '../../types/icon';
import { ListRow } from './ListRow';
import { PressableArea } from './PressableArea';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles the switch, which is its only accessible control. */
export function SwitchRow({
  title,
  detail,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableArea
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        detail={detail}
        icon={icon}
        trailing={
          <Switch
            aria-label={title}
            value={value}
            onValueChange={onChange}
            thumbColor={lightPalette.cardSurface}
            trackColor={{
              true: palette.primaryAction,
              false: palette.mutedText,
            }}
          />
        }
      />
    </PressableArea>
  );
}
