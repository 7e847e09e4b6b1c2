import { z } from 'zod';

/** Invite codes and email sign-in codes share one format. O, I, 0 and 1 are excluded. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

const JOIN_LINK_PREFIX = 'nofri://join/';
const GROUP_LENGTH = CODE_LENGTH / 2;
const GROUP = `[${CODE_ALPHABET}]{${GROUP_LENGTH}}`;

const CODE_PATTERN = new RegExp(`^${GROUP}${GROUP}$`);
const JOIN_LINK_PATTERN = new RegExp(`${JOIN_LINK_PREFIX}([a-z0-9-]+)`, 'i');
// Case-sensitive, because words such as "calendar" consist of the alphabet's letters.
const CODE_IN_MESSAGE_PATTERN = new RegExp(`\\b${GROUP}[ -]?${GROUP}\\b`, 'g');

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

function compactCode(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

/**
 * Extracts the code from typed text, a join link or a pasted message. The result is not
 * validated: text that holds no code, or several, yields a string that `codeSchema` rejects.
 */
export function normalizeCode(input: string): string {
  const text = input.replace(INVISIBLE_CHARACTERS, '').replace(DASHES, '-').replace(/\s+/g, ' ');
  const linkedCode = JOIN_LINK_PATTERN.exec(text)?.[1];
  if (linkedCode) return compactCode(linkedCode);
  const candidates = [...new Set(text.match(CODE_IN_MESSAGE_PATTERN)?.map(compactCode))];
  return candidates.length === 1 ? candidates[0] : compactCode(text);
}

/** Normalises, then validates. Issue messages are `required` and `invalidCode`. */
export const codeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().min(1, { error: 'required', abort: true }).regex(CODE_PATTERN, 'invalidCode'));

/** `K7QM4XPD` becomes `K7QM-4XPD`. */
export function formatCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function createJoinLink(code: string): string {
  return JOIN_LINK_PREFIX + code;
}
