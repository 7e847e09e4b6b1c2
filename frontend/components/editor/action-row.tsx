import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

interface ActionRowProps {
  icon: IconName;
  color: 'link' | 'error';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, color, label, disabled, onPress }: ActionRowProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 14,
  },
  label: { flexShrink: 1 },
});
