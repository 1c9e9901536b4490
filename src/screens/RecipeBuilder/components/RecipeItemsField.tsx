import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { AdviceCard } from '../../../components/display/AdviceCard';
import { FieldError } from '../../../components/forms/FieldError';
import { RowsCard } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { RecipeItemsHeading } from '../../../components/recipes/RecipeItemsHeading';
import {
  ITEM_LIMIT_MESSAGE,
  upsertItem,
} from '../../../domain/recipes/recipeItems';
import {
  MAX_RECIPE_ITEM_COUNT,
  type RecipeItem,
} from '../../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';
import { RecipeItemRow } from './RecipeItemRow';

interface RecipeItemsFieldProps {
  value: RecipeItem[];
  onChange: (items: RecipeItem[]) => void;
  error?: string;
}

export function RecipeItemsField({
  value: items,
  onChange,
  error,
}: RecipeItemsFieldProps): ReactElement {
  const { feedback } = useAppStores();
  const navigation = useAppNavigation();

  function openPicker(): void {
    if (items.length >= MAX_RECIPE_ITEM_COUNT) {
      feedback.showError(ITEM_LIMIT_MESSAGE);
    } else {
      navigation.navigate('IngredientPicker', { items, purpose: 'add' });
    }
  }

  return (
    <>
      <RecipeItemsHeading items={items} />
      {items.length === 0 ? (
        <AdviceCard
          icon="leaf"
          color="statusOk"
          title="Start with what you have most of"
          body="Greens such as food scraps bring nitrogen. Browns such as dry leaves bring carbon."
        />
      ) : (
        <RowsCard style={styles.card}>
          {items.map((item) => (
            <RecipeItemRow
              key={item.ingredientId}
              item={item}
              onChange={(changedItem) =>
                onChange(upsertItem(items, changedItem))
              }
              onEdit={() =>
                navigation.navigate('RecipeAmount', { items, ingredient: item })
              }
            />
          ))}
        </RowsCard>
      )}
      <FieldError error={error} />
      <WrappingRow>
        <ActionButton
          label="Add ingredient"
          icon="plus"
          emphasis="outlined"
          isCompact
          onPress={openPicker}
          style={layoutStyles.grow}
        />
        {items.length > 0 && (
          <ActionButton
            label="Balance it for me"
            icon="auto-fix"
            emphasis="outlined"
            isCompact
            onPress={() => navigation.navigate('RecipeBalance', { items })}
            style={layoutStyles.grow}
          />
        )}
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacingScale.md, paddingVertical: 0 },
});
