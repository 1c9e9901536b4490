import { formatWaitTime } from '../../domain/account/formatWaitTime';
import { UserFacingError } from '../../domain/errors';
import { ApiError, type ApiErrorCode } from '../../services/sync/ApiError';

const MESSAGES = {
  invalidInput: 'Check your email address and code, then try again.',
  wrongCode: 'That code isn’t right. Check it and try again.',
  expiredCode: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many tries. Wait a while and try again.',
  mailUnavailable:
    'The code couldn’t be sent. Check the address or try again later.',
  offline: 'Tilth can’t reach the server. Check your connection and try again.',
  serverError: 'The server isn’t working right now. Try again later.',
};

export type SignInFailure = keyof typeof MESSAGES;

const FAILURES_BY_CODE: Partial<Record<ApiErrorCode, SignInFailure>> = {
  invalidRequest: 'invalidInput',
  wrongCode: 'wrongCode',
  expiredCode: 'expiredCode',
  rateLimited: 'rateLimited',
  mailUnavailable: 'mailUnavailable',
};

export class SignInError extends UserFacingError {
  constructor(
    readonly reason: SignInFailure,
    readonly retryAfterMs?: number,
  ) {
    super(
      reason === 'rateLimited' && retryAfterMs
        ? `Too many tries. Try again in ${formatWaitTime(retryAfterMs)}.`
        : MESSAGES[reason],
    );
  }
}

/** Throws an `ApiError` as a `SignInError`, and any other error unchanged. */
export function throwSignInError(error: unknown): never {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  if (error.status === undefined) {
    throw new SignInError('offline');
  }
  const reason = error.code && FAILURES_BY_CODE[error.code];
  throw new SignInError(reason ?? 'serverError', error.retryAfterMs);
}
