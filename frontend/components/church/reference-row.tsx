import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import type { Reading } from '@/domain/readings/reading-set';
import { getReadingTitle, listReadingRemarks } from '@/domain/readings/reading-text';
import { preventRangeBreaks } from '@/domain/views/line-breaks';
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
  const labelText = (
    <AppText variant="secondary" style={styles.label}>
      {label}
    </AppText>
  );
  return (
    <DisclosureRow
      accessibilityLabel={[label, title, ...remarks].join(', ')}
      leading={!hasLargeText && labelText}
      onPress={onPress}
    >
      {hasLargeText && labelText}
      <AppText variant="serifLabel">{preventRangeBreaks(title)}</AppText>
      {remarks.length > 0 && <AppText variant="secondary">{remarks.join(' · ')}</AppText>}
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 64 } });
