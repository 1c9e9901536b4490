import { v5 as createNamedUuid, validate as isUuid } from 'uuid';

// Changing these values would make a repeated restore create a second copy.
const COPY_NAMESPACE = '6f0c1d52-8f3e-4b57-9a41-2d7c5e8b90a3';
const SUFFIX_OFFSET = 0x9e3779b97f4b;
const SUFFIX_LENGTH = 12;

/**
 * Returns the id of a record's copy, which is the same on every device. A UUID
 * keeps its leading digits, because they order entries that have equal times.
 */
export function getCopyId(id: string): string {
  if (!isUuid(id)) {
    return createNamedUuid(id, COPY_NAMESPACE);
  }
  const suffix = parseInt(id.slice(-SUFFIX_LENGTH), 16);
  const copySuffix = (suffix + SUFFIX_OFFSET) % 16 ** SUFFIX_LENGTH;
  return (
    id.slice(0, -SUFFIX_LENGTH) +
    copySuffix.toString(16).padStart(SUFFIX_LENGTH, '0')
  );
}
