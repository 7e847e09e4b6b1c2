import type { ColorName } from '@/styles/palettes';
import { FONTS } from '@/styles/tokens';

export interface TextNode {
  type: 'text';
  text: string;
  color: ColorName;
  fontFamily: (typeof FONTS)['medium' | 'semibold' | 'serifSemibold'];
  fontSize: number;
  lineHeight: number;
  maxLines: number;
}

/** Children are centred vertically. A stack fills the cross axis of its parent. */
export interface StackNode {
  type: 'row' | 'column';
  children: WidgetNode[];
  /** The share of the parent's free space; without it the stack wraps its content. */
  flex?: number;
  link?: string;
}

export type WidgetNode =
  | TextNode
  | StackNode
  | { type: 'cross'; color: ColorName }
  | { type: 'bar'; calendarColor: string };

/** One widget, as both the Android renderer and the in-app preview draw it. */
export interface WidgetLayout {
  background: ColorName;
  /** The colour of the large, faint cross in the corner. */
  watermark?: ColorName;
  /** Without it a tap only opens the app. */
  link?: string;
  content: StackNode;
}

/** An upper estimate of Literata's mean character width, as a fraction of the font size. */
const SERIF_CHARACTER_WIDTH = 0.58;

export const SPACER: StackNode = { type: 'column', flex: 1, children: [] };

export function createCaption(text: string, color: ColorName, maxLines = 1): TextNode {
  const font = { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 };
  return { type: 'text', text, color, maxLines, ...font };
}

export function createLabel(text: string): TextNode {
  const font = { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 };
  return { type: 'text', text, color: 'text', maxLines: 1, ...font };
}

/** Returns Infinity if a word of `text` is longer than `lineLength` characters. */
function countWrappedLines(text: string, lineLength: number): number {
  let lineCount = 1;
  let usedLength = 0;
  for (const { length } of text.split(' ')) {
    if (length > lineLength) return Infinity;
    if (usedLength + length > lineLength) {
      lineCount += 1;
      usedLength = 0;
    }
    usedLength += length + 1;
  }
  return lineCount;
}

/** A serif title at the largest size, up to `fontSize`, at which it fits `width` by `height`. */
export function createTitle(
  text: string,
  color: ColorName,
  { fontSize, width, height }: { fontSize: number; width: number; height: number },
): TextNode {
  const lineHeight = fontSize + 5;
  const maxLines = Math.floor(height / lineHeight);
  if (countWrappedLines(text, width / (fontSize * SERIF_CHARACTER_WIDTH)) > maxLines)
    return createTitle(text, color, { fontSize: fontSize - 1, width, height });
  const fontFamily = FONTS.serifSemibold;
  return { type: 'text', text, color, fontFamily, fontSize, lineHeight, maxLines };
}

/** The text of `node` for a screen reader. */
export function describeNode(node: WidgetNode): string {
  if (node.type === 'text') return node.text;
  return 'children' in node ? node.children.map(describeNode).filter(Boolean).join(', ') : '';
}
