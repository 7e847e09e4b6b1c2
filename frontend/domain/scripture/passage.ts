import { getSeptuagintNumber } from './psalm-numbers';
import { type BookId, listVerseNumbers, type Reference } from './references';

export interface ChapterText {
  /** Verse 1 is at index 0. A verse that the translation has only as a footnote is empty. */
  verses: string[];
  /** The numbers of the verses that open a paragraph or a line of poetry. */
  paragraphStarts: number[];
}

/** Keyed by chapter number. */
export type BookText = Record<string, ChapterText>;

export interface Verse {
  book: BookId;
  chapter: number;
  number: number;
  text: string;
  isParagraphStart: boolean;
}

interface PsalmNumbers {
  hebrew: number;
  septuagint: number;
}

export interface Paragraph {
  /** Set on the paragraph that opens a psalm. */
  psalmNumbers: PsalmNumbers | null;
  /** True where a passage outside the Psalms enters another chapter. */
  isChapterChange: boolean;
  verses: Verse[];
}

/** The verses of `reference` in the order read, without the empty ones. */
export function selectVerses(reference: Reference, chapterText: ChapterText): Verse[] {
  const { book, chapter } = reference;
  return listVerseNumbers(reference)
    .map((number, index, numbers) => ({
      book,
      chapter,
      number,
      text: chapterText.verses[number - 1],
      isParagraphStart:
        book === 'PSA' ||
        numbers[index - 1] !== number - 1 ||
        chapterText.paragraphStarts.includes(number),
    }))
    .filter(({ text }) => text !== '');
}

function findOpenedPsalm(verse: Verse, previous: Verse | undefined): PsalmNumbers | null {
  if (verse.book !== 'PSA') return null;
  const septuagint = getSeptuagintNumber(verse.chapter, verse.number);
  const isSamePsalm =
    previous?.book === 'PSA' &&
    previous.chapter === verse.chapter &&
    getSeptuagintNumber(previous.chapter, previous.number) === septuagint;
  return isSamePsalm ? null : { hebrew: verse.chapter, septuagint };
}

export function groupParagraphs(verses: readonly Verse[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let previous: Verse | undefined;
  for (const verse of verses) {
    const isChapterChange = previous !== undefined && previous.chapter !== verse.chapter;
    if (!previous || isChapterChange || verse.isParagraphStart) {
      paragraphs.push({
        psalmNumbers: findOpenedPsalm(verse, previous),
        isChapterChange: isChapterChange && verse.book !== 'PSA',
        verses: [],
      });
    }
    paragraphs[paragraphs.length - 1].verses.push(verse);
    previous = verse;
  }
  return paragraphs;
}
