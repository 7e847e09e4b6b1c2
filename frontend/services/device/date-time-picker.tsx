import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePalette } from '@/context/theme';
import { FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '@/domain/dates/iso-date';
import {
  buildWallTime,
  fromUtcMilliseconds,
  toUtcMilliseconds,
  type WallTime,
} from '@/domain/dates/wall-time';
import { useFirstWeekday, useIs24HourClock } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import type { DateTimePickerProps } from '../date-time-picker';

function toPickerDate(wallTime: WallTime): Date {
  return new Date(toUtcMilliseconds(wallTime));
}

/** The pickers run in UTC, where every wall time exists exactly once. */
const PICKER_OPTIONS = {
  timeZoneName: 'UTC',
  minimumDate: toPickerDate(buildWallTime(FIRST_SUPPORTED_DATE, '00:00')),
  maximumDate: toPickerDate(buildWallTime(LAST_SUPPORTED_DATE, '23:59')),
};

function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        {...PICKER_OPTIONS}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={toPickerDate(draft)}
        onValueChange={(_event, date) => setDraft(fromUtcMilliseconds(date.getTime()))}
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
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      mode,
      is24Hour,
      firstDayOfWeek: firstWeekday as 0 | 1 | 2 | 3 | 4 | 5 | 6,
      value: toPickerDate(value),
      onValueChange: (_event, date) => onConfirm(fromUtcMilliseconds(date.getTime())),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
