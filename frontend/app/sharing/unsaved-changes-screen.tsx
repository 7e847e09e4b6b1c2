import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnsavedActions } from '@/components/account/unsaved-actions';
import { UnsavedChangeCard } from '@/components/account/unsaved-change-card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

export function UnsavedChangesScreen(): ReactNode {
  const changes = useAppStore('unsaved', (state) => state.changes);
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={t('sharing.unsaved.title')} subtitle={t('sharing.unsaved.subtitle')} />
      }
      footer={changes.length > 1 && <UnsavedActions changes={changes} />}
    >
      <FlashList
        data={changes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UnsavedChangeCard change={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('sharing.unsaved.empty.title')}
            message={t('sharing.unsaved.empty.message')}
          />
        }
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      />
    </Screen>
  );
}
