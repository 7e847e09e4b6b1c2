import type { PushPayload } from '@nofri/contracts/push';

const DISPLAY_DURATION_MS = 10_000;

/** Draws a push as the system would: a button named "Notification: <title>, <body>". */
export function showPushBanner({ title, body }: PushPayload, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}, ${body}`;
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px;
    border: 0; border-radius: 18px; background: #2b2b2e; color: #fff; font: 15px/1.35 system-ui;
    text-align: start; white-space: pre-line`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
