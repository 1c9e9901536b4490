import type { Phase } from '../../types/compost';

export const PROJECT_FILTERS = ['active', 'curing', 'finished'] as const;
export type ProjectFilter = (typeof PROJECT_FILTERS)[number];

export function getPhaseFilter(phase: Phase): ProjectFilter {
  return phase === 'soilIntegration' ? 'curing' : phase;
}
