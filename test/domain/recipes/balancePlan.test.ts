import { sum } from 'd3-array';
import fc from 'fast-check';
import { PRESET_GROUPS } from '../../../src/data/ingredientPresets';
import {
  MOISTURE_TARGETS_PCT,
  planBalance,
} from '../../../src/domain/recipes/balancePlan';
import { convertPreset } from '../../../src/domain/recipes/ingredient';
import { recipeItemsSchema } from '../../../src/domain/records/recipeSchemas';

const PROPERTY_OPTIONS = { seed: 20270515, numRuns: 1000 };

function createDecimalArbitrary(min: number, max: number) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map((hundredths) => hundredths / 100);
}

const ingredientArbitrary = fc.oneof(
  fc.constantFrom(
    ...PRESET_GROUPS.flatMap(({ presets }) => presets.map(convertPreset)),
  ),
  fc
    .record({
      carbonPct: createDecimalArbitrary(0, 50),
      nitrogenPct: createDecimalArbitrary(0, 3),
      moisturePct: createDecimalArbitrary(0, 100),
    })
    .map((values) => ({
      ...values,
      name: 'Custom',
      ingredientId: JSON.stringify(values),
    })),
);

const itemsArbitrary = fc.uniqueArray(
  fc
    .tuple(ingredientArbitrary, createDecimalArbitrary(0.01, 5000))
    .map(([ingredient, massKg]) => ({ ...ingredient, massKg })),
  { minLength: 1, maxLength: 8, selector: (item) => item.ingredientId },
);

const planArbitrary = itemsArbitrary.chain((items) =>
  fc
    .record({
      candidate: fc.oneof(ingredientArbitrary, fc.constantFrom(...items)),
      moistureTargetPct: fc.constantFrom(...MOISTURE_TARGETS_PCT),
      unitSystem: fc.constantFrom('metric', 'us'),
    })
    .map((options) => ({ ...options, ...planBalance(items, options) })),
);

function calculateRatio(items) {
  return (
    sum(items, (item) => item.massKg * item.carbonPct) /
    sum(items, (item) => item.massKg * item.nitrogenPct)
  );
}

function calculateMoisture(items) {
  return (
    sum(items, (item) => item.massKg * item.moisturePct) /
    sum(items, (item) => item.massKg)
  );
}

/** Runs `checkStep` on plans in which the step `stepName` has a suggestion. */
function assertSolvedSteps(stepName, checkStep) {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      fc.pre(plan[stepName]?.solution.status === 'solved');
      checkStep(plan[stepName], plan);
    }),
    PROPERTY_OPTIONS,
  );
}

it('reaches 30:1 with any ratioStep suggestion', () => {
  assertSolvedSteps('ratioStep', ({ itemsAfter }) => {
    expect(calculateRatio(itemsAfter)).toBeCloseTo(30, 6);
  });
});

it.each(['waterStep', 'dryingStep'])(
  'reaches the moisture target with any %s suggestion',
  (stepName) => {
    assertSolvedSteps(stepName, ({ itemsAfter }, { moistureTargetPct }) => {
      expect(calculateMoisture(itemsAfter)).toBeCloseTo(moistureTargetPct, 6);
    });
  },
);

it('keeps 30:1 after the water is added', () => {
  assertSolvedSteps('ratioStep', (_step, { waterStep }) => {
    expect(calculateRatio(waterStep.itemsAfter)).toBeCloseTo(30, 6);
  });
});

it.each(['ratioStep', 'waterStep', 'dryingStep'])(
  'produces storable items with any %s suggestion',
  (stepName) => {
    assertSolvedSteps(stepName, ({ itemsAfter }) => {
      expect(recipeItemsSchema.safeParse(itemsAfter).error).toBeUndefined();
    });
  },
);
