import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { TEMPERATURE_UNITS } from '../../../src/domain/format/units';
import {
  createNumberField,
  nameFieldSchema,
} from '../../../src/domain/forms/fieldSchemas';

function createField(options = {}) {
  return createNumberField({
    format: METRIC_FORMAT,
    limits: { min: -100, max: 10_000 },
    describeLimits: () => 'Out of range.',
    ...options,
  });
}

function getErrorMessage(text: string) {
  return createField().schema.safeParse(text).error?.issues[0].message;
}

describe('createNumberField', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 7 ', 7],
    ['-3', -3],
    ['−3', -3],
    ['.5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['', undefined],
  ])('parses "%s" as %s', (text, expected) => {
    expect(createField().schema.parse(text)).toBe(expected);
  });

  it.each(['abc', '-', '1e3', '0x10', '1.2.3', 'Infinity'])(
    'rejects "%s" as not a number',
    (text) => {
      expect(getErrorMessage(text)).toMatch(/^Enter a number/);
    },
  );

  it('names both interpretations of an ambiguous number', () => {
    expect(getErrorMessage('1,200')).toBe(
      'That could mean two numbers. Type 1200 or 1.2.',
    );
  });

  it('accepts three decimals if the grouped interpretation is out of range', () => {
    expect(createField().schema.parse('51,507')).toBe(51.507);
  });

  it('rejects a value outside the limits', () => {
    expect(getErrorMessage('10001')).toBe('Out of range.');
  });

  it('returns the unrounded stored value for unchanged text', () => {
    const { schema, initialText } = createField({
      unit: TEMPERATURE_UNITS.F,
      storedValue: 61.2345,
    });
    expect(schema.parse(initialText)).toBe(61.2345);
  });
});

describe('nameFieldSchema', () => {
  it('counts an emoji as one character', () => {
    expect(nameFieldSchema.safeParse('🪱'.repeat(60)).success).toBe(true);
  });

  it('rejects a name of only whitespace', () => {
    expect(nameFieldSchema.safeParse('  ').success).toBe(false);
  });
});
