import { type ReactNode, useMemo } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { formatDate, formatTime } from '@/domain/dates/format';
import { convertWallTime, isKnownTimeZone } from '@/domain/dates/time-zone';
import { getDatePart, getTimePart, type WallTime } from '@/domain/dates/wall-time';
import {
  filterTimeZones,
  formatZoneOffset,
  getZoneCity,
  listTimeZones,
  type TimeZoneEntry,
} from '@/domain/editor/time-zones';
import { useIs24HourClock, useTimeZone } from '@/hooks/use-device';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import { SearchSheet } from './search-sheet';
import { ValueRow } from './value-row';

interface TimeZoneFieldProps {
  value: string;
  /** The event's start, as a wall time in `value`. */
  start: WallTime;
  onChange: (timeZone: string) => void;
}

function TimeZoneSheet({
  value,
  start,
  onChange,
  onClose,
}: TimeZoneFieldProps & { onClose: () => void }): ReactNode {
  const deviceZone = useTimeZone();
  const entries = useMemo(() => listTimeZones([value, deviceZone]), [value, deviceZone]);

  function renderEntry({ name, city, country }: TimeZoneEntry): ReactNode {
    // Checked per visible row, because `Intl` is too slow on phones to check the whole table.
    if (!isKnownTimeZone(name)) return null;
    const deviceLabel = name === deviceZone && t('events.timeZone.device');
    return (
      <OptionRow
        title={city}
        subtitle={[country, formatZoneOffset(name, start), deviceLabel].filter(Boolean).join(' · ')}
        isSelected={name === value}
        onPress={() => {
          onClose();
          onChange(name);
        }}
      />
    );
  }

  return (
    <SearchSheet
      title={t('events.timeZone.label')}
      searchLabel={t('events.timeZone.search')}
      noResultsText={t('events.timeZone.noResults')}
      findItems={(query) => filterTimeZones(entries, query)}
      getKey={({ name }) => name}
      renderItem={renderEntry}
      onClose={onClose}
    />
  );
}

export function TimeZoneField({ value, start, onChange }: TimeZoneFieldProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const localStart = convertWallTime(start, value, useTimeZone());
  const localStartNote = t('events.timeZone.localStart', {
    date: formatDate(getDatePart(localStart), 'short'),
    time: formatTime(getTimePart(localStart), useIs24HourClock()),
  });
  return (
    <>
      <ValueRow
        icon="globe-outline"
        label={t('events.timeZone.label')}
        value={getZoneCity(value)}
        note={localStart === start ? null : localStartNote}
        onPress={openSheet}
      />
      {isOpen && (
        <TimeZoneSheet value={value} start={start} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
