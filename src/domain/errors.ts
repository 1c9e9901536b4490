/** An error whose `message` is written for the user and shown unchanged. */
export class UserFacingError extends Error {}

const SAVE_FAILED_MESSAGE =
  'Tilth couldn’t save this. Check that your phone has free space, then try again.';

export function getUserMessage(
  error: unknown,
  defaultMessage = SAVE_FAILED_MESSAGE,
): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
