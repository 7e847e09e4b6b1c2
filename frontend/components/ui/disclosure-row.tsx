import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ROW } from '@/styles/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

export function DisclosureIcon(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}

interface DisclosureRowProps {
  accessibilityLabel: string;
  leading?: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

/** A pressable row with a chevron, for content that `ListRow` cannot express. */
export function DisclosureRow({
  accessibilityLabel,
  leading,
  children,
  onPress,
}: DisclosureRowProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={CARD_ROW}>
      {leading}
      <View style={styles.content}>{children}</View>
      <DisclosureIcon />
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
