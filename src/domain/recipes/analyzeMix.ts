import { sum } from 'd3-array';
import type { ValueRange } from '../../types/compost';
import { roundNumber } from '../format/formatQuantities';
import type { RecipeItem } from '../records/recipeSchemas';
import { isMassEstimated } from './recipeItems';

export const BALANCED_RATIO_RANGE: ValueRange = { min: 20, max: 35 };
export const TARGET_RATIO = 30;

export type Verdict =
  'empty' | 'noNitrogen' | 'nitrogenRich' | 'balanced' | 'carbonRich';

export interface MixAnalysis {
  massKg: number;
  /** Carbon to nitrogen, rounded for display. Undefined without nitrogen. */
  ratio?: number;
  verdict: Verdict;
  /** Undefined if the moisture of any item is unknown. */
  moisturePct?: number;
  /** True if any mass was estimated from a volume. */
  isEstimate: boolean;
}

function classifyRatio(ratio: number): Verdict {
  if (ratio < BALANCED_RATIO_RANGE.min) {
    return 'nitrogenRich';
  }
  return ratio > BALANCED_RATIO_RANGE.max ? 'carbonRich' : 'balanced';
}

/** Rounds to an integer, or to one decimal if that changes the verdict (35.4). */
function roundRatio(ratio: number): number {
  const integerRatio = roundNumber(ratio, 0);
  const decimalRatio = roundNumber(ratio, 1);
  return classifyRatio(integerRatio) === classifyRatio(decimalRatio)
    ? integerRatio
    : decimalRatio;
}

/** Returns carbon to nitrogen, unrounded, or undefined without nitrogen. */
export function computeRatio(items: readonly RecipeItem[]): number | undefined {
  const carbonSum = sum(items, (item) => item.massKg * item.carbonPct);
  const nitrogenSum = sum(items, (item) => item.massKg * item.nitrogenPct);
  return nitrogenSum > 0 ? carbonSum / nitrogenSum : undefined;
}

export function analyzeMix(items: readonly RecipeItem[]): MixAnalysis {
  if (items.length === 0) {
    return { massKg: 0, verdict: 'empty', isEstimate: false };
  }
  const massKg = sum(items, (item) => item.massKg);
  const moistureSum = sum(
    items,
    (item) => item.massKg * (item.moisturePct ?? 0),
  );
  const isMoistureKnown = items.every((item) => item.moisturePct !== undefined);
  const exactRatio = computeRatio(items);
  const ratio = exactRatio === undefined ? undefined : roundRatio(exactRatio);
  return {
    massKg,
    ratio,
    verdict: ratio === undefined ? 'noNitrogen' : classifyRatio(ratio),
    moisturePct: isMoistureKnown ? moistureSum / massKg : undefined,
    isEstimate: items.some(isMassEstimated),
  };
}
