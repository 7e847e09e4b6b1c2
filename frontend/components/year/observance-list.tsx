import type { ReactNode } from 'react';

import { ObservanceRow } from '@/components/church/observance-row';
import { Section } from '@/components/ui/section';
import { formatCopticDay } from '@/domain/church/church-text';
import { listYearObservances, type Observance } from '@/domain/church/observances';
import { formatDate } from '@/domain/dates/format';
import { countDaysBetween } from '@/domain/dates/iso-date';
import { preventNumberBreaks } from '@/domain/views/line-breaks';
import { formatDateRange } from '@/domain/views/titles';
import { t } from '@/locales/i18n';

function describeDates({ startDate, endDate }: Observance): string {
  const count = countDaysBetween(startDate, endDate) + 1;
  if (count === 1) return `${formatDate(startDate, 'medium')} · ${formatCopticDay(startDate)}`;
  const style = endDate.startsWith(startDate.slice(0, 4)) ? 'dayMonth' : 'dayShortMonthYear';
  return `${formatDateRange({ startDate, endDate }, style)} · ${t('calendar.year.dayCount', { count })}`;
}

export function ObservanceList({ year }: { year: number }): ReactNode {
  const observances = listYearObservances(year);
  return (['fast', 'feast'] as const).map((kind) => (
    <Section key={kind} title={t(`calendar.year.${kind}s`)}>
      {observances
        .filter((observance) => observance.kind === kind)
        .map((observance, index) => (
          <ObservanceRow
            key={index}
            observance={observance}
            subtitle={preventNumberBreaks(describeDates(observance))}
          />
        ))}
    </Section>
  ));
}
