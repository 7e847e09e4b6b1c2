import type { Backend, Credential } from './backend';
import type { PushService } from './push';
import type { Unsubscribe } from './system';

export type ProviderName = 'apple' | 'google';

/** Shows the provider's own sign-in sheet. Resolves with null when the user cancels. */
export type CredentialRequester = () => Promise<Credential | null>;

export interface AccountServices {
  /** Evaluates the Firebase SDK on its first call. Null in a build without Firebase configuration. */
  loadBackend: (() => Promise<Backend>) | null;
  /** Only the providers that this build and device support. */
  providers: Partial<Record<ProviderName, CredentialRequester>>;
  push: PushService;
  /** Reports the current state, then each change. It makes no network request. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
