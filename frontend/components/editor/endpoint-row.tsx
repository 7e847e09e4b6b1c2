import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DateChip, TimeChip } from '@/components/ui/date-time-chips';
import { FieldError } from '@/components/ui/field-error';
import { formatCopticDay } from '@/domain/church/church-text';
import type { IsoDate } from '@/domain/dates/iso-date';
import { buildWallTime, getDatePart, getTimePart, type WallTime } from '@/domain/dates/wall-time';
import { t } from '@/locales/i18n';

interface EndpointRowProps {
  endpoint: 'start' | 'end';
  value: WallTime | IsoDate;
  error?: string;
  onChange: (value: WallTime | IsoDate) => void;
}

export function EndpointRow({ endpoint, value, error, onChange }: EndpointRowProps): ReactNode {
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <View style={styles.indent}>
      <View style={styles.row}>
        <View style={styles.label}>
          <AppText variant="label" color={error ? 'error' : 'text'}>
            {t(`events.${endpoint}.label`)}
          </AppText>
          <AppText variant="secondary">{formatCopticDay(date)}</AppText>
        </View>
        <View style={styles.chips}>
          <DateChip
            label={t(`events.${endpoint}.date`)}
            value={date}
            onChange={(nextDate) => onChange(time ? buildWallTime(nextDate, time) : nextDate)}
          />
          {time !== '' && (
            <TimeChip
              label={t(`events.${endpoint}.time`)}
              value={time}
              onChange={(nextTime) => onChange(buildWallTime(date, nextTime))}
            />
          )}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { paddingStart: 32 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexGrow: 1 },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
