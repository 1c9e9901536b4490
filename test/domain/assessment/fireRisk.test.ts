import { formatCountdown } from '../../../src/domain/assessment/countdown';
import { combineProbePoints } from '../../../src/domain/log/probePoints';
import { listDueTasks } from '../../../src/domain/reminders/dueTasks';
import {
  assessOnDay,
  createReading,
  createSymptom,
  listGuidanceIds,
} from '../../helpers/domain/assessment';

const FIRE_POINT_READING = createReading(3, combineProbePoints([85, 55], 52));

describe.each([
  ['with one probe point at 85 °C', [FIRE_POINT_READING], 'fireRisk'],
  [
    'at 85 °C with an open symptom',
    [createReading(3, { tempC: 85 }), createSymptom(3, 'rottenSmell')],
    'fireRisk',
  ],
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

  it('has the status Problem', () => {
    expect(assessment.status).toBe('problem');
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

it.each([
  [{ tempC: 60 }, false],
  [{ moisturePct: 50 }, true],
])(
  'maps a reading of %j after a fire risk to isFireRisk %s',
  (fields, expected) => {
    const entries = [FIRE_POINT_READING, createReading(4, fields)];
    expect(assessOnDay(4, { entries }).conditions.isFireRisk).toBe(expected);
  },
);
