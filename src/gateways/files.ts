export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileGateway {
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes `text` as UTF-8 to the cache directory. */
  writeTextFile(name: string, mimeType: string, text: string): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
}
