import type { HarvestInput } from '../../src/domain/harvest/harvestForm';
import type { AppStores } from '../../src/stores/createAppStores';

export function saveHarvest(
  stores: AppStores,
  projectId: string,
  fields: Partial<HarvestInput> = {},
) {
  return stores.phases.harvestProject(projectId, {
    yieldAmount: 20,
    yieldUnit: 'kg',
    rating: 4,
    harvestedAt: stores.services.clock.getCurrentTime(),
    ...fields,
  });
}

export function startCuring(
  stores: AppStores,
  projectId: string,
  plannedDays?: number,
) {
  return stores.phases.changePhase(projectId, {
    phase: 'curing',
    changedAt: stores.services.clock.getCurrentTime(),
    plannedDays,
  });
}
