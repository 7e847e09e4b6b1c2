import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppStore } from '@/context/runtime';
import { describeGroupDate, getHitGroup } from '@/domain/views/search-groups';
import type { SearchHit } from '@/domain/events/search-events';
import { useHasLargeText, useToday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import { ResultList } from './result-list';
import { SearchHitRow } from './search-hit-row';

interface EventSearchResultsProps {
  hits: SearchHit[];
  query: string;
}

function useHiddenCalendarsNote(): string | null {
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const names = calendars.filter(({ hidden }) => hidden).map(({ name }) => name);
  if (names.length === 0) return null;
  return t('search.hiddenCalendars', { count: names.length, names: names.join(', ') });
}

function NoResults({ hiddenNote }: { hiddenNote: string | null }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noResults.title')}
      message={hiddenNote ?? t('search.noResults.message')}
    >
      {hiddenNote && (
        <Button
          variant="secondary"
          label={t('search.openCalendars')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendars' }, { pop: true })}
        />
      )}
    </EmptyState>
  );
}

export function EventSearchResults({ hits, query }: EventSearchResultsProps): ReactNode {
  const today = useToday();
  const dateSeparator = useHasLargeText() ? '\n' : ' · ';
  const hiddenNote = useHiddenCalendarsNote();

  function renderHit(hit: SearchHit, index: number): ReactNode {
    const { date, isFirst, isLast } = getHitGroup(hits, index, today);
    return (
      <>
        {hit.isPast && !hits[index - 1]?.isPast && (
          <AppText role="heading" variant="heading" style={styles.pastHeading}>
            {t('search.pastEvents')}
          </AppText>
        )}
        {isFirst && (
          <AppText role="heading" variant="section" style={styles.dateHeading}>
            {describeGroupDate(date, today).replace(' · ', dateSeparator)}
          </AppText>
        )}
        <SearchHitRow hit={hit} query={query} date={date} isFirst={isFirst} isLast={isLast} />
      </>
    );
  }

  return (
    <ResultList
      items={hits}
      query={query}
      getKey={({ occurrence }) => occurrence.event.id}
      renderItem={renderHit}
      emptyContent={
        query.trim() ? (
          <NoResults hiddenNote={hiddenNote} />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('search.empty.title')}
            message={t('search.empty.message')}
          />
        )
      }
      footerText={hits.length > 0 ? hiddenNote : null}
    />
  );
}

const styles = StyleSheet.create({
  pastHeading: { paddingHorizontal: 4, paddingTop: 20 },
  dateHeading: { paddingHorizontal: 4, paddingTop: 14, paddingBottom: 6 },
});
