import fc from 'fast-check';
import { diagnoseSymptom } from '../../../src/domain/assessment/diagnosis';
import { getGuidanceText } from '../../../src/domain/assessment/guidance';
import { listSymptoms } from '../../../src/domain/care/symptoms';
import { compareEntries } from '../../../src/domain/log/logEntry';
import { CARE_TYPES, SYMPTOM_IDS } from '../../../src/types/care';
import { METHODS } from '../../../src/types/compost';
import {
  assessOnDay,
  createCareEvent,
  createReading,
  createSymptom,
  getDayTime,
  listGuidanceIds,
} from '../../helpers/domain/assessment';

const PROPERTY_OPTIONS = { seed: 20270515, numRuns: 2000 };
const TURN_PATTERN = /\b(turn|spin|rotat|stir|mix|remix|fork|tumbl)/i;

const projectArbitrary = fc.oneof(
  fc.record({ method: fc.constantFrom('vermi', 'bokashi', 'johnsonSu') }),
  fc.record({
    method: fc.constantFrom(...METHODS),
    phaseChangedAt: fc.constant(getDayTime(0, 0)),
  }),
);

/** Linear series, because independent values would rarely form a trend. */
const assessmentArbitrary = fc
  .record({
    project: projectArbitrary,
    firstDay: fc.nat(40),
    idleDayCount: fc.oneof(fc.constant(0), fc.nat(20)),
    tempC: fc.integer({ min: -10, max: 84 }),
    moisturePct: fc.integer({ min: 10, max: 90 }),
    dailyChange: fc.integer({ min: -3, max: 3 }),
    symptomIds: fc.uniqueArray(fc.constantFrom(...SYMPTOM_IDS), {
      maxLength: 3,
    }),
    careTypes: fc.subarray([...CARE_TYPES]),
    isFilling: fc.boolean(),
    turnIntervalDays: fc.option(fc.integer({ min: 1, max: 90 }), {
      nil: undefined,
    }),
  })
  .map((scenario) => {
    const { firstDay, dailyChange } = scenario;
    const entries = [
      ...[0, 1, 2].map((index) =>
        createReading(firstDay + index, {
          tempC: scenario.tempC + index * dailyChange,
          moisturePct: scenario.moisturePct + index * dailyChange,
        }),
      ),
      ...scenario.symptomIds.map((id) => createSymptom(firstDay, id)),
      ...scenario.careTypes.map((type) => createCareEvent(firstDay, type)),
    ];
    return assessOnDay(firstDay + 2 + scenario.idleDayCount, {
      ...scenario.project,
      filling: { isFilling: scenario.isFilling },
      turnIntervalDays: scenario.turnIntervalDays,
      entries: entries.sort(compareEntries),
    });
  });

function listTurnAdvice(guidanceIds) {
  return guidanceIds
    .map((id) => getGuidanceText({ id }))
    .map(({ title, body }) => `${title}. ${body}`)
    .filter((text) => TURN_PATTERN.test(text));
}

function listCauseIds(assessment) {
  return listSymptoms(assessment.project)
    .map((symptom) => diagnoseSymptom(symptom, assessment))
    .flatMap(({ causeId, otherCauseIds }) => [causeId, ...otherCauseIds]);
}

describe('for a vermi, bokashi, Johnson-Su or curing project', () => {
  it('no card advises a turn', () => {
    const property = fc.property(assessmentArbitrary, (assessment) => {
      expect(listTurnAdvice(listGuidanceIds(assessment))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('no remedy advises a turn', () => {
    const property = fc.property(assessmentArbitrary, (assessment) => {
      expect(listTurnAdvice(listCauseIds(assessment))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the generated cases include range, trend and symptom cards', () => {
    expect(
      fc.sample(assessmentArbitrary, PROPERTY_OPTIONS).flatMap(listGuidanceIds),
    ).toEqual(
      expect.arrayContaining([
        'curingTooWet',
        'restingWettingTrend',
        'vermiWarmingTrend',
        'curingRottenWet',
      ]),
    );
  });
});

it('advises no turn in any remedy at a fire risk', () => {
  const property = fc.property(
    fc.constantFrom(...METHODS),
    fc.record({
      tempC: fc.integer({ min: 80, max: 90 }),
      moisturePct: fc.nat(100),
    }),
    (method, fields) => {
      const assessment = assessOnDay(5, {
        method,
        entries: [createReading(5, fields)],
      });
      expect(listTurnAdvice(listCauseIds(assessment))).toEqual([]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('recognizes the turn advice that a hot project gets', () => {
  const entries = [createSymptom(5, 'rottenSmell')];
  expect(
    listTurnAdvice(listGuidanceIds(assessOnDay(5, { entries }))),
  ).toHaveLength(1);
});
