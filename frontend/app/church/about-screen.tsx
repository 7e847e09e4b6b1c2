import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/church/emblem';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { t } from '@/locales/i18n';

const SECTIONS = [
  { id: 'texts', noteIds: ['modelWritten', 'scripture', 'summaries'] },
  {
    id: 'sources',
    noteIds: [
      'lightAndLogos',
      'katamerosApi',
      'southernDiocese',
      'ottawa',
      'copticChurchNet',
      'agpeya',
      'crossChecks',
    ],
  },
  { id: 'design', noteIds: ['fonts', 'icons', 'timeZones'] },
  { id: 'privacy', noteIds: ['privacy'] },
] as const;

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title={t('readings.about.title')} />}>
      <View tabIndex={0} style={styles.identity}>
        <Emblem />
        <AppText variant="title" style={styles.centered}>
          {t('readings.about.appName')}
        </AppText>
        <AppText style={styles.centered}>{t('readings.about.tagline')}</AppText>
        <AppText selectable variant="secondary" style={styles.centered}>
          {t('readings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
        <AppText variant="secondary" style={styles.centered}>
          {t('readings.about.meaning')}
        </AppText>
      </View>
      <Banner
        icon="information-circle-outline"
        title={t('readings.about.review.title')}
        message={t('readings.about.review.message')}
      />
      {SECTIONS.map(({ id, noteIds }) => (
        <Section key={id} title={t(`readings.about.sections.${id}`)}>
          {noteIds.map((noteId) => (
            <View key={noteId} style={styles.note}>
              <AppText variant="label">{t(`readings.about.notes.${noteId}.title`)}</AppText>
              <AppText selectable color="textSecondary">
                {t(`readings.about.notes.${noteId}.text`)}
              </AppText>
            </View>
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 4, paddingHorizontal: 24, paddingVertical: 8 },
  centered: { textAlign: 'center' },
  note: { gap: 2, padding: 14 },
});
