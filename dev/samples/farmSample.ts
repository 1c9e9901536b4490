import { range } from 'd3-array';
import type { SampleProject } from './sampleProject';

const FARM_AGE_DAYS = 3650;

/** Returns ten years of windrows, of which the newest tenth is unfinished. */
export function createFarmSample(
  projectCount = 200,
  readingCount = 100_000,
): SampleProject[] {
  const unfinishedCount = Math.ceil(projectCount / 10);
  return range(projectCount).map((index) => {
    const windrow = {
      name: `Windrow ${index + 1}`,
      method: 'hot',
      readingCount: Math.round(readingCount / projectCount),
      peakC: 62 + (index % 8),
      peakDay: 3 + (index % 5),
      coolingDays: 30 + (index % 11),
      moisturePct: 50 + (index % 9),
      volumeL: 20_000 + 1000 * (index % 7),
    } as const;
    if (index < unfinishedCount) {
      const ageDays = 3 + Math.round((60 * index) / unfinishedCount);
      return {
        ...windrow,
        ageDays,
        phaseChangeDay: ageDays > 48 ? 45 : undefined,
      };
    }
    return {
      ...windrow,
      ageDays:
        100 +
        Math.round((FARM_AGE_DAYS * (index - unfinishedCount)) / projectCount),
      phaseChangeDay: 45,
      harvest: {
        day: 70 + (index % 20),
        yieldKg: 6000 + 170 * (index % 13),
        rating: 3 + (index % 3),
      },
    };
  });
}
