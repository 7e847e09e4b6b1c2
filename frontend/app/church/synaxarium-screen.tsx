import type { ReactNode } from 'react';

import { DayStepper } from '@/components/church/day-stepper';
import { SaintList } from '@/components/church/saint-list';
import { ReaderHeader } from '@/components/scripture/reader-header';
import { Screen } from '@/components/ui/screen';
import { getSynaxariumEntry } from '@/content/synaxarium';
import { toCopticDate } from '@/domain/church/coptic-date';
import { formatBothDates } from '@/domain/readings/reading-text';
import { useToday } from '@/hooks/use-device';
import { useWakeLock } from '@/hooks/use-reader';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function SynaxariumScreen({ navigation, route }: ScreenProps<'Synaxarium'>): ReactNode {
  const { date, commemorationId } = route.params;
  const today = useToday();
  const { month, day } = toCopticDate(date);
  useWakeLock();
  return (
    <Screen
      isScrollable={false}
      header={
        <ReaderHeader
          title={t('readings.synaxarium.title')}
          subtitle={formatBothDates(date, today)}
        />
      }
      footer={
        <DayStepper
          date={date}
          onChange={(nextDate) => navigation.replaceParams({ date: nextDate })}
        />
      }
    >
      <SaintList
        key={date}
        saints={getSynaxariumEntry(month, day).saints}
        initialId={commemorationId}
      />
    </Screen>
  );
}
