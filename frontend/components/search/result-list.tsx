import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { SCREEN_MARGIN } from '@/styles/tokens';

interface ResultListProps<Item> {
  items: readonly Item[];
  query: string;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  emptyContent?: ReactElement;
  footerText?: string | null;
}

/** The list under a `SearchField`. It scrolls to the top whenever `query` changes. */
export function ResultList<Item>({
  items,
  query,
  getKey,
  renderItem,
  emptyContent,
  footerText,
}: ResultListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={
        footerText ? (
          <AppText variant="secondary" style={styles.footer}>
            {footerText}
          </AppText>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: SCREEN_MARGIN, textAlign: 'center' } });
