import type { EventRecord } from '@nofri/contracts/event';
import { useNavigation } from '@react-navigation/native';

import { useStores } from '@/context/runtime';
import type { IsoDate } from '@/domain/dates/iso-date';
import { canEditEvent } from '@/domain/sync/permissions';

/** Returns a function that opens the editor or, for another member's event, the read-only screen. */
export function useOpenEvent(): (event: EventRecord, occurrenceDate: IsoDate) => void {
  const navigation = useNavigation();
  const { session } = useStores();
  return (event, occurrenceDate) => {
    const params = { eventId: event.id, occurrenceDate };
    if (canEditEvent(event, session.getState().account?.uid))
      navigation.navigate('EventEditor', params);
    else navigation.navigate('EventDetails', params);
  };
}
