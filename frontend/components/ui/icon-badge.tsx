import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';

import { Icon, type IconName } from './icon';

/** An icon on a gold disc of diameter `size`. */
export function IconBadge({ icon, size }: { icon: IconName; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon
        name={icon}
        size={Math.round(size * (icon === 'coptic-cross' ? 0.6 : 0.46))}
        color="feast"
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.feastBackground,
  },
}));
