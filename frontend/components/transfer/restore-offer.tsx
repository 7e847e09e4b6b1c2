import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useAppStore } from '@/context/runtime';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

/** Shown for as long as a snapshot awaits the user's decision. */
export function RestoreOffer(): ReactNode {
  const navigation = useNavigation();
  const offerReason = useAppStore('snapshot', (state) => state.offerReason);
  const declineSnapshot = useAppStore('snapshot', (state) => state.declineSnapshot);
  const { requestConfirmation, showSaveError } = useOverlay();
  if (!offerReason) return null;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.offer.decline.title'),
      message: t('transfer.offer.decline.message'),
      confirmLabel: t('transfer.offer.decline.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await declineSnapshot().catch(showSaveError);
  }

  return (
    <Banner
      icon="archive-outline"
      title={t(`transfer.offer.${offerReason}.title`)}
      message={t(`transfer.offer.${offerReason}.message`)}
      action={{
        label: t('transfer.offer.review'),
        onPress: () => navigation.navigate('Restore', { source: 'snapshot' }),
      }}
      onDismiss={confirmDecline}
    />
  );
}
