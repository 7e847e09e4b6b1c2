import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/context/theme';
import { t } from '@/locales/i18n';
import { GOOGLE_BUTTON_COLORS, GOOGLE_LOGO_PATHS } from '@/styles/google-brand';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/tokens';

/** It fills its parent, as Apple's button does. */
export function GoogleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { color, ...frameColors } = GOOGLE_BUTTON_COLORS[usePalette().colorScheme];
  const label = t('account.signIn.google');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, frameColors]}>
      <Svg aria-hidden width={20} height={20} viewBox="0 0 48 48">
        {GOOGLE_LOGO_PATHS.map((path) => (
          <Path key={path.fill} {...path} />
        ))}
      </Svg>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
