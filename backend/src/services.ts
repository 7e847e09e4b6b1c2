import type { PushPayload, PushToken } from '@nofri/contracts/push';

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface PushSender {
  /** Resolves with the tokens that the transport rejected as invalid or unregistered. */
  sendToDevices(devices: PushToken[], payload: PushPayload): Promise<string[]>;
}

export interface AppleTokenRevoker {
  revokeToken(authorizationCode: string): Promise<void>;
}

/** Everything outside Firebase that the functions depend on. */
export interface Services {
  mailer: Mailer;
  pushSender: PushSender;
  appleTokenRevoker: AppleTokenRevoker;
  /** The HMAC key of email codes. A function, because a secret is readable only at run time. */
  getEmailCodeKey(): string;
}
