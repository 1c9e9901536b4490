import {
  formatCountdown,
  formatOverdueDays,
} from '../../../src/domain/assessment/countdown';
import {
  assessOnDay,
  createTurn,
  getDayTime,
} from '../../helpers/domain/assessment';

describe('countdown', () => {
  it.each([
    ['hot', 0, 'Turn in 3 days'],
    ['hot', 2, 'Turn in 1 day'],
    ['hot', 3, 'Turn today'],
    ['hot', 9, 'Turn today'],
    ['tumbler', 0, 'Turn in 2 days'],
    ['cold', 0, 'Optional turn in 30 days'],
    ['bokashi', 0, 'Ferment day 1 of 14'],
    ['bokashi', 20, 'Ferment day 14 of 14'],
    ['johnsonSu', 41, 'Day 41'],
    ['vermi', 0, 'Day 0'],
  ])('shows a %s project on day %i as "%s"', (method, day, expected) => {
    expect(formatCountdown(assessOnDay(day, { method }).countdown)).toBe(
      expected,
    );
  });

  it('counts from the last turn', () => {
    expect(
      formatCountdown(assessOnDay(9, { entries: [createTurn(8)] }).countdown),
    ).toBe('Turn in 2 days');
  });

  it('reports overdue days separately', () => {
    expect(formatOverdueDays(assessOnDay(5).countdown)).toBe('2 days overdue');
  });

  it.each([
    [{ plannedDays: 28 }, 'Ready in 24 days'],
    [{ plannedDays: 4 }, 'Ready to harvest'],
    [{}, 'Curing for 4 days'],
    [{ method: 'bokashi' }, 'Ready in 10 days'],
  ])(
    'shows %j four days after the phase change as "%s"',
    (fields, expected) => {
      expect(
        formatCountdown(
          assessOnDay(34, { phaseChangedAt: getDayTime(30), ...fields })
            .countdown,
        ),
      ).toBe(expected);
    },
  );
});
