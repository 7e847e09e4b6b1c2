import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/system';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Runs when the toast disappears without its action having been pressed. */
  onExpire?: () => void;
}

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ChoiceRequest<Value extends string> extends DialogText {
  options: { value: Value; label: string; isDestructive?: boolean }[];
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialog extends ChoiceRequest<string> {
  close: (value: string | null) => void;
}

export interface OverlayActions {
  showToast: (toast: Toast) => void;
  /** Resolves with the chosen value, or null when the user cancels. */
  requestChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

interface OverlayState extends OverlayActions {
  toast: Toast | null;
  dialog: Dialog | null;
  expireToast: () => void;
  runToastAction: () => void;
  /** The functions that close the open sheets, outermost first. */
  sheetCloseHandlers: readonly (() => void)[];
  registerSheet: (closeSheet: () => void) => Unsubscribe;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((set, get) => ({
    toast: null,
    dialog: null,
    sheetCloseHandlers: [],
    registerSheet(closeSheet) {
      set({ sheetCloseHandlers: [...get().sheetCloseHandlers, closeSheet] });
      return () =>
        set({
          sheetCloseHandlers: get().sheetCloseHandlers.filter((handler) => handler !== closeSheet),
        });
    },
    showToast(toast) {
      get().expireToast();
      set({ toast });
    },
    expireToast() {
      const { toast } = get();
      set({ toast: null });
      toast?.onExpire?.();
    },
    runToastAction() {
      const { toast } = get();
      set({ toast: null });
      toast?.action?.onPress();
    },
    requestChoice: (request) =>
      new Promise((resolve) => {
        get().dialog?.close(null);
        const close = (value: string | null): void => {
          set({ dialog: null });
          resolve(request.options.find((option) => option.value === value)?.value ?? null);
        };
        set({ dialog: { ...request, close } });
      }),
    async requestConfirmation({ confirmLabel, isDestructive, ...text }) {
      const options = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await get().requestChoice({ ...text, options })) !== null;
    },
  }));
}
