import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { getDatePart } from '@/domain/dates/wall-time';
import { buildOccurrence } from '@/domain/events/build-occurrence';
import { describeSchedule } from '@/domain/sharing/schedule-text';
import type { UnsavedChange } from '@/domain/sync/unsaved-change';
import { useIs24HourClock, useTimeZone, useToday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import { UnsavedActions } from './unsaved-actions';

export function UnsavedChangeCard({ change }: { change: UnsavedChange }): ReactNode {
  const { event, calendarName, reason } = change;
  const occurrence = buildOccurrence(event, getDatePart(event.start), useTimeZone());
  const { dateText, timeText } = describeSchedule(occurrence, useToday(), useIs24HourClock());
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <AppText role="heading" variant="label">
          {event.title}
        </AppText>
        <AppText variant="secondary">{`${dateText} · ${timeText}`}</AppText>
        <AppText variant="secondary" numberOfLines={3}>
          {[calendarName, event.location, event.notes].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="secondary" color="error" style={styles.reason}>
          {t(`sync.unsavedReasons.${reason}`)}
        </AppText>
        {/* The key resets the request state when the list recycles this card. */}
        <UnsavedActions key={change.id} changes={[change]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  content: { gap: 2, padding: 14 },
  reason: { paddingTop: 6, paddingBottom: 10 },
});
