import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ProgressPanelProps {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressPanel({ title, message, fraction }: ProgressPanelProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState icon="hourglass-outline" title={title} message={message}>
      <ProgressBar label={title} fraction={fraction} />
    </EmptyState>
  );
}
