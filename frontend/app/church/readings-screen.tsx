import type { ReactNode } from 'react';

import { DayStepper } from '@/components/church/day-stepper';
import { ReadingList } from '@/components/church/reading-list';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { getReadings } from '@/content/readings';
import { formatBothDates } from '@/domain/readings/reading-text';
import { buildReadingsShareText } from '@/domain/readings/share-text';
import { useToday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { useShareText } from '@/hooks/use-share-text';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function ReadingsScreen({ navigation, route }: ScreenProps<'Readings'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const shareText = useShareText();
  const [translation] = useSetting('translation');
  const readingSet = getReadings(date);
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('readings.title')}
          subtitle={formatBothDates(date, today)}
          actions={
            <IconButton
              icon="share-outline"
              label={t('readings.share')}
              onPress={() => shareText(buildReadingsShareText(date, readingSet, translation))}
            />
          }
        />
      }
      footer={
        <DayStepper date={date} onChange={(nextDate) => navigation.setParams({ date: nextDate })} />
      }
    >
      <ReadingList key={date} date={date} readingSet={readingSet} />
    </Screen>
  );
}
