import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { getChurchDay } from '@/domain/church/church-day';
import { describeDiet, describeSeason } from '@/domain/church/church-text';
import { getSaintOfDay } from '@/domain/church/commemorations';
import { formatDate } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import { t } from '@/locales/i18n';

import { ChurchHero } from './church-hero';
import { FAST_ICONS } from './fast-icons';

interface DaySummaryCardProps {
  date: IsoDate;
  /** The line under the name of the saint of the day. */
  saintSubtitle: string;
  /** Further rows. */
  children?: ReactNode;
}

/** The Coptic date, feasts, fast and saint of one day. */
export function DaySummaryCard({ date, saintSubtitle, children }: DaySummaryCardProps): ReactNode {
  const navigation = useNavigation();
  const churchDay = getChurchDay(date);
  const season = describeSeason(churchDay);
  return (
    <Card>
      <ChurchHero churchDay={churchDay} />
      {(season || churchDay.fast !== 'none') && (
        <ListRow
          icon={FAST_ICONS[churchDay.fast] ?? 'sunny-outline'}
          title={season ?? t('church.weekdayFast', { weekday: formatDate(date, 'weekday') })}
          subtitle={describeDiet(churchDay)}
        />
      )}
      <ListRow
        icon="coptic-cross"
        title={getSaintOfDay(churchDay).name}
        subtitle={saintSubtitle}
        onPress={() => navigation.navigate('Synaxarium', { date })}
      />
      {children}
    </Card>
  );
}
