import {
  applyCodeInput,
  defineEmailForm,
} from '../../../src/domain/account/signInForms';

describe('defineEmailForm', () => {
  const { schema } = defineEmailForm();

  it('trims and lower-cases the address', () => {
    expect(schema.parse({ email: ' Grower@Example.com ' })).toEqual({
      email: 'grower@example.com',
    });
  });

  it.each(['a+farm@example.co.uk', 'gärtner@müll.example'])(
    'accepts %s',
    (email) => {
      expect(schema.safeParse({ email }).success).toBe(true);
    },
  );

  it.each(['', 'grower', 'grower@example', 'a b@example.com', 'a@b..com'])(
    'rejects "%s"',
    (email) => {
      expect(schema.safeParse({ email }).success).toBe(false);
    },
  );
});

describe('applyCodeInput', () => {
  it.each([
    ['a typed digit', '01', '012', '012'],
    ['a deleted digit', '012', '01', '01'],
    ['a typed letter', '01', '01x', '01'],
    ['a seventh digit', '012345', '0123456', '012345'],
    ['an autofill that replaces the text', '01', '012345', '012345'],
    ['a paste after typed digits', '99', '99012345', '012345'],
    ['a pasted code with a space', '', '012 345', '012345'],
    ['a pasted sentence', '', 'For 10 minutes, use 012345.', '012345'],
  ])('handles %s', (_description, previousCode, text, expected) => {
    expect(applyCodeInput(previousCode, text)).toBe(expected);
  });
});
