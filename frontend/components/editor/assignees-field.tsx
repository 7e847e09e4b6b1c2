import type { EventContent } from '@nofri/contracts/event';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { OptionRow } from '@/components/ui/option-row';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { findMembers } from '@/domain/editor/member-search';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import { ChipRow } from './chip-row';
import { SearchSheet } from './search-sheet';

/** A larger calendar shows chips for its assignees only, and lists its members in a sheet. */
const MAX_CHIP_COUNT = 6;

export function AssigneesField({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const { field } = useController<EventContent, 'assigneeUids'>({ name: 'assigneeUids' });
  const { value: assigneeUids, onChange } = field;
  const { isOpen, openSheet, closeSheet } = useSheet();
  const members = findMembers(calendar, '');
  const assignees = members.filter(({ uid }) => assigneeUids.includes(uid));
  const hasSheet = members.length > MAX_CHIP_COUNT;
  const overflowCount = assignees.length - MAX_CHIP_COUNT;

  function toggleAssignee(uid: string): void {
    const otherUids = assigneeUids.filter((other) => other !== uid);
    onChange(assigneeUids.includes(uid) ? otherUids : [...otherUids, uid]);
  }

  return (
    <>
      <ChipRow icon="people-outline">
        {(hasSheet ? assignees.slice(0, MAX_CHIP_COUNT) : members).map(({ uid, name }) => (
          <Chip
            key={uid}
            role="checkbox"
            label={name}
            accessibilityLabel={t('events.assignees.assignTo', { name })}
            icon={assigneeUids.includes(uid) ? 'checkmark' : undefined}
            isSelected={assigneeUids.includes(uid)}
            onPress={() => toggleAssignee(uid)}
          />
        ))}
        {hasSheet && (
          <Chip
            icon="add"
            label={
              overflowCount > 0
                ? t('events.assignees.more', { count: overflowCount })
                : t('events.assignees.choose')
            }
            accessibilityLabel={t('events.assignees.chooseLabel')}
            onPress={openSheet}
          />
        )}
      </ChipRow>
      {isOpen && (
        <SearchSheet
          title={t('events.assignees.label')}
          subtitle={t('events.assignees.selectedCount', {
            count: assignees.length,
            total: members.length,
          })}
          searchLabel={t('events.assignees.search')}
          noResultsText={t('events.assignees.noResults')}
          findItems={(query) => findMembers(calendar, query)}
          getKey={({ uid }) => uid}
          renderItem={({ uid, name }) => (
            <OptionRow
              role="checkbox"
              leading={<Avatar name={name} />}
              title={name}
              isSelected={assigneeUids.includes(uid)}
              onPress={() => toggleAssignee(uid)}
            />
          )}
          hasDoneButton
          onClose={closeSheet}
        />
      )}
    </>
  );
}
