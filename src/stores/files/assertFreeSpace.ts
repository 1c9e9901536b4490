import { UserFacingError } from '../../domain/errors';
import { formatFileSize } from '../../domain/format/formatFileSize';
import type { CoreStores } from '../createCoreStores';

/** `purposeText` completes the message, as in "to build the export". */
export async function assertFreeSpace(
  { preferences, services }: CoreStores,
  requiredByteCount: number,
  purposeText: string,
): Promise<void> {
  const missingByteCount =
    requiredByteCount - (await services.fileStore.getFreeByteCount());
  if (missingByteCount > 0) {
    const missingSize = formatFileSize(missingByteCount, preferences.format);
    throw new UserFacingError(
      `There isn’t enough space on this phone ${purposeText}. Free up about ${missingSize}, then try again.`,
    );
  }
}
