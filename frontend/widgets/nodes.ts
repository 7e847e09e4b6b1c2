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

export const SPACER: StackNode = { type: 'column', flex: 1, children: [] };

export function createCaption(text: string, color: ColorName, maxLines = 1): TextNode {
  const font = { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 };
  return { type: 'text', text, color, maxLines, ...font };
}

export function createLabel(text: string): TextNode {
  const font = { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 };
  return { type: 'text', text, color: 'text', maxLines: 1, ...font };
}

/** An upper estimate, in ems, of the width of `text` in Literata. Widgets cannot measure text. */
function estimateWidth(text: string): number {
  const narrowCount = text.match(/[ ,fijlt]/g)?.length ?? 0;
  const wideCount = text.match(/[A-Zmw]/g)?.length ?? 0;
  return 0.62 * text.length + 0.25 * (wideCount - narrowCount);
}

/** Returns Infinity if a word of `text` is wider than `lineWidth` ems. */
function countWrappedLines(text: string, lineWidth: number): number {
  let lineCount = 1;
  let line = '';
  for (const word of text.split(' ')) {
    if (estimateWidth(word) > lineWidth) return Infinity;
    if (estimateWidth(line + word) > lineWidth) {
      lineCount += 1;
      line = '';
    }
    line += `${word} `;
  }
  return lineCount;
}

/** A serif title at the largest size, up to `fontSize`, at which it fits `width` by `height`. */
export function createTitle(
  text: string,
  color: ColorName,
  { fontSize, width, height }: { fontSize: number; width: number; height: number },
): TextNode {
  const lineHeight = fontSize + 4;
  const maxLines = Math.floor(height / lineHeight);
  if (countWrappedLines(text, width / fontSize) > maxLines)
    return createTitle(text, color, { fontSize: fontSize - 1, width, height });
  const fontFamily = FONTS.serifSemibold;
  return { type: 'text', text, color, fontFamily, fontSize, lineHeight, maxLines };
}

/** The text of `node` for a screen reader. */
export function describeNode(node: WidgetNode): string {
  if (node.type === 'text') return node.text;
  return 'children' in node ? node.children.map(describeNode).filter(Boolean).join(', ') : '';
}
