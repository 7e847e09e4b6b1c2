import { useEffect, useMemo, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
/** A press that moves further than this, in points, was a swipe that carried its page along. */
const MAX_TAP_DISTANCE = 12;

export interface TapHandlers {
  startTap: (event: GestureResponderEvent) => void;
  endTap: (targetId: string, event?: GestureResponderEvent) => void;
}

/** Tells single from double taps across many targets; only two taps on the same target are a double tap. */
export function useDoubleTap(
  onDoubleTap: (targetId: string) => void,
  onSingleTap?: (targetId: string) => void,
): TapHandlers {
  const pendingTap = useRef<{ targetId: string; timer: ReturnType<typeof setTimeout> }>(null);
  const startX = useRef(0);
  useEffect(() => () => clearTimeout(pendingTap.current?.timer), []);

  return useMemo(
    () => ({
      startTap(event) {
        startX.current = event.nativeEvent.pageX;
      },
      endTap(targetId, event) {
        const endX = event?.nativeEvent.pageX;
        if (endX && Math.abs(endX - startX.current) > MAX_TAP_DISTANCE) return;

        const previousTap = pendingTap.current;
        clearTimeout(previousTap?.timer);
        pendingTap.current = null;
        if (previousTap?.targetId === targetId) return onDoubleTap(targetId);

        const timer = setTimeout(() => {
          pendingTap.current = null;
          onSingleTap?.(targetId);
        }, DOUBLE_TAP_TIMEOUT_MS);
        pendingTap.current = { targetId, timer };
      },
    }),
    [onDoubleTap, onSingleTap],
  );
}
