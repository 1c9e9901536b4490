import type { Project, ProjectInput } from './project';

/** Returns the settings and recipe with which `project` is started again. */
export function buildProjectTemplate(project: Project): Partial<ProjectInput> {
  return {
    name: project.name,
    method: project.method,
    isOutdoor: project.isOutdoor,
    lat: project.lat,
    lon: project.lon,
    recipe: project.recipe,
    volumeL: project.volumeL,
    isFilling: project.filledAt !== undefined,
    turnIntervalDays: project.turnIntervalDays,
    readingIntervalDays: project.readingIntervalDays,
  };
}
