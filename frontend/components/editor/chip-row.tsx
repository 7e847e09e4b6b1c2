import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';

interface ChipRowProps {
  icon: IconName;
  /** A control that stays at the end of the first line. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A row of a `Card` whose chips wrap beside an icon. */
export function ChipRow({ icon, trailing, children }: ChipRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} style={styles.icon} />
      <View style={styles.chips}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 3,
  },
  icon: { marginTop: 11 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
