import { expect, test } from '@playwright/test';

import { listWidgetDays } from '../frontend/domain/widgets/widget-days';
import { WIDGET_KINDS } from '../frontend/domain/widgets/widget-kinds';
import { createFrame, getContentWidth, WIDGET_METRICS } from '../frontend/widgets/frame';
import { buildWidgetLayout } from '../frontend/widgets/layouts';
import { launchApp } from './support/app';

/** Lists the text nodes under `node`, each with the width that it has to fit. */
function listTexts(node, width) {
  if (node.type === 'text') return [{ ...node, width }];
  const children = node.children ?? [];
  const columnCount = node.type === 'row' ? children.filter(({ flex }) => flex).length : 1;
  const columnWidth = (width - (columnCount - 1) * WIDGET_METRICS.rowGap) / columnCount;
  return children.flatMap((child) => listTexts(child, columnWidth));
}

/** Runs in the page, where the app has loaded its fonts. */
function listClippedTexts(texts) {
  const elements = texts.map(({ text, width, fontSize, lineHeight, fontFamily }) => {
    const element = document.body.appendChild(document.createElement('div'));
    element.style.cssText = `width: ${width}px; font: ${fontSize}px/${lineHeight}px ${fontFamily}`;
    element.textContent = text;
    return element;
  });
  return texts.filter(({ lineHeight, maxLines }, index) => {
    const { scrollWidth, clientWidth, clientHeight } = elements[index];
    return scrollWidth > clientWidth || clientHeight > lineHeight * maxLines;
  });
}

for (const [size, width] of Object.entries({ small: 150, wide: 280 })) {
  test(`the text of the narrowest ${size} widgets fits on every day of 2027`, async ({ page }) => {
    const frame = createFrame(width, 150, 1);
    const entries = [null, ...listWidgetDays('2027-01-01').map((day) => ({ day, events: [] }))];
    const texts = entries
      .flatMap((entry) => WIDGET_KINDS.map((kind) => buildWidgetLayout(kind, entry, frame)))
      .flatMap(({ content }) => listTexts(content, getContentWidth(frame)));
    await launchApp(page);
    expect(await page.evaluate(listClippedTexts, texts)).toEqual([]);
  });
}
