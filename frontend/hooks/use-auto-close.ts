import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `shouldClose` is true. It waits for focus, since Back pops the top screen. */
export function useAutoClose(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [shouldClose, isFocused, navigation]);
}
