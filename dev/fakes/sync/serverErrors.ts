import {
  ApiError,
  type ApiErrorCode,
} from '../../../src/services/sync/ApiError';

const RESPONSES = {
  invalidRequest: [422, 'A parameter or the body does not match the schema.'],
  wrongCode: [400, 'That code is not right. Check it and try again.'],
  expiredCode: [400, 'That code is no longer valid. Ask for a new one.'],
  unauthorized: [401, 'Sign in again to keep syncing.'],
  storageFull: [
    403,
    'Your sync storage is full. Delete some photos or batches, then retry.',
  ],
  notFound: [404, 'The resource does not exist.'],
  staleCursor: [409, 'since is from another epoch.'],
  payloadTooLarge: [413, 'This is too large to sync.'],
  unsupportedMediaType: [415, 'Only photos can be synced.'],
  rateLimited: [429, 'Too many tries. Wait a while and try again.'],
  internalError: [500, 'Something went wrong on the server. Try again later.'],
  databaseUnavailable: [503, 'The server is unavailable right now.'],
  mailUnavailable: [503, 'The code could not be sent.'],
  forecastUnavailable: [503, 'The forecast is unavailable right now.'],
} satisfies Record<ApiErrorCode, [status: number, message: string]>;

export function createServerError(
  code: ApiErrorCode,
  retryAfterMs?: number,
): ApiError {
  const [status, message] = RESPONSES[code];
  return new ApiError(message, { status, code, retryAfterMs });
}

export function createNetworkError(): ApiError {
  return new ApiError('Network Error');
}
