import type { ReactNode } from 'react';

export function RestoreOffer(): ReactNode {
  return null;
}
