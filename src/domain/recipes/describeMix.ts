import { formatCount } from '../../utils/formatCount';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import type { DisplayFormat } from '../format/displayFormat';
import {
  formatMass,
  formatNumber,
  formatPercentage,
} from '../format/formatQuantities';
import { isAbove } from '../ranges';
import type { IngredientValues, RecipeItem } from '../records/recipeSchemas';
import {
  analyzeMix,
  BALANCED_RATIO_RANGE,
  type MixAnalysis,
  type Verdict,
} from './analyzeMix';
import { isMassEstimated } from './recipeItems';

export const VERDICT_LABELS: Record<Verdict, string> = {
  empty: 'No ingredients yet',
  noNitrogen: 'Add a nitrogen source',
  nitrogenRich: 'Too nitrogen-rich',
  balanced: 'Balanced',
  carbonRich: 'Too carbon-rich',
};

export type IngredientClass = 'green' | 'brown' | 'inert';

export function classifyIngredient({
  carbonPct,
  nitrogenPct,
}: IngredientValues): IngredientClass {
  if (carbonPct === 0 && nitrogenPct === 0) {
    return 'inert';
  }
  return isAbove(carbonPct, BALANCED_RATIO_RANGE.max * nitrogenPct)
    ? 'brown'
    : 'green';
}

/** Returns "31:1". `ratio` must already be rounded for display. */
export function formatRatio(ratio: number, format: DisplayFormat): string {
  return `${formatNumber(ratio, format, 1)}:1`;
}

export function formatMixMass(
  { massKg, isEstimate }: MixAnalysis,
  format: DisplayFormat,
): string {
  return (isEstimate ? '≈' : '') + formatMass(massKg, format);
}

export function formatMixMoisture(
  { moisturePct }: MixAnalysis,
  format: DisplayFormat,
): string {
  return moisturePct === undefined
    ? 'Unknown'
    : formatPercentage(Math.round(moisturePct), format);
}

/** Returns "Brown · 54:1". */
export function describeIngredient(
  ingredient: IngredientValues,
  format: DisplayFormat,
): string {
  const { carbonPct, nitrogenPct } = ingredient;
  const ingredientClass = classifyIngredient(ingredient);
  if (ingredientClass === 'inert') {
    return 'No carbon or nitrogen';
  }
  const ratioText =
    nitrogenPct > 0
      ? formatRatio(Math.round(carbonPct / nitrogenPct), format)
      : 'no nitrogen';
  return `${ingredientClass === 'green' ? 'Green' : 'Brown'} · ${ratioText}`;
}

/** Appends the estimated mass of an item that was entered by volume. */
export function describeItem(item: RecipeItem, format: DisplayFormat): string {
  const description = describeIngredient(item, format);
  return isMassEstimated(item)
    ? `${description}\nAbout ${formatMass(item.massKg, format)}`
    : description;
}

/** Returns "4 ingredients · 46 kg". */
export function describeRecipeSize(
  items: readonly RecipeItem[],
  format: DisplayFormat,
): string {
  const massText = formatMixMass(analyzeMix(items), format);
  return `${formatCount(items.length, 'ingredient')} · ${preventLineBreaks(massText)}`;
}

/** Returns "31:1 · Balanced", or the verdict alone if there is no ratio. */
export function describeVerdict(
  { ratio, verdict }: MixAnalysis,
  format: DisplayFormat,
): string {
  return ratio === undefined
    ? VERDICT_LABELS[verdict]
    : `${formatRatio(ratio, format)} · ${VERDICT_LABELS[verdict]}`;
}
