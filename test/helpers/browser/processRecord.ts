import type { Page } from '@playwright/test';
import { openProject, selectMenuItem } from './pageActions';

/** One element per day: a temperature, probe points, or null for no reading. */
// prettier-ignore
const WINDROW_TEMPS_C = [
  24, 41, 53, 58, 63, [64, 67, 66], 68, 61, 66, 78, 70, null, 64, 62,
  [52, 60, 63], 60, 63, 62, 58, 60, 59, 57, 56, null, null, 51, 47, 44,
];

const RECIPE = {
  recipeId: 'stable-mix',
  name: 'Stable mix',
  items: [
    {
      ingredientId: 'manure',
      name: 'Horse manure',
      massKg: 1800,
      carbonPct: 13.4,
      nitrogenPct: 0.45,
      moisturePct: 72,
    },
    {
      ingredientId: 'straw',
      name: 'Straw',
      massKg: 150,
      carbonPct: 49,
      nitrogenPct: 0.62,
      moisturePct: 12,
    },
    {
      ingredientId: 'grass',
      name: 'Grass clippings',
      massKg: 400,
      carbonPct: 10.4,
      nitrogenPct: 0.61,
      moisturePct: 82,
    },
  ],
};

/** Stores a windrow that is turned every third day and whose log ends today. */
export function insertWindrow(
  page: Page,
  {
    name = 'Windrow 7',
    note = 'Steaming well',
    tempsC = WINDROW_TEMPS_C,
    readingsPerDay = 1,
    recipe = RECIPE,
  } = {},
) {
  return page.evaluate(
    async (windrow) => {
      const { projects, writer } = window.tilthPreview.stores;
      const getTime = (day, minute) => {
        const date = new Date();
        date.setDate(date.getDate() - windrow.tempsC.length + 1 + day);
        return date.setHours(6, minute, 0, 0);
      };
      const projectId = await projects.createProject({
        name: windrow.name,
        method: 'hot',
        isOutdoor: false,
        volumeL: 6000,
        recipe: windrow.recipe ?? undefined,
        startedAt: new Date(getTime(0, 0)).toISOString().slice(0, 10),
      });
      const edits = [];
      const addEntry = (kind, fields) =>
        edits.push({ kind, id: crypto.randomUUID(), projectId, fields });
      windrow.tempsC.forEach((value, day) => {
        const points = [value ?? []].flat();
        for (let index = 0; value && index < windrow.readingsPerDay; index++) {
          addEntry('reading', {
            takenAt: getTime(day, index),
            tempC: points.reduce((sum, point) => sum + point) / points.length,
            probeTempsC: points.length > 1 ? points : undefined,
            moisturePct: day % 5 === 0 ? 55 : undefined,
            note: day === 4 && index === 0 ? windrow.note : undefined,
          });
        }
        if (day > 0 && day % 3 === 0) {
          addEntry('turn', { turnedAt: getTime(day, 30) });
        }
      });
      await writer.saveEdits(edits);
      return projectId;
    },
    { name, note, tempsC, readingsPerDay, recipe },
  );
}

/** Starts at the project list. */
export async function openProcessRecord(page: Page, name = 'Windrow 7') {
  await openProject(page, name);
  await selectMenuItem(page, 'Process record');
}
