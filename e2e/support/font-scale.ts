/**
 * Emulates the system font scale, which the browser lacks: multiplies each text's size by
 * `fontScale`, within the `maxFontSizeMultiplier` of the React Native component that rendered it.
 */
export async function applyFontScale(page, fontScale) {
  await page.evaluate((scale) => {
    function findMultiplierLimit(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const getScrollRange = (element) => element.scrollHeight - element.clientHeight;
    const scrollPositions = [...document.querySelectorAll('div')]
      .filter((element) => element.scrollTop > 0)
      .map((element) => ({ element, fraction: element.scrollTop / getScrollRange(element) }));
    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      },
    );
    for (const { element, fontSize, lineHeight } of texts) {
      const multiplier = Math.min(scale, findMultiplierLimit(element));
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
    }
    for (const { element, fraction } of scrollPositions) {
      element.scrollTop = fraction * getScrollRange(element);
    }
  }, fontScale);
}
