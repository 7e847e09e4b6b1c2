import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { formatDate } from '@/domain/dates/format';
import { toWallTime } from '@/domain/dates/time-zone';
import { getDatePart } from '@/domain/dates/wall-time';
import { type CalendarMember, canManageCalendar } from '@/domain/sharing/members';
import { useTimeZone } from '@/hooks/use-device';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

interface MemberRowProps {
  calendar: CalendarRecord;
  member: CalendarMember;
}

function RemoveMemberButton({ calendar, member }: MemberRowProps): ReactNode {
  const { uid, displayName: name, joinedAt } = member;
  const timeZone = useTimeZone();
  const removeMember = useAppStore('sharing', (state) => state.removeMember);
  const { requestConfirmation, showToast } = useOverlay();
  const { isBusy, runRequest } = useRequest('toast');

  async function confirmRemoval(): Promise<void> {
    const joinDate = getDatePart(toWallTime(Date.parse(joinedAt), timeZone));
    const isConfirmed = await requestConfirmation({
      title: t('sharing.members.removeTitle', { name }),
      message: t('sharing.members.removeMessage', { date: formatDate(joinDate, 'dayMonthYear') }),
      confirmLabel: t('sharing.members.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(
      () => removeMember(calendar.id, uid),
      () => showToast({ message: t('sharing.members.removed', { name }) }),
    );
  }

  if (isBusy) return <BusyIndicator />;
  return (
    <View style={styles.button}>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        label={t('sharing.members.remove', { name })}
        onPress={confirmRemoval}
      />
    </View>
  );
}

export function MemberRow({ calendar, member }: MemberRowProps): ReactNode {
  const { uid, displayName: name, role } = member;
  const isOwner = role === 'owner';
  const canRemove = !isOwner && canManageCalendar(calendar);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={uid === calendar.accountUid ? t('sharing.members.self', { name }) : name}
      value={isOwner ? t('sharing.members.owner') : undefined}
      trailing={canRemove && <RemoveMemberButton calendar={calendar} member={member} />}
    />
  );
}

const styles = StyleSheet.create({ button: { marginEnd: -12 } });
