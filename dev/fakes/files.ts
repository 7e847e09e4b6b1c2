import type { ExportMimeType, FileServices, MediaStore, PickedFile } from '@/services/files';

interface FakeMediaStore extends MediaStore {
  shouldFail: boolean;
  delayMilliseconds: number;
  putCount: number;
}

/** Keeps files in `bytesByPath`, and fails or delays on demand. */
export function createFakeMediaStore(bytesByPath = new Map<string, Uint8Array>()): FakeMediaStore {
  async function simulateAccess(path: string): Promise<void> {
    if (store.delayMilliseconds > 0) {
      await new Promise((resolve) => setTimeout(resolve, store.delayMilliseconds));
    }
    if (store.shouldFail) throw new Error(`The file system is unavailable; cannot access ${path}.`);
  }

  const store: FakeMediaStore = {
    shouldFail: false,
    delayMilliseconds: 0,
    putCount: 0,
    async put(path, bytes) {
      await simulateAccess(path);
      store.putCount += 1;
      bytesByPath.set(path, bytes);
    },
    async get(path) {
      await simulateAccess(path);
      return bytesByPath.get(path) ?? null;
    },
    async remove(path) {
      await simulateAccess(path);
      bytesByPath.delete(path);
    },
  };
  return store;
}

export function buildPickedFile(name: string, text: string): PickedFile {
  return { name, byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}

interface FakeFileServices extends FileServices {
  cache: FakeMediaStore;
  documents: FakeMediaStore;
  /** What the picker returns; null cancels it. */
  pickedFile: PickedFile | null;
  sharedFiles: { path: string; mimeType: ExportMimeType; text: string }[];
}

export function createFakeFileServices(): FakeFileServices {
  const files: FakeFileServices = {
    cache: createFakeMediaStore(),
    documents: createFakeMediaStore(),
    pickedFile: null,
    sharedFiles: [],
    pickFile: async () => files.pickedFile,
    async shareFile(path, mimeType) {
      const bytes = await files.cache.get(path);
      if (!bytes) throw new Error(`The cache has no file ${path} to share.`);
      files.sharedFiles.push({ path, mimeType, text: new TextDecoder().decode(bytes) });
    },
  };
  return files;
}
