import { rankYields } from '../../../src/domain/analytics/rankYields';
import {
  countProjectsByMethod,
  summarizeProjects,
} from '../../../src/domain/analytics/summarizeProjects';
import { assessOnDay, createReading } from '../../helpers/domain/assessment';

function createFinishedState({
  dayCount = 60,
  yieldAmount = 10,
  yieldUnit = 'kg',
  ...fields
} = {}) {
  const state = assessOnDay(dayCount, fields);
  const harvest = { yieldAmount, yieldUnit };
  return {
    ...state,
    project: { ...state.project, phase: 'finished', harvest },
  };
}

function createPeakedState(tempC: number, phase = 'curing') {
  const state = assessOnDay(5, { entries: [createReading(3, { tempC })] });
  return { ...state, project: { ...state.project, phase } };
}

it('counts the methods in use, the most frequent first', () => {
  const states = ['hot', 'vermi', 'vermi'].map((method) =>
    assessOnDay(1, { method }),
  );

  expect(countProjectsByMethod(states)).toEqual([
    { method: 'vermi', projectCount: 2 },
    { method: 'hot', projectCount: 1 },
  ]);
});

describe('summarizeProjects', () => {
  it('has no averages or totals without projects', () => {
    expect(summarizeProjects([])).toEqual({ projectCount: 0, totalYields: [] });
  });

  it('averages the days of finished projects only', () => {
    const states = [
      createFinishedState({ dayCount: 50 }),
      createFinishedState({ dayCount: 70 }),
      assessOnDay(3),
    ];

    expect(summarizeProjects(states).averageDaysToFinish).toBe(60);
  });

  it('averages the peaks of projects with a temperature only', () => {
    const states = [
      createPeakedState(60),
      createPeakedState(0),
      assessOnDay(3),
    ];

    expect(summarizeProjects(states).averagePeakC).toBe(30);
  });

  it('omits the peak of an active project', () => {
    const states = [createPeakedState(68), createPeakedState(8, 'active')];

    expect(summarizeProjects(states).averagePeakC).toBe(68);
  });

  it('totals kilograms and litres separately', () => {
    const states = [
      createFinishedState({ yieldAmount: 20 }),
      createFinishedState({ yieldAmount: 5 }),
      createFinishedState({ yieldAmount: 80, yieldUnit: 'L' }),
    ];

    expect(summarizeProjects(states).totalYields).toEqual([
      { yieldAmount: 25, yieldUnit: 'kg' },
      { yieldAmount: 80, yieldUnit: 'L' },
    ]);
  });
});

describe('rankYields', () => {
  it('orders by yield per litre, not by yield', () => {
    const { rankings } = rankYields([
      createFinishedState({ yieldAmount: 200, volumeL: 1000 }),
      createFinishedState({ yieldAmount: 40, volumeL: 100 }),
    ]);

    expect(rankings[0].entries).toMatchObject([
      { yieldPerLitre: 0.4 },
      { yieldPerLitre: 0.2 },
    ]);
  });

  it('ranks kilograms and litres separately', () => {
    const { rankings } = rankYields([
      createFinishedState({ yieldAmount: 30, volumeL: 100 }),
      createFinishedState({ yieldAmount: 50, volumeL: 100, yieldUnit: 'L' }),
    ]);

    expect(rankings).toMatchObject([
      { yieldUnit: 'kg', entries: [{ yieldPerLitre: 0.3 }] },
      { yieldUnit: 'L', entries: [{ yieldPerLitre: 0.5 }] },
    ]);
  });

  it('counts the finished projects without a volume as unranked', () => {
    expect(rankYields([createFinishedState(), assessOnDay(3)])).toEqual({
      rankings: [],
      unrankedCount: 1,
    });
  });
});
