import type { KeyValueStorage } from '@/services/storage';

/** iOS replaces a value atomically only while it is longer than 1,024 characters. */
const MIN_VALUE_LENGTH = 1025;

/** Android cannot read a value over about 2 MB, and a UTF-16 unit takes up to 3 bytes in UTF-8. */
const MAX_VALUE_LENGTH = 600_000;

const CHUNK_KEY_PREFIX = 'nofri-chunks/';
const MANIFEST_PREFIX = '{"chunkKeys":';

function splitValue(value: string): string[] {
  if (value.length <= MAX_VALUE_LENGTH) return [value];
  // UTF-8 cannot encode half of a surrogate pair.
  const isInsidePair = (value.codePointAt(MAX_VALUE_LENGTH - 1) ?? 0) > 0xffff;
  const endIndex = MAX_VALUE_LENGTH - (isInsidePair ? 1 : 0);
  return [value.slice(0, endIndex), ...splitValue(value.slice(endIndex))];
}

/**
 * Stores JSON of any length, and replaces it atomically: a long value is written as chunks under
 * unused keys, then its own key receives their manifest. `storedKeys` are all keys of `storage`.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
): KeyValueStorage {
  /** Includes the chunks of interrupted writes, which the next write of their value removes. */
  const usedChunkKeys = new Set(storedKeys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX)));

  function listChunkKeys(key: string): string[] {
    return [...usedChunkKeys].filter(
      (chunkKey) => chunkKey.slice(CHUNK_KEY_PREFIX.length, chunkKey.lastIndexOf('/')) === key,
    );
  }

  function allocateChunkKey(key: string, index = 0): string {
    const chunkKey = `${CHUNK_KEY_PREFIX}${key}/${index}`;
    if (usedChunkKeys.has(chunkKey)) return allocateChunkKey(key, index + 1);
    usedChunkKeys.add(chunkKey);
    return chunkKey;
  }

  /** Resolves with the manifest. */
  async function writeChunks(key: string, chunks: string[]): Promise<string> {
    const chunkKeys = chunks.map(() => allocateChunkKey(key));
    try {
      for (const [index, chunk] of chunks.entries()) await storage.setItem(chunkKeys[index], chunk);
    } catch (error) {
      await removeChunks(chunkKeys);
      throw error;
    }
    return JSON.stringify({ chunkKeys });
  }

  async function removeChunks(chunkKeys: string[]): Promise<void> {
    for (const chunkKey of chunkKeys) {
      await storage.removeItem(chunkKey);
      usedChunkKeys.delete(chunkKey);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    async getItem(key) {
      const value = await storage.getItem(key);
      if (!value?.startsWith(MANIFEST_PREFIX)) return value;
      const { chunkKeys }: { chunkKeys: string[] } = JSON.parse(value);
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      if (chunks.includes(null)) throw new Error(`A chunk of the value of ${key} is missing.`);
      return chunks.join('');
    },
    async setItem(key, value) {
      const replacedKeys = listChunkKeys(key);
      const chunks = splitValue(value);
      const storedValue = chunks.length > 1 ? await writeChunks(key, chunks) : value;
      await storage.setItem(key, storedValue.padEnd(MIN_VALUE_LENGTH));
      await removeChunks(replacedKeys);
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunks(listChunkKeys(key));
    },
  };
}
