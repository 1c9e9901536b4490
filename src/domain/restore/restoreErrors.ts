import { UserFacingError } from '../errors';

/** About a million readings. A restore holds all of its records in memory. */
export const MAX_RECORD_BYTE_COUNT = 200_000_000;

const ERROR_MESSAGES = {
  notZip:
    'This file isn’t a zip, or it didn’t finish downloading. Choose the tilth-export zip that you saved.',
  foreign:
    'This zip isn’t a Tilth export. Look for a file whose name starts with tilth-export.',
  newerFormat:
    'This export was made by a newer version of Tilth. Update the app, then try again.',
  damaged:
    'This export is damaged: part of it is missing or can’t be read. Try another copy, or export again.',
  unsafePath:
    'This zip would put files outside its own folder, which a Tilth export never does. Choose a file that you exported yourself.',
  tooLarge:
    'This export holds more than Tilth can restore: the limit is 200 MB without photos, about a million readings. Sign in on both phones to move your data instead.',
};

/** The selected file cannot be restored. */
export class InvalidExportError extends UserFacingError {
  constructor(reason: keyof typeof ERROR_MESSAGES) {
    super(ERROR_MESSAGES[reason]);
  }
}
