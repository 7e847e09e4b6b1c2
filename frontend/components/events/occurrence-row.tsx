import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/context/runtime';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { Occurrence } from '@/domain/events/occurrences';
import { describeAssignees, describeCreator, listAssigneeNames } from '@/domain/sharing/members';
import { describeOccurrenceTime } from '@/domain/views/occurrence-text';
import { useCalendar, useCalendarColor } from '@/hooks/use-calendar';
import { useIs24HourClock } from '@/hooks/use-device';
import { useOpenEvent } from '@/hooks/use-open-event';
import { t } from '@/locales/i18n';

import { AssigneeAvatars } from './assignee-avatars';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** The day under which the row is listed. */
  date: IsoDate;
}

export function OccurrenceRow({ occurrence, date }: OccurrenceRowProps): ReactNode {
  const { event, occurrenceDate } = occurrence;
  const openEvent = useOpenEvent();
  const backgroundColor = useCalendarColor(event.calendarId);
  const calendar = useCalendar(event.calendarId);
  const isPending = useAppStore('sync', (state) => state.pendingEventIds.has(event.id));
  const assigneeNames = listAssigneeNames(event, calendar);
  // The location is last, because a long one is truncated.
  const details = [
    describeOccurrenceTime(occurrence, date, useIs24HourClock()),
    describeCreator(event, calendar),
    isPending && t('sharing.event.pending'),
    event.location,
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[event.title, ...details, describeAssignees(assigneeNames)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openEvent(event, occurrenceDate)}
      style={styles.row}
    >
      <View style={[styles.colorBar, { backgroundColor }]} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {event.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {details.join(' · ')}
        </AppText>
      </View>
      {isPending && <Icon name="cloud-upload-outline" size={17} color="textSecondary" />}
      {event.reminders.length > 0 && (
        <Icon name="notifications-outline" size={17} color="textSecondary" />
      )}
      {assigneeNames.length > 0 && <AssigneeAvatars names={assigneeNames} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  text: { flex: 1 },
});
