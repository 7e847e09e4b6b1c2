import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReaderItemView } from '@/components/practices/reader-item-view';
import { ReaderHeader } from '@/components/scripture/reader-header';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { listAgpeyaItems, type ReaderItem } from '@/content/agpeya';
import { getGospelOfDay } from '@/content/readings';
import { formatCopticDay } from '@/domain/church/church-text';
import { formatDate } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { AgpeyaHour } from '@/domain/practices/agpeya-hours';
import { useOverlay } from '@/hooks/use-overlay';
import { usePractice, useSetPracticeDone } from '@/hooks/use-practices';
import { useWakeLock } from '@/hooks/use-reader';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import type { ScreenProps } from '../stack';

interface ReaderContent {
  title: string;
  subtitle: string;
  note?: string;
  items: ReaderItem[];
}

function getAgpeyaContent(hour: AgpeyaHour): ReaderContent {
  return {
    title: t('practices.reader.agpeyaTitle'),
    subtitle: t(`practices.hours.${hour}.name`),
    note: t('practices.reader.agpeyaNote'),
    items: listAgpeyaItems(hour),
  };
}

function getGospelContent(date: IsoDate): ReaderContent {
  return {
    title: t('practices.gospelOfDay'),
    subtitle: `${formatDate(date, 'medium')} · ${formatCopticDay(date)}`,
    items: [{ kind: 'gospel', references: getGospelOfDay(date).refs }],
  };
}

export function PracticeReaderScreen({
  navigation,
  route,
}: ScreenProps<'PracticeReader'>): ReactNode {
  const { practiceId, date } = route.params;
  const hour = usePractice(practiceId)?.agpeyaHour;
  const { title, subtitle, note, items } = hour ? getAgpeyaContent(hour) : getGospelContent(date);
  const setPracticeDone = useSetPracticeDone();
  const { showSaveError } = useOverlay();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  useWakeLock();

  function markDone(): void {
    setPracticeDone(practiceId, date, true).then(() => navigation.popTo('Tabs'), showSaveError);
  }

  return (
    <Screen
      isScrollable={false}
      header={<ReaderHeader hasTranslation title={title} subtitle={subtitle} />}
    >
      <FlatList
        data={items}
        initialNumToRender={3}
        tabIndex={0}
        renderItem={({ item }) => <ReaderItemView item={item} />}
        ListHeaderComponent={
          note ? (
            <AppText variant="secondary" style={styles.note}>
              {note}
            </AppText>
          ) : null
        }
        ListFooterComponent={
          <Button icon="checkmark" label={t('practices.reader.markDone')} onPress={markDone} />
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN + 4 },
  note: { paddingVertical: 8 },
  footer: { paddingTop: 12 },
});
