import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { createStylesHook } from '@/context/theme';
import type { ChurchDay } from '@/domain/church/church-day';
import { describeFast, formatCopticDate } from '@/domain/church/church-text';
import { getCopticMonth } from '@/domain/church/coptic-months';
import { getFeast } from '@/domain/church/feasts';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { FONTS, HEADING_FONT_SCALE, RADII } from '@/styles/tokens';

import { FAST_ICONS } from './fast-icons';

function HeroTag({ icon, label }: { icon?: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={13} color="onPrimary" />}
      <AppText variant="smallLabel" color="onPrimary" style={styles.tagLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** The top of a `Card` about one day: its Coptic date, feasts and fast level. */
export function ChurchHero({ churchDay }: { churchDay: ChurchDay }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.emblem}>
        <Icon name="coptic-cross" size={170} color="goldOnPrimary" />
      </View>
      <AppText variant="smallLabel" color="goldOnPrimary">
        <Text style={styles.bohairic}>{getCopticMonth(churchDay.copticMonth).bohairicName}</Text>
        {` · ${t('church.era')}`}
      </AppText>
      <AppText
        role="heading"
        variant="title"
        color="onPrimary"
        maxFontSizeMultiplier={HEADING_FONT_SCALE}
      >
        {formatCopticDate(churchDay.gregorian)}
      </AppText>
      <View style={styles.tags}>
        {churchDay.feastIds.map((feastId) => (
          <HeroTag key={feastId} icon="coptic-cross" label={getFeast(feastId).name} />
        ))}
        <HeroTag icon={FAST_ICONS[churchDay.fast]} label={describeFast(churchDay)} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  hero: { overflow: 'hidden', gap: 2, padding: 18, backgroundColor: palette.primary },
  emblem: { position: 'absolute', top: -20, end: -30, opacity: 0.18 },
  bohairic: { fontFamily: FONTS.coptic, fontSize: 15 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 8 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    backgroundColor: applyOpacity(palette.onPrimary, 0.14),
  },
  tagLabel: { flexShrink: 1 },
}));
