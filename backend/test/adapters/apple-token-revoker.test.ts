import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import { createAppleTokenRevoker } from '../../src/adapters/apple-token-revoker';

const fetchMock = jest.fn();
global.fetch = fetchMock;

let publicKey, revoker;

function listRequests() {
  return fetchMock.mock.calls.map(([url, { method, body }]) => ({
    url,
    method,
    ...Object.fromEntries(body),
  }));
}

beforeEach(async () => {
  const keyPair = await generateKeyPair('ES256');
  const privateKey = await exportPKCS8(keyPair.privateKey);
  publicKey = keyPair.publicKey;
  revoker = createAppleTokenRevoker(() => ({
    teamId: 'TEAM',
    keyId: 'KEY',
    bundleId: 'app.nofri',
    privateKey,
  }));
  fetchMock.mockReset().mockImplementation(async () => Response.json({ refresh_token: 'refresh' }));
});

test('exchanges the authorization code and revokes the refresh token', async () => {
  await revoker.revokeToken('fresh-code');

  const commonFields = {
    method: 'POST',
    client_id: 'app.nofri',
    client_secret: expect.any(String),
  };
  expect(listRequests()).toEqual([
    {
      ...commonFields,
      url: 'https://appleid.apple.com/auth/token',
      grant_type: 'authorization_code',
      code: 'fresh-code',
    },
    {
      ...commonFields,
      url: 'https://appleid.apple.com/auth/revoke',
      token: 'refresh',
      token_type_hint: 'refresh_token',
    },
  ]);
});

test('signs the client secret with the team’s key', async () => {
  await revoker.revokeToken('fresh-code');

  const { protectedHeader, payload } = await jwtVerify(listRequests()[0].client_secret, publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(payload).toEqual({
    iss: 'TEAM',
    sub: 'app.nofri',
    aud: 'https://appleid.apple.com',
    iat: expect.any(Number),
    exp: expect.any(Number),
  });
});

test('rejects when Apple refuses the code', async () => {
  fetchMock.mockResolvedValueOnce(Response.json({ error: 'invalid_grant' }, { status: 400 }));
  await expect(revoker.revokeToken('used-code')).rejects.toThrow(/HTTP 400.*invalid_grant/);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('rejects when Apple refuses the revocation', async () => {
  fetchMock
    .mockResolvedValueOnce(Response.json({ refresh_token: 'refresh' }))
    .mockResolvedValueOnce(new Response('', { status: 503 }));
  await expect(revoker.revokeToken('fresh-code')).rejects.toThrow('/auth/revoke returned HTTP 503');
});
