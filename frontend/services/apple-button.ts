/** Apple's "Continue with Apple" button. It fills its parent. */
export interface AppleButtonProps {
  appearance: 'black' | 'white';
  cornerRadius: number;
  onPress: () => void;
}
