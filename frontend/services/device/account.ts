import type { AccountServices } from '../account';

export function createDeviceAccountServices(): AccountServices {
  return {};
}
