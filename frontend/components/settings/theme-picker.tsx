import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { THEMES } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { PALETTES } from '@/styles/palettes';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

const { light, dark, violet, white } = PALETTES;

const SWATCHES = {
  auto: { startColor: light.background, endColor: dark.background, barColor: dark.primary },
  light: { startColor: light.background, endColor: light.background, barColor: light.primary },
  dark: { startColor: dark.background, endColor: dark.background, barColor: dark.primary },
  feast: { startColor: white.background, endColor: violet.surfaceVariant, barColor: violet.accent },
};

export function ThemePicker(): ReactNode {
  const styles = useStyles();
  const [selectedTheme, setTheme] = useSetting('theme');
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
        {THEMES.map((theme) => {
          const isSelected = theme === selectedTheme;
          const label = t(`settings.theme.${theme}`);
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setTheme(theme)}
              style={styles.option}
            >
              <View style={[styles.swatch, isSelected && styles.selectedSwatch]}>
                <Svg width="100%" height="100%" viewBox="0 0 76 64" preserveAspectRatio="none">
                  <Rect width={76} height={64} fill={SWATCHES[theme].startColor} />
                  <Path d="M52 0H76V64H28Z" fill={SWATCHES[theme].endColor} />
                  <Rect
                    x={12}
                    y={42}
                    width={52}
                    height={12}
                    rx={6}
                    fill={SWATCHES[theme].barColor}
                  />
                </Svg>
              </View>
              <AppText
                variant={isSelected ? 'smallLabel' : 'secondary'}
                color={isSelected ? 'link' : undefined}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {selectedTheme === 'feast' && (
        <AppText variant="secondary">{t('settings.theme.feastNote')}</AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { gap: 10, padding: 12 },
  options: { flexDirection: 'row', gap: 8 },
  option: { flex: 1, alignItems: 'center', gap: 4 },
  swatch: {
    height: 66,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: palette.border,
  },
  selectedSwatch: { borderColor: palette.link },
}));
