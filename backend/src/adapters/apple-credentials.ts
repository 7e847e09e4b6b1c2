/** An Apple Developer key with both APNs and Sign in with Apple enabled. */
export interface AppleCredentials {
  teamId: string;
  keyId: string;
  /** The content of the key's .p8 file. */
  privateKey: string;
  bundleId: string;
}
