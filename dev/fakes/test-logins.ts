import type { AccountServices, ProviderName } from '@/services/account';
import type { Credential } from '@/services/backend';

/** The Auth emulator accepts unsigned JSON claims as an ID token. A real project refuses them. */
export function createTestCredential(type: ProviderName, name: string): Credential {
  const email = `${name.toLowerCase()}@example.test`;
  const idToken = JSON.stringify({ sub: email, email, email_verified: true, name });
  return type === 'google'
    ? { type, idToken }
    : { type, idToken, rawNonce: 'test-nonce', authorizationCode: 'test-code', givenName: name };
}

/** Two users, so that two windows can share a calendar without an email code. */
export const TEST_PROVIDERS: AccountServices['providers'] = {
  apple: async () => createTestCredential('apple', 'Mariam'),
  google: async () => createTestCredential('google', 'Bishoy'),
};
