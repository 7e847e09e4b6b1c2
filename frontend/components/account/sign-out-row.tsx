import type { ReactNode } from 'react';

import { BusyIndicator } from '@/components/ui/busy-indicator';
import { ListRow } from '@/components/ui/list-row';
import { useStores } from '@/context/runtime';
import { formatEmail } from '@/domain/sharing/email-text';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

export function SignOutRow({ email }: { email: string | null }): ReactNode {
  const { account, sync } = useStores();
  const { requestConfirmation } = useOverlay();
  const { isBusy, runRequest } = useRequest('toast');

  async function confirmSignOut(): Promise<void> {
    const count = sync.getState().pendingCount;
    const dialogText =
      count > 0
        ? {
            title: t('account.signOut.pendingTitle', { count }),
            message: t('account.signOut.pendingMessage'),
            confirmLabel: t('account.signOut.pendingConfirm'),
          }
        : {
            title: t('account.signOut.title'),
            message: t('account.signOut.message'),
            confirmLabel: t('account.signOut.action'),
          };
    if (await requestConfirmation({ ...dialogText, cancelLabel: t('account.signOut.cancel') }))
      await runRequest(account.getState().signOut);
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('account.signOut.action')}
      subtitle={email ? formatEmail(email) : undefined}
      disabled={isBusy}
      trailing={isBusy && <BusyIndicator />}
      onPress={confirmSignOut}
    />
  );
}
