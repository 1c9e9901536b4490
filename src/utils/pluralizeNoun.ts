/** Returns "day" or "days". Hermes has no `Intl.PluralRules`. */
export function pluralizeNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}
