import type { UnitSystem } from '../format/displayFormat';
import type { RecipeItem } from '../records/recipeSchemas';
import { type Ingredient, WATER } from './ingredient';
import { MEASURES_BY_UNIT_SYSTEM } from './itemAmounts';
import { applyAddition, isMassEstimated } from './recipeItems';
import {
  type MoistureSolution,
  type Solution,
  solveForMoisture,
  solveForRatio,
} from './solver';

export const MOISTURE_TARGETS_PCT = [50, 55, 60, 70];
export const DEFAULT_MOISTURE_TARGET_PCT = 55;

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
  // A recipe that is measured by volume receives its suggestion by volume.
  const volumeMeasure =
    candidate.densityKgM3 === undefined
      ? undefined
      : items.find(isMassEstimated)?.volumeMeasure;
  const ratioStep = createStep(
    items,
    solveForRatio(items, { ...candidate, volumeMeasure }),
  );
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
