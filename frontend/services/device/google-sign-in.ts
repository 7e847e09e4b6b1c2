import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { Credential } from '../backend';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

export async function signInWithGoogle({
  webClientId,
  iosClientId,
}: GoogleClientIds): Promise<Credential | null> {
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
