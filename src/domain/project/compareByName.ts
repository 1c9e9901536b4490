import type { Project } from './project';

const collator = new Intl.Collator(undefined, { numeric: true });

/** Natural order: "Windrow 2" precedes "Windrow 10". */
export function compareByName(
  first: { project: Project },
  second: { project: Project },
): number {
  return collator.compare(first.project.name, second.project.name);
}
