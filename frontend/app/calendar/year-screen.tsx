import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ObservanceRow } from '@/components/church/observance-row';
import { ExportYearButton } from '@/components/transfer/export-year-button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SmallMonth } from '@/components/year/small-month';
import { YearPicker } from '@/components/year/year-picker';
import { Section } from '@/components/ui/section';
import { formatCopticDay } from '@/domain/church/church-text';
import { toCopticDate } from '@/domain/church/coptic-date';
import { listYearObservances, type Observance } from '@/domain/church/observances';
import { formatDate } from '@/domain/dates/format';
import {
  buildIsoDate,
  countDaysBetween,
  FIRST_SUPPORTED_YEAR,
  LAST_SUPPORTED_YEAR,
} from '@/domain/dates/iso-date';
import { formatDateRange } from '@/domain/views/titles';
import { useTextRelativeWidth } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

/** The narrowest window, at font scale 1, that fits three small months side by side. */
const THREE_COLUMN_MIN_WIDTH = 375;

const TAB_OPTIONS = (['months', 'observances'] as const).map((value) => ({
  value,
  label: t(`calendar.year.${value}`),
}));

function MonthOverview({ year }: { year: number }): ReactNode {
  const columnCount = useTextRelativeWidth() >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  return (
    <Card>
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => (
          <View key={index} style={{ width: `${99.9 / columnCount}%` }}>
            <SmallMonth startDate={buildIsoDate(year, index + 1, 1)} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function describeDates({ startDate, endDate }: Observance): string {
  const count = countDaysBetween(startDate, endDate) + 1;
  if (count === 1) return `${formatDate(startDate, 'medium')} · ${formatCopticDay(startDate)}`;
  const style = endDate.startsWith(startDate.slice(0, 4)) ? 'dayMonth' : 'dayShortMonthYear';
  return `${formatDateRange({ startDate, endDate }, style)} · ${t('calendar.year.dayCount', { count })}`;
}

function ObservanceList({ year }: { year: number }): ReactNode {
  const observances = listYearObservances(year);
  return (['fast', 'feast'] as const).map((kind) => (
    <Section key={kind} title={t(`calendar.year.${kind}s`)}>
      {observances
        .filter((observance) => observance.kind === kind)
        .map((observance, index) => (
          <ObservanceRow key={index} observance={observance} subtitle={describeDates(observance)} />
        ))}
    </Section>
  ));
}

export function YearScreen({ route }: ScreenProps<'Year'>): ReactNode {
  const [year, setYear] = useState(route.params.year);
  const [tab, setTab] = useState(TAB_OPTIONS[0].value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const copticYear = toCopticDate(buildIsoDate(year, 1, 1)).year;
  return (
    <Screen
      header={
        <StackHeader
          title={String(year)}
          subtitle={t('calendar.year.copticYears', { first: copticYear, second: copticYear + 1 })}
          actions={<ExportYearButton year={year} />}
        />
      }
      footer={
        <View style={styles.yearControls}>
          <IconButton
            icon="chevron-back"
            label={t('calendar.year.previous')}
            disabled={year === FIRST_SUPPORTED_YEAR}
            onPress={() => setYear(year - 1)}
          />
          <Chip
            label={t('calendar.year.choose')}
            trailingIcon="chevron-down"
            onPress={() => setIsPickerOpen(true)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('calendar.year.next')}
            disabled={year === LAST_SUPPORTED_YEAR}
            onPress={() => setYear(year + 1)}
          />
        </View>
      }
    >
      <SegmentedControl
        label={t('calendar.modeLabel')}
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
      />
      {tab === 'months' ? <MonthOverview year={year} /> : <ObservanceList year={year} />}
      {isPickerOpen && (
        <YearPicker
          year={year}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(selectedYear) => {
            setYear(selectedYear);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 3, paddingVertical: 6 },
  yearControls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
