import { getLocalDate } from '../calendar';
import type { Harvest, Project } from '../project/project';
import { formatIsoTimestamp } from './exportFormat';

function convertHarvest(harvest: Harvest): object {
  return {
    id: harvest.id,
    projectId: harvest.id,
    yieldAmount: harvest.yieldAmount,
    yieldUnit: harvest.yieldUnit,
    rating: harvest.rating,
    note: harvest.note,
    harvestedAt: formatIsoTimestamp(harvest.harvestedAt),
  };
}

function convertProject(project: Project): object {
  const { startedAt, phaseChangedAt, harvest } = project;
  return {
    id: project.id,
    name: project.name,
    method: project.method,
    phase: project.phase,
    isOutdoor: project.isOutdoor,
    lat: project.lat,
    lon: project.lon,
    recipeId: project.recipe?.recipeId,
    volumeL: project.volumeL,
    startedAt,
    phaseChangedAt:
      phaseChangedAt === undefined ? startedAt : getLocalDate(phaseChangedAt),
    finishedAt: harvest && getLocalDate(harvest.harvestedAt),
    pinned: project.pinned,
    updatedAt: formatIsoTimestamp(
      Math.max(
        project.updatedAt,
        project.phaseEnteredAt ?? 0,
        harvest?.updatedAt ?? 0,
      ),
    ),
    deleted: false,
    note: project.note,
    harvest: harvest && convertHarvest(harvest),
  };
}

export function formatProjectsJson(projects: Project[]): string {
  return JSON.stringify(projects.map(convertProject), null, 2);
}
