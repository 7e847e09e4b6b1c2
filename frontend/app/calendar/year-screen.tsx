import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportYearButton } from '@/components/transfer/export-year-button';
import { Chip } from '@/components/ui/chip';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MonthOverview } from '@/components/year/month-overview';
import { ObservanceList } from '@/components/year/observance-list';
import { YearPicker } from '@/components/year/year-picker';
import { toCopticDate } from '@/domain/church/coptic-date';
import { buildIsoDate, FIRST_SUPPORTED_YEAR, LAST_SUPPORTED_YEAR } from '@/domain/dates/iso-date';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

const TAB_OPTIONS = (['months', 'observances'] as const).map((value) => ({
  value,
  label: t(`calendar.year.${value}`),
}));

export function YearScreen({ route }: ScreenProps<'Year'>): ReactNode {
  const [year, setYear] = useState(route.params.year);
  const [tab, setTab] = useState(TAB_OPTIONS[0].value);
  const picker = useSheet();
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
            isCompact
            label={t('calendar.year.choose')}
            trailingIcon="chevron-down"
            onPress={picker.openSheet}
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
      {picker.isOpen && (
        <YearPicker
          year={year}
          onClose={picker.closeSheet}
          onSelect={(selectedYear) => {
            setYear(selectedYear);
            picker.closeSheet();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearControls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
