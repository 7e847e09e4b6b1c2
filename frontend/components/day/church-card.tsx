import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChurchHero } from '@/components/church/church-hero';
import { FAST_ICONS } from '@/components/church/fast-icons';
import { ReadingsRow } from '@/components/church/readings-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { getChurchDay } from '@/domain/church/church-day';
import { describeDiet, describeSeason } from '@/domain/church/church-text';
import { listCommemorations } from '@/domain/church/commemorations';
import { getLitany, getTune } from '@/domain/church/rites';
import { formatDate } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import { t } from '@/locales/i18n';

export function ChurchCard({ date }: { date: IsoDate }): ReactNode {
  const navigation = useNavigation();
  const churchDay = getChurchDay(date);
  const season = describeSeason(churchDay);
  const commemorations = listCommemorations(churchDay.copticMonth, churchDay.copticDay);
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
        title={commemorations[0].name}
        subtitle={t('church.commemorationCount', { count: commemorations.length })}
        onPress={() => navigation.navigate('Synaxarium', { date })}
      />
      <ReadingsRow date={date} />
      <ListRow
        icon="musical-notes-outline"
        title={t(`church.tune.${getTune(churchDay)}`)}
        subtitle={t(`church.litany.${getLitany(churchDay)}`)}
      />
    </Card>
  );
}
