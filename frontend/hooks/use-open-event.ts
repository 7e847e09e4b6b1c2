import type { EventRecord } from '@nofri/contracts/event';
import { useNavigation } from '@react-navigation/native';

import type { IsoDate } from '@/domain/dates/iso-date';

export function useOpenEvent(): (event: EventRecord, occurrenceDate: IsoDate) => void {
  const navigation = useNavigation();
  return (event, occurrenceDate) =>
    navigation.navigate('EventEditor', { eventId: event.id, occurrenceDate });
}
