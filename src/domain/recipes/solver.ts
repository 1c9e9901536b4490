import { least, sum } from 'd3-array';
import type { VolumeMeasureId } from '../../data/volumeMeasures';
import { isAbove } from '../ranges';
import {
  MAX_RECIPE_ITEM_COUNT,
  type RecipeItem,
} from '../records/recipeSchemas';
import { analyzeMix, TARGET_RATIO } from './analyzeMix';
import { getPresetIngredient, type Ingredient } from './ingredient';
import { ITEM_MASS_LIMITS_KG } from './itemAmounts';
import { findItem } from './recipeItems';

export type Solution =
  | { status: 'solved'; addition: RecipeItem }
  | {
      status:
        | 'onTarget'
        /** The mix and the ingredient are not on opposite sides of the target. */
        | 'unreachable'
        | 'exceedsMassLimit'
        | 'exceedsItemLimit';
    };

export type MoistureSolution = Solution | { status: 'unknownMoisture' };

/** `volumeMeasure` applies if the recipe does not contain the ingredient yet. */
type Candidate = Ingredient & { volumeMeasure?: VolumeMeasureId };

const DEFAULT_BROWN = getPresetIngredient('dryLeaves');
const DEFAULT_GREEN = getPresetIngredient('grassClippings');

/**
 * Solves Σ(massKg × excess) = 0 for the added mass of `candidate`. `getExcess`
 * returns how far one kilogram of an ingredient is above the target.
 */
function solveForMass(
  items: readonly RecipeItem[],
  candidate: Candidate,
  getExcess: (ingredient: Ingredient) => number,
): Solution {
  const mixExcess = sum(items, (item) => item.massKg * getExcess(item));
  const correctionPerKg = -Math.sign(mixExcess) * getExcess(candidate);
  if (!isAbove(correctionPerKg, 0)) {
    return { status: 'unreachable' };
  }
  const massKg = Math.abs(mixExcess) / correctionPerKg;
  const existingItem = findItem(items, candidate);
  if (massKg + (existingItem?.massKg ?? 0) > ITEM_MASS_LIMITS_KG.max) {
    return { status: 'exceedsMassLimit' };
  }
  if (!existingItem && items.length >= MAX_RECIPE_ITEM_COUNT) {
    return { status: 'exceedsItemLimit' };
  }
  return {
    status: 'solved',
    addition: { ...(existingItem ?? candidate), massKg },
  };
}

/** Returns the amount of `candidate` that brings `items` to `TARGET_RATIO`. */
export function solveForRatio(
  items: readonly RecipeItem[],
  candidate: Candidate,
): Solution {
  if (analyzeMix(items).ratio === TARGET_RATIO) {
    return { status: 'onTarget' };
  }
  return solveForMass(
    items,
    candidate,
    ({ carbonPct, nitrogenPct }) => carbonPct - TARGET_RATIO * nitrogenPct,
  );
}

/** Returns the amount of `candidate` that brings `items` to `targetPct`. */
export function solveForMoisture(
  items: readonly RecipeItem[],
  candidate: Candidate,
  targetPct: number,
): MoistureSolution {
  const mixMoisturePct = analyzeMix(items).moisturePct;
  if (mixMoisturePct === undefined || candidate.moisturePct === undefined) {
    return { status: 'unknownMoisture' };
  }
  if (Math.round(mixMoisturePct) === targetPct) {
    return { status: 'onTarget' };
  }
  return solveForMass(
    items,
    candidate,
    ({ moisturePct = 0 }) => moisturePct - targetPct,
  );
}

/**
 * Returns the item that reaches `TARGET_RATIO` with the least added mass. If
 * no item can, returns a common garden material that can.
 */
export function selectDefaultCandidate(
  items: readonly RecipeItem[],
): Ingredient {
  const additions = items.flatMap((item) => {
    const solution = solveForRatio(items, item);
    return solution.status === 'solved' ? [solution.addition] : [];
  });
  const { ratio = Infinity } = analyzeMix(items);
  return (
    least(additions, ({ massKg }) => massKg) ??
    (ratio > TARGET_RATIO ? DEFAULT_GREEN : DEFAULT_BROWN)
  );
}
