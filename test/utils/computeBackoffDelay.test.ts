import { computeBackoffDelay } from '../../src/utils/async/computeBackoffDelay';

test.each([
  [0, [2000, 4000, 8000, 300_000]],
  [1, [1000, 2000, 4000, 150_000]],
])('the delay doubles up to its limit with jitter %i', (jitter, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const delays = [1, 2, 3, 2000].map(computeBackoffDelay);
  jest.restoreAllMocks();

  expect(delays).toEqual(expected);
});
