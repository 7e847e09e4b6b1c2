import { createSmtpMailer } from '@nofri/backend/src/adapters/smtp-mailer';
import { createFunctions } from '@nofri/backend/src/create-functions';
import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators';
import { recordingPushSender, takeRecordedPushes } from './recording-push-sender';

initializeApp();

module.exports = {
  ...createFunctions({
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${EMULATOR_PORTS.smtp}`,
      from: 'sign-in@nofri.test',
    })),
    pushSender: recordingPushSender,
    appleTokenRevoker: {
      revokeToken: async () => logger.info('Skipped the Apple token revocation'),
    },
    getEmailCodeKey: () => 'development-key',
  }),
  takeRecordedPushes,
};
