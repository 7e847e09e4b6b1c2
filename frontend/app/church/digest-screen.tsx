import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySummaryCard } from '@/components/church/day-summary-card';
import { ReferenceRow } from '@/components/church/reference-row';
import { ScriptureSheet } from '@/components/scripture/scripture-sheet';
import { AppText } from '@/components/ui/app-text';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { getReadings, getReflection } from '@/content/readings';
import { loadQuotation } from '@/content/scripture';
import { getSynaxariumEntry } from '@/content/synaxarium';
import { toCopticDate } from '@/domain/church/coptic-date';
import { formatDateNear } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import { listReadings, selectPrincipalGospels } from '@/domain/readings/reading-set';
import { formatCitation } from '@/domain/readings/reading-text';
import { buildDigestShareText } from '@/domain/readings/share-text';
import { useToday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { useShareText } from '@/hooks/use-share-text';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

function Digest({ date }: { date: IsoDate }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const shareText = useShareText();
  const [translation] = useSetting('translation');
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const { month, day } = toCopticDate(date);
  const [saint] = getSynaxariumEntry(month, day).saints;
  const reflection = getReflection(date);
  const quotation = loadQuotation(reflection.verse, translation);
  const readings = listReadings(getReadings(date).services);
  const gospels = selectPrincipalGospels(readings);

  const header = (
    <StackHeader
      title={t(date === today ? 'common.today' : 'readings.digest.title')}
      subtitle={formatDateNear(date, 'long', today)}
      actions={
        <IconButton
          icon="share-outline"
          label={t('readings.digest.share')}
          onPress={() =>
            shareText(buildDigestShareText({ date, reflection, quotation, gospels, translation }))
          }
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <DaySummaryCard date={date} saintSubtitle={saint.epithet} />
      <Section title={t('readings.digest.reflection')}>
        <View style={styles.reflection}>
          <AppText selectable variant="serifLabel" style={styles.quotation}>
            {quotation}
          </AppText>
          <AppText variant="smallLabel" color="feast">
            {formatCitation(reflection.verse, translation)}
          </AppText>
          <AppText selectable style={styles.reflectionText}>
            {reflection.text}
          </AppText>
        </View>
      </Section>
      <Section title={t('readings.title')}>
        {gospels.map((gospel) => (
          <ReferenceRow
            key={gospel.service}
            label={t(`readings.services.${gospel.service}`)}
            reading={gospel}
            onPress={() => setOpenIndex(readings.indexOf(gospel))}
          />
        ))}
        <ListRow
          icon="book-outline"
          title={t('readings.digest.allReadings')}
          onPress={() => navigation.navigate('Readings', { date })}
        />
      </Section>
      {openIndex !== null && (
        <ScriptureSheet
          readings={readings}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}

export function DigestScreen({ route }: ScreenProps<'Digest'>): ReactNode {
  // A notification can change the date of an open Digest; the key then resets its scroll offset.
  return <Digest key={route.params.date} date={route.params.date} />;
}

const styles = StyleSheet.create({
  reflection: { gap: 6, padding: 16 },
  quotation: { fontSize: 18, lineHeight: 28 },
  reflectionText: { paddingTop: 4, lineHeight: 24 },
});
