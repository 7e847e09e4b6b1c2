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
  const details = [
    describeOccurrenceTime(occurrence, date, useIs24HourClock()),
    event.location,
  ].filter(Boolean);
  const syncDetails = [
    describeCreator(event, calendar),
    isPending && t('sharing.event.pending'),
  ].filter(Boolean);
  const labelParts = [event.title, ...details, ...syncDetails, describeAssignees(assigneeNames)];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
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
        {syncDetails.length > 0 && <AppText variant="secondary">{syncDetails.join(' · ')}</AppText>}
      </View>
      <View style={styles.markers}>
        {(isPending || event.reminders.length > 0) && (
          <Icon
            name={isPending ? 'cloud-upload-outline' : 'notifications-outline'}
            size={17}
            color="textSecondary"
          />
        )}
        {assigneeNames.length > 0 && <AssigneeAvatars names={assigneeNames} />}
      </View>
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
  markers: { alignItems: 'flex-end', gap: 6 },
});
