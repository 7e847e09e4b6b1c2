import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { AppleTokenRevoker } from '../services';
import type { AppleCredentials } from './apple-credentials';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const TIMEOUT_MS = 15_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret(credentials: AppleCredentials): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
    .setIssuer(credentials.teamId)
    .setSubject(credentials.bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(credentials.privateKey, 'ES256'));
}

async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(APPLE_ORIGIN + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Firebase stores no Apple token, so the revoker exchanges an authorization code for one. */
export function createAppleTokenRevoker(getCredentials: () => AppleCredentials): AppleTokenRevoker {
  return {
    async revokeToken(authorizationCode) {
      const credentials = getCredentials();
      const client = {
        client_id: credentials.bundleId,
        client_secret: await createClientSecret(credentials),
      };
      const response = await postForm('/auth/token', {
        ...client,
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      await postForm('/auth/revoke', {
        ...client,
        token: tokenResponseSchema.parse(await response.json()).refresh_token,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
