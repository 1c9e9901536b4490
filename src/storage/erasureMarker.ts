export const ERASURE_MARKER_KEY = 'isErasurePending';

/**
 * Storing this entry commits the erasure of all records. While it is stored,
 * a launch completes that erasure before it reads anything.
 */
export const ERASURE_MARKER: [string, string] = [ERASURE_MARKER_KEY, 'true'];
