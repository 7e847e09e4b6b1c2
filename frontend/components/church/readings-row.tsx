import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { getGospelOfDay } from '@/content/readings';
import type { IsoDate } from '@/domain/dates/iso-date';
import { formatReferences } from '@/domain/scripture/format-references';
import { t } from '@/locales/i18n';

export function ReadingsRow({ date }: { date: IsoDate }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="book-outline"
      title={t('readings.title')}
      subtitle={t('readings.gospelOfDay', {
        reference: formatReferences(getGospelOfDay(date).refs),
      })}
      onPress={() => navigation.navigate('Readings', { date })}
    />
  );
}
