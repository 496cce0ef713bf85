import type { FileGateway, LocalFile } from '@/gateways/files';

export function createLocalFile(file: File): LocalFile {
  const mimeType = file.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(file), name: file.name, mimeType, sizeBytes: file.size };
}

/** Picks with the browser's file dialog, and shares by downloading. */
export const browserFiles: FileGateway = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.onchange = () => resolve(input.files?.[0] ? createLocalFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  writeTextFile: async (name, type, text) => createLocalFile(new File([text], name, { type })),
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = file.name;
    link.click();
  },
};
