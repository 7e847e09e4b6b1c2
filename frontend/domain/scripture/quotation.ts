const OPENING_MARKS = ['“', '‘'];
const CLOSING_MARKS = ['”', '’'];

/** Text between quotation marks. `depth` is relative to the start of the verse and can be negative. */
interface Segment {
  text: string;
  depth: number;
}

function splitAtQuotationMarks(verse: string): Segment[] {
  const segments: Segment[] = [];
  const openMarks: string[] = [];
  let depth = 0;
  verse.split(/([“”‘]|’(?![a-z]))/).forEach((token, index, tokens) => {
    const isApostrophe =
      token === '’' && openMarks.at(-1) !== '‘' && tokens[index - 1].endsWith('s');
    if (OPENING_MARKS.includes(token)) {
      openMarks.push(token);
      depth += 1;
    } else if (CLOSING_MARKS.includes(token) && !isApostrophe) {
      openMarks.pop();
      depth -= 1;
    } else if (token !== '') {
      segments.push({ text: token, depth });
    }
  });
  return segments;
}

/** Encloses the outermost segments in double marks, and alternates the marks inside them. */
function joinWithQuotationMarks(segments: Segment[]): string {
  const outsideDepth = Math.min(...segments.map(({ depth }) => depth)) - 1;
  let quotation = '';
  let level = 0;
  for (const { text, depth } of [...segments, { text: '', depth: outsideDepth }]) {
    for (; level < depth - outsideDepth; level += 1) quotation += OPENING_MARKS[level % 2];
    for (; level > depth - outsideDepth; level -= 1) quotation += CLOSING_MARKS[(level - 1) % 2];
    quotation += text;
  }
  return quotation;
}

/**
 * Quotes `verse` as a sentence of its own, although a speech or a sentence may begin or end outside
 * it. Only quotation marks, the first letter's case and the final punctuation change.
 */
export function formatQuotation(verse: string): string {
  const sentence = verse
    // The WEB puts a no-break space between adjacent quotation marks.
    .replace(/\u00a0(?=[“”‘’])/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[a-z]/i, (letter) => letter.toUpperCase())
    .replace(/([\w)])[,;:—]?([”’]*)$/, '$1.$2');
  return joinWithQuotationMarks(splitAtQuotationMarks(sentence));
}
