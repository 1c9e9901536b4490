import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  defineRecipeForm,
  type RecipeFields,
} from '../../domain/recipes/recipeForm';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import {
  type SchemaForm,
  useSchemaForm,
} from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';

export type RecipeBuilderParams = {
  /** The recipe to edit. Without it, the builder creates one. */
  recipeId?: string;
  /** Set by a screen that returns to the builder with changed items. */
  changedItems?: RecipeItem[];
  /** If true, saving links the recipe in the project form that is open below. */
  isForProjectForm?: boolean;
};

interface RecipeForm {
  form: SchemaForm<RecipeFields>;
  saveAndStartProject: () => void;
}

/** Holds the builder's draft. The calling component must be an observer. */
export function useRecipeForm({
  recipeId,
  changedItems,
  isForProjectForm,
}: RecipeBuilderParams): RecipeForm {
  const { feedback, recipes } = useAppStores();
  const navigation = useAppNavigation();
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialRecipe] = useState(() => recipes.findRecipe(recipeId));
  const submitAction = useRef<'close' | 'startProject'>('close');

  const form = useSchemaForm({
    definition: defineRecipeForm(initialRecipe),
    onSave: (fields) => recipes.saveRecipe(fields, initialRecipe),
    onSaved(recipe) {
      feedback.showConfirmation('Recipe saved');
      if (isForProjectForm) {
        navigation.popTo(
          'ProjectForm',
          { createdRecipe: recipe },
          { merge: true },
        );
      } else if (submitAction.current === 'startProject') {
        navigation.replace('ProjectForm', {
          template: { name: recipe.name, recipe },
        });
      } else {
        navigation.goBack();
      }
    },
  });

  const setItems = useEffectEvent((items: RecipeItem[]) =>
    form.setValues({ items }),
  );

  useEffect(() => {
    if (changedItems) {
      setItems(changedItems);
    }
  }, [changedItems]);

  // A custom ingredient can be edited while the draft is open.
  const draftItems = form.values.items;
  const refreshedItems = recipes.refreshItems(draftItems);
  useEffect(() => {
    if (refreshedItems !== draftItems) {
      setItems(refreshedItems);
    }
  }, [draftItems, refreshedItems]);

  function submitWithAction(action: typeof submitAction.current): void {
    submitAction.current = action;
    form.submitForm();
  }

  return {
    form: { ...form, submitForm: () => submitWithAction('close') },
    saveAndStartProject: () => submitWithAction('startProject'),
  };
}
