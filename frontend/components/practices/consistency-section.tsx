import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/context/runtime';
import { addDays, type IsoDate } from '@/domain/dates/iso-date';
import { buildChartDays, CHART_WEEK_COUNT } from '@/domain/practices/chart';
import { countStreakDays } from '@/domain/practices/streak';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFirstWeekday, useToday } from '@/hooks/use-device';
import { usePractice } from '@/hooks/use-practices';
import { t } from '@/locales/i18n';
import { TOUCH_TARGET } from '@/styles/tokens';

import { ChartLegend } from './chart-legend';
import { ConsistencyChart } from './consistency-chart';
import { DaySheet } from './day-sheet';
import { PracticeFilter } from './practice-filter';

const CARD_PADDING = 14;

function StreakSummary({ dayCount }: { dayCount: number }): ReactNode {
  const title = t('practices.streak.title');
  const value = t('practices.streak.dayCount', { count: dayCount });
  return (
    <View accessible role="group" aria-label={`${title}, ${value}`} style={styles.streak}>
      <IconBadge icon="flame" size={40} />
      <View>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="secondary">{title}</AppText>
      </View>
    </View>
  );
}

export function ConsistencySection(): ReactNode {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const chartWidth = useCardWidth() - 2 * CARD_PADDING;
  const { practices, logs } = useAppStore('practices', (state) => state);
  const [selectedId, setSelectedId] = useState<string>();
  const [sheetDate, setSheetDate] = useState<IsoDate | null>(null);
  const selectedPractice = usePractice(selectedId);
  const chartedPractices = selectedPractice ? [selectedPractice] : practices;

  return (
    <Section title={t('practices.chart.title', { weekCount: CHART_WEEK_COUNT })}>
      <View style={styles.content}>
        <View style={styles.header}>
          <StreakSummary dayCount={countStreakDays(chartedPractices, logs, today)} />
          {practices.length > 1 && (
            <PracticeFilter
              practices={practices}
              selectedPractice={selectedPractice}
              onSelect={setSelectedId}
            />
          )}
        </View>
        <ConsistencyChart
          days={buildChartDays(chartedPractices, logs, today, firstWeekday)}
          width={chartWidth}
          onSelectDate={setSheetDate}
        />
        <ChartLegend />
        <Touchable
          aria-label={t('practices.chart.review')}
          onPress={() => setSheetDate(addDays(today, -1))}
          style={styles.hint}
        >
          <AppText variant="secondary">{t('practices.chart.hint')}</AppText>
        </Touchable>
        {sheetDate && (
          <DaySheet
            date={sheetDate}
            onChangeDate={setSheetDate}
            onClose={() => setSheetDate(null)}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: CARD_PADDING, paddingTop: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 6,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  hint: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 10 },
});
