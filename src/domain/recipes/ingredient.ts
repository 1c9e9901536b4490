import {
  type IngredientPreset,
  PRESET_GROUPS,
} from '../../data/ingredientPresets';
import type { IngredientValues } from '../records/recipeSchemas';
import type { Entity } from '../records/recordKinds';

/** A preset or a custom ingredient. Every `RecipeItem` is also one. */
export interface Ingredient extends IngredientValues {
  ingredientId: string;
}

const PRESETS_BY_ID = new Map(
  PRESET_GROUPS.flatMap(({ presets }) => presets).map((preset) => [
    preset.id,
    preset,
  ]),
);

/** Multiplying a dry-matter percentage by this gives the as-weighed one. */
export function getDryFraction(moisturePct: number): number {
  return 1 - moisturePct / 100;
}

export function findPreset(ingredientId: string): IngredientPreset | undefined {
  return PRESETS_BY_ID.get(ingredientId);
}

export function convertPreset(preset: IngredientPreset): Ingredient {
  const nitrogenPct =
    preset.dryNitrogenPct * getDryFraction(preset.moisturePct);
  return {
    ingredientId: preset.id,
    name: preset.name,
    carbonPct: nitrogenPct * preset.carbonNitrogenRatio,
    nitrogenPct,
    moisturePct: preset.moisturePct,
    densityKgM3: preset.densityKgM3,
  };
}

export function getPresetIngredient(presetId: string): Ingredient {
  const preset = findPreset(presetId);
  if (!preset) {
    throw new Error(`Unknown presetId "${presetId}"`);
  }
  return convertPreset(preset);
}

export const WATER = getPresetIngredient('water');

export function convertCustomIngredient(
  record: Entity<'ingredient'>,
): Ingredient {
  return {
    ingredientId: record.id,
    name: record.name,
    carbonPct: record.carbonPct,
    nitrogenPct: record.nitrogenPct,
    moisturePct: record.moisturePct,
    densityKgM3: record.densityKgM3,
  };
}
