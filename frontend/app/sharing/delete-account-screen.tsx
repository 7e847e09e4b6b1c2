import { type ReactNode, useState } from 'react';

import { FailureBanner } from '@/components/account/failure-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAppStore } from '@/context/runtime';
import { useAccount } from '@/hooks/use-account';
import { useAutoClose } from '@/hooks/use-auto-close';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

export function DeleteAccountScreen(): ReactNode {
  const account = useAccount();
  const deleteAccount = useAppStore('account', (state) => state.deleteAccount);
  const { requestConfirmation, showToast } = useOverlay();
  const { isBusy, failure, runRequest } = useRequest('inline');
  const [shouldKeepCopy, setShouldKeepCopy] = useState(true);
  useAutoClose(!account);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.delete.title'),
      message: t(shouldKeepCopy ? 'account.delete.withCopy' : 'account.delete.withoutCopy'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(
      () => deleteAccount({ shouldKeepCopy }),
      (outcome) => outcome === 'completed' && showToast({ message: t('account.delete.done') }),
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t('account.delete.action')} subtitle={account?.email ?? undefined} />
      }
    >
      <Section title={t('account.delete.consequences')}>
        <ListRow icon="trash-outline" title={t('account.delete.profile')} />
        <ListRow icon="exit-outline" title={t('account.delete.membership')} />
        <ListRow icon="people-outline" title={t('account.delete.ownership')} />
        <ListRow icon="phone-portrait-outline" title={t('account.delete.local')} />
      </Section>
      <Card>
        <ToggleRow
          icon="copy-outline"
          subtitle={t('account.delete.keepCopyHint')}
          label={t('account.delete.keepCopy')}
          value={shouldKeepCopy}
          disabled={isBusy}
          onChange={setShouldKeepCopy}
        />
      </Card>
      <FailureBanner failure={failure && { ...failure, retry: confirmDeletion }} />
      <Button
        variant="destructive"
        label={t('account.delete.submit')}
        isBusy={isBusy}
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
