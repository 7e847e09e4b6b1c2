import { CROSS_PATH, CROSS_VIEW_BOX } from '@/styles/cross';

import type { WidgetFrame } from './frame';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function buildCrossSvg(color: string): string {
  return `<svg xmlns="${SVG_NAMESPACE}" width="100" height="100" viewBox="${CROSS_VIEW_BOX}"><path d="${CROSS_PATH}" fill="${color}"/></svg>`;
}

/** Covers the whole frame, because Android's widget layouts have no absolute positioning. */
export function buildWatermarkSvg(color: string, { width, height, scale }: WidgetFrame): string {
  const transform = `translate(${width - 28 * scale} ${34 * scale}) scale(${1.05 * scale})`;
  return `<svg xmlns="${SVG_NAMESPACE}" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><path d="${CROSS_PATH}" fill="${color}" fill-opacity="0.16" transform="${transform}"/></svg>`;
}
