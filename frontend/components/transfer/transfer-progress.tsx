import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';

interface TransferProgressProps {
  header: ReactNode;
  title: string;
  message: string;
  fraction: number;
}

export function TransferProgress({
  header,
  title,
  message,
  fraction,
}: TransferProgressProps): ReactNode {
  useAnnouncement(title);
  return (
    <Screen header={header}>
      <EmptyState icon="hourglass-outline" title={title} message={message}>
        <ProgressBar label={title} fraction={fraction} />
      </EmptyState>
    </Screen>
  );
}
