import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../../components/controls/PressableArea';
import { Icon } from '../../../components/display/Icon';
import { Typography } from '../../../components/display/Typography';
import { formatAmount, stepAmount } from '../../../domain/recipes/itemAmounts';
import type { RecipeItem } from '../../../domain/records/recipeSchemas';
import { useAppStores } from '../../../hooks/useAppStores';
import { radiusScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';
import type { IconName } from '../../../types/icon';

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** Undefined at the end of the accepted range, which disables the button. */
  nextItem?: RecipeItem;
  onChange: (item: RecipeItem) => void;
}

function StepButton({
  icon,
  label,
  nextItem,
  onChange,
}: StepButtonProps): ReactElement {
  return (
    <PressableArea
      aria-label={label}
      disabled={!nextItem}
      onPress={() => nextItem && onChange(nextItem)}
      style={styles.button}
    >
      <Icon name={icon} size={18} />
    </PressableArea>
  );
}

export interface AmountStepperProps {
  item: RecipeItem;
  onChange: (item: RecipeItem) => void;
  onEdit: () => void;
}

export const AmountStepper = observer(function AmountStepper({
  item,
  onChange,
  onEdit,
}: AmountStepperProps): ReactElement {
  const { format } = useAppStores().preferences;
  const palette = usePalette();
  const amountText = formatAmount(item, format);
  return (
    <View style={[styles.stepper, { backgroundColor: palette.mutedSurface }]}>
      <StepButton
        icon="minus"
        label={`Less ${item.name}`}
        nextItem={stepAmount(item, -1, format)}
        onChange={onChange}
      />
      <PressableArea
        aria-label={`Amount of ${item.name}, ${amountText}`}
        onPress={onEdit}
        style={styles.amount}
      >
        <Typography variant="label" align="center">
          {amountText}
        </Typography>
      </PressableArea>
      <StepButton
        icon="plus"
        label={`More ${item.name}`}
        nextItem={stepAmount(item, 1, format)}
        onChange={onChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radiusScale.field },
  button: { alignItems: 'center', justifyContent: 'center' },
  // A fixed basis keeps the buttons in position while the amount changes.
  amount: { flexGrow: 1, width: 64, justifyContent: 'center' },
});
