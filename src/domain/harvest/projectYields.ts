import { sum } from 'd3-array';
import type { ProjectState } from '../assessment/projectState';
import { type Yield, YIELD_UNITS, type YieldUnit } from './formatYield';

type YieldSource = Pick<ProjectState, 'project' | 'summary'>;

/** Sums a project's partial and final harvests that are in `yieldUnit`. */
export function sumProjectYield(
  { project: { harvest }, summary }: YieldSource,
  yieldUnit: YieldUnit,
): number {
  const finalAmount =
    harvest?.yieldUnit === yieldUnit ? harvest.yieldAmount : 0;
  return finalAmount + (summary.partialYields[yieldUnit] ?? 0);
}

/** Returns one total per unit in use, because mass and volume cannot be added. */
export function listTotalYields(sources: readonly YieldSource[]): Yield[] {
  return YIELD_UNITS.map((yieldUnit) => ({
    yieldUnit,
    yieldAmount: sum(sources, (source) => sumProjectYield(source, yieldUnit)),
  })).filter(({ yieldAmount }) => yieldAmount > 0);
}

/** Returns a finished project's total in the unit of its final harvest. */
export function getTotalInHarvestUnit(
  source: YieldSource,
  { yieldUnit }: Yield,
): Yield {
  return { yieldUnit, yieldAmount: sumProjectYield(source, yieldUnit) };
}
