import { codeSchema } from '@nofri/contracts/invite-code';

import { INBOX_URL } from './emulators';

interface Mail {
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Returns the local inbox's messages to `email`, oldest first. */
export async function listMail(email: string): Promise<Mail[]> {
  const messages: Mail[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
  return messages.filter(({ to }) => to.some(({ address }) => address === email));
}

/** Returns the newest sign-in code for `email`. It has arrived once `requestEmailCode` resolves. */
export async function readEmailCode(email: string): Promise<string> {
  const message = (await listMail(email)).at(-1);
  if (!message) throw new Error(`The inbox has no message to ${email}`);
  return codeSchema.parse(message.text);
}
