import type { ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { UserFacingError } from '../../../domain/errors';
import {
  defineRecipeForm,
  type RecipeFields,
} from '../../../domain/recipes/recipeForm';
import { useConfirmedAction } from '../../../hooks/dialogs/useConfirmedAction';
import { useDialogs } from '../../../hooks/dialogs/useDialogs';
import type { SchemaForm } from '../../../hooks/forms/useSchemaForm';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

interface RecipeMenuButtonProps {
  recipeId: string;
  form: SchemaForm<RecipeFields>;
  onRename: () => void;
}

export function RecipeMenuButton({
  recipeId,
  form,
  onRename,
}: RecipeMenuButtonProps): ReactElement {
  const { feedback, recipes } = useAppStores();
  const { showMenu } = useDialogs();
  const { name } = form.values;

  // The copy receives the unsaved changes, and the original stays as stored.
  const { runAction: duplicateRecipe } = useAsyncAction(async () => {
    const result = defineRecipeForm().schema.safeParse(form.values);
    if (!result.success) {
      throw new UserFacingError(result.error.issues[0]?.message);
    }
    const copy = await recipes.duplicateRecipe(result.data);
    form.discardForm();
    feedback.showConfirmation(`Saved as “${copy.name}”`);
  });

  const confirmDeletion = useConfirmedAction(
    {
      title: `Delete “${name}”?`,
      message:
        'Batches made from it keep their own copy. This can’t be undone.',
      confirmLabel: 'Delete',
    },
    async () => {
      await recipes.deleteRecipe(recipeId);
      form.discardForm();
      feedback.showConfirmation('Recipe deleted');
    },
  );

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        { label: 'Rename', icon: 'pencil-outline', onPress: onRename },
        {
          label: 'Duplicate',
          detail: 'Saves what you see here as a new recipe',
          icon: 'content-copy',
          onPress: duplicateRecipe,
        },
        {
          label: 'Delete recipe',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="dots-horizontal"
      label="More actions"
      onPress={openMenu}
    />
  );
}
