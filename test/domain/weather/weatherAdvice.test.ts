import { WEATHER_ADVICE_TEXT } from '../../../src/data/weatherText';
import { assessProject } from '../../../src/domain/assessment/assessProject';
import { getStartOfDay } from '../../../src/domain/calendar';
import { summarizeLog } from '../../../src/domain/log/logSummary';
import { selectWeatherAdvice } from '../../../src/domain/weather/weatherAdvice';

const TODAY = '2027-05-15';
const MILD_FORECAST = {
  rainNext24hMm: 0,
  maxTempNext24hC: 18,
  minTempNext24hC: 9,
};

function selectAdviceIds(
  forecast,
  { tempC, moisturePct, laterEntries = [], ...projectFields } = {},
) {
  const project = {
    method: 'hot',
    phase: 'active',
    isOutdoor: true,
    startedAt: TODAY,
    ...projectFields,
  };
  const summary = summarizeLog([
    { kind: 'reading', takenAt: getStartOfDay(TODAY), tempC, moisturePct },
    ...laterEntries,
  ]);
  return selectWeatherAdvice(assessProject(project, summary, TODAY), {
    ...MILD_FORECAST,
    ...forecast,
  }).map((advice) => advice.id);
}

describe('selectWeatherAdvice', () => {
  it('does not advise covering a pile at fire risk', () => {
    expect(selectAdviceIds({ rainNext24hMm: 15 }, { tempC: 80 })).toEqual([]);
  });

  it('does not advise watering again on the same day', () => {
    const watering = {
      kind: 'careEvent',
      careType: 'watered',
      performedAt: getStartOfDay(TODAY) + 1,
    };
    expect(
      selectAdviceIds(
        { maxTempNext24hC: 35 },
        { moisturePct: 30, laterEntries: [watering] },
      ),
    ).toEqual([]);
  });

  it.each([
    [10, []],
    [10.1, ['coverPile']],
  ])('with %d mm of rain returns %j', (rainNext24hMm, expected) => {
    expect(selectAdviceIds({ rainNext24hMm })).toEqual(expected);
  });

  it.each([
    [30.1, 39, ['waterToday']],
    [30, 39, []],
    [35, 40, []],
    [35, undefined, []],
  ])(
    'with a maximum of %d °C and moisture of %s returns %j',
    (maxTempNext24hC, moisturePct, expected) => {
      expect(selectAdviceIds({ maxTempNext24hC }, { moisturePct })).toEqual(
        expected,
      );
    },
  );

  it('uses the curing moisture range for a curing project', () => {
    expect(
      selectAdviceIds(
        { maxTempNext24hC: 35 },
        { phase: 'curing', moisturePct: 37 },
      ),
    ).toEqual([]);
  });

  it.each([
    ['vermi', -0.1, ['insulateBin']],
    ['vermi', 0, []],
    ['hot', -10, []],
  ])(
    'for %s with a minimum of %d °C returns %j',
    (method, minTempNext24hC, expected) => {
      expect(selectAdviceIds({ minTempNext24hC }, { method })).toEqual(
        expected,
      );
    },
  );

  it.each([
    ['vermi', 30.1, ['shadeBin']],
    ['vermi', 30, []],
    ['hot', 40, []],
  ])(
    'for %s with a maximum of %d °C returns %j',
    (method, maxTempNext24hC, expected) => {
      expect(selectAdviceIds({ maxTempNext24hC }, { method })).toEqual(
        expected,
      );
    },
  );

  it('returns the most severe advice first', () => {
    expect(
      selectAdviceIds(
        { rainNext24hMm: 20, maxTempNext24hC: 33 },
        { method: 'vermi', moisturePct: 50 },
      ),
    ).toEqual(['shadeBin', 'coverPile', 'waterToday']);
  });

  it.each([{ isOutdoor: false }, { phase: 'finished' }])(
    'returns nothing for a project with %j',
    (projectFields) => {
      expect(selectAdviceIds({ rainNext24hMm: 50 }, projectFields)).toEqual([]);
    },
  );
});

it.each(Object.entries(WEATHER_ADVICE_TEXT))(
  'the text of %s does not advise turning',
  (_id, { title, body }) => {
    expect(`${title} ${body}`).not.toMatch(/\b(turn|mix|stir)/i);
  },
);
