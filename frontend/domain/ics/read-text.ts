import type { EventContent } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import { t } from '../../locales/i18n';
import { convertHtmlToText } from './html-to-text';
import { type IcsComponent, readOptionalValue, readValue } from './properties';
import type { ReadContext } from './read-context';
import { truncateText } from './truncate-text';

/** A decoder's substitute for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export function formatTitle(summary: string): string {
  return (
    truncateText(summary.replaceAll('\n', ' '), LIMITS.eventTitleLength) || t('transfer.untitled')
  );
}

/** Apple Calendar has a URL field beside the notes. Its `message:` links open only on the source device. */
function readNotes(component: IcsComponent, context: ReadContext): string {
  const description = readValue(component, 'DESCRIPTION');
  const notes = context.hasHtmlDescriptions ? convertHtmlToText(description) : description;
  const url = readOptionalValue(component, 'URL');
  const isNewLink = url && /^https?:/i.test(url) && !notes.includes(url);
  return isNewLink ? `${notes}\n\n${url}`.trimStart() : notes;
}

/** A title or location over its limit is kept whole at the start of the notes. */
export function readText(
  component: IcsComponent,
  context: ReadContext,
): Pick<EventContent, 'title' | 'location' | 'notes'> {
  const summary = readValue(component, 'SUMMARY');
  // Apple puts the name and the address of a place on separate lines.
  const location = readValue(component, 'LOCATION').replaceAll('\n', ', ');

  let notes = readNotes(component, context);
  if (location.length > LIMITS.eventLocationLength) notes = `${location}\n\n${notes}`.trimEnd();
  if (summary.length > LIMITS.eventTitleLength) notes = `${summary}\n\n${notes}`.trimEnd();

  if (notes.length > LIMITS.eventNotesLength) context.reportAdjustment(component, 'notesShortened');
  if (component.hasInvalidLine || (summary + location + notes).includes(REPLACEMENT_CHARACTER)) {
    context.reportAdjustment(component, 'unreadableText');
  }
  return {
    title: formatTitle(summary),
    location: truncateText(location, LIMITS.eventLocationLength) || null,
    notes: truncateText(notes, LIMITS.eventNotesLength) || null,
  };
}
