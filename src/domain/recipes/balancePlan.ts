import type { UnitSystem } from '../format/displayFormat';
import type { RecipeItem } from '../records/recipeSchemas';
import { getPresetIngredient, type Ingredient } from './ingredient';
import { MEASURES_BY_UNIT_SYSTEM } from './itemAmounts';
import { applyAddition } from './recipeItems';
import {
  type MoistureSolution,
  type Solution,
  solveForMoisture,
  solveForRatio,
} from './solver';

export const MOISTURE_TARGETS_PCT = [50, 55, 60, 70];
export const DEFAULT_MOISTURE_TARGET_PCT = 55;

const WATER = getPresetIngredient('water');

export interface BalanceStep<StepSolution = MoistureSolution> {
  solution: StepSolution;
  itemsBefore: RecipeItem[];
  /** The same array as `itemsBefore` unless `solution` is solved. */
  itemsAfter: RecipeItem[];
}

export interface BalancePlan {
  ratioStep: BalanceStep<Solution>;
  /** Follows `ratioStep`. Water does not change the ratio. */
  waterStep: BalanceStep;
  /** For a mix above the moisture target. It moves the ratio off its target. */
  dryingStep?: BalanceStep;
}

interface BalanceOptions {
  candidate: Ingredient;
  moistureTargetPct: number;
  unitSystem: UnitSystem;
}

function createStep<StepSolution extends MoistureSolution>(
  itemsBefore: RecipeItem[],
  solution: StepSolution,
): BalanceStep<StepSolution> {
  const itemsAfter =
    solution.status === 'solved'
      ? applyAddition(itemsBefore, solution.addition)
      : itemsBefore;
  return { solution, itemsBefore, itemsAfter };
}

export function planBalance(
  items: RecipeItem[],
  { candidate, moistureTargetPct, unitSystem }: BalanceOptions,
): BalancePlan {
  const ratioStep = createStep(items, solveForRatio(items, candidate));
  const balancedItems = ratioStep.itemsAfter;
  const water = {
    ...WATER,
    volumeMeasure: MEASURES_BY_UNIT_SYSTEM[unitSystem].liquid,
  };
  const waterStep = createStep(
    balancedItems,
    solveForMoisture(balancedItems, water, moistureTargetPct),
  );
  if (waterStep.solution.status !== 'unreachable') {
    return { ratioStep, waterStep };
  }
  const dryingStep = createStep(
    balancedItems,
    solveForMoisture(balancedItems, candidate, moistureTargetPct),
  );
  return { ratioStep, waterStep, dryingStep };
}
