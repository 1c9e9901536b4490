import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { IngredientTile } from '../../../components/recipes/IngredientTile';
import { describeItem } from '../../../domain/recipes/describeMix';
import { useAppStores } from '../../../hooks/useAppStores';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { spacingScale } from '../../../theme/metrics';
import { AmountStepper, type AmountStepperProps } from './AmountStepper';

export const RecipeItemRow = observer(function RecipeItemRow(
  props: AmountStepperProps,
): ReactElement {
  const { format } = useAppStores().preferences;
  const isCompactWidth = useIsCompactWidth();
  const { item, onEdit } = props;
  const stepper = <AmountStepper {...props} />;
  return (
    <View>
      <ListRow
        title={item.name}
        detail={describeItem(item, format)}
        leading={<IngredientTile ingredient={item} />}
        trailing={isCompactWidth ? null : stepper}
        onPress={onEdit}
      />
      {isCompactWidth && <View style={styles.stepperLine}>{stepper}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  stepperLine: { paddingBottom: spacingScale.md },
});
