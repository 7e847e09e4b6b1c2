import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetState {
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

/** The state of a form's sheet. Opening it dismisses the keyboard, which would cover the sheet. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    openSheet() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
  };
}
