/** Files by relative path. */
export interface MediaStore {
  /** After an interrupted `put`, `get` returns the previous or the new bytes of an existing file. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null when the file does not exist. */
  get(path: string): Promise<Uint8Array | null>;
  remove(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export type ExportMimeType = 'text/calendar' | 'application/json';

export interface FileServices {
  /** The operating system never backs these files up, and removes them when space is short. */
  cache: MediaStore;
  /** The operating system's backup includes these files. */
  documents: MediaStore;
  /** Opens the system's file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet for the file at `path` in `cache`. */
  shareFile(path: string, mimeType: ExportMimeType): Promise<void>;
}
