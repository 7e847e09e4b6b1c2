import type { EventRecord } from '@nofri/contracts/event';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { formatCopticDate } from '@/domain/church/church-text';
import type { IsoDate } from '@/domain/dates/iso-date';
import { getDatePart } from '@/domain/dates/wall-time';
import { describeReminder } from '@/domain/editor/reminder-options';
import { buildOccurrence } from '@/domain/events/build-occurrence';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';
import { describeRepeat } from '@/domain/events/repeat-text';
import { describeAssignees, describeCreator, listAssigneeNames } from '@/domain/sharing/members';
import { describeSchedule } from '@/domain/sharing/schedule-text';
import { useIs24HourClock, useTimeZone, useToday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

interface EventDetailsProps {
  event: EventRecord;
  calendar: CalendarRecord;
  occurrenceDate: IsoDate;
}

interface DetailRowProps {
  icon: IconName;
  text: string;
  note?: string | null;
}

function DetailRow({ icon, text, note }: DetailRowProps): ReactNode {
  return (
    <View style={styles.detail}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText selectable>{text}</AppText>
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </View>
    </View>
  );
}

/** The content of another member's event. */
export function EventDetails({ event, calendar, occurrenceDate }: EventDetailsProps): ReactNode {
  const { title, allDay, location, notes, reminders } = event;
  const uses24HourClock = useIs24HourClock();
  const content = getOccurrenceContent(event, occurrenceDate);
  const occurrence = buildOccurrence(event, getDatePart(content.start), useTimeZone());
  const { dateText, timeText } = describeSchedule(occurrence, useToday(), uses24HourClock);
  const creatorText = describeCreator(event, calendar);
  const assigneesText = describeAssignees(listAssigneeNames(event, calendar));
  const remindersText = reminders
    .map((minutes) => describeReminder(minutes, { allDay, uses24HourClock }))
    .join(', ');

  return (
    <>
      <Card>
        <View style={styles.summary}>
          <AppText selectable role="heading" variant="heading">
            {title}
          </AppText>
          <View style={styles.calendar}>
            <ColorDot color={calendar.color} size={10} />
            <AppText variant="secondary" style={styles.text}>
              {calendar.name}
            </AppText>
          </View>
        </View>
        <DetailRow
          icon="calendar-outline"
          text={dateText}
          note={formatCopticDate(getDatePart(occurrence.start))}
        />
        <DetailRow icon="time-outline" text={timeText} />
        {content.rrule && <DetailRow icon="repeat" text={describeRepeat(content.rrule, content)} />}
        {remindersText && (
          <DetailRow
            icon="notifications-outline"
            text={remindersText}
            note={assigneesText && t('sharing.event.assignedReminders')}
          />
        )}
        {location && <DetailRow icon="location-outline" text={location} />}
        {notes && <DetailRow icon="document-text-outline" text={notes} />}
      </Card>
      <Card>
        {creatorText && (
          <ListRow
            icon="lock-closed-outline"
            title={creatorText}
            subtitle={t('sharing.event.readOnly')}
          />
        )}
        {assigneesText && <DetailRow icon="people-outline" text={assigneesText} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, padding: 14 },
  calendar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  detail: { flexDirection: 'row', gap: 12, padding: 14 },
  text: { flex: 1 },
});
