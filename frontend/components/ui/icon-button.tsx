import type { ReactNode } from 'react';

import { createStylesHook } from '@/context/theme';
import { TOUCH_TARGET } from '@/styles/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without the round background, for use inside a card. */
  isPlain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.round]}
    >
      <Icon name={icon} color={isPlain ? 'textSecondary' : 'link'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
