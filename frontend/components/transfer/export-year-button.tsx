import type { ReactNode } from 'react';

export function ExportYearButton(_props: { year: number }): ReactNode {
  return null;
}
