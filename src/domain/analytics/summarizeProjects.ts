import { mean, rollup } from 'd3-array';
import { type Method, METHODS } from '../../types/compost';
import type { ProjectState } from '../assessment/projectState';
import type { Yield } from '../harvest/formatYield';
import { listTotalYields } from '../harvest/projectYields';
import { isPeakFinal } from './comparison';

export interface MethodCount {
  method: Method;
  projectCount: number;
}

export interface ProjectStatistics {
  projectCount: number;
  /** Over finished projects. Undefined if there is none. */
  averageDaysToFinish?: number;
  /** Over projects with a final peak. Undefined if there is none. */
  averagePeakC?: number;
  /** One per unit in use. Includes the partial harvests of active projects. */
  totalYields: Yield[];
}

/** Returns the methods in use, the most frequent first. */
export function countProjectsByMethod(
  states: readonly ProjectState[],
): MethodCount[] {
  const counts = rollup(
    states,
    (members) => members.length,
    ({ project }) => project.method,
  );
  return METHODS.map((method) => ({
    method,
    projectCount: counts.get(method) ?? 0,
  }))
    .filter(({ projectCount }) => projectCount > 0)
    .sort((first, second) => second.projectCount - first.projectCount);
}

export function summarizeProjects(
  states: readonly ProjectState[],
): ProjectStatistics {
  const finishedStates = states.filter(
    ({ project }) => project.phase === 'finished',
  );
  return {
    projectCount: states.length,
    averageDaysToFinish: mean(finishedStates, ({ dayCount }) => dayCount),
    averagePeakC: mean(
      states.filter(({ project }) => isPeakFinal(project)),
      ({ summary }) => summary.peakTemperature?.value,
    ),
    totalYields: listTotalYields(states),
  };
}
