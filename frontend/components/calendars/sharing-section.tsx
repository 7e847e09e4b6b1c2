import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { BusyIndicator } from '@/components/ui/busy-indicator';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { canManageCalendar } from '@/domain/sharing/members';
import { useRequireAccount } from '@/hooks/use-account';
import { useEventCount } from '@/hooks/use-event-count';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import { InviteCard } from './invite-card';
import { MemberList } from './member-list';

interface SharingSectionProps {
  calendar: CalendarRecord;
  /** Shares the calendar on mount, without a confirmation. */
  shouldShare: boolean;
}

/** The invite and members of a shared calendar, or the actions that upload or share another. */
export function SharingSection({ calendar, shouldShare }: SharingSectionProps): ReactNode {
  const { id, name, kind } = calendar;
  const { uploadCalendars, shareCalendar, issueInvite } = useAppStore('sharing', (state) => state);
  const { requestConfirmation } = useOverlay();
  const requireAccount = useRequireAccount(id);
  const eventCount = useEventCount(id);
  const { isBusy, runRequest } = useRequest('toast');

  function startSharing(): void {
    void runRequest(async () => {
      const result = await shareCalendar(id);
      return result.ok ? issueInvite(result.value.calendarId) : result;
    });
  }

  async function confirmAction(action: 'upload' | 'share', start: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`sharing.${action}.title`, { name }),
      message: t(`sharing.${action}.message`, { count: eventCount }),
      confirmLabel: t(`sharing.${action}.confirm`),
    });
    if (isConfirmed && (await requireAccount())) start();
  }

  const shareOnMount = useEffectEvent(startSharing);
  useEffect(() => {
    if (shouldShare) shareOnMount();
  }, [shouldShare]);

  // The invite card mounts after the first code is issued, so that its read finds that code.
  if (kind === 'shared' && !isBusy) {
    return (
      <>
        {canManageCalendar(calendar) && <InviteCard calendar={calendar} />}
        <MemberList calendar={calendar} />
      </>
    );
  }
  return (
    <Card>
      <ListRow
        icon="people-outline"
        title={t('sharing.share.action')}
        subtitle={t('sharing.share.hint')}
        disabled={isBusy}
        trailing={isBusy && <BusyIndicator />}
        onPress={() => confirmAction('share', startSharing)}
      />
      {kind === 'local' && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('sharing.upload.action')}
          subtitle={t('sharing.upload.hint')}
          disabled={isBusy}
          onPress={() => confirmAction('upload', () => runRequest(() => uploadCalendars([id])))}
        />
      )}
    </Card>
  );
}
