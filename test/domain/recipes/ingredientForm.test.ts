import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { defineIngredientForm } from '../../../src/domain/recipes/ingredientForm';
import { US_UNITS_FORMAT } from '../../helpers/domain/recipeFixtures';

function parseValues(values, format = METRIC_FORMAT) {
  const { schema, initialValues } = defineIngredientForm(format);
  return schema.safeParse({
    ...initialValues,
    name: 'Hops',
    carbonPct: '40',
    nitrogenPct: '2',
    ...values,
  });
}

it('stores as-weighed figures unchanged', () => {
  expect(
    parseValues({ moisturePct: '20', enteredBasis: 'asWeighed' }).data,
  ).toMatchObject({ carbonPct: 40, nitrogenPct: 2 });
});

it('ignores the basis once the moisture is cleared', () => {
  expect(parseValues({ enteredBasis: 'dryMatter' }).data).toMatchObject({
    carbonPct: 40,
    enteredBasis: undefined,
  });
});

describe('reopening a dry-matter ingredient', () => {
  const stored = parseValues({
    moisturePct: '75',
    enteredBasis: 'dryMatter',
  }).data;
  const { schema, initialValues } = defineIngredientForm(METRIC_FORMAT, stored);

  it('shows the figures as they were entered', () => {
    expect(initialValues).toMatchObject({
      carbonPct: '40',
      nitrogenPct: '2',
      enteredBasis: 'dryMatter',
    });
  });

  it('does not convert them twice', () => {
    expect(schema.parse(initialValues)).toEqual(stored);
  });
});

it.each([
  ['4 kg in 10 L', '4', METRIC_FORMAT, 400],
  ['20 lb in 5 gal', '20', US_UNITS_FORMAT, 479.3],
])(
  'derives the density from %s',
  (_description, densityKgM3, format, expectedDensity) => {
    expect(parseValues({ densityKgM3 }, format).data.densityKgM3).toBeCloseTo(
      expectedDensity,
      1,
    );
  },
);

it.each([
  [{ carbonPct: '' }, 'carbonPct'],
  [{ nitrogenPct: '101' }, 'nitrogenPct'],
  [{ carbonPct: '99' }, 'nitrogenPct'],
  [{ moisturePct: '100', enteredBasis: 'dryMatter' }, 'moisturePct'],
  [{ moisturePct: '80', enteredBasis: 'asWeighed' }, 'enteredBasis'],
  [{ densityKgM3: '0' }, 'densityKgM3'],
])('rejects %j at the field %s', (values, expectedField) => {
  expect(parseValues(values).error.issues).toMatchObject([
    { path: [expectedField] },
  ]);
});
