import type { ReactNode } from 'react';

export function ChurchSearchResults(_props: { query: string }): ReactNode {
  return null;
}
