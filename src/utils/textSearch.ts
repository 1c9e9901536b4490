/** Removes case and diacritics. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a predicate for texts that contain every word of `query`. */
export function createQueryMatcher(query: string): (text: string) => boolean {
  const terms = normalizeText(query).split(/[\s,]+/);
  return (text) => {
    const normalizedText = normalizeText(text);
    return terms.every((term) => normalizedText.includes(term));
  };
}
