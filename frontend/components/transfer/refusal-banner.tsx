import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { BackupFileError } from '@/domain/backup/backup-file';
import { IcsFileError, MAX_ICS_EVENT_COUNT, MAX_ICS_MEGABYTES } from '@/domain/ics/problems';
import { t } from '@/locales/i18n';

function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof IcsFileError) {
    const limits = { megabytes: MAX_ICS_MEGABYTES, eventLimit: MAX_ICS_EVENT_COUNT };
    return t(`transfer.import.refusal.${error.reason}`, { returnObjects: true, ...limits });
  }
  if (error instanceof BackupFileError) {
    return t(`transfer.restore.refusal.${error.reason}`, { returnObjects: true });
  }
  return t('transfer.unreadableFile', { returnObjects: true });
}

/** Says why a file could not be read, and what to do next. */
export function RefusalBanner({ error }: { error: unknown }): ReactNode {
  return <Banner tone="error" {...describeError(error)} />;
}
