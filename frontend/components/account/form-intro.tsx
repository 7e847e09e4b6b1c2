import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { createStylesHook } from '@/context/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/tokens';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The emblem, title and explanation above a step of signing in or joining. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.intro}>
      <View style={styles.emblem}>
        <Icon name={icon} size={icon === 'coptic-cross' ? 58 : 40} color="goldOnPrimary" />
      </View>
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
