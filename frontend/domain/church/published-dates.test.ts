import { readTsv } from '@nofri/dev/testing/read-tsv';

import { addDays, getWeekday } from '../dates/iso-date';
import { getChurchDay } from './church-day';

/** The published tables count the Paramoun as the end of the Nativity Fast. */
function getPublishedSeasonId(date) {
  const { seasonId } = getChurchDay(date);
  return seasonId === 'nativity_paramoun' ? 'nativity_fast' : seasonId;
}

/** Describes `date` with the identifiers of the fixture's event_id column. */
function listEventIds(date) {
  const { feastIds, seasonId, copticMonth, copticDay } = getChurchDay(date);
  const publishedSeasonId = getPublishedSeasonId(date);
  const weekdayName = { 1: 'monday', 3: 'wednesday' }[getWeekday(date)];
  const isAnnunciationDate = copticMonth === 7 && copticDay === 29;
  return [
    ...feastIds,
    seasonId,
    `${seasonId}_${weekdayName}`,
    getPublishedSeasonId(addDays(date, -1)) !== publishedSeasonId && `${publishedSeasonId}_start`,
    getPublishedSeasonId(addDays(date, 1)) !== publishedSeasonId && `${publishedSeasonId}_end`,
    isAnnunciationDate && !feastIds.includes('annunciation') && 'annunciation_not_kept',
  ];
}

test.each(readTsv(__dirname, 'fixtures/published-dates.tsv'))('$date is $event_id', (row) => {
  expect(listEventIds(row.date)).toContain(row.event_id);
});
