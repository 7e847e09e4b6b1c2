import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ObservanceRow } from '@/components/church/observance-row';
import { OccurrenceRow } from '@/components/events/occurrence-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DatePager } from '@/components/ui/date-pager';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { findNextMajorObservance } from '@/domain/church/observances';
import { countDaysBetween, type DateRange } from '@/domain/dates/iso-date';
import { DAY_PAGING } from '@/domain/views/pages';
import { useOccurrences } from '@/hooks/use-occurrences';
import { t } from '@/locales/i18n';
import { CARD_ROW, SCREEN_MARGIN } from '@/styles/tokens';

import { ChurchCard } from './church-card';

const DayPage = memo(function DayPage({ startDate: date }: DateRange): ReactNode {
  const navigation = useNavigation();
  const occurrences = useOccurrences(date, date);
  const nextObservance = findNextMajorObservance(date);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.event.id + occurrence.occurrenceDate}
            occurrence={occurrence}
            date={date}
          />
        ))}
        {occurrences.length === 0 && (
          <Touchable
            onPress={() => navigation.navigate('EventEditor', { date })}
            style={styles.empty}
          >
            <Icon name="add-circle-outline" />
            <AppText color="textSecondary" style={styles.emptyText}>
              {t('calendar.noEvents')}
            </AppText>
          </Touchable>
        )}
      </Card>
      <ChurchCard date={date} />
      {nextObservance && (
        <Section title={t('calendar.comingUp')}>
          <ObservanceRow
            observance={nextObservance}
            value={t('calendar.inDays', {
              count: countDaysBetween(date, nextObservance.startDate),
            })}
          />
        </Section>
      )}
    </ScrollView>
  );
});

export function DayView(): ReactNode {
  const { width } = useWindowDimensions();
  return <DatePager paging={DAY_PAGING} width={width} Page={DayPage} />;
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  empty: { ...CARD_ROW, minHeight: 58 },
  emptyText: { flex: 1, fontSize: 15 },
});
