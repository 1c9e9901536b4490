import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import type { Ingredient } from '../../../domain/recipes/ingredient';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';

interface DeleteIngredientButtonProps {
  ingredient: Ingredient;
  onDeleted: () => void;
}

export function DeleteIngredientButton({
  ingredient,
  onDeleted,
}: DeleteIngredientButtonProps): ReactElement {
  const { feedback, recipes } = useAppStores();
  const { requestConfirmation } = useDialogs();
  const { runAction: deleteIngredient } = useAsyncAction(async () => {
    await recipes.deleteIngredient(ingredient);
    onDeleted();
    feedback.showConfirmation('Ingredient deleted');
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${ingredient.name}”?`,
      message:
        'It leaves your list. Recipes and batches that use it keep its figures.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteIngredient();
    }
  }

  return (
    <IconButton
      icon="delete-outline"
      label="Delete ingredient"
      emphasis="tonal"
      onPress={() => void confirmDeletion()}
    />
  );
}
