import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePalette } from '@/context/theme';
import { FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '@/domain/dates/iso-date';
import { toInstant, toWallTime } from '@/domain/dates/time-zone';
import { buildWallTime, type WallTime } from '@/domain/dates/wall-time';
import { useFirstWeekday, useIs24HourClock, useTimeZone } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import type { DateTimePickerProps } from '../date-time-picker';

interface PickerOptions {
  mode: DateTimePickerProps['mode'];
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/**
 * A time is picked in UTC, where every wall time exists exactly once. A date is picked in the
 * device's zone, because the picker marks today in the zone that it is given.
 */
function usePickerOptions(
  mode: PickerOptions['mode'],
  value: WallTime,
  onChange: (value: WallTime) => void,
): PickerOptions {
  const deviceZone = useTimeZone();
  const timeZoneName = mode === 'date' ? deviceZone : 'UTC';
  const toPickerDate = (wallTime: WallTime): Date => new Date(toInstant(wallTime, timeZoneName));
  return {
    mode,
    timeZoneName,
    value: toPickerDate(value),
    ...(mode === 'date' && {
      minimumDate: toPickerDate(buildWallTime(FIRST_SUPPORTED_DATE, '12:00')),
      maximumDate: toPickerDate(buildWallTime(LAST_SUPPORTED_DATE, '12:00')),
    }),
    onValueChange: (_event, date) => onChange(toWallTime(date.getTime(), timeZoneName)),
  };
}

function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [draft, setDraft] = useState(value);
  const options = usePickerOptions(mode, draft, setDraft);
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        {...options}
        accessibilityLabel={title}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={palette.link}
        themeVariant={palette.colorScheme}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </Sheet>
  );
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const is24Hour = useIs24HourClock();
  const firstWeekday = useFirstWeekday();
  const options = usePickerOptions(mode, value, onConfirm);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour,
      firstDayOfWeek: firstWeekday as 0 | 1 | 2 | 3 | 4 | 5 | 6,
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    // dismiss() rejects when the activity has been destroyed, which also closes the dialog.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
