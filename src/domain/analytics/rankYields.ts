import type { ProjectState } from '../assessment/projectState';
import { YIELD_UNITS, type YieldUnit } from '../harvest/formatYield';
import { sumProjectYield } from '../harvest/projectYields';
import type { Project } from '../project/project';

const MAX_RANKING_LENGTH = 5;

export interface RankedProject {
  project: Project;
  dayCount: number;
  yieldPerLitre: number;
}

export interface YieldRankings {
  /** One ranking per unit in use, because mass and volume are not comparable. */
  rankings: { yieldUnit: YieldUnit; entries: RankedProject[] }[];
  /** Finished projects that have no starting volume. */
  unrankedCount: number;
}

function rankProjects(
  states: readonly ProjectState[],
  yieldUnit: YieldUnit,
): RankedProject[] {
  return states
    .flatMap(({ project, summary, dayCount }) => {
      const { harvest, volumeL } = project;
      const yieldAmount = sumProjectYield({ project, summary }, yieldUnit);
      return harvest && yieldAmount > 0 && volumeL !== undefined
        ? { project, dayCount, yieldPerLitre: yieldAmount / volumeL }
        : [];
    })
    .sort((first, second) => second.yieldPerLitre - first.yieldPerLitre)
    .slice(0, MAX_RANKING_LENGTH);
}

export function rankYields(states: readonly ProjectState[]): YieldRankings {
  return {
    rankings: YIELD_UNITS.map((yieldUnit) => ({
      yieldUnit,
      entries: rankProjects(states, yieldUnit),
    })).filter(({ entries }) => entries.length > 0),
    unrankedCount: states.filter(
      ({ project }) => project.harvest && project.volumeL === undefined,
    ).length,
  };
}
