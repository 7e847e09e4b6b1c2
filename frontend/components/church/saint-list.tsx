import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import type { Saint } from '@/content/synaxarium';
import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import { Emblem } from './emblem';
import { SaintArticle } from './saint-article';

function ArticleSeparator(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.separatorLine} />
      <Icon name="coptic-cross" color="feast" />
      <View style={styles.separatorLine} />
    </View>
  );
}

interface SaintListProps {
  saints: Saint[];
  /** The commemoration to scroll to when the list mounts. */
  initialId?: string;
}

/** Every entry of one day, under a row of chips that scroll to each. */
export function SaintList({ saints, initialId }: SaintListProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());

  function scrollToArticle(id: string, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(id), animated });
  }

  function recordOffset(id: string, offset: number): void {
    const isFirstLayout = !offsetsRef.current.has(id);
    offsetsRef.current.set(id, offset);
    if (isFirstLayout && id === initialId) scrollToArticle(id, false);
  }

  return (
    <>
      {saints.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {saints.map(({ id, name }) => (
            <Chip
              key={id}
              isCompact
              label={name}
              accessibilityLabel={t('readings.synaxarium.goToEntry', { name })}
              onPress={() => scrollToArticle(id, true)}
            />
          ))}
        </ScrollView>
      )}
      <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.content}>
        {saints.map((saint, index) => (
          <View
            key={saint.id}
            onLayout={({ nativeEvent }) => recordOffset(saint.id, nativeEvent.layout.y)}
            style={styles.item}
          >
            {index === 0 ? <Emblem /> : <ArticleSeparator />}
            <SaintArticle saint={saint} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  chipBar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  content: { paddingHorizontal: 24, paddingBottom: SCREEN_MARGIN },
  item: { gap: 14, paddingVertical: 14 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 6 },
  separatorLine: { flex: 1, height: 1, backgroundColor: palette.border },
}));
