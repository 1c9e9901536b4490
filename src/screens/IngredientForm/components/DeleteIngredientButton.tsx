import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import type { Ingredient } from '../../../domain/recipes/ingredient';
import { useConfirmedAction } from '../../../hooks/dialogs/useConfirmedAction';
import { useAppStores } from '../../../hooks/useAppStores';

interface DeleteIngredientButtonProps {
  ingredient: Ingredient;
  onDeleted: () => void;
}

export function DeleteIngredientButton({
  ingredient,
  onDeleted,
}: DeleteIngredientButtonProps): ReactElement {
  const { feedback, recipes } = useAppStores();

  const confirmDeletion = useConfirmedAction(
    {
      title: `Delete “${ingredient.name}”?`,
      message:
        'It leaves your list. Recipes and batches that use it keep its figures.',
      confirmLabel: 'Delete',
    },
    async () => {
      await recipes.deleteIngredient(ingredient);
      onDeleted();
      feedback.showConfirmation('Ingredient deleted');
    },
  );

  return (
    <IconButton
      icon="delete-outline"
      label="Delete ingredient"
      emphasis="tonal"
      onPress={confirmDeletion}
    />
  );
}
