import type { ReactNode } from 'react';

export function PracticesScreen(): ReactNode {
  return null;
}
