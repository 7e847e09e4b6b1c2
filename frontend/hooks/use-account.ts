import { useNavigation } from '@react-navigation/native';

import { useAppStore, useStores } from '@/context/runtime';
import type { Account } from '@/domain/sync/session';

export function useAccount(): Account | null {
  return useAppStore('session', (state) => state.account);
}

/**
 * Returns a function that opens Sign-in unless an account with a display name is signed in. It
 * resolves once the calling screen has the focus again: with false if the user did not finish.
 */
export function useRequireAccount(targetCalendarId?: string): () => Promise<boolean> {
  const navigation = useNavigation();
  const { session, sync } = useStores();
  const hasAccount = (): boolean =>
    Boolean(session.getState().account?.displayName) && sync.getState().status !== 'signInRequired';

  return () =>
    new Promise((resolve) => {
      if (hasAccount()) return resolve(true);
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(hasAccount());
      });
      navigation.navigate('SignIn', { targetCalendarId });
    });
}
