import type { PushSender } from '@nofri/backend/src/services';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

// In Firestore, because the emulator runs each function in its own process. No rule opens it.
const COLLECTION_NAME = 'recordedPushes';

export const recordingPushSender: PushSender = {
  async sendToDevices(devices, payload) {
    const batch = getFirestore().batch();
    for (const { token } of devices) {
      const reference = getFirestore().collection(COLLECTION_NAME).doc();
      batch.create(reference, { token, payload, sentAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
    return [];
  },
};

/** The server side of `fetchRecordedPushes`. */
export const takeRecordedPushes = onRequest({ cors: true }, async (request, response) => {
  const { docs } = await getFirestore()
    .collection(COLLECTION_NAME)
    .where('token', '==', String(request.query.token))
    .orderBy('sentAt')
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  response.json(docs.map((document) => document.get('payload')));
});
