import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getObservanceName } from '@/domain/church/church-text';
import type { Observance } from '@/domain/church/observances';
import { useShowDate } from '@/hooks/use-show-date';

import { FAST_ICONS } from './fast-icons';

interface ObservanceRowProps {
  observance: Observance;
  subtitle?: string;
  value?: string;
}

/** A feast or a fast that opens its first day. */
export function ObservanceRow({ observance, ...textProps }: ObservanceRowProps): ReactNode {
  const showDate = useShowDate();
  return (
    <ListRow
      icon={observance.kind === 'feast' ? 'coptic-cross' : FAST_ICONS[observance.season.fast]}
      iconColor={observance.kind}
      title={getObservanceName(observance)}
      onPress={() => showDate(observance.startDate, 'day')}
      {...textProps}
    />
  );
}
