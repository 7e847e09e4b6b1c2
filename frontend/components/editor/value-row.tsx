import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** A calendar's stored colour, shown before `value`. */
  color?: string;
  note?: string | null;
  onPress: () => void;
}

/** A field that opens a sheet. `value` moves under `label` when they do not fit on one line. */
export function ValueRow({ icon, label, value, color, note, onPress }: ValueRowProps): ReactNode {
  return (
    <View>
      <Touchable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={styles.row}>
        <Icon name={icon} />
        <View style={styles.text}>
          <AppText>{label}</AppText>
          <View style={styles.value}>
            {color ? <ColorDot color={color} size={10} /> : null}
            <AppText color="textSecondary" style={styles.valueText}>
              {value}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {note ? (
        <AppText variant="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  valueText: { flexShrink: 1 },
  note: { marginTop: -6, paddingStart: 46, paddingEnd: 14, paddingBottom: 12 },
});
