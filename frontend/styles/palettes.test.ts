import { CALENDAR_COLORS } from '@/domain/calendars/colors';

import { adaptCalendarColor, PALETTES } from './palettes';

/** Relative luminance and contrast ratio as WCAG 2.2 defines them. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const backgrounds = [
  'background',
  'surface',
  'surfaceVariant',
  'feastBackground',
  'fastBackground',
];
const colorPairs = [
  ...['text', 'textSecondary', 'link', 'feast', 'fast', 'error'].flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  ),
  ['onPrimary', 'primary'],
  ['goldOnPrimary', 'primary'],
  ['onLink', 'link'],
  ['onAccent', 'accent'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(colorPairs)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(CALENDAR_COLORS))(
    'a %s calendar has a contrast of 3',
    (_colorName, color) => {
      expect(
        getContrast(adaptCalendarColor(color, palette), palette.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
