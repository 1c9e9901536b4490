import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { defineAmountForm } from '../../../src/domain/recipes/amountForm';
import {
  createItem,
  US_UNITS_FORMAT,
} from '../../helpers/domain/recipeFixtures';

describe('defineAmountForm', () => {
  const ingredient = createItem({ densityKgM3: 500 });

  it.each([
    ['bucket', 10],
    ['usBucket', 18.93],
    ['wheelbarrow', 85],
    ['litre', 1],
    ['usGallon', 3.785],
    ['cubicMetre', 1000],
    ['cubicYard', 764.555],
  ])(
    'converts 2 × %s at 500 kg/m³ to %d kg',
    (volumeMeasure, expectedMassKg) => {
      const { schema } = defineAmountForm(ingredient, METRIC_FORMAT);
      expect(schema.parse({ amount: '2', volumeMeasure }).massKg).toBeCloseTo(
        expectedMassKg,
      );
    },
  );

  it('keeps the stored mass if the text is unchanged', () => {
    const item = createItem({ massKg: 1.23456 });
    const { schema, initialValues } = defineAmountForm(
      item,
      US_UNITS_FORMAT,
      item,
    );
    expect(schema.parse(initialValues).massKg).toBe(1.23456);
  });

  it('does not round a small stored amount to 0', () => {
    const item = createItem({ massKg: 0.004 });
    expect(
      defineAmountForm(item, METRIC_FORMAT, item).initialValues.amount,
    ).toBe('0.004');
  });

  it('reads unchanged text in a changed measure', () => {
    const item = { ...ingredient, massKg: 2 };
    const { schema, initialValues } = defineAmountForm(
      item,
      METRIC_FORMAT,
      item,
    );
    expect(
      schema.parse({ ...initialValues, volumeMeasure: 'bucket' }).massKg,
    ).toBe(10);
  });

  it.each([
    ['', /^Enter an amount\.$/],
    ['lots', /^Enter a number/],
    ['-1', /^Enter an amount that weighs/],
    ['1000001', /to 1,000,000 kg/],
    ['1,200', /two numbers/],
  ])('rejects "%s"', (amount, expectedMessage) => {
    const { schema } = defineAmountForm(ingredient, METRIC_FORMAT);
    expect(
      schema.safeParse({ amount, volumeMeasure: null }).error.issues[0].message,
    ).toMatch(expectedMessage);
  });
});
