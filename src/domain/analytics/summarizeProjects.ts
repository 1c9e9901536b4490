import { mean, rollup, sum } from 'd3-array';
import { type Method, METHODS } from '../../types/compost';
import type { ProjectState } from '../assessment/projectState';
import { type Yield, YIELD_UNITS } from '../harvest/formatYield';

export interface MethodCount {
  method: Method;
  projectCount: number;
}

export interface ProjectStatistics {
  projectCount: number;
  /** Over finished projects. Undefined if there is none. */
  averageDaysToFinish?: number;
  /** Over projects with a temperature. Undefined if there is none. */
  averagePeakC?: number;
  /** One total per unit in use, because mass and volume cannot be added. */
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
  const finished = states.filter(({ project }) => project.phase === 'finished');
  const harvests = finished.flatMap(({ project }) => project.harvest ?? []);
  const totalYields = YIELD_UNITS.map((yieldUnit) => ({
    yieldUnit,
    yieldAmount: sum(
      harvests.filter((harvest) => harvest.yieldUnit === yieldUnit),
      (harvest) => harvest.yieldAmount,
    ),
  }));
  return {
    projectCount: states.length,
    averageDaysToFinish: mean(finished, ({ dayCount }) => dayCount),
    averagePeakC: mean(states, ({ summary }) => summary.peakTemperature?.value),
    totalYields: totalYields.filter(({ yieldAmount }) => yieldAmount > 0),
  };
}
