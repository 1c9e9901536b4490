import { compareStructural, computed, makeObservable } from 'mobx';
import { createCopyName } from '../../domain/recipes/createCopyName';
import {
  convertCustomIngredient,
  type Ingredient,
} from '../../domain/recipes/ingredient';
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

  /** Creates a recipe if `recipeId` is undefined or another device deleted it. */
  async saveRecipe(
    { name, items }: RecipeFields,
    recipeId?: string,
  ): Promise<RecipeSnapshot> {
    const existing = this.findRecipe(recipeId);
    // Rewriting an unchanged recipe would supersede another device's edit.
    if (existing?.name === name && compareStructural(existing.items, items)) {
      return existing;
    }
    const edit = existing
      ? buildUpsert({ kind: 'recipe', id: existing.recipeId }, { name, items })
      : buildInsert('recipe', {
          name,
          items,
          createdAt: this.clock.getCurrentTime(),
        });
    await this.writer.saveEdits([edit]);
    return { recipeId: edit.id, name, items };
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

  /** Creates an ingredient if `ingredientId` is undefined. */
  saveIngredient(
    body: RecordBody<'ingredient'>,
    ingredientId?: string,
  ): Promise<void> {
    return this.writer.saveEdits([
      ingredientId === undefined
        ? buildInsert('ingredient', body)
        : buildUpsert({ kind: 'ingredient', id: ingredientId }, body),
    ]);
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
}
