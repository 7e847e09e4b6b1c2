import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useStores } from '@/context/runtime';
import type { UnsavedChange } from '@/domain/sync/unsaved-change';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';
import type { Result } from '@/stores/account/result';

/** Copy and Discard, for one entry of the "Not saved" list or for all of them. */
export function UnsavedActions({ changes }: { changes: readonly UnsavedChange[] }): ReactNode {
  const { calendars, unsaved } = useStores();
  const { requestConfirmation, showToast } = useOverlay();
  const { isBusy, runRequest } = useRequest('toast');
  const count = changes.length;
  const { title } = changes[0].event;
  const copyLabel = t(count > 1 ? 'sharing.unsaved.copyAll' : 'sharing.unsaved.copy');
  const discardLabel = t(count > 1 ? 'sharing.unsaved.discardAll' : 'sharing.unsaved.discard');

  /** Stops at the first failure. Its value is the ids of the calendars that received a copy. */
  async function copyChanges(): Promise<Result<Set<string>>> {
    const calendarIds = new Set<string>();
    for (const change of changes) {
      const result = await unsaved.getState().copyChange(change);
      if (!result.ok) return result;
      calendarIds.add(result.value.calendarId);
    }
    return { ok: true, value: calendarIds };
  }

  function reportCopies(calendarIds: Set<string>): void {
    const destinations = calendars.getState().calendars.filter(({ id }) => calendarIds.has(id));
    const names = destinations.map(({ name }) => name).join(', ');
    showToast({ message: t('sharing.unsaved.copied', { names }) });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.unsaved.discardTitle', { count, title }),
      message: t('sharing.unsaved.discardMessage'),
      confirmLabel: t('sharing.unsaved.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runRequest(() => unsaved.getState().dismissChanges(changes.map(({ id }) => id)));
  }

  return (
    <View style={styles.actions}>
      <View style={styles.copy}>
        <Button
          isCompact
          variant={count > 1 ? 'primary' : 'secondary'}
          label={copyLabel}
          accessibilityLabel={count > 1 ? copyLabel : `${copyLabel}, ${title}`}
          isBusy={isBusy}
          onPress={() => runRequest(copyChanges, reportCopies)}
        />
      </View>
      <Button
        isCompact
        variant="text"
        label={discardLabel}
        accessibilityLabel={count > 1 ? discardLabel : `${discardLabel}, ${title}`}
        disabled={isBusy}
        onPress={confirmDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  copy: { flexGrow: 1 },
});
