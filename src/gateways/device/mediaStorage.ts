import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { MediaStorage } from '../media';

// The system can empty the cache directory, but not the document directory.
const ROOT_NAME = 'media';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_NAME, ...path.split('/'));
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_NAME, ...path.split('/'));
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceMediaStorage: MediaStorage = {
  copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),
  async findFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async downloadFile(path, { url, headers }) {
    // Android streams into the destination, so a failed download leaves a partial file there.
    const partialFile = prepareDestination(`${path}~`);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    const file = getFile(path);
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },
  uploadFile: async (path, { url, onProgress, ...options }) =>
    getFile(path).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
