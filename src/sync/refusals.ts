import { ApiError } from '../services/sync/ApiError';

/** Authentication and transient errors, which the request's body cannot cause. */
const RECOVERABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * Returns the message for the user if the server refused a request's content,
 * or undefined if the same request can succeed later.
 */
export function getRefusalMessage(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || error.status === undefined) {
    return undefined;
  }
  const { status, code, message } = error;
  const isClientError = status >= 400 && status < 500;
  if (!isClientError || RECOVERABLE_CLIENT_STATUSES.includes(status)) {
    return undefined;
  }
  return code ? message : `The server didn’t accept this (error ${status}).`;
}
