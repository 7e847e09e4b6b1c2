import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/runtime';
import { formatDateNear, formatTime } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import { buildWallTime, getDatePart, getTimePart, type TimeOfDay } from '@/domain/dates/wall-time';
import { useIs24HourClock, useToday } from '@/hooks/use-device';
import type { DateTimePickerProps } from '@/services/date-time-picker';

import { Chip } from './chip';

function PickerChip({
  text,
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'> & { text: string }): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={text}
        accessibilityLabel={`${pickerProps.title}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onConfirm(value);
          }}
        />
      )}
    </>
  );
}

interface ValueChipProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function DateChip({ label, value, onChange }: ValueChipProps<IsoDate>): ReactNode {
  const text = formatDateNear(value, 'short', useToday());
  return (
    <PickerChip
      mode="date"
      title={label}
      text={text}
      value={buildWallTime(value, '12:00')}
      onConfirm={(wallTime) => onChange(getDatePart(wallTime))}
    />
  );
}

export function TimeChip({ label, value, onChange }: ValueChipProps<TimeOfDay>): ReactNode {
  const today = useToday();
  const text = formatTime(value, useIs24HourClock());
  return (
    <PickerChip
      mode="time"
      title={label}
      text={text}
      value={buildWallTime(today, value)}
      onConfirm={(wallTime) => onChange(getTimePart(wallTime))}
    />
  );
}
