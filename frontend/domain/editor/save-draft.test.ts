import { buildEvent } from '@nofri/dev/sample-data/builders';

import { getOccurrenceContent } from '../events/occurrence-content';
import { saveDraft } from './save-draft';

const baseEvent = buildEvent({ rrule: 'FREQ=WEEKLY;BYDAY=WE' });
const occurrenceDate = '2027-03-17';

function buildNewRecord(edits, scope, concurrentEdits) {
  const content = { ...getOccurrenceContent(baseEvent, occurrenceDate), ...edits };
  const context = { now: '2027-02-01T00:00:00.000Z', newId: 'new' };
  const currentEvent = { ...baseEvent, ...concurrentEdits };
  const { upserts } = saveDraft(
    { baseEvent, occurrenceDate },
    currentEvent,
    content,
    scope,
    context,
  );
  return upserts.find(({ id }) => id === 'new');
}

test('a split keeps concurrent changes to the fields that the user did not edit', () => {
  const concurrentEdits = { title: 'Theirs', notes: 'Bring the card', exdates: ['2027-03-24'] };
  const record = buildNewRecord({ title: 'Mine' }, 'following', concurrentEdits);
  expect(record).toMatchObject({ ...concurrentEdits, title: 'Mine' });
});

test('a detached occurrence does not inherit its concurrent deletion', () => {
  const record = buildNewRecord({ title: 'Mine' }, 'this', { exdates: [occurrenceDate] });
  expect(record).toMatchObject({ exdates: [] });
});

test('a concurrent cutoff does not remove the edited occurrences', () => {
  const record = buildNewRecord({ title: 'Mine' }, 'following', { cutoffDate: '2027-03-10' });
  expect(record).toMatchObject({ cutoffDate: null });
});
