import { UserFacingError } from '../../domain/errors';
import { formatFileSize } from '../../domain/format/formatFileSize';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/import/planImport';
import type { CoreStores } from '../createCoreStores';
import type { TemporaryFiles } from '../files/TemporaryFiles';

/** Resolves with undefined if the user cancels. Leaves no copy of the file. */
export async function selectCsvFile(
  { preferences, services }: CoreStores,
  temporaryFiles: TemporaryFiles,
): Promise<{ name: string; text: string } | undefined> {
  const targetPath = await temporaryFiles.allocatePath('csv');
  try {
    const selection = await services.filePicker.selectFile({
      fileType: 'csv',
      targetPath,
      maxByteCount: MAX_IMPORT_BYTE_COUNT,
    });
    switch (selection.status) {
      case 'cancelled':
        return undefined;
      case 'tooLarge':
        throw new UserFacingError(
          `${selection.name} is larger than the ${formatFileSize(MAX_IMPORT_BYTE_COUNT, preferences.format)} limit. Export a shorter period from your logger, or split the file.`,
        );
      case 'selected':
        return {
          name: selection.name,
          text: await services.fileStore.readText(targetPath),
        };
    }
  } finally {
    await temporaryFiles.discardPath(targetPath);
  }
}
