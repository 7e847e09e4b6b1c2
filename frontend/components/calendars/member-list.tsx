import { LIMITS } from '@nofri/contracts/limits';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { listMembers } from '@/domain/sharing/members';
import { t } from '@/locales/i18n';

import { MemberRow } from './member-row';

const COLLAPSED_ROW_COUNT = 8;

export function MemberList({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const members = listMembers(calendar);
  const count = members.length;
  const visibleMembers = members.filter(
    ({ uid }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || uid === calendar.accountUid,
  );
  return (
    <Section title={t('sharing.members.title', { count, max: LIMITS.memberCount })}>
      {visibleMembers.map((member) => (
        <MemberRow key={member.uid} calendar={calendar} member={member} />
      ))}
      {visibleMembers.length < count && (
        <Button
          variant="text"
          label={t('sharing.members.showAll', { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
