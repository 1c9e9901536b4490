import type { DisplayFormat } from './displayFormat';
import { formatNumber } from './formatQuantities';

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatFileSize(
  byteCount: number,
  format: DisplayFormat,
): string {
  if (byteCount >= 1e9) {
    return `${formatNumber(byteCount / 1e9, format, 1)} GB`;
  }
  if (byteCount >= 1e6) {
    return `${formatNumber(byteCount / 1e6, format, 1)} MB`;
  }
  return `${formatNumber(Math.ceil(byteCount / 1e3), format)} KB`;
}
