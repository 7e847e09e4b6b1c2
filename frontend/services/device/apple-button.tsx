import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AppleButtonProps } from '../apple-button';

const BUTTON_STYLES = {
  black: AppleAuthenticationButtonStyle.BLACK,
  white: AppleAuthenticationButtonStyle.WHITE,
};

export function DeviceAppleButton({ appearance, ...buttonProps }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      {...buttonProps}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[appearance]}
      style={StyleSheet.absoluteFill}
    />
  );
}
