import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { projectBodySchema } from '../../../src/domain/records/projectSchemas';
import { MAX_RECIPE_ITEM_COUNT } from '../../../src/domain/records/recipeSchemas';

const MAX_BODY_BYTES = 32 * 1024;
// JSON encodes a control character as six bytes, more than any other character.
const CONTROL_CHARACTER = '\u0001';
const LONGEST_NAME = CONTROL_CHARACTER.repeat(MAX_NAME_LENGTH);
const LONGEST_NUMBER = 0.0000012345678901234567;
const UUID = '0190a8c0-0000-7000-8000-000000000000';

it('keeps the largest project, with its recipe, under the sync limit', () => {
  const item = {
    ingredientId: UUID,
    name: LONGEST_NAME,
    massKg: LONGEST_NUMBER,
    carbonPct: LONGEST_NUMBER,
    nitrogenPct: LONGEST_NUMBER,
    moisturePct: LONGEST_NUMBER,
    densityKgM3: LONGEST_NUMBER,
    volumeMeasure: 'wheelbarrow',
  };
  const body = projectBodySchema.parse({
    name: LONGEST_NAME,
    method: 'johnsonSu',
    isOutdoor: true,
    lat: -LONGEST_NUMBER,
    lon: -LONGEST_NUMBER,
    volumeL: LONGEST_NUMBER,
    startedAt: '2027-05-15',
    note: CONTROL_CHARACTER.repeat(MAX_NOTE_LENGTH),
    recipe: {
      recipeId: UUID,
      name: LONGEST_NAME,
      items: Array(MAX_RECIPE_ITEM_COUNT).fill(item),
    },
  });
  expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(MAX_BODY_BYTES);
});
