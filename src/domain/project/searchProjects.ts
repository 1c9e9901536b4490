import { createQueryMatcher } from '../../utils/textSearch';
import { compareByName } from './compareByName';
import type { Project } from './project';

/**
 * Returns the items whose name, note and harvest note together contain every
 * word of `query`, in name order. A blank `query` returns `items` unchanged.
 */
export function searchProjects<Item extends { project: Project }>(
  items: Item[],
  query: string,
): Item[] {
  if (query.trim() === '') {
    return items;
  }
  const matchesQuery = createQueryMatcher(query);
  return items
    .filter(({ project: { name, note, harvest } }) =>
      matchesQuery([name, note, harvest?.note].join(' ')),
    )
    .sort(compareByName);
}
