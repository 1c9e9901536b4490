import { range } from 'd3-array';
import type { AppStores } from '../../src/stores/createAppStores';
import { insertProject } from './openStores';

export function addReadingNow(stores: AppStores, projectId: string, fields) {
  const takenAt = stores.services.clock.getCurrentTime();
  return stores.logs.addReading(projectId, { takenAt, ...fields });
}

/** Its only due task is a warning that is completed by a dismissal. */
export async function insertWarmVermiProject(stores: AppStores) {
  const projectId = await insertProject(stores, {
    name: 'Shed worms',
    method: 'vermi',
  });
  await addReadingNow(stores, projectId, { tempC: 27 });
  return projectId;
}

/** Inserts "Windrow 1" to "Windrow `count`" in reverse order. */
export async function insertWindrows(
  stores: AppStores,
  count: number,
  fields = {},
) {
  for (const number of range(count, 0, -1)) {
    await insertProject(stores, { name: `Windrow ${number}`, ...fields });
  }
}

export function findAssessmentByName(stores: AppStores, name: string) {
  return stores.projects.assessments.find(
    ({ project }) => project.name === name,
  );
}
