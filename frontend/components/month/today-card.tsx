import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Touchable } from '@/components/ui/touchable';
import { getChurchDay } from '@/domain/church/church-day';
import {
  describeFast,
  describeNextObservance,
  describeSeason,
  formatCopticDate,
  getDayHeadline,
} from '@/domain/church/church-text';
import { useHasLargeText, useToday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

export function TodayCard(): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const churchDay = getChurchDay(today);
  const dateLine = `${t('common.today')} · ${formatCopticDate(today)}`;
  const headline = getDayHeadline(churchDay);
  const fastLine = [
    describeFast(churchDay),
    describeSeason(churchDay) ?? describeNextObservance(today),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <Touchable
        aria-label={`${dateLine}, ${headline}, ${fastLine}`}
        onPress={() => navigation.navigate('Digest', { date: today })}
        style={styles.content}
      >
        {!hasLargeText && <IconBadge icon="coptic-cross" size={48} />}
        <View style={styles.text}>
          <AppText variant="secondary">{dateLine}</AppText>
          <AppText variant="serifLabel" style={styles.headline}>
            {headline}
          </AppText>
          <AppText variant="secondary">{fastLine}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  headline: { fontSize: 18, lineHeight: 24 },
});
