import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import {
  buildProjectTimeline,
  buildWidgetSnapshot,
} from '../../../src/domain/widgets/buildWidgetSnapshot';
import {
  assessOnDay,
  createReading,
  getDayTime,
} from '../../helpers/domain/assessment';

function buildProjects(...assessments) {
  return buildWidgetSnapshot(
    assessments.map((assessment) =>
      buildProjectTimeline(assessment, METRIC_FORMAT),
    ),
  ).projects;
}

function listDefaultIds(projects, dayIndex: number) {
  return projects
    .filter(({ days }) => days[dayIndex].isDefault)
    .map(({ id }) => id);
}

describe('buildWidgetSnapshot', () => {
  it('advances the countdown on each coming day', () => {
    const [{ days }] = buildProjects(assessOnDay(1));
    expect(
      days.slice(0, 4).map((day) => [day.date, day.countdownText]),
    ).toEqual([
      ['2027-03-02', 'Turn in 2 days'],
      ['2027-03-03', 'Turn in 1 day'],
      ['2027-03-04', 'Turn today'],
      ['2027-03-05', 'Turn today'],
    ]);
  });

  it('becomes Attention on the seventh day without a reading', () => {
    const [{ days }] = buildProjects(
      assessOnDay(2, { entries: [createReading(2, { tempC: 60 })] }),
    );
    expect([days[6].statusText, days[7].statusText]).toEqual([
      'OK',
      'Attention',
    ]);
  });

  it.each([
    ['hot', 1, 'Turn in 2 days', '2d', null],
    ['bokashi', 5, 'Ferment day 6 of 14', '6/14', 6 / 14],
    ['johnsonSu', 41, 'Day 41', '41', null],
  ])(
    'has the countdown of %s',
    (method, day, countdownText, shortCountdownValue, progress) => {
      const [{ days }] = buildProjects(assessOnDay(day, { method }));
      expect(days[0]).toMatchObject({
        countdownText,
        shortCountdownValue,
        progress,
      });
    },
  );

  it('shows the progress of a curing phase with a planned length', () => {
    const [{ days }] = buildProjects(
      assessOnDay(37, { phaseChangedAt: getDayTime(30), plannedDays: 28 }),
    );
    expect(days[0]).toMatchObject({
      shortCountdownValue: '21d',
      progress: 0.25,
    });
  });

  it('uses null for absent values, because Kotlin rejects missing keys', () => {
    expect(buildProjects(assessOnDay(0))).toMatchObject([
      { temperatureText: null, chart: null },
    ]);
  });

  it('lists the projects in natural name order', () => {
    expect(
      buildProjects(
        assessOnDay(0, { name: 'Row 10' }),
        assessOnDay(0, { name: 'Row 2' }),
      ),
    ).toMatchObject([{ name: 'Row 2' }, { name: 'Row 10' }]);
  });

  describe('with two projects', () => {
    const hot = assessOnDay(5, {
      id: 'hot',
      entries: [createReading(5, { tempC: 60 })],
    });
    const vermi = assessOnDay(5, { id: 'vermi', method: 'vermi' });

    it('defaults to the most urgent project of each day', () => {
      const projects = buildProjects(hot, vermi);
      expect(listDefaultIds(projects, 0)).toEqual(['hot']);
      expect(listDefaultIds(projects, 2)).toEqual(['vermi']);
    });

    it('defaults to the pinned project even if it is less urgent', () => {
      const projects = buildProjects(hot, {
        ...vermi,
        project: { ...vermi.project, pinned: true },
      });
      expect(listDefaultIds(projects, 0)).toEqual(['vermi']);
    });
  });
});
