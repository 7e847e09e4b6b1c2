import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, use, useEffect } from 'react';

import { useServices } from '@/context/runtime';
import { PaletteContext } from '@/context/theme';
import { selectPaletteName } from '@/domain/settings/theme';
import { useToday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { PALETTES } from '@/styles/palettes';

/** Applies the chosen theme to the app, the status bar, the window and native controls. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const [theme] = useSetting('theme');
  const systemPaletteName = use(PaletteContext);
  const selectedPaletteName = selectPaletteName(theme, useToday());
  const paletteName = selectedPaletteName ?? systemPaletteName;
  const { colorScheme, background } = PALETTES[paletteName];
  const forcedColorScheme = selectedPaletteName && colorScheme;

  useEffect(() => {
    system.setColorScheme(forcedColorScheme);
  }, [system, forcedColorScheme]);
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <PaletteContext value={paletteName}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
