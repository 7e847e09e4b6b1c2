import type { FileServices } from '@/services/files';

export function createPreviewFileServices(): FileServices {
  return {};
}
