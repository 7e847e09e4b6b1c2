import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { findSummary, loadPassage } from '@/content/scripture';
import type { Reading } from '@/domain/readings/reading-set';
import { hasBundledText } from '@/domain/readings/reading-text';
import { useReaderTextStyle } from '@/hooks/use-reader';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import { PassageParagraph } from './passage-paragraph';

interface ReadingBodyProps {
  reading: Reading;
}

/** Virtualised, because a reading can be a whole book. */
function BundledText({ reading }: ReadingBodyProps): ReactNode {
  const [translation] = useSetting('translation');
  return (
    <FlashList
      tabIndex={0}
      data={loadPassage(reading.refs, translation)}
      renderItem={({ item }) => <PassageParagraph paragraph={item} />}
      ListFooterComponent={
        <AppText variant="secondary">
          {t(`readings.reader.translationFullName.${translation}`)}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
}

function Summary({ text }: { text: string }): ReactNode {
  const textStyle = useReaderTextStyle();
  return (
    <>
      <Banner
        icon="information-circle-outline"
        title={t('readings.unbundled.title')}
        message={t('readings.unbundled.missingBook')}
      />
      <AppText role="heading" variant="section" style={styles.summaryHeading}>
        {t('readings.unbundled.summary')}
      </AppText>
      {/* The interface font, so that the summary does not look like Scripture. */}
      <AppText selectable style={textStyle}>
        {text}
      </AppText>
      <AppText variant="secondary">{t('readings.unbundled.summaryNote')}</AppText>
    </>
  );
}

export function ReadingBody({ reading }: ReadingBodyProps): ReactNode {
  if (hasBundledText(reading)) return <BundledText reading={reading} />;
  const summary = findSummary(reading.refs);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.notice]}>
      {summary ? (
        <Summary text={summary} />
      ) : (
        <EmptyState
          icon="book-outline"
          title={t('readings.unbundled.title')}
          message={t('readings.unbundled.missingReference')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 6 },
  notice: { gap: 8 },
  summaryHeading: { paddingTop: 12 },
});
