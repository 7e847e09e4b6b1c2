import type { AccountServices } from '@/services/account';

export function createPreviewAccountServices(): AccountServices {
  return {};
}
