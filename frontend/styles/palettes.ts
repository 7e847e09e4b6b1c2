import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import type { PaletteName } from '@/domain/settings/theme';

const lightColors = {
  background: '#FBF8EE',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EDE0',
  border: '#E8E3D3',
  text: '#1F2A2B',
  textSecondary: '#5C6869',
  primary: '#12484F',
  onPrimary: '#FFFFFF',
  goldOnPrimary: '#E9C46A',
  link: '#12484F',
  onLink: '#FFFFFF',
  accent: '#F09A8E',
  onAccent: '#1F2A2B',
  feast: '#805A08',
  feastBackground: '#FAEDC6',
  fast: '#62459A',
  fastBackground: '#F1ECF9',
  error: '#B03A32',
  shadow: '#000000',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string> & { colorScheme: 'light' | 'dark' };

const light: Palette = { ...lightColors, colorScheme: 'light' };

const dark: Palette = {
  ...light,
  colorScheme: 'dark',
  background: '#0E1617',
  surface: '#182324',
  surfaceVariant: '#222F30',
  border: '#2A3839',
  text: '#EDF1EE',
  textSecondary: '#9FAEAD',
  primary: '#1B5A62',
  link: '#8AD0D3',
  onLink: '#0E1617',
  feast: '#E9C46A',
  feastBackground: '#3A3219',
  fast: '#C2ADF0',
  fastBackground: '#25253A',
  error: '#F2948B',
};

const violet: Palette = {
  ...dark,
  background: '#170F26',
  surface: '#231937',
  surfaceVariant: '#2E2247',
  border: '#392C55',
  text: '#F2EDFA',
  textSecondary: '#B3A7CB',
  primary: '#4A2F80',
  link: '#CDB8FA',
  onLink: '#170F26',
  accent: '#E9C46A',
  feastBackground: '#42351F',
  fastBackground: '#2B1F45',
};

const white: Palette = {
  ...light,
  background: '#FFFFFF',
  surface: '#FFFDF7',
  surfaceVariant: '#F7F0DC',
  border: '#EEE2C0',
  text: '#2A2415',
  textSecondary: '#6B6248',
  primary: '#7A5510',
  goldOnPrimary: '#FBE7AE',
  link: '#7A5510',
  accent: '#F3D27F',
};

export const PALETTES: Record<PaletteName, Palette> = { light, dark, violet, white };

const LIGHTENED_CALENDAR_COLORS: Record<string, string> = {
  [CALENDAR_COLORS.red]: '#F2806E',
  [CALENDAR_COLORS.ochre]: '#DBA73E',
  [CALENDAR_COLORS.green]: '#52BE87',
  [CALENDAR_COLORS.teal]: '#4FBFC9',
  [CALENDAR_COLORS.blue]: '#62A8F2',
  [CALENDAR_COLORS.violet]: '#AE90EA',
  [CALENDAR_COLORS.rose]: '#E884BD',
  [CALENDAR_COLORS.grey]: '#9FAEAD',
};

/** A calendar's stored colour as `palette` shows it. */
export function adaptCalendarColor(color: string, palette: Palette): string {
  return palette.colorScheme === 'dark' ? (LIGHTENED_CALENDAR_COLORS[color] ?? color) : color;
}

/** `color` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
