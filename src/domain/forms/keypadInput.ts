const MAX_DIGIT_COUNT = 4;

export type KeypadKey = number | 'separator' | 'sign' | 'backspace';

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** Returns the text of a number field after `key` is pressed. */
export function applyKeypadKey(
  text: string,
  key: KeypadKey,
  decimalSeparator: string,
): string {
  const digitCount = text.replace(/\D/g, '').length;
  switch (key) {
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return toggleSign(text);
    case 'separator':
      if (text.includes(decimalSeparator)) {
        return text;
      }
      return `${text}${digitCount === 0 ? '0' : ''}${decimalSeparator}`;
    default:
      return digitCount < MAX_DIGIT_COUNT ? `${text}${key}` : text;
  }
}
