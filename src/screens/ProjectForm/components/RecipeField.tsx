import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { analyzeMix } from '../../../domain/recipes/analyzeMix';
import { describeVerdict } from '../../../domain/recipes/describeMix';
import type { RecipeSnapshot } from '../../../domain/records/recipeSchemas';
import { type MenuItem, useDialogs } from '../../../hooks/dialogs/useDialogs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

interface RecipeFieldProps {
  value: RecipeSnapshot | null;
  onChange: (recipe: RecipeSnapshot | null) => void;
}

export function RecipeField({
  value,
  onChange,
}: RecipeFieldProps): ReactElement {
  const { preferences, recipes } = useAppStores();
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();

  function openMenu(): void {
    const actionItems: MenuItem[] = [
      {
        label: 'Build a new recipe',
        icon: 'plus',
        onPress: () =>
          navigation.navigate('RecipeBuilder', { isForProjectForm: true }),
      },
    ];
    if (value) {
      actionItems.push({
        label: 'No recipe',
        icon: 'link-variant-off',
        onPress: () => onChange(null),
      });
    }
    const recipeItems = recipes.savedRecipes.map((recipe): MenuItem => ({
      label: recipe.name,
      detail: describeVerdict(analyzeMix(recipe.items), preferences.format),
      icon: 'scale-balance',
      isSelected: recipe.recipeId === value?.recipeId,
      onPress: () => onChange(recipe),
    }));
    showMenu({
      title: 'Link a recipe',
      items: [...actionItems, ...recipeItems],
    });
  }

  return (
    <ListRow
      icon="scale-balance"
      title="Recipe"
      value={value?.name ?? 'Optional'}
      onPress={openMenu}
    />
  );
}
