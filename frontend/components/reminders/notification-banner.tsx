import type { ReactNode } from 'react';

export function NotificationBanner(_props: { isInCard?: boolean }): ReactNode {
  return null;
}
