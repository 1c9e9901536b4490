import type { ApiSchemas } from './ApiClient';

export type ApiErrorCode = ApiSchemas['ErrorResponse']['code'];

interface ApiErrorDetails {
  status?: number;
  code?: ApiErrorCode;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  /** The HTTP status. Absent after a network error or a timeout. */
  readonly status?: number;
  /** Present if the response, and therefore `message`, is the server's own. */
  readonly code?: ApiErrorCode;
  readonly retryAfterMs?: number;

  constructor(message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.status = details.status;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === undefined;
}
