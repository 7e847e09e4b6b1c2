import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { HighlightedText } from '@/components/search/highlighted-text';
import { ResultList } from '@/components/search/result-list';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { EmptyState } from '@/components/ui/empty-state';
import { getChurchSearchIndex } from '@/content/church-search-index';
import { parseDateQuery } from '@/domain/church/date-query';
import {
  type ChurchSearchHit,
  getSynaxariumDate,
  respellQuery,
  searchChurch,
} from '@/domain/church/search-church';
import { formatBothDates } from '@/domain/readings/reading-text';
import { formatDateRange } from '@/domain/views/titles';
import { useToday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

function HitCard({ hit, query }: { hit: ChurchSearchHit; query: string }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { entry, startDate, endDate } = hit;
  const kind = t(`readings.synaxarium.kinds.${entry.kind}`);
  const dates =
    startDate === endDate
      ? formatBothDates(startDate, today)
      : formatDateRange(hit, 'dayMonthYear');

  function openHit(): void {
    Keyboard.dismiss();
    const date = getSynaxariumDate(hit);
    if (date) navigation.navigate('Synaxarium', { date, commemorationId: entry.id });
    else navigation.navigate('Digest', { date: startDate });
  }

  return (
    <Card style={styles.card}>
      <DisclosureRow accessibilityLabel={`${entry.name}, ${kind}, ${dates}`} onPress={openHit}>
        <AppText variant="section" color={entry.kind === 'fast' ? 'fast' : 'feast'}>
          {kind}
        </AppText>
        <AppText variant="serifLabel">
          <HighlightedText text={entry.name} query={respellQuery(query, entry.name)} />
        </AppText>
        <AppText variant="secondary">{dates}</AppText>
      </DisclosureRow>
    </Card>
  );
}

function NoHits({ query }: { query: string }): ReactNode {
  const failure = parseDateQuery(query) ? 'invalidDate' : 'noResults';
  const state = query.trim() === '' ? 'empty' : failure;
  return (
    <EmptyState
      icon="coptic-cross"
      title={t(`readings.search.${state}.title`)}
      message={t(`readings.search.${state}.message`)}
    />
  );
}

export function ChurchSearchResults({ query }: { query: string }): ReactNode {
  const today = useToday();
  return (
    <ResultList
      items={searchChurch(getChurchSearchIndex(), query, today)}
      query={query}
      getKey={({ entry }) => entry.id}
      renderItem={(hit) => <HitCard hit={hit} query={query} />}
      emptyContent={<NoHits query={query} />}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: 8 } });
