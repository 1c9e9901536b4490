import {
  assessOnDay,
  createReading,
  getDayTime,
} from '../../helpers/domain/assessment';

describe('status', () => {
  it.each([
    [{ tempC: 55 }, 'ok'],
    [{ tempC: 65 }, 'ok'],
    [{ tempC: 54.9 }, 'attention'],
    [{ tempC: 45 }, 'attention'],
    [{ tempC: 75 }, 'attention'],
    [{ tempC: 44.9 }, 'problem'],
    [{ tempC: 75.1 }, 'problem'],
    [{ moisturePct: 25 }, 'attention'],
    [{ moisturePct: 24 }, 'problem'],
    [{ tempC: 50, moisturePct: 76 }, 'problem'],
  ])('rates %j on a hot project as %s', (fields, expected) => {
    expect(assessOnDay(1, { entries: [createReading(1, fields)] }).status).toBe(
      expected,
    );
  });

  it.each([
    [6, 'ok'],
    [7, 'attention'],
  ])('rates %i days without any reading as %s', (day, expected) => {
    expect(assessOnDay(day).status).toBe(expected);
  });

  it('uses the latest temperature even if a later reading has none', () => {
    const entries = [
      createReading(1, { tempC: 30 }),
      createReading(2, { moisturePct: 50 }),
    ];
    expect(assessOnDay(2, { entries }).status).toBe('problem');
  });

  it('rates a fire risk as a problem even without a temperature range', () => {
    const entries = [createReading(1, { tempC: 80 })];
    expect(assessOnDay(1, { method: 'bokashi', entries }).status).toBe(
      'problem',
    );
  });

  it('applies no range to bokashi', () => {
    const entries = [createReading(1, { tempC: 2, moisturePct: 99 })];
    expect(assessOnDay(1, { method: 'bokashi', entries }).status).toBe('ok');
  });

  it('ignores a reading taken earlier on the day of a phase change', () => {
    const entries = [createReading(30, { tempC: 60, moisturePct: 80 })];
    expect(
      assessOnDay(30, { entries, phaseChangedAt: getDayTime(30, 14) }).status,
    ).toBe('ok');
  });

  it('applies the curing moisture range while curing', () => {
    const entries = [createReading(31, { moisturePct: 55 })];
    expect(
      assessOnDay(31, { entries, phaseChangedAt: getDayTime(30) }).status,
    ).toBe('attention');
  });

  it.each([
    [[22.3, 32.3], 'problem'],
    [[22.3, 32.2], 'ok'],
    [[40, 45], 'ok'],
    [[40, 45.1], 'problem'],
    [[30, 48, 31], 'ok'],
  ])('rates the curing temperatures %j as %s', (temperatures, expected) => {
    const entries = temperatures.map((tempC, index) =>
      createReading(30 + index, { tempC }),
    );
    expect(
      assessOnDay(33, { entries, phaseChangedAt: getDayTime(30) }).status,
    ).toBe(expected);
  });
});
