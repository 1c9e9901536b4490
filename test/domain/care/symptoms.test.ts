import { diagnoseSymptom } from '../../../src/domain/assessment/diagnosis';
import { listSymptoms } from '../../../src/domain/care/symptoms';
import {
  assessOnDay,
  createCareEvent,
  createReading,
  createSymptom,
  getDayTime,
  listGuidanceIds,
} from '../../helpers/domain/assessment';

function getCauseId(symptomId: string, assessment) {
  const symptom = listSymptoms(assessment.project).find(
    (candidate) => candidate.symptomId === symptomId,
  );
  return diagnoseSymptom(symptom, assessment).causeId;
}

describe('diagnoseSymptom', () => {
  it.each([
    ['tumbler', 'rottenSmell', { moisturePct: 70 }, 'pileRottenWet'],
    ['tumbler', 'rottenSmell', { moisturePct: 50 }, 'pileRottenCompacted'],
    ['hot', 'noChange', {}, 'pileStalledSmall'],
    ['hot', 'noChange', { tempC: 20, moisturePct: 30 }, 'pileStalledDry'],
    ['hot', 'noChange', { moisturePct: 50 }, 'pileStalledLowNitrogen'],
    ['vermi', 'wormsLeaving', { moisturePct: 30 }, 'wormsLeavingDry'],
    ['vermi', 'wormsDying', { tempC: 33 }, 'wormsDyingWarm'],
    ['vermi', 'wormsDying', { tempC: 20 }, 'wormsDyingAcidic'],
    ['vermi', 'wormsDying', { tempC: 13 }, 'wormsDyingAcidic'],
    ['vermi', 'wormsDying', { tempC: 1 }, 'wormsDyingCool'],
    ['hot', 'noChange', { tempC: 72, moisturePct: 50 }, 'pileActiveCore'],
    ['hot', 'noChange', { tempC: 62 }, 'pileActiveCore'],
    ['vermi', 'wormsDying', { moisturePct: 30 }, 'wormsDyingDry'],
    ['vermi', 'wormsDying', { moisturePct: 98 }, 'wormsDyingWet'],
    [
      'vermi',
      'wormsLeaving',
      { tempC: 2, moisturePct: 62 },
      'wormsLeavingCool',
    ],
    ['vermi', 'rottenSmell', { moisturePct: 70 }, 'vermiRottenOverfed'],
  ])(
    'for %s with %s and %j selects %s',
    (method, symptomId, fields, expected) => {
      const assessment = assessOnDay(5, {
        method,
        entries: [createReading(5, fields)],
      });
      expect(getCauseId(symptomId, assessment)).toBe(expected);
    },
  );

  it('ignores a reading that is more than a week old', () => {
    const entries = [createReading(1, { moisturePct: 30 })];
    expect(getCauseId('noChange', assessOnDay(9, { entries }))).toBe(
      'pileStalledSmall',
    );
  });

  it('ignores a dry reading that a watering has followed', () => {
    const entries = [
      createReading(1, { moisturePct: 30 }),
      createCareEvent(2, 'watered'),
    ];
    expect(getCauseId('noChange', assessOnDay(2, { entries }))).toBe(
      'pileStalledSmall',
    );
  });

  it('attributes a stalled tumbler to continued filling', () => {
    const assessment = assessOnDay(30, {
      method: 'tumbler',
      filling: { isFilling: true },
    });
    expect(getCauseId('noChange', assessment)).toBe('tumblerStalledFilling');
  });
});

describe('a logged symptom', () => {
  it.each([
    ['darkMould', 'problem'],
    ['standingLiquid', 'attention'],
    ['whiteMould', 'ok'],
    ['wormsDying', 'ok'],
  ])('of %s gives bokashi the status %s', (symptomId, expected) => {
    const entries = [createSymptom(1, symptomId)];
    expect(assessOnDay(1, { method: 'bokashi', entries }).status).toBe(
      expected,
    );
  });

  it('stays open after a later reading in range', () => {
    const entries = [
      createSymptom(1, 'rottenSmell'),
      createReading(2, { tempC: 60, moisturePct: 50 }),
    ];
    expect(assessOnDay(2, { entries }).status).toBe('problem');
  });

  it('is closed by one resolution however often it was logged', () => {
    const entries = [
      createSymptom(1, 'flies'),
      createSymptom(2, 'flies'),
      createSymptom(3, 'flies', true),
    ];
    expect(assessOnDay(3, { entries }).status).toBe('ok');
  });

  it('opens again after its resolution', () => {
    const entries = [
      createSymptom(1, 'flies'),
      createSymptom(2, 'flies', true),
      createSymptom(3, 'flies'),
    ];
    expect(assessOnDay(3, { entries }).status).toBe('attention');
  });

  it.each(['rottenSmell', 'darkMould'])(
    'of %s stays a problem in soil integration',
    (symptomId) => {
      const assessment = assessOnDay(15, {
        method: 'bokashi',
        entries: [createSymptom(14, symptomId)],
        phaseChangedAt: getDayTime(15),
      });
      expect(assessment).toMatchObject({
        project: { phase: 'soilIntegration' },
        status: 'problem',
      });
    },
  );

  it('gets the remedy of the new phase', () => {
    const assessment = assessOnDay(2, {
      entries: [createSymptom(1, 'rottenSmell')],
      phaseChangedAt: getDayTime(2),
    });
    expect(listGuidanceIds(assessment)).toEqual(['curingRottenAirless']);
  });
});
