import type { ReactNode } from 'react';

import { DaySummaryCard } from '@/components/church/day-summary-card';
import { ReadingsRow } from '@/components/church/readings-row';
import { ListRow } from '@/components/ui/list-row';
import { getChurchDay } from '@/domain/church/church-day';
import { listCommemorations } from '@/domain/church/commemorations';
import { getLitany, getTune } from '@/domain/church/rites';
import type { IsoDate } from '@/domain/dates/iso-date';
import { t } from '@/locales/i18n';

export function ChurchCard({ date }: { date: IsoDate }): ReactNode {
  const churchDay = getChurchDay(date);
  const count = listCommemorations(churchDay.copticMonth, churchDay.copticDay).length;
  return (
    <DaySummaryCard date={date} saintSubtitle={t('church.commemorationCount', { count })}>
      <ReadingsRow date={date} />
      <ListRow
        icon="musical-notes-outline"
        title={t(`church.tune.${getTune(churchDay)}`)}
        subtitle={t(`church.litany.${getLitany(churchDay)}`)}
      />
    </DaySummaryCard>
  );
}
