import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requestSchemas } from '@nofri/contracts/callables';

import { fieldOverrides } from '../firestore.indexes.json';
import { bundleFunctions } from '../scripts/bundle-functions';

const outputDirectory = path.join(__dirname, '../dist');

beforeAll(() => bundleFunctions(path.join(__dirname, '../src/index.ts'), outputDirectory));

test('the production bundle exports every callable, the trigger and nothing else', () => {
  const expectedNames = [...Object.keys(requestSchemas), 'notifyEventAdded'];
  expect(Object.keys(require(outputDirectory)).sort()).toEqual(expectedNames.sort());
});

test.each([
  ['deleteAccount', ['APPLE_PRIVATE_KEY']],
  ['notifyEventAdded', ['APPLE_PRIVATE_KEY']],
  ['requestEmailCode', ['SMTP_URL', 'EMAIL_CODE_KEY']],
  ['verifyEmailCode', ['EMAIL_CODE_KEY']],
])('%s is bound to the secrets that it reads', (name, expectedKeys) => {
  const { secretEnvironmentVariables } = require(outputDirectory)[name].__endpoint;
  expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(expectedKeys);
});

test.each(['index.js', 'package.json'])('%s has no workspace dependency or dev code', (name) => {
  const content = readFileSync(path.join(outputDirectory, name), 'utf8');
  expect(content).not.toMatch(/@nofri\/|emulator|recordedPushes/i);
});

test('TTL policies cover the three short-lived collections and not the invite codes', () => {
  const policies = fieldOverrides.filter(({ ttl }) => ttl);
  expect(
    policies.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
  ).toEqual(['emailChallenges.expiresAt', 'rateLimits.expiresAt', 'pushReceipts.expiresAt']);
});
