import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChurchSearchResults } from '@/components/church/church-search-results';
import { EventSearchResults } from '@/components/search/event-search-results';
import { SearchField } from '@/components/search/search-field';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useEventSearch } from '@/hooks/use-event-search';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import type { ScreenProps } from '../stack';

const SEARCH_SCOPES = ['events', 'church'] as const;

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const [text, setText] = useState('');
  const [scope, setScope] = useState<(typeof SEARCH_SCOPES)[number]>('events');
  const query = useDeferredValue(text);
  const hits = useEventSearch(query);

  const header = (
    <View style={styles.header}>
      <View style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField autoFocus label={t('search.label')} value={text} onChange={setText} />
        </View>
        <Button isCompact variant="text" label={t('common.cancel')} onPress={navigation.goBack} />
      </View>
      <SegmentedControl
        label={t('search.scopeLabel')}
        options={SEARCH_SCOPES.map((value) => ({ value, label: t(`search.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
    </View>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scope === 'events' ? (
          <EventSearchResults hits={hits} query={query} />
        ) : (
          <ChurchSearchResults query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 11 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
