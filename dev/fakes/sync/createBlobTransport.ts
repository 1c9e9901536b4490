import type { FileTransport } from '../../../src/adapters/sync/createHttpApiClient';
import type { MemoryFileStore } from '../files/MemoryFileStore';

/** Connects the HTTP client to `fileStore`, in a browser or in Node. */
export function createBlobTransport(fileStore: MemoryFileStore): FileTransport {
  return {
    async appendFile(form, fieldName, { path, mimeType }) {
      const bytes = await fileStore.readBytes(path);
      form.append(fieldName, new Blob([bytes], { type: mimeType }));
    },

    async downloadFile(url, headers, path) {
      const response = await fetch(url, { headers });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status === 200) {
        await fileStore.writeBytes(path, bytes);
      }
      return response.status;
    },
  };
}
