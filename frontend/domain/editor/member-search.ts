import type { CalendarRecord } from '../calendars/calendar-record';
import { foldSearchText, listSearchTerms } from '../search/normalize';

/** The members of `calendar` whose names contain every word of `query`, ordered by name. */
export function findMembers(
  calendar: CalendarRecord,
  query: string,
): { uid: string; name: string }[] {
  const terms = listSearchTerms(query);
  return Object.entries(calendar.members)
    .map(([uid, { displayName: name }]) => ({ uid, name, searchText: foldSearchText(name) }))
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .sort((left, right) => (left.searchText < right.searchText ? -1 : 1));
}
