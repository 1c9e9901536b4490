import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { IngredientTile } from '../../../components/recipes/IngredientTile';
import { SyncIndicator } from '../../../components/sync/SyncIndicator';
import { formatMoisture } from '../../../domain/format/formatQuantities';
import { describeIngredient } from '../../../domain/recipes/describeMix';
import type { Ingredient } from '../../../domain/recipes/ingredient';
import { formatAmount } from '../../../domain/recipes/itemAmounts';
import type { RecipeItem } from '../../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

interface IngredientRowProps {
  ingredient: Ingredient;
  /** Present if the recipe already contains the ingredient. */
  existingItem?: RecipeItem;
  onPress: () => void;
}

export const IngredientRow = observer(function IngredientRow({
  ingredient,
  existingItem,
  onPress,
}: IngredientRowProps): ReactElement {
  const { catalog, preferences } = useAppStores();
  const { format } = preferences;
  const navigation = useAppNavigation();
  const { ingredientId, name, moisturePct } = ingredient;
  const textSegments = [
    describeIngredient(ingredient, format),
    moisturePct !== undefined && formatMoisture(moisturePct, undefined, format),
  ];
  const amountLine = existingItem
    ? `\n${formatAmount(existingItem, format)} in this recipe`
    : '';
  const customRecord = catalog.findEntity('ingredient', ingredientId);
  return (
    <ListRow
      title={name}
      detail={textSegments.filter(Boolean).join(' · ') + amountLine}
      leading={<IngredientTile ingredient={ingredient} />}
      trailing={
        customRecord && (
          <>
            <SyncIndicator records={[customRecord]} />
            <IconButton
              icon="pencil-outline"
              label={`Edit ${name}`}
              onPress={() =>
                navigation.navigate('IngredientForm', { ingredientId })
              }
            />
          </>
        )
      }
      onPress={onPress}
    />
  );
});
