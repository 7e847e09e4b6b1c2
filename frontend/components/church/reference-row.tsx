import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { Reading } from '@/domain/readings/reading-set';
import { getReadingTitle, listReadingRemarks } from '@/domain/readings/reading-text';
import { useHasLargeText } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';

interface ReferenceRowProps {
  label: string;
  reading: Reading;
  onPress: () => void;
}

export function ReferenceRow({ label, reading, onPress }: ReferenceRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [translation] = useSetting('translation');
  const title = getReadingTitle(reading, translation);
  const remarks = listReadingRemarks(reading);
  return (
    <Touchable
      aria-label={[label, title, ...remarks].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!hasLargeText && (
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.text}>
        {hasLargeText && <AppText variant="secondary">{label}</AppText>}
        <AppText variant="serifLabel">{title}</AppText>
        {remarks.length > 0 && <AppText variant="secondary">{remarks.join(' · ')}</AppText>}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { minWidth: 64 },
  text: { flex: 1 },
});
