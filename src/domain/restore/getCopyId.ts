import { v5 as createNamedUuid, validate as isUuid } from 'uuid';

// Changing these values would make a repeated restore create a second copy.
const COPY_NAMESPACE = '6f0c1d52-8f3e-4b57-9a41-2d7c5e8b90a3';
const SUFFIX_OFFSET = 0x9e3779b97f4b;
const SUFFIX_LENGTH = 12;

function shiftSuffix(uuid: string, offset: number): string {
  const modulus = 16 ** SUFFIX_LENGTH;
  const suffix = parseInt(uuid.slice(-SUFFIX_LENGTH), 16);
  const shiftedSuffix = (suffix + offset + modulus) % modulus;
  return (
    uuid.slice(0, -SUFFIX_LENGTH) +
    shiftedSuffix.toString(16).padStart(SUFFIX_LENGTH, '0')
  );
}

/**
 * Returns the id of a record's copy, which is the same on every device. A UUID
 * keeps its leading digits, because they order entries that have equal times.
 */
export function getCopyId(id: string): string {
  return isUuid(id)
    ? shiftSuffix(id, SUFFIX_OFFSET)
    : createNamedUuid(id, COPY_NAMESPACE);
}

/** Inverts `getCopyId` for a UUID. Any other id is not a copy's. */
export function getOriginalId(id: string): string {
  return isUuid(id) ? shiftSuffix(id, -SUFFIX_OFFSET) : id;
}
