import { type Directory, File } from 'expo-file-system';

import type { MediaStore } from '../files';

const TEMPORARY_SUFFIX = '.tmp';

export function createDeviceMediaStore(getRootDirectory: () => Directory): MediaStore {
  const getFile = (path: string): File => new File(getRootDirectory(), path);

  /**
   * expo-file-system overwrites by deleting the target and then renaming the source. If the process
   * ends between the two, the complete temporary file remains and takes the target's role.
   */
  function listExistingFiles(path: string): File[] {
    return [path, path + TEMPORARY_SUFFIX].map(getFile).filter((file) => file.exists);
  }

  return {
    async put(path, bytes) {
      const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
      temporaryFile.create({ intermediates: true, overwrite: true });
      try {
        temporaryFile.write(bytes);
      } catch (error) {
        temporaryFile.delete();
        throw error;
      }
      temporaryFile.moveSync(getFile(path), { overwrite: true });
    },
    get: async (path) => listExistingFiles(path).at(0)?.bytes() ?? null,
    remove: async (path) => listExistingFiles(path).forEach((file) => file.delete()),
  };
}
