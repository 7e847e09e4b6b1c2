import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { createStylesHook } from '@/context/theme';

/** The Coptic cross in a gold ring. */
export function Emblem(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon name="coptic-cross" size={54} color="goldOnPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  ring: {
    alignSelf: 'center',
    padding: 3,
    borderRadius: 47,
    borderWidth: 2,
    borderColor: palette.goldOnPrimary,
  },
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    backgroundColor: palette.primary,
  },
}));
