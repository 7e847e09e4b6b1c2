import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResultList } from '@/components/search/result-list';
import { SearchField } from '@/components/search/search-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { t } from '@/locales/i18n';
import { createStylesHook } from '@/context/theme';
import { SCREEN_MARGIN } from '@/styles/tokens';

interface SearchSheetProps<Item> {
  title: string;
  subtitle?: string;
  searchLabel: string;
  noResultsText: string;
  findItems: (query: string) => Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** For a list that stays open while several options are chosen. */
  hasDoneButton?: boolean;
  onClose: () => void;
}

/** A full-height sheet with a list of options that a search field filters. */
export function SearchSheet<Item>({
  searchLabel,
  noResultsText,
  findItems,
  getKey,
  renderItem,
  hasDoneButton,
  ...sheetProps
}: SearchSheetProps<Item>): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const items = findItems(query);
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <ResultList
        items={items}
        query={query}
        getKey={getKey}
        renderItem={renderItem}
        footerText={items.length === 0 ? noResultsText : null}
      />
      {hasDoneButton && (
        <View style={[styles.footer, { marginBottom }]}>
          <Button label={t('common.done')} onPress={sheetProps.onClose} />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  footer: {
    padding: SCREEN_MARGIN,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
