import { range } from 'd3-array';
import fc from 'fast-check';
import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { assessProject } from '../../../src/domain/assessment/assessProject';
import { FIRE_RISK_C } from '../../../src/domain/assessment/conditions';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/settingSchemas';
import {
  getNextReadingDate,
  listDueTasks,
} from '../../../src/domain/reminders/dueTasks';
import { listExpectedReminders } from '../../../src/domain/reminders/expectedReminders';
import { buildProjectTimeline } from '../../../src/domain/widgets/buildWidgetSnapshot';
import { METHODS } from '../../../src/types/compost';
import {
  assessOnDay,
  createReading,
  createTurn,
  getDayTime,
} from '../../helpers/domain/assessment';

function listReminders(kind: string, assessments, settings = {}) {
  return listExpectedReminders(assessments.flatMap(listDueTasks), {
    ...DEFAULT_SETTINGS,
    ...settings,
  }).filter((reminder) => reminder.kind === kind);
}

describe('getNextReadingDate', () => {
  it('is 3 days after the start if there is no reading', () => {
    const { project, summary } = assessOnDay(0);
    expect(getNextReadingDate(project, summary)).toBe('2027-03-04');
  });

  it('is 3 days after the last reading, regardless of later turns', () => {
    const { project, summary } = assessOnDay(6, {
      entries: [createReading(5, { tempC: 60 }), createTurn(6)],
    });
    expect(getNextReadingDate(project, summary)).toBe('2027-03-09');
  });
});

describe('listExpectedReminders', () => {
  it('gives the turn reminder of a single project a link and an action', () => {
    expect(listReminders('turn', [assessOnDay(0)])).toMatchObject([
      {
        title: 'Turn North bay',
        fireAt: getDayTime(3, 9),
        projectId: 'project-1',
        hasTurnAction: true,
      },
    ]);
  });

  it('keeps the local hour across a daylight-saving change', () => {
    const [reminder] = listReminders('turn', [
      assessOnDay(11, { entries: [createTurn(11)] }),
    ]);
    expect(reminder.fireAt).toBe(Date.parse('2027-03-15T09:00-04:00'));
  });

  it('labels the turn of a cold pile as optional', () => {
    const [reminder] = listReminders('turn', [
      assessOnDay(0, { method: 'cold' }),
    ]);
    expect(reminder.title).toBe('Optional turn for North bay');
  });

  it('has one reading reminder per period without readings', () => {
    expect(listReminders('reading', [assessOnDay(20)])).toMatchObject([
      { fireAt: getDayTime(3, 9) },
    ]);
  });

  it('schedules the end of a ferment 14 days after its start', () => {
    expect(
      listReminders('fermentEnd', [assessOnDay(5, { method: 'bokashi' })]),
    ).toMatchObject([{ fireAt: getDayTime(14, 9) }]);
  });

  it('has no ferment reminder during soil integration', () => {
    const assessment = assessOnDay(10, {
      method: 'bokashi',
      phaseChangedAt: getDayTime(10),
    });
    expect(listReminders('fermentEnd', [assessment])).toEqual([]);
  });

  it.each([
    [2, 'Row 10 and Row 11'],
    [3, 'Row 10, Row 11 and Row 12'],
    [20, 'Row 10, Row 11 and 18 more'],
  ])('groups %i turns of one day, without link or action', (count, body) => {
    const assessments = range(10, 10 + count).map((rowNumber) =>
      assessOnDay(0, { id: `project-${rowNumber}`, name: `Row ${rowNumber}` }),
    );
    expect(listReminders('turn', assessments)).toEqual([
      {
        id: 'turn/2027-03-04',
        kind: 'turn',
        fireAt: getDayTime(3, 9),
        title: `Turn ${count} batches`,
        body,
      },
    ]);
  });

  it('lists the names of a group in natural order', () => {
    const [reminder] = listReminders('turn', [
      assessOnDay(0, { name: 'Row 10' }),
      assessOnDay(0, { name: 'Row 2' }),
    ]);
    expect(reminder.body).toBe('Row 2 and Row 10');
  });

  it('marks an optional turn in a group with required turns', () => {
    const [reminder] = listReminders('turn', [
      assessOnDay(27, { entries: [createTurn(27)] }),
      assessOnDay(27, { method: 'cold', name: 'Hedge heap' }),
    ]);
    expect(reminder.body).toBe('Hedge heap (optional) and North bay');
  });
});

describe('for any method, phase and log', () => {
  const TURNED_METHODS = ['hot', 'cold', 'tumbler'];
  const PROPERTY_OPTIONS = { seed: 20270515, numRuns: 500 };
  const dayArbitrary = fc.nat(400);
  const entryArbitrary = fc.record({
    day: dayArbitrary,
    tempC: fc.option(fc.integer({ min: -20, max: FIRE_RISK_C - 1 })),
  });
  const scenarioArbitrary = fc.record({
    method: fc.constantFrom(...METHODS),
    phaseChangeDay: fc.option(dayArbitrary, { freq: 2 }),
    harvestDay: fc.option(dayArbitrary, { freq: 2 }),
    today: dayArbitrary,
    entries: fc.array(entryArbitrary),
    reminderHour: fc.nat(23),
  });

  function assessScenario({
    method,
    phaseChangeDay,
    harvestDay,
    today,
    entries,
  }) {
    const assessment = assessOnDay(today, {
      method,
      phaseChangedAt:
        phaseChangeDay === null ? undefined : getDayTime(phaseChangeDay),
      entries: entries
        .toSorted((first, second) => first.day - second.day)
        .map(({ day, tempC }) =>
          tempC === null ? createTurn(day) : createReading(day, { tempC }),
        ),
    });
    return harvestDay === null
      ? assessment
      : assessProject(
          {
            ...assessment.project,
            phase: 'finished',
            finishedAt: getDayTime(harvestDay),
          },
          assessment.summary,
          assessment.today,
        );
  }

  function isTurnExpected({ method, phaseChangeDay, harvestDay }) {
    return (
      TURNED_METHODS.includes(method) &&
      phaseChangeDay === null &&
      harvestDay === null
    );
  }

  it('only an active project of a turned method has a turn reminder', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const reminders = listReminders('turn', [assessScenario(scenario)], {
        reminderHour: scenario.reminderHour,
      });
      expect(reminders).toHaveLength(isTurnExpected(scenario) ? 1 : 0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('only an active project of a turned method has a turn countdown in the widgets', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const { widgetProject } = buildProjectTimeline(
        assessScenario(scenario),
        METRIC_FORMAT,
      );
      expect(/turn/i.test(JSON.stringify(widgetProject))).toBe(
        isTurnExpected(scenario),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
