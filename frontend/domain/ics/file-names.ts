import { LIMITS } from '@nofri/contracts/limits';

import { t } from '../../locales/i18n';
import { truncateText } from './truncate-text';

/** Control and direction characters, and those that a file system or a URI gives a meaning. */
const UNSAFE_CHARACTERS =
  /[\x00-\x1F\x7F\u200E\u200F\u202A-\u202E\u2066-\u2069\s"#%*./:<>?[\\\]^`{|}]+/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export function buildIcsFileName(calendarName: string): string {
  const baseName = calendarName.replace(UNSAFE_CHARACTERS, ' ').trim();
  const isUsable = baseName !== '' && !WINDOWS_DEVICE_NAME.test(baseName);
  return `${isUsable ? baseName : t('transfer.export.defaultFileName')}.ics`;
}

/** Prefers the name that the file gives its calendar. */
export function suggestCalendarName(calendarName: string, fileName: string): string {
  const name = calendarName || fileName.replace(/\.[^.]*$/, '');
  return truncateText(name.replace(/\s+/g, ' ').trim(), LIMITS.calendarNameLength);
}
