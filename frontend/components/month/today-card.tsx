import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { IconBadge } from '@/components/ui/icon-badge';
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
      <DisclosureRow
        accessibilityLabel={`${dateLine}, ${headline}, ${fastLine}`}
        leading={!hasLargeText && <IconBadge icon="coptic-cross" size={48} />}
        onPress={() => navigation.navigate('Digest', { date: today })}
      >
        <AppText variant="secondary">{dateLine}</AppText>
        <AppText variant="serifLabel" style={styles.headline}>
          {headline}
        </AppText>
        <AppText variant="secondary">{fastLine}</AppText>
      </DisclosureRow>
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { fontSize: 18, lineHeight: 24 } });
