import type { DisplayFormat } from '../format/displayFormat';
import { formatMass } from '../format/formatQuantities';
import type { RecipeItem } from '../records/recipeSchemas';
import { analyzeMix, TARGET_RATIO } from './analyzeMix';
import type { BalanceStep } from './balancePlan';
import {
  classifyIngredient,
  describeVerdict,
  formatMixMoisture,
} from './describeMix';
import { formatAmount, ITEM_MASS_LIMITS_KG } from './itemAmounts';
import { findItem, isMassEstimated, ITEM_LIMIT_MESSAGE } from './recipeItems';
import type { Solution } from './solver';

export interface StepDescription {
  title: string;
  body: string;
}

const ITEM_LIMIT_DESCRIPTION: StepDescription = {
  title: 'This recipe is full',
  body: ITEM_LIMIT_MESSAGE,
};

function describeMassLimit(format: DisplayFormat): StepDescription {
  return {
    title: 'It would take too much',
    body: `You would need more than ${formatMass(ITEM_MASS_LIMITS_KG.max, format)}.`,
  };
}

/** Returns "4.2 kg" or "about 3 buckets more". */
function formatAddition(
  addition: RecipeItem,
  itemsBefore: RecipeItem[],
  format: DisplayFormat,
): string {
  const prefix = isMassEstimated(addition) ? 'about ' : '';
  const suffix = findItem(itemsBefore, addition) ? ' more' : '';
  return prefix + formatAmount(addition, format) + suffix;
}

function describeUnreachableRatio(items: RecipeItem[]): string {
  if (items.every((item) => classifyIngredient(item) === 'inert')) {
    return 'There is nothing to balance yet. Add a green or a brown to the recipe first.';
  }
  const { ratio = Infinity } = analyzeMix(items);
  return ratio > TARGET_RATIO
    ? `The mix needs nitrogen, and this has too little. Choose a green below ${TARGET_RATIO}:1, such as grass clippings.`
    : `The mix needs carbon, and this has too little. Choose a brown above ${TARGET_RATIO}:1, such as dry leaves.`;
}

export function describeRatioStep(
  { solution, itemsBefore }: BalanceStep<Solution>,
  format: DisplayFormat,
): StepDescription {
  switch (solution.status) {
    case 'solved':
      return {
        title: `Add ${formatAddition(solution.addition, itemsBefore, format)}`,
        body: `That brings the mix to ${TARGET_RATIO}:1.`,
      };
    case 'onTarget':
      return {
        title: `Already at ${TARGET_RATIO}:1`,
        body: 'The greens and browns are just right.',
      };
    case 'unreachable':
      return {
        title: `This can’t bring the mix to ${TARGET_RATIO}:1`,
        body: describeUnreachableRatio(itemsBefore),
      };
    case 'exceedsMassLimit':
      return describeMassLimit(format);
    case 'exceedsItemLimit':
      return ITEM_LIMIT_DESCRIPTION;
  }
}

export function describeWaterStep(
  { solution, itemsBefore, itemsAfter }: BalanceStep,
  format: DisplayFormat,
): StepDescription {
  const moistureBefore = formatMixMoisture(analyzeMix(itemsBefore), format);
  const moistureAfter = formatMixMoisture(analyzeMix(itemsAfter), format);
  switch (solution.status) {
    case 'solved':
      return {
        title: `Water it with ${formatAddition(solution.addition, itemsBefore, format)}`,
        body: `That takes the moisture from ${moistureBefore} to ${moistureAfter}.`,
      };
    case 'onTarget':
      return {
        title: 'No water needed',
        body: `The mix comes to ${moistureBefore} as it is.`,
      };
    case 'unreachable':
      return {
        title: 'No water needed',
        body: `At ${moistureBefore}, the mix is wetter than your target. A dry brown such as cardboard soaks up the excess.`,
      };
    case 'unknownMoisture':
      return {
        title: 'The moisture is unknown',
        body: 'Give each of your own ingredients a moisture figure, and Tilth can work out the water.',
      };
    case 'exceedsMassLimit':
      return describeMassLimit(format);
    case 'exceedsItemLimit':
      return ITEM_LIMIT_DESCRIPTION;
  }
}

/** Returns undefined if the chosen ingredient cannot dry the mix. */
export function describeDryingStep(
  { solution, itemsBefore, itemsAfter }: BalanceStep,
  format: DisplayFormat,
): StepDescription | undefined {
  if (solution.status !== 'solved') {
    return undefined;
  }
  const mix = analyzeMix(itemsAfter);
  return {
    title: `Dry it with ${formatAddition(solution.addition, itemsBefore, format)}`,
    body: `${solution.addition.name} would bring the moisture to ${formatMixMoisture(mix, format)}.\n${describeVerdict(mix, format)}`,
  };
}
