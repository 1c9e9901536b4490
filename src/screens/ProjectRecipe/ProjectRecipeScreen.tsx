import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListRow } from '../../components/controls/ListRow';
import { Typography } from '../../components/display/Typography';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { IngredientTile } from '../../components/recipes/IngredientTile';
import { MixBanner } from '../../components/recipes/MixBanner';
import { RecipeItemsHeading } from '../../components/recipes/RecipeItemsHeading';
import { describeItem } from '../../domain/recipes/describeMix';
import { formatAmount } from '../../domain/recipes/itemAmounts';
import type { RecipeSnapshot } from '../../domain/records/recipeSchemas';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Shows a project's copy of its recipe, which is read-only. */
export const ProjectRecipeScreen = observer(function ProjectRecipeScreen({
  route,
}: StaticScreenProps<{ recipe: RecipeSnapshot }>): ReactElement {
  const { recipe } = route.params;
  const { feedback, preferences, recipes } = useAppStores();
  const { format } = preferences;
  const duplication = useAsyncAction(async () => {
    const copy = await recipes.duplicateRecipe(recipe);
    feedback.showConfirmation(`Saved in Recipes as “${copy.name}”`, () =>
      recipes.deleteRecipe(copy.recipeId),
    );
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={recipe.name} />}
      footer={
        <ActionButton
          label="Save as a new recipe"
          emphasis="tonal"
          isBusy={duplication.isRunning}
          onPress={duplication.runAction}
        />
      }
    >
      <ScrollContent>
        <MixBanner items={recipe.items} />
        <RecipeItemsHeading items={recipe.items} />
        <RowsCard>
          {recipe.items.map((item) => (
            <ListRow
              key={item.ingredientId}
              title={item.name}
              value={formatAmount(item, format)}
              detail={describeItem(item, format)}
              leading={<IngredientTile ingredient={item} />}
            />
          ))}
        </RowsCard>
        <Typography variant="caption" color="mutedText">
          This is the batch’s own copy. Later changes to the recipe don’t alter
          it.
        </Typography>
      </ScrollContent>
    </ScreenLayout>
  );
});
