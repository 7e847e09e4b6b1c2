import type { ReactNode } from 'react';

export function ReadingsRow(_props: { date: string }): ReactNode {
  return null;
}
