import type {
  FileRequest,
  FileSelection,
} from '../../../src/services/files/FilePicker';
import { FakeFilePicker } from '../../fakes/files/FakeFilePicker';
import { openFileChooser } from './openFileChooser';

const ACCEPTED_EXTENSIONS = { csv: '.csv,.tsv,.txt', zip: '.zip' };

/** Takes the file from the browser's file chooser. */
export class BrowserFilePicker extends FakeFilePicker {
  override async selectFile(request: FileRequest): Promise<FileSelection> {
    const file = await openFileChooser(ACCEPTED_EXTENSIONS[request.fileType]);
    this.file = file && {
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
    return super.selectFile(request);
  }
}
