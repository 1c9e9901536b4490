import type { Project } from './project';

const collator = new Intl.Collator(undefined, { numeric: true });

/** Natural order: "Windrow 2" precedes "Windrow 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

export function compareByName(
  first: { project: Project },
  second: { project: Project },
): number {
  return compareNames(first.project.name, second.project.name);
}
