import { z } from 'zod';
import { UserFacingError } from '../domain/errors';
import { DeviceValue } from './DeviceValue';
import type { JsonStorage } from './JsonStorage';

const STORAGE_FORMAT_VERSION = 1;

/** Records the format version on first launch, and refuses a newer format. */
export async function checkFormatVersion(storage: JsonStorage): Promise<void> {
  const storedVersion = new DeviceValue(storage, 'formatVersion', z.int());
  const version = await storedVersion.readValue();
  if (version === undefined) {
    await storedVersion.writeValue(STORAGE_FORMAT_VERSION);
  } else if (version > STORAGE_FORMAT_VERSION) {
    throw new UserFacingError(
      'Your batches were saved by a newer version of Tilth. Update the app to open them.',
    );
  }
}
