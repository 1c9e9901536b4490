import { compareShallow, computed, type IComputedValue } from 'mobx';
import type { Assessment } from '../domain/assessment/assessProject';
import type { ProjectStore } from './ProjectStore';

/**
 * Maps each unfinished project with `computeValue`. While the result is
 * observed, a save calls `computeValue` for the changed project only.
 */
export function computePerProject<Value>(
  projects: ProjectStore,
  computeValue: (assessment: Assessment) => Value,
): IComputedValue<Value[]> {
  const valuesByAssessment = new WeakMap<Assessment, IComputedValue<Value>>();

  function getValue(assessment: Assessment): Value {
    let value = valuesByAssessment.get(assessment);
    if (!value) {
      value = computed(() => computeValue(assessment));
      valuesByAssessment.set(assessment, value);
    }
    return value.get();
  }

  return computed(
    () =>
      projects.assessments
        .filter(({ project }) => project.phase !== 'finished')
        .map(getValue),
    { equals: compareShallow },
  );
}
