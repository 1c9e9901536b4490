import {
  MAX_RECIPE_ITEM_COUNT,
  type RecipeItem,
} from '../records/recipeSchemas';
import { type Ingredient, WATER } from './ingredient';

export const ITEM_LIMIT_MESSAGE = `A recipe holds up to ${MAX_RECIPE_ITEM_COUNT} ingredients. Remove one to add another.`;

/** True if `massKg` relies on a bulk density. That of water does not vary. */
export function isMassEstimated(item: RecipeItem): boolean {
  return (
    item.volumeMeasure !== undefined && item.ingredientId !== WATER.ingredientId
  );
}

/** A recipe has at most one item per ingredient. */
export function findItem(
  items: readonly RecipeItem[],
  { ingredientId }: Ingredient,
): RecipeItem | undefined {
  return items.find((item) => item.ingredientId === ingredientId);
}

export function upsertItem(
  items: readonly RecipeItem[],
  newItem: RecipeItem,
): RecipeItem[] {
  const existingItem = findItem(items, newItem);
  return existingItem
    ? items.map((item) => (item === existingItem ? newItem : item))
    : [...items, newItem];
}

export function removeItem(
  items: readonly RecipeItem[],
  { ingredientId }: Ingredient,
): RecipeItem[] {
  return items.filter((item) => item.ingredientId !== ingredientId);
}

/** Adds `addition.massKg` to the item of the same ingredient, or appends it. */
export function applyAddition(
  items: readonly RecipeItem[],
  addition: RecipeItem,
): RecipeItem[] {
  const existingMassKg = findItem(items, addition)?.massKg ?? 0;
  return upsertItem(items, {
    ...addition,
    massKg: existingMassKg + addition.massKg,
  });
}

/** Copies the values of `ingredient` to `item`, and keeps the entered amount. */
export function refreshItem(
  item: RecipeItem,
  ingredient: Ingredient,
): RecipeItem {
  if (item.volumeMeasure && item.densityKgM3 && ingredient.densityKgM3) {
    return {
      ...ingredient,
      massKg: item.massKg * (ingredient.densityKgM3 / item.densityKgM3),
      volumeMeasure: item.volumeMeasure,
    };
  }
  return { ...ingredient, massKg: item.massKg };
}

export function hasSameValues(
  item: RecipeItem,
  ingredient: Ingredient,
): boolean {
  return (
    item.name === ingredient.name &&
    item.carbonPct === ingredient.carbonPct &&
    item.nitrogenPct === ingredient.nitrogenPct &&
    item.moisturePct === ingredient.moisturePct &&
    item.densityKgM3 === ingredient.densityKgM3
  );
}
