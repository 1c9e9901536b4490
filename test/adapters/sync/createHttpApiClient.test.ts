import axios, { AxiosError } from 'axios';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createHttpApiClient } from '../../../src/adapters/sync/createHttpApiClient';
import { isNetworkError } from '../../../src/services/sync/ApiError';

// test/contract/ covers the real server's responses. These are a proxy's.

/** Returns a client whose requests fail with `response`, or else without one. */
function createFailingClient(response?: object) {
  axios.defaults.adapter = (config) =>
    Promise.reject(
      new AxiosError(
        'Request failed',
        undefined,
        config,
        undefined,
        response as never,
      ),
    );
  return createHttpApiClient({
    serverUrl: 'http://127.0.0.1',
    clock: new FakeClock(Date.UTC(2027, 4, 15, 9)),
    fileTransport: {
      appendFile: jest.fn(),
      downloadFile: () => Promise.reject(new Error('Timeout')),
    },
  });
}

test('a request without a response is a network error', async () => {
  const request = createFailingClient().pullRecords('token');

  expect(await request.catch(isNetworkError)).toBe(true);
});

test('an interrupted download is a network error', async () => {
  const request = createFailingClient().downloadPhoto(
    'token',
    'id',
    '/cache/a',
  );

  expect(await request.catch(isNetworkError)).toBe(true);
});

test('an HTML error page gives a status without a code', async () => {
  const api = createFailingClient({ status: 502, data: '<html>', headers: {} });

  await expect(api.pullRecords('token')).rejects.toMatchObject({
    status: 502,
    code: undefined,
    retryAfterMs: undefined,
  });
});

test.each([
  ['120', 120_000],
  ['Sat, 15 May 2027 09:01:00 GMT', 60_000],
  ['soon', undefined],
])('Retry-After "%s" is %s ms', async (value, retryAfterMs) => {
  const api = createFailingClient({
    status: 429,
    headers: { 'retry-after': value },
  });

  await expect(api.pullRecords('token')).rejects.toMatchObject({
    retryAfterMs,
  });
});

test('an error does not contain the token', async () => {
  const request = createFailingClient().pullRecords('secret');

  expect(await request.catch(JSON.stringify)).not.toContain('secret');
});
