import { parseJson } from '../../utils/parseJson';
import {
  EXPORT_FILE_NAMES,
  EXPORT_FORMAT_VERSION,
  type ExportManifest,
  manifestSchema,
} from '../export/exportFormat';
import { InvalidExportError } from './restoreErrors';

/** The fields that every format version has. */
const formatSchema = manifestSchema.pick({ format: true, formatVersion: true });

/** Treats `\` as a separator too, because the Android extractor may. */
export function isEscapingPath(path: string): boolean {
  const isAbsolute = /^([/\\]|[a-z]:)/i.test(path);
  return isAbsolute || path.split(/[/\\]/).includes('..');
}

/**
 * Returns the prefix of the export's files among `paths`. It is empty unless
 * the user extracted the export and zipped the resulting directory.
 */
export function findRootPrefix(paths: string[]): string | undefined {
  const { manifest } = EXPORT_FILE_NAMES;
  if (paths.includes(manifest)) {
    return '';
  }
  const matches = paths.filter((path) => path.endsWith(`/${manifest}`));
  return matches.length === 1
    ? matches[0]?.slice(0, -manifest.length)
    : undefined;
}

/** Throws a `InvalidExportError` unless this version can read the export. */
export function parseManifest(text: string): ExportManifest {
  const value = parseJson(text);
  const format = formatSchema.safeParse(value);
  if (!format.success) {
    throw new InvalidExportError(value === undefined ? 'damaged' : 'foreign');
  }
  if (format.data.formatVersion > EXPORT_FORMAT_VERSION) {
    throw new InvalidExportError('newerFormat');
  }
  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success) {
    throw new InvalidExportError('damaged');
  }
  return manifest.data;
}
