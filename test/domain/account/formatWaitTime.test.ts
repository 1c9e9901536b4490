import { formatWaitTime } from '../../../src/domain/account/formatWaitTime';

describe('formatWaitTime', () => {
  it.each([
    [1000, '1 minute'],
    [61_000, '2 minutes'],
    [86_399_000, '24 hours'],
  ])('rounds %d ms up to %s', (durationMs, expected) => {
    expect(formatWaitTime(durationMs)).toBe(expected);
  });
});
