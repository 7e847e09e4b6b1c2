import type { FileServices } from '../files';

export function createDeviceFileServices(): FileServices {
  return {};
}
