import { formatCountdown } from '../../../src/domain/assessment/countdown';
import { listDueTasks } from '../../../src/domain/reminders/dueTasks';
import {
  assessOnDay,
  createReading,
  createSymptom,
  listGuidanceIds,
} from '../../helpers/assessment';

describe.each([
  ['at 85 °C', [createReading(3, { tempC: 85, moisturePct: 20 })], 'fireRisk'],
  [
    'with smoke',
    [createReading(3, { tempC: 72 }), createSymptom(3, 'smoke')],
    'pileSmoke',
  ],
])('a hot project %s', (_description, entries, expectedGuidanceId) => {
  const assessment = assessOnDay(3, { entries });

  it('shows only the fire-safety card', () => {
    expect(listGuidanceIds(assessment)).toEqual([expectedGuidanceId]);
  });

  it('has no turn task', () => {
    expect(listDueTasks(assessment).map(({ kind }) => kind)).toEqual([
      'reading',
    ]);
  });

  it('suspends the turn countdown', () => {
    expect(formatCountdown(assessment.countdown)).toBe(
      'Cool it before turning',
    );
  });
});
