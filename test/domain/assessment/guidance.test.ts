import { getGuidanceText } from '../../../src/domain/assessment/guidance';
import { METHODS } from '../../../src/types/compost';
import {
  assessOnDay,
  createCareEvent,
  createReading,
  createSymptom,
  createTurn,
  getDayTime,
  listGuidanceIds,
} from '../../helpers/domain/assessment';

describe('guidance for a hot project below range', () => {
  const cooledEntries = [
    createReading(5, { tempC: 62 }),
    createReading(21, { tempC: 40 }),
  ];

  it('advises waiting before day 7', () => {
    expect(
      listGuidanceIds(
        assessOnDay(6, { entries: [createReading(6, { tempC: 40 })] }),
      ),
    ).toEqual(['hotHeatingUp']);
  });

  it('advises greens from day 7', () => {
    expect(
      listGuidanceIds(
        assessOnDay(7, { entries: [createReading(7, { tempC: 40 })] }),
      ),
    ).toEqual(['hotTooCool']);
  });

  it('advises a turn once a mature pile has cooled', () => {
    expect(
      listGuidanceIds(assessOnDay(21, { entries: cooledEntries })),
    ).toEqual(['hotCooledUnturned']);
  });

  it('advises waiting for two days after a cooled pile is turned', () => {
    const entries = [
      ...cooledEntries,
      createTurn(21),
      createReading(22, { tempC: 40 }),
    ];
    expect(listGuidanceIds(assessOnDay(22, { entries }))).toEqual([
      'hotAwaitingReheat',
    ]);
  });

  it('advises curing if a cooled pile has not reheated two days after a turn', () => {
    const entries = [
      ...cooledEntries,
      createTurn(21),
      createReading(23, { tempC: 40 }),
    ];
    expect(listGuidanceIds(assessOnDay(23, { entries }))).toEqual([
      'hotReadyToCure',
    ]);
  });
});

describe('guidance for a full tumbler below range', () => {
  const cooledEntries = [
    createReading(12, { tempC: 48 }),
    createReading(30, { tempC: 22 }),
  ];
  const turnedEntries = [...cooledEntries, createTurn(31)];

  it.each([
    ['tumblerTooCool', 30, cooledEntries],
    ['tumblerCooledUnturned', 31, cooledEntries],
    ['tumblerAwaitingReheat', 32, turnedEntries],
    [
      'tumblerReadyToCure',
      33,
      [...turnedEntries, createReading(33, { tempC: 22 })],
    ],
  ])(
    'selects %s on day %d if it was filled on day 10',
    (expected, day, entries) => {
      const filling = { isFilling: false, filledAt: getDayTime(10) };
      expect(
        listGuidanceIds(
          assessOnDay(day, { method: 'tumbler', filling, entries }),
        ),
      ).toEqual([expected]);
    },
  );

  it('advises the reheat test if it started full', () => {
    const assessment = assessOnDay(31, {
      method: 'tumbler',
      entries: cooledEntries,
    });
    expect(listGuidanceIds(assessment)).toEqual(['tumblerCooledUnturned']);
  });
});

describe('guidance for bokashi', () => {
  it('keeps an overdue drain beside the request for a check', () => {
    expect(listGuidanceIds(assessOnDay(10, { method: 'bokashi' }))).toEqual([
      'bokashiNoRecentReading',
      'bokashiDrainDue',
    ]);
  });

  it('does not report a failed ferment as complete', () => {
    const entries = [
      createCareEvent(15, 'drained'),
      createSymptom(15, 'rottenSmell'),
    ];
    expect(
      listGuidanceIds(assessOnDay(15, { method: 'bokashi', entries })),
    ).toEqual(['bokashiRotten']);
  });
});

it('requests a new moisture reading once a dry project is watered', () => {
  const entries = [
    createReading(1, { moisturePct: 30 }),
    createCareEvent(2, 'watered'),
  ];
  expect(listGuidanceIds(assessOnDay(2, { method: 'vermi', entries }))).toEqual(
    ['moistureOutdated'],
  );
});

it('names no fixed period for an overdue reading with a custom interval', () => {
  const { guidance } = assessOnDay(40, { readingIntervalDays: 30 });
  expect(getGuidanceText(guidance[0]).title).toBe('A reading is overdue');
});

describe('guidance', () => {
  it.each([
    ['hot', { tempC: 70 }, ['hotTooWarm']],
    ['hot', { tempC: 71 }, ['hotOverheated', 'hotTooWarm']],
    [
      'hot',
      { tempC: 62, probeTempsC: [72, 52] },
      ['hotOverheated', 'hotTooWarm'],
    ],
    ['hot', { tempC: 62, probeTempsC: [70, 54] }, ['hotOnTrack']],
    ['hot', { moisturePct: 70 }, ['pileTooWet']],
    ['vermi', { tempC: 27 }, ['vermiTooWarm']],
    ['vermi', { tempC: 31 }, ['vermiOverheated']],
    ['vermi', { moisturePct: 70, squeezeLevel: 'wet' }, ['vermiWetEnough']],
    ['johnsonSu', { tempC: 60 }, ['johnsonSuEarlyHeat']],
    ['johnsonSu', { moisturePct: 30 }, ['johnsonSuTooDry']],
    ['tumbler', { tempC: 25 }, ['tumblerTooCool']],
    ['cold', { tempC: -3 }, ['coldFrozen']],
  ])('selects for %s at %j the cards %j', (method, fields, expected) => {
    expect(
      listGuidanceIds(
        assessOnDay(5, { method, entries: [createReading(5, fields)] }),
      ),
    ).toEqual(expected);
  });

  it.each(METHODS)(
    'replaces the temperature advice for %s by fire safety at 80 °C',
    (method) => {
      expect(
        listGuidanceIds(
          assessOnDay(5, {
            method,
            entries: [createReading(5, { tempC: 80 })],
          }),
        ),
      ).toEqual(['fireRisk']);
    },
  );

  it('treats Johnson-Su heat as a fault from day 14', () => {
    const entries = [createReading(14, { tempC: 50 })];
    expect(
      listGuidanceIds(assessOnDay(14, { method: 'johnsonSu', entries })),
    ).toEqual(['johnsonSuTooWarm']);
  });

  it('reports a first curing reading above 45 °C as still hot', () => {
    const entries = [createReading(31, { tempC: 50 })];
    expect(
      listGuidanceIds(
        assessOnDay(31, { entries, phaseChangedAt: getDayTime(30) }),
      ),
    ).toEqual(['curingStillHot']);
  });
});

it('asks for a temperature while a hot project has only notes', () => {
  const entries = [createReading(12, { note: 'Cold' })];
  expect(listGuidanceIds(assessOnDay(12, { entries }))).toEqual(['hotStart']);
});
