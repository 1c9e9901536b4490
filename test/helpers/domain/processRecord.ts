import { mean } from 'd3-array';
import { compareEntries } from '../../../src/domain/log/logEntry';
import { buildProcessRecord } from '../../../src/domain/processRecord/processRecord';
import { getProcessRule } from '../../../src/domain/processRecord/processRules';
import { createReading, createTurn } from './assessment';

/** One element per day: a temperature, probe points, or null for no reading. */
export function createDailyLog(tempsC, turnDays = []) {
  const readings = tempsC.flatMap((value, day) => {
    if (value === null) {
      return [];
    }
    return createReading(
      day,
      Array.isArray(value)
        ? { tempC: mean(value), probeTempsC: value }
        : { tempC: value },
    );
  });
  return [...readings, ...turnDays.map((day) => createTurn(day))].sort(
    compareEntries,
  );
}

export function createRecipe(ratio: number) {
  const item = {
    ingredientId: 'manure',
    name: 'Horse manure',
    massKg: 500,
    carbonPct: ratio,
    nitrogenPct: 1,
  };
  return { recipeId: 'stable-mix', name: 'Stable mix', items: [item] };
}

export function buildRecord(
  entries,
  { standard = 'usda', system = 'turned', recipe = undefined } = {},
) {
  return buildProcessRecord(entries, getProcessRule(standard, system), recipe);
}
