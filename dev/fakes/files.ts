import type { FileServices } from '@/services/files';

export function createFakeFileServices(): FileServices {
  return {};
}
