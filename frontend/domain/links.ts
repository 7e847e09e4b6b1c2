import { type IsoDate, isSupportedDate } from './dates/iso-date';

/** The destination of a `nofri://` link, from a widget, a notification or an invite. */
export type LinkTarget =
  | { screen: 'month' | 'practices' }
  | { screen: 'day' | 'digest' | 'synaxarium'; date: IsoDate }
  | { screen: 'event'; eventId: string; occurrenceDate: IsoDate }
  | { screen: 'join'; code: string };

const LINK_PREFIX = 'nofri://';

export function isAppLink(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX);
}

function listLinkArguments(target: LinkTarget): string[] {
  if (target.screen === 'event') return [target.eventId, target.occurrenceDate];
  if (target.screen === 'join') return [target.code];
  return 'date' in target ? [target.date] : [];
}

export function buildLink(target: LinkTarget): string {
  return LINK_PREFIX + [target.screen, ...listLinkArguments(target)].join('/');
}

/** Returns null for a malformed link. */
export function parseLink(url: string): LinkTarget | null {
  const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  const [host = '', first = '', second = ''] = path.split('/').filter(Boolean);
  const screen = host.toLowerCase() || 'month';
  switch (screen) {
    case 'month':
    case 'practices':
      return { screen };
    case 'day':
    case 'digest':
    case 'synaxarium':
      return isSupportedDate(first) ? { screen, date: first } : null;
    case 'event':
      return isSupportedDate(second) ? { screen, eventId: first, occurrenceDate: second } : null;
    case 'join':
      return first ? { screen, code: first } : null;
    default:
      return null;
  }
}
