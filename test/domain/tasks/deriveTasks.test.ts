import fc from 'fast-check';
import { TREND_TEXT } from '../../../src/data/care/trendText';
import { MOISTURE_TASKS, TEMPERATURE_TASKS } from '../../../src/data/taskText';
import { DAY_MS, HOUR_MS } from '../../../src/domain/calendar';
import { deriveTasks } from '../../../src/domain/tasks/deriveTasks';
import { METHODS } from '../../../src/types/compost';
import {
  assessOnDay,
  createReading,
  createSymptom,
  createTurn,
  getDayTime,
} from '../../helpers/domain/assessment';

function createForecast(fields: object) {
  return {
    fetchedAt: getDayTime(1),
    rainNext24hMm: 0,
    minTempNext24hC: 10,
    maxTempNext24hC: 20,
    ...fields,
  };
}

function listDueTitles(...args: Parameters<typeof deriveTasks>) {
  return deriveTasks(...args)
    .filter(({ isDue }) => isDue)
    .map(({ title }) => title);
}

describe('deriveTasks', () => {
  it('merges an overdue turn with the advice to turn', () => {
    const entries = [createReading(10, { tempC: 40 })];
    expect(listDueTitles(assessOnDay(10, { entries }))).toEqual([
      'Turn and add greens',
    ]);
  });

  it('merges a reading and a forecast that request the same task', () => {
    const entries = [createReading(1, { tempC: 32 })];
    const assessment = assessOnDay(1, { method: 'vermi', entries });
    const forecast = createForecast({ maxTempNext24hC: 34 });
    expect(listDueTitles(assessment, forecast)).toEqual([
      'Cool or shade the bin',
    ]);
  });

  it('hides every cause of a merged task with one dismissal', () => {
    const entries = [createReading(1, { tempC: 32 })];
    const assessment = assessOnDay(1, { method: 'vermi', entries });
    const forecast = createForecast({ maxTempNext24hC: 34 });
    const [{ dismissals }] = deriveTasks(assessment, forecast);
    expect(listDueTitles(assessment, forecast, dismissals)).toEqual([]);
  });

  it('drops the advice to turn after a turn', () => {
    const entries = [createReading(10, { tempC: 40 }), createTurn(10)];
    expect(listDueTitles(assessOnDay(10, { entries }))).toEqual([]);
  });

  it('has no due task for advice to wait', () => {
    const entries = [createReading(1, { tempC: 30 })];
    expect(listDueTitles(assessOnDay(1, { entries }))).toEqual([]);
  });

  it('lists the preventive step of a trend', () => {
    const entries = [20, 22, 24].map((tempC, day) =>
      createReading(day, { tempC }),
    );
    expect(listDueTitles(assessOnDay(2, { method: 'vermi', entries }))).toEqual(
      ['Cool or shade the bin'],
    );
  });

  it('has a task text for every trend', () => {
    expect(Object.keys({ ...TEMPERATURE_TASKS, ...MOISTURE_TASKS })).toEqual(
      expect.arrayContaining(Object.keys(TREND_TEXT)),
    );
  });

  it('requests no turn at a fire risk', () => {
    const entries = [createReading(5, { tempC: 85 })];
    expect(listDueTitles(assessOnDay(5, { entries }))).toEqual([
      'Fire risk: cool it now',
      'Take a reading',
    ]);
  });

  it('keeps a reading due after a fire risk is dismissed', () => {
    const assessment = assessOnDay(5, {
      entries: [createReading(5, { tempC: 84 })],
    });
    const [{ dismissals }] = deriveTasks(assessment);
    expect(listDueTitles(assessment, undefined, dismissals)).toEqual([
      'Take a reading',
    ]);
  });

  it('gives the highest probe point as the cause of a fire risk', () => {
    const entries = [
      createReading(5, { tempC: 64, probeTempsC: [85, 55, 52] }),
    ];
    const [{ cause }] = deriveTasks(assessOnDay(5, { entries }));
    expect(cause.value).toBe(85);
  });

  it.each([
    [78, ['Turn, spread and water it']],
    [40, []],
  ])('maps %d °C after a turn on the same date to %j', (tempC, expected) => {
    const entries = [
      createTurn(10),
      createReading(10, { tempC, takenAt: getDayTime(10, 21) }),
    ];
    expect(listDueTitles(assessOnDay(10, { entries }))).toEqual(expected);
  });

  it.each([
    ['Move it to the soil', { method: 'bokashi' }],
    ['Harvest it', { phaseChangedAt: getDayTime(10), plannedDays: 10 }],
  ])('omits "%s" while a serious symptom is open', (title, fields) => {
    const entries = [createSymptom(20, 'rottenSmell')];
    expect(
      listDueTitles(assessOnDay(20, { ...fields, entries })),
    ).not.toContain(title);
  });

  it('never makes an optional turn due', () => {
    const tasks = deriveTasks(assessOnDay(40, { method: 'cold' }));
    expect(tasks.find(({ action }) => action === 'turn').isDue).toBe(false);
  });

  it('omits a future reading that shares its date with another task', () => {
    expect(deriveTasks(assessOnDay(0))).toMatchObject([{ action: 'turn' }]);
  });

  it('lists the end of a planned curing phase', () => {
    const assessment = assessOnDay(20, {
      phaseChangedAt: getDayTime(10),
      plannedDays: 10,
    });
    expect(listDueTitles(assessment)).toContain('Harvest it');
  });

  it.each([
    [3 * HOUR_MS, []],
    [DAY_MS, ['Cover the pile']],
  ])(
    'maps a forecast %d ms after a dismissed one to %j',
    (delayMs, expected) => {
      const assessment = assessOnDay(1);
      const forecast = createForecast({ rainNext24hMm: 15 });
      const [{ dismissals }] = deriveTasks(assessment, forecast);
      const laterForecast = {
        ...forecast,
        fetchedAt: forecast.fetchedAt + delayMs,
      };
      expect(listDueTitles(assessment, laterForecast, dismissals)).toEqual(
        expected,
      );
    },
  );

  it('has no turn task for a vermi, bokashi, Johnson-Su or curing project', () => {
    const dayArbitrary = fc.integer({ min: 0, max: 40 });
    const projectArbitrary = fc.oneof(
      fc.record({ method: fc.constantFrom('vermi', 'bokashi', 'johnsonSu') }),
      fc.record({
        method: fc.constantFrom(...METHODS),
        phaseChangedAt: dayArbitrary.map((day) => getDayTime(day, 0)),
      }),
    );
    const measurementsArbitrary = fc.record({
      tempC: fc.integer({ min: -20, max: 90 }),
      moisturePct: fc.integer({ min: 0, max: 100 }),
    });
    const scenarioArbitrary = fc.record({
      project: projectArbitrary,
      firstDay: dayArbitrary,
      idleDays: dayArbitrary,
      measurements: fc.array(measurementsArbitrary),
      weather: fc.record({
        rainNext24hMm: fc.nat(40),
        minTempNext24hC: fc.integer({ min: -15, max: 15 }),
        maxTempNext24hC: fc.integer({ min: 15, max: 45 }),
      }),
    });
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { project, firstDay, idleDays, measurements, weather } = scenario;
      const entries = measurements.map((fields, index) =>
        createReading(firstDay + index, fields),
      );
      const assessment = assessOnDay(firstDay + entries.length + idleDays, {
        ...project,
        entries,
      });
      for (const task of deriveTasks(assessment, createForecast(weather))) {
        expect(`${task.action} ${task.title}`).not.toMatch(/turn|spin|stir/i);
      }
    });
    fc.assert(property, { seed: 6, numRuns: 3000 });
  });
});
