import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { memoize } from '@/domain/memoize';
import type { PaletteName } from '@/domain/settings/theme';
import { type Palette, PALETTES } from '@/styles/palettes';

export const PaletteContext = createContext<PaletteName>('light');

export function usePalette(): Palette {
  return PALETTES[use(PaletteContext)];
}

/** Returns a hook that gives the style sheet of the current palette, built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((name: PaletteName) =>
    StyleSheet.create<Styles>(buildStyles(PALETTES[name])),
  );
  return function useStyles() {
    return getStyles(use(PaletteContext));
  };
}
