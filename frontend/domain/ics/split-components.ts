import { memoize } from '../memoize';
import type { Steps } from '../steps';
import { checkEventCount } from './problems';
import type { IcsComponent } from './properties';

const CHUNK_LENGTH = 16_384;
const TOP_LEVEL_NAMES = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE']);

function createComponent(name: string): IcsComponent {
  return {
    name,
    lines: new Map(),
    repeatedLines: null,
    children: [],
    isComplete: false,
    hasInvalidLine: false,
  };
}

/** Finds the start of the first content line after `minIndex`, so that no folded line is divided. */
function findChunkEnd(text: string, minIndex: number): number {
  const lineStartPattern = /[\r\n]\S/g;
  lineStartPattern.lastIndex = minIndex;
  const match = lineStartPattern.exec(text);
  return match ? match.index + 1 : text.length;
}

/** Unfolds lines that end in CRLF, LF or CR, and omits blank ones. */
function listContentLines(chunk: string): string[] {
  const lines: string[] = [];
  for (const line of chunk.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n')) {
    const firstCharacter = line.charAt(0);
    const isContinuation = (firstCharacter === ' ' || firstCharacter === '\t') && lines.length > 0;
    if (isContinuation) lines[lines.length - 1] += line.slice(1);
    else if (line) lines.push(line);
  }
  return lines;
}

/** `stack` holds the calendar, then the open components from the outermost. */
function openComponent(stack: IcsComponent[], name: string): void {
  if (name === 'VCALENDAR') {
    stack.length = 1;
    stack[0].isComplete = false;
    return;
  }
  if (TOP_LEVEL_NAMES.has(name)) stack.length = 1;
  const component = createComponent(name);
  stack[stack.length - 1].children.push(component);
  stack.push(component);
}

function closeComponent(stack: IcsComponent[], name: string): void {
  const index = stack.findIndex((component) => component.name === name);
  if (index === -1) return;
  stack[index].isComplete = true;
  stack.length = Math.max(index, 1);
}

/** `prefix` is a content line up to its first colon. */
function parsePropertyName(prefix: string): string {
  return prefix.split(';', 1)[0].toUpperCase();
}

function addLines(stack: IcsComponent[], lines: string[], getName: typeof parsePropertyName): void {
  let component = stack[stack.length - 1];
  for (const line of lines) {
    const colonIndex = line.indexOf(':');
    if (colonIndex === -1) {
      component.hasInvalidLine = true;
      continue;
    }
    const name = getName(line.slice(0, colonIndex));
    if (name === 'BEGIN' || name === 'END') {
      const value = line.slice(colonIndex + 1).trim();
      const updateStack = name === 'BEGIN' ? openComponent : closeComponent;
      updateStack(stack, value.toUpperCase());
      component = stack[stack.length - 1];
    } else if (component.lines.has(name)) {
      component.repeatedLines ??= [];
      component.repeatedLines.push({ name, line });
    } else {
      component.lines.set(name, line);
    }
  }
}

/**
 * Splits `text` into components; several VCALENDAR objects become one. `ICAL.parse` is not used for
 * this, because it cannot pause and one malformed line makes it reject the whole file.
 */
export function* splitComponents(text: string): Steps<IcsComponent> {
  const calendar = createComponent('VCALENDAR');
  const stack = [calendar];
  const getName = memoize(parsePropertyName);
  let eventCount = 0;
  for (let startIndex = 0; startIndex < text.length;) {
    const endIndex = findChunkEnd(text, startIndex + CHUNK_LENGTH);
    const childCount = calendar.children.length;
    addLines(stack, listContentLines(text.slice(startIndex, endIndex)), getName);
    eventCount += calendar.children
      .slice(childCount)
      .filter(({ name }) => name === 'VEVENT').length;
    checkEventCount(eventCount);
    startIndex = endIndex;
    yield endIndex / text.length;
  }
  return calendar;
}
