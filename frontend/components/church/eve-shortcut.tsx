import type { ReactNode } from 'react';

import { ScriptureSheet } from '@/components/scripture/scripture-sheet';
import { Chip } from '@/components/ui/chip';
import { getReadings } from '@/content/readings';
import { formatDate } from '@/domain/dates/format';
import { addDays, type IsoDate } from '@/domain/dates/iso-date';
import { isEveService, listReadings } from '@/domain/readings/reading-set';
import { useToday } from '@/hooks/use-device';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

/** Opens what is read on the evening of `date`, which belongs to the next day's set. */
export function EveShortcut({ date }: { date: IsoDate }): ReactNode {
  const today = useToday();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const readings = listReadings(getReadings(addDays(date, 1)).services.filter(isEveService));
  if (readings.length === 0) return null;

  const serviceKey = readings[0].service === 'vespers' ? 'vespers' : 'hours';
  const label =
    date === today
      ? t(`readings.eveShortcut.${serviceKey}.tonight`)
      : t(`readings.eveShortcut.${serviceKey}.otherDay`, { weekday: formatDate(date, 'weekday') });
  return (
    <>
      <Chip icon="moon-outline" label={label} onPress={openSheet} />
      {isOpen && <ScriptureSheet readings={readings} initialIndex={0} onClose={closeSheet} />}
    </>
  );
}
