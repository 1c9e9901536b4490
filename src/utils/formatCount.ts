import { pluralizeNoun } from './pluralizeNoun';

/** Returns "1 day" or "3 days". */
export function formatCount(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${count} ${pluralizeNoun(count, singular, plural)}`;
}
