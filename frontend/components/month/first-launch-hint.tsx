import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { createStylesHook } from '@/context/theme';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { RADII } from '@/styles/tokens';

const MARKERS = [
  { icon: 'coptic-cross', size: 13, color: 'feast', label: t('calendar.hint.feast') },
  { icon: 'leaf-outline', size: 13, color: 'fast', label: t('church.fast.fast') },
  { icon: 'leaf', size: 13, color: 'fast', label: t('church.fast.strict') },
  { icon: 'ellipse', size: 8, color: 'link', label: t('calendar.hint.event') },
] as const;

export function FirstLaunchHint(): ReactNode {
  const styles = useStyles();
  const [isDismissed, setIsDismissed] = useSetting('isHintDismissed');
  if (isDismissed) return null;
  return (
    <View style={styles.hint}>
      <View style={styles.text}>
        <AppText variant="smallLabel">{t('calendar.hint.gestures')}</AppText>
        <View style={styles.legend}>
          {MARKERS.map(({ icon, size, color, label }) => (
            <View key={icon} style={styles.marker}>
              <Icon name={icon} size={size} color={color} />
              <AppText variant="secondary">{label}</AppText>
            </View>
          ))}
        </View>
      </View>
      <IconButton
        isPlain
        icon="close"
        label={t('calendar.hint.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: palette.surfaceVariant,
  },
  text: { flex: 1, gap: 2, paddingStart: 14, paddingVertical: 9 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
