import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Backup } from '@/domain/backup/backup-file';
import { formatDate } from '@/domain/dates/format';
import { toWallTime } from '@/domain/dates/time-zone';
import { getDatePart } from '@/domain/dates/wall-time';
import { groupItems } from '@/domain/group-items';
import { useTimeZone } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const creationDate = getDatePart(toWallTime(Date.parse(backup.createdAt), useTimeZone()));
  const eventsByCalendar = groupItems(backup.events, ({ calendarId }) => calendarId);
  return (
    <>
      <Card>
        <ListRow
          leading={<IconBadge icon="archive-outline" size={44} />}
          title={t('transfer.restore.savedOn', { date: formatDate(creationDate, 'dayMonthYear') })}
          subtitle={t('transfer.restore.mergeNote')}
        />
      </Card>
      <Section title={t('transfer.restore.contents')}>
        {backup.calendars.map(({ id, name, color }) => (
          <ListRow
            key={id}
            leading={<ColorDot color={color} size={20} />}
            title={name}
            value={t('transfer.eventCount', { count: eventsByCalendar.get(id)?.length ?? 0 })}
          />
        ))}
        <ListRow icon="settings-outline" title={t('transfer.restore.settings')} />
        {backup.practiceData && (
          <ListRow
            icon="flame-outline"
            title={t('transfer.restore.practices')}
            value={t('transfer.count', { count: backup.practiceData.practices.length })}
          />
        )}
      </Section>
    </>
  );
}
