import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Credential } from '../backend';

interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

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

export async function requestGoogleCredential({
  webClientId,
  iosClientId,
}: GoogleClientIds): Promise<Credential | null> {
  // The package throws at import where its native module is missing, as in Expo Go.
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase holds the session. Ending Google's makes the next sign-in offer the account picker.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('Google sign-in returned no idToken; check webClientId.');
  return { type: 'google', idToken };
}
