import { randomLcg } from 'd3-random';
import type { CoreStores } from '../../src/stores/createCoreStores';
import { buildSampleEdits, type SampleProject } from './sampleProject';

/** Saves `samples` through the app's own write path. */
export async function loadSample(
  stores: CoreStores,
  samples: SampleProject[],
  seed = 1,
): Promise<void> {
  const now = stores.services.clock.getCurrentTime();
  const getRandom = randomLcg(seed);
  for (const sample of samples) {
    await stores.writer.saveEdits(buildSampleEdits(sample, now, getRandom));
  }
}
