import type { CallableResponse } from '@nofri/contracts/callables';
import {
  type Auth,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  type UserCredential,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import type { Backend, Credential, FunctionCaller } from '../backend';
import { runRequest } from './errors';
import { createRemoteAccount } from './remote-account';

const APPLE_PROVIDER_ID = 'apple.com';

function exchangeCredential(auth: Auth, credential: Credential): Promise<UserCredential> {
  switch (credential.type) {
    case 'email':
      return signInWithCustomToken(auth, credential.customToken);
    case 'google':
      return signInWithCredential(auth, GoogleAuthProvider.credential(credential.idToken));
    case 'apple': {
      const { idToken, rawNonce } = credential;
      const provider = new OAuthProvider(APPLE_PROVIDER_ID);
      return signInWithCredential(auth, provider.credential({ idToken, rawNonce }));
    }
  }
}

/** Uses the Firestore and Functions instances of `auth.app`. */
export function createFirebaseBackend(auth: Auth): Backend {
  const callFunction: FunctionCaller = (name, request) =>
    runRequest(async () => {
      const { data } = await httpsCallable(getFunctions(auth.app), name)(request);
      return data as CallableResponse<typeof name>;
    });

  return {
    callFunction,
    async signIn(credential) {
      const { user } = await runRequest(() => exchangeCredential(auth, credential));
      return {
        uid: user.uid,
        email: user.email,
        suggestedName: credential.type === 'apple' ? credential.givenName : user.displayName,
        isLinkedToApple: user.providerData.some(
          ({ providerId }) => providerId === APPLE_PROVIDER_ID,
        ),
      };
    },
    signOut: () => runRequest(() => auth.signOut()),
    openAccount: (uid) => createRemoteAccount(uid, auth, getFirestore(auth.app), callFunction),
  };
}
