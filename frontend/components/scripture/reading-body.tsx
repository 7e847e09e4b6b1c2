import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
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

function UnbundledNotice({ reading }: ReadingBodyProps): ReactNode {
  const textStyle = useReaderTextStyle();
  const summary = findSummary(reading.refs);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.notice]}>
      <Banner
        icon="information-circle-outline"
        title={t('readings.unbundled.title')}
        message={t(
          summary ? 'readings.unbundled.missingBook' : 'readings.unbundled.missingReference',
        )}
      />
      {summary ? (
        <>
          <AppText role="heading" variant="section" style={styles.summaryHeading}>
            {t('readings.unbundled.summary')}
          </AppText>
          {/* The interface font, so that the summary does not look like Scripture. */}
          <AppText selectable style={textStyle}>
            {summary}
          </AppText>
          <AppText variant="secondary">{t('readings.unbundled.summaryNote')}</AppText>
        </>
      ) : null}
    </ScrollView>
  );
}

export function ReadingBody({ reading }: ReadingBodyProps): ReactNode {
  return hasBundledText(reading) ? (
    <BundledText reading={reading} />
  ) : (
    <UnbundledNotice reading={reading} />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 6 },
  notice: { gap: 8 },
  summaryHeading: { paddingTop: 12 },
});
