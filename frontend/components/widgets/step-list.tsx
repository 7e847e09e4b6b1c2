import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { createStylesHook } from '@/context/theme';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

const BADGE_SIZE = 28;

export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="smallLabel" color="link" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  list: { gap: 12, padding: 14 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: palette.surfaceVariant,
  },
  text: { flex: 1 },
}));
