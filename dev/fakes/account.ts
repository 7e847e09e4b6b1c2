import type { AccountServices } from '@/services/account';

export function createFakeAccountServices(): AccountServices {
  return {};
}
