import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScriptureSheet } from '@/components/scripture/scripture-sheet';
import { AppText } from '@/components/ui/app-text';
import { Section } from '@/components/ui/section';
import type { IsoDate } from '@/domain/dates/iso-date';
import { listReadings, type ReadingSet } from '@/domain/readings/reading-set';
import {
  describeMissingServices,
  describeOccasion,
  describeService,
  getReadingLabel,
} from '@/domain/readings/reading-text';
import { preventNumberBreaks } from '@/domain/views/line-breaks';
import { HEADING_FONT_SCALE, SCREEN_MARGIN } from '@/styles/tokens';

import { EveShortcut } from './eve-shortcut';
import { ReferenceRow } from './reference-row';

interface ReadingListProps {
  date: IsoDate;
  readingSet: ReadingSet;
}

export function ReadingList({ date, readingSet }: ReadingListProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const readings = listReadings(readingSet.services);
  const missingServices = describeMissingServices(readingSet);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.occasion}>
          <AppText
            role="heading"
            variant="heading"
            color="link"
            maxFontSizeMultiplier={HEADING_FONT_SCALE}
          >
            {preventNumberBreaks(describeOccasion(readingSet))}
          </AppText>
          {missingServices ? <AppText color="textSecondary">{missingServices}</AppText> : null}
          <EveShortcut date={date} />
        </View>
        {readingSet.services.map((service) => (
          <Section key={service.service} title={describeService(service, date)}>
            {readings.map(
              (reading, index) =>
                reading.service === service.service && (
                  <ReferenceRow
                    key={index}
                    label={getReadingLabel(reading)}
                    reading={reading}
                    onPress={() => setOpenIndex(index)}
                  />
                ),
            )}
          </Section>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <ScriptureSheet
          readings={readings}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  occasion: { alignItems: 'flex-start', paddingHorizontal: 4, paddingTop: 4 },
});
