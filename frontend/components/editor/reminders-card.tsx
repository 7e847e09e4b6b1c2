import type { EventContent } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { NotificationBanner } from '@/components/reminders/notification-banner';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { abbreviateReminder, describeReminder } from '@/domain/editor/reminder-options';
import { useCalendar } from '@/hooks/use-calendar';
import { useIs24HourClock } from '@/hooks/use-device';
import { useRequestNotificationPermission } from '@/hooks/use-notification-permission';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import { AssigneesField } from './assignees-field';
import { ChipRow } from './chip-row';
import { ReminderSheet } from './reminder-sheet';

function RemindersField(): ReactNode {
  const { control } = useFormContext<EventContent>();
  const { value: reminders, onChange } = useController({ control, name: 'reminders' }).field;
  const allDay = useWatch({ control, name: 'allDay' });
  const format = { allDay, uses24HourClock: useIs24HourClock() };
  const requestPermission = useRequestNotificationPermission();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const isLimitReached = reminders.length >= LIMITS.reminderCount;

  function addReminder(minutes: number): void {
    closeSheet();
    onChange([...reminders, minutes].sort((left, right) => left - right));
    requestPermission();
  }

  return (
    <>
      <ChipRow
        icon="notifications-outline"
        trailing={
          !isLimitReached && (
            <Button
              isCompact
              variant="text"
              label={t('common.add')}
              accessibilityLabel={t('events.reminders.add')}
              onPress={openSheet}
            />
          )
        }
      >
        {reminders.length === 0 && <AppText>{t('events.reminders.label')}</AppText>}
        {reminders.map((minutes) => (
          <Chip
            key={minutes}
            label={abbreviateReminder(minutes, format)}
            accessibilityLabel={t('events.reminders.remove', {
              reminder: describeReminder(minutes, format),
            })}
            trailingIcon="close"
            onPress={() => onChange(reminders.filter((other) => other !== minutes))}
          />
        ))}
        {isLimitReached && (
          <AppText variant="secondary" style={styles.limit}>
            {t('events.reminders.limit', { max: LIMITS.reminderCount })}
          </AppText>
        )}
      </ChipRow>
      {reminders.length > 0 && <NotificationBanner isInCard />}
      {isOpen && (
        <ReminderSheet
          reminders={reminders}
          format={format}
          onAdd={addReminder}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The reminders and, on a shared calendar, the assignees whom they also notify. */
export function RemindersCard(): ReactNode {
  const calendar = useCalendar(useWatch<EventContent, 'calendarId'>({ name: 'calendarId' }));
  return (
    <Card>
      <RemindersField />
      {calendar?.kind === 'shared' && <AssigneesField calendar={calendar} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  limit: { width: '100%', paddingTop: 2, paddingBottom: 8 },
});
