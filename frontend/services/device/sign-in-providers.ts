import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Credential } from '../backend';
import type { GoogleClientIds } from './google-sign-in';

export async function requestAppleCredential(): Promise<Credential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      // Firebase compares the token's nonce with the SHA-256 of `rawNonce`.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken) throw new Error('Apple sign-in returned no identityToken.');
    const givenName = fullName?.givenName ?? null;
    return { type: 'apple', idToken: identityToken, rawNonce, authorizationCode, givenName };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export async function requestGoogleCredential(
  clientIds: GoogleClientIds,
): Promise<Credential | null> {
  // Google's package throws at import where its native module is missing, as in Expo Go.
  const { signInWithGoogle } = await import('./google-sign-in');
  return signInWithGoogle(clientIds);
}
