import { getChurchDay } from '../domain/church/church-day';
import { getSaintOfDay } from '../domain/church/commemorations';
import { listDates } from '../domain/dates/iso-date';
import { getReadings, getReflection } from './readings';
import { getSynaxariumEntry } from './synaxarium';

const dates = listDates({ startDate: '1900-01-01', endDate: '2099-12-31' });

function hasSaintWithEntry(date) {
  const churchDay = getChurchDay(date);
  const [saint] = getSynaxariumEntry(churchDay.copticMonth, churchDay.copticDay).saints;
  return saint.name === getSaintOfDay(churchDay).name && saint.text.length > 0;
}

test.each([
  ['readings', (date) => getReadings(date).services.length >= 2],
  ['a saint with an entry', hasSaintWithEntry],
  ['a reflection', (date) => getReflection(date).text.length > 0],
])('each of the 73,049 dates of 1900–2099 has %s', (_description, hasContent) => {
  expect(dates.filter(hasContent).length).toBe(73_049);
});
