import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { IngredientTile } from '../../../components/recipes/IngredientTile';
import { describeItem } from '../../../domain/recipes/describeMix';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';
import { AmountStepper, type AmountStepperProps } from './AmountStepper';

/** A longer name moves the stepper to a line of its own. */
const MAX_INLINE_NAME_LENGTH = 30;

export const RecipeItemRow = observer(function RecipeItemRow(
  props: AmountStepperProps,
): ReactElement {
  const { format } = useAppStores().preferences;
  const isCompactWidth = useIsCompactWidth();
  const { item, onEdit } = props;
  const isStacked = isCompactWidth || item.name.length > MAX_INLINE_NAME_LENGTH;
  const stepper = <AmountStepper {...props} />;
  return (
    <View>
      <ListRow
        title={item.name}
        detail={describeItem(item, format)}
        leading={<IngredientTile ingredient={item} />}
        trailing={isStacked ? null : stepper}
        onPress={onEdit}
      />
      {isStacked && <View style={styles.stepperLine}>{stepper}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  stepperLine: { paddingBottom: spacingScale.md },
});
