import { selectReadingKey } from './reading-key';

test.each([
  ['a weekday reads its Coptic date', '2027-01-30', 'annual/05-22'],
  ['a Sunday is counted within its month', '2026-11-22', 'sunday/03-2'],
  ['the Nativity starts on 28 Koiahk after a leap year', '2028-01-07', 'feast/nativity'],
  ['the Nativity is then read again on 29 Koiahk', '2028-01-08', 'feast/nativity'],
  ['30 Koiahk outranks a Sunday', '2028-01-09', 'feast/nativity-second-day'],
  ['the Paramoun of a Monday feast starts on Friday', '2030-01-04', 'feast/nativity-paramoun'],
  ['the Paramoun outranks a Sunday', '2026-01-18', 'feast/theophany-paramoun'],
  ['a fifth Sunday of Tobe starts the Meshir series', '2027-02-07', 'sunday/06-1'],
  ['Meshir then runs one set ahead', '2027-02-14', 'sunday/06-2'],
  ['Nayrouz on a Sunday delays the Thoout series', '2027-09-19', 'sunday/01-1'],
  ['30 Mesore on a Sunday takes the Nasie set', '2027-09-05', 'sunday/13-1'],
  ['the 29th outranks a Sunday', '2027-10-10', 'feast/twenty-ninth'],
  ['29 Hathor is the 29th when Koiahk has four Sundays', '2024-12-08', 'feast/twenty-ninth'],
  ['29 Hathor is borrowed when Koiahk has three', '2035-12-09', 'sunday/04-1'],
  ['the Presentation outranks Jonah’s Fast', '2022-02-15', 'feast/presentation'],
  ['the Annunciation outranks Lent', '2027-04-07', 'feast/annunciation'],
  ['the last Friday of Lent outranks the Annunciation', '2028-04-07', 'pascha/-9'],
  ['the Entry into Egypt outranks the Holy Fifty', '2027-06-01', 'feast/entry-into-egypt'],
])('%s', (_description, date, expected) => {
  expect(selectReadingKey(date)).toBe(expected);
});
