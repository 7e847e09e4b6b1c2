import { initializeApp } from 'firebase-admin/app';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import type { AppleCredentials } from './adapters/apple-credentials';
import { createAppleTokenRevoker } from './adapters/apple-token-revoker';
import { createDevicePushSender } from './adapters/device-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createFunctions } from './create-functions';

const smtpUrl = defineSecret('SMTP_URL');
const emailCodeKey = defineSecret('EMAIL_CODE_KEY');
const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of sign-in codes' });
const appleTeamId = defineString('APPLE_TEAM_ID', { description: 'Apple Developer team id' });
const appleKeyId = defineString('APPLE_KEY_ID', { description: 'Key id of APPLE_PRIVATE_KEY' });
const iosBundleId = defineString('IOS_BUNDLE_ID', { description: 'Bundle id of the iOS app' });
const apnsProduction = defineBoolean('APNS_PRODUCTION', {
  description: 'False selects the APNs sandbox, which development builds use',
  default: true,
});

function getAppleCredentials(): AppleCredentials {
  return {
    teamId: appleTeamId.value(),
    keyId: appleKeyId.value(),
    privateKey: applePrivateKey.value(),
    bundleId: iosBundleId.value(),
  };
}

initializeApp();

// The Functions runtime deploys each property of module.exports under its name.
module.exports = createFunctions(
  {
    mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
    pushSender: createDevicePushSender(() => ({
      ...getAppleCredentials(),
      isProduction: apnsProduction.value(),
    })),
    appleTokenRevoker: createAppleTokenRevoker(getAppleCredentials),
    getEmailCodeKey: () => emailCodeKey.value(),
  },
  {
    deleteAccount: [applePrivateKey],
    requestEmailCode: [smtpUrl, emailCodeKey],
    verifyEmailCode: [emailCodeKey],
    notifyEventAdded: [applePrivateKey],
  },
);
