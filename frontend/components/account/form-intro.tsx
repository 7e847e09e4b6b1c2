import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { createStylesHook } from '@/context/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-device';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/tokens';

/** In a shorter window the emblem would push the form's button under the keyboard. */
const MIN_EMBLEM_WINDOW_HEIGHT = 700;

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The emblem, title and explanation above a step of signing in or joining. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasEmblem = useWindowDimensions().height >= MIN_EMBLEM_WINDOW_HEIGHT && !hasLargeText;
  useAnnouncement(title);
  return (
    <View style={styles.intro}>
      {hasEmblem && (
        <View style={styles.emblem}>
          <Icon name={icon} size={icon === 'coptic-cross' ? 58 : 40} color="goldOnPrimary" />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  intro: { gap: 6, paddingHorizontal: 8, paddingBottom: 14 },
  emblem: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: palette.primary,
  },
  text: { textAlign: 'center' },
}));
