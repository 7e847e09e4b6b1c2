import fc from 'fast-check';
import { rrulestr } from 'rrule';

import { addDays } from '../dates/iso-date';
import { createRuleExpander } from './rule-expander';
import { parseRuleParts } from './rule-parts';

const dates = fc.nat(1500).map((dayCount) => addDays('2026-01-01', dayCount));
const patterns = fc.constantFrom(
  'FREQ=DAILY',
  'FREQ=DAILY;BYDAY=MO,FR',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;BYDAY=SU,TU',
  'FREQ=WEEKLY;BYDAY=SU,TU;WKST=SU',
  'FREQ=YEARLY',
);

test('shared and anniversary rules match the dates that the rrule library gives', () => {
  const property = fc.property(
    patterns,
    fc.integer({ min: 1, max: 6 }),
    dates,
    dates,
    fc.nat(90),
    (pattern, interval, firstDate, startDate, dayCount) => {
      const rrule = `${pattern};INTERVAL=${interval}`;
      const endDate = addDays(startDate, dayCount);
      const expected = rrulestr(rrule, { dtstart: new Date(firstDate) })
        .between(new Date(startDate), new Date(endDate), true)
        .map((date) => date.toISOString().slice(0, 10));
      expect(createRuleExpander(parseRuleParts(rrule), firstDate)({ startDate, endDate })).toEqual(
        expected,
      );
    },
  );
  fc.assert(property, { seed: 1743, numRuns: 1000 });
});

test.each(['0', '-1', '1.5', 'X'])('a weekly rule with INTERVAL=%s does not throw', (INTERVAL) => {
  const expandRule = createRuleExpander({ FREQ: 'WEEKLY', INTERVAL }, '2027-01-01');
  expect(() => expandRule({ startDate: '2027-02-01', endDate: '2027-02-28' })).not.toThrow();
});
