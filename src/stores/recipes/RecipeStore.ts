import { compareStructural, computed, makeObservable } from 'mobx';
import { createCopyName } from '../../domain/recipes/createCopyName';
import {
  convertCustomIngredient,
  type Ingredient,
} from '../../domain/recipes/ingredient';
import { pickIngredientChanges } from '../../domain/recipes/pickIngredientChanges';
import type { RecipeFields } from '../../domain/recipes/recipeForm';
import { hasSameValues, refreshItem } from '../../domain/recipes/recipeItems';
import type {
  RecipeItem,
  RecipeSnapshot,
} from '../../domain/records/recipeSchemas';
import type { RecordBody } from '../../domain/records/recordKinds';
import type { Clock } from '../../services/Clock';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
  type RecordWriter,
} from '../../storage/RecordWriter';
import type { CatalogStore } from '../CatalogStore';

/** Recipes and the custom ingredients that they use. */
export class RecipeStore {
  constructor(
    private readonly catalog: CatalogStore,
    private readonly writer: RecordWriter,
    private readonly clock: Clock,
  ) {
    makeObservable(this, {
      savedRecipes: computed,
      customIngredients: computed,
    });
  }

  /** Newest first, with the current values of custom ingredients. */
  get savedRecipes(): RecipeSnapshot[] {
    return this.catalog
      .listEntities('recipe')
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(({ id, name, items }) => ({
        recipeId: id,
        name,
        items: this.refreshItems(items),
      }));
  }

  /** Sorted by name. */
  get customIngredients(): Ingredient[] {
    return this.catalog
      .listEntities('ingredient')
      .map(convertCustomIngredient)
      .sort((first, second) => first.name.localeCompare(second.name));
  }

  findRecipe(recipeId: string | undefined): RecipeSnapshot | undefined {
    return this.savedRecipes.find((recipe) => recipe.recipeId === recipeId);
  }

  findCustomIngredient(ingredientId: string): Ingredient | undefined {
    const record = this.catalog.findEntity('ingredient', ingredientId);
    return record && convertCustomIngredient(record);
  }

  /**
   * Applies the current values of custom ingredients. Returns the same array
   * if no item is outdated. The item of a deleted ingredient keeps its values.
   */
  refreshItems(items: RecipeItem[]): RecipeItem[] {
    const refreshedItems = items.map((item) => {
      const ingredient = this.findCustomIngredient(item.ingredientId);
      return ingredient && !hasSameValues(item, ingredient)
        ? refreshItem(item, ingredient)
        : item;
    });
    return refreshedItems.every((item, index) => item === items[index])
      ? items
      : refreshedItems;
  }

  /**
   * Stores the fields that differ from `initialRecipe`, so that an edit from
   * another device survives. Creates a recipe if there is none to change.
   */
  async saveRecipe(
    { name, items }: RecipeFields,
    initialRecipe?: RecipeSnapshot,
  ): Promise<RecipeSnapshot> {
    const storedRecipe = this.findRecipe(initialRecipe?.recipeId);
    if (!initialRecipe || !storedRecipe) {
      const createdAt = this.clock.getCurrentTime();
      const edit = buildInsert('recipe', { name, items, createdAt });
      await this.writer.saveEdits([edit]);
      return { recipeId: edit.id, name, items };
    }
    const changes: Partial<RecipeFields> = {};
    if (name !== initialRecipe.name) {
      changes.name = name;
    }
    if (!compareStructural(items, this.refreshItems(initialRecipe.items))) {
      changes.items = items;
    }
    await this.saveChanges('recipe', storedRecipe.recipeId, changes);
    return { ...storedRecipe, ...changes };
  }

  duplicateRecipe({ name, items }: RecipeFields): Promise<RecipeSnapshot> {
    const existingNames = this.savedRecipes.map((recipe) => recipe.name);
    const isNameTaken = existingNames.includes(name);
    return this.saveRecipe({
      name: isNameTaken ? createCopyName(name, existingNames) : name,
      items,
    });
  }

  deleteRecipe(recipeId: string): Promise<void> {
    return this.writer.saveEdits([
      buildDeletion({ kind: 'recipe', id: recipeId }),
    ]);
  }

  /**
   * Creates an ingredient if `ingredientId` is undefined. With `initialBody`,
   * stores only the fields that differ from it.
   */
  saveIngredient(
    body: RecordBody<'ingredient'>,
    ingredientId?: string,
    initialBody?: RecordBody<'ingredient'>,
  ): Promise<void> {
    if (ingredientId === undefined) {
      return this.writer.saveEdits([buildInsert('ingredient', body)]);
    }
    const changes = initialBody
      ? pickIngredientChanges(body, initialBody)
      : body;
    return this.saveChanges('ingredient', ingredientId, changes);
  }

  /** Also stores the ingredient's last values in recipes that hold older ones. */
  deleteIngredient(ingredient: Ingredient): Promise<void> {
    const { ingredientId } = ingredient;
    const recipeEdits = this.catalog
      .listEntities('recipe')
      .filter(({ items }) =>
        items.some(
          (item) =>
            item.ingredientId === ingredientId &&
            !hasSameValues(item, ingredient),
        ),
      )
      .map((recipe) =>
        buildUpsert(recipe, { items: this.refreshItems(recipe.items) }),
      );
    return this.writer.saveEdits([
      ...recipeEdits,
      buildDeletion({ kind: 'ingredient', id: ingredientId }),
    ]);
  }

  private async saveChanges<Kind extends 'recipe' | 'ingredient'>(
    kind: Kind,
    id: string,
    changes: Partial<RecordBody<Kind>>,
  ): Promise<void> {
    // Rewriting an unchanged record would supersede another device's edit.
    if (Object.keys(changes).length > 0) {
      await this.writer.saveEdits([buildUpsert({ kind, id }, changes)]);
    }
  }
}
