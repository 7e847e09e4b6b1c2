/** Layout lengths are in units of which a widget's shorter side has at least this many. */
const MIN_SIDE_UNITS = 150;
const MIN_WIDE_UNITS = 280;
/** At font scale 1, a larger widget gains space and not larger text. */
const MAX_SCALE = 1.1;

export const WIDGET_METRICS = {
  padding: 14,
  cornerRadius: 22,
  rowGap: 7,
  crossSize: 26,
  barWidth: 4,
  barHeight: 31,
} as const;

export interface WidgetFrame {
  /** `width` and `height` are in density-independent pixels. */
  width: number;
  height: number;
  /** Density-independent pixels per layout unit. */
  scale: number;
  isWide: boolean;
}

/** Content follows `fontScale` as far as it fits, because a widget cannot scroll. */
export function createFrame(width: number, height: number, fontScale: number): WidgetFrame {
  const scale = Math.min(Math.min(width, height) / MIN_SIDE_UNITS, MAX_SCALE * fontScale);
  return { width, height, scale, isWide: width >= MIN_WIDE_UNITS * scale };
}

/** The width, in layout units, that the content of `frame` has at least. */
export function getContentWidth({ isWide }: WidgetFrame): number {
  return (isWide ? MIN_WIDE_UNITS : MIN_SIDE_UNITS) - 2 * WIDGET_METRICS.padding;
}
