import type { AxiosError } from 'axios';
import type { ApiSchemas } from '../../services/sync/ApiClient';
import { ApiError } from '../../services/sync/ApiError';
import type { Timestamp } from '../../types/compost';

/** The fields are optional, because a proxy's error response lacks them. */
type ErrorBody = Partial<ApiSchemas['ErrorResponse']> | null;

/** Drops the request from `error`, because its headers contain the token. */
export function convertToApiError(
  error: AxiosError<ErrorBody>,
  now: Timestamp,
): ApiError {
  if (!error.response) {
    return new ApiError(error.message);
  }
  const { status, data, headers } = error.response;
  return new ApiError(data?.message ?? error.message, {
    status,
    code: data?.code,
    retryAfterMs: parseRetryAfter(String(headers['retry-after']), now),
  });
}

/** `value` is a number of seconds or an HTTP date. */
function parseRetryAfter(value: string, now: Timestamp): number | undefined {
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - now;
  return delayMs > 0 ? delayMs : undefined;
}
