import type { ReactNode } from 'react';

export function DigestSection(): ReactNode {
  return null;
}
