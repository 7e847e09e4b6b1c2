import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { t } from '../../locales/i18n';
import type { CalendarRecord } from '../calendars/calendar-record';
import type { Instant } from '../dates/time-zone';
import { MILLISECONDS_PER_MINUTE } from '../dates/wall-time';
import { canManageCalendar } from './members';

export function describeLastSync(lastSyncAt: Instant | null, now: Instant): string {
  if (lastSyncAt === null) return t('account.sync.never');
  if (now - lastSyncAt < MILLISECONDS_PER_MINUTE) return t('account.sync.justNow');
  return t('account.sync.ago', { duration: formatDistanceStrict(lastSyncAt, now) });
}

/** Returns "On this phone only", "3 members · You own this" or "14 members · 1 change pending". */
export function describeCalendar(calendar: CalendarRecord, pendingCount: number): string {
  const pendingText = pendingCount > 0 && t('account.sync.pendingCount', { count: pendingCount });
  if (calendar.kind !== 'shared') return pendingText || t(`calendars.kind.${calendar.kind}`);
  const membersText = t('calendars.memberCount', { count: calendar.memberUids.length });
  const detail = pendingText || (canManageCalendar(calendar) && t('calendars.owned'));
  return detail ? `${membersText} · ${detail}` : membersText;
}
