import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

/** The carousel walks all its data on each render, so it gets this many pages on either side. */
const WINDOW_RADIUS = 200;
/** Keeps two pages mounted on either side of the visible one. */
const RENDER_WINDOW_SIZE = 3;
/** Points per second below which a released drag settles on the nearest page. */
const FLICK_VELOCITY = 150;
const PAGE_ANIMATION = { type: 'timing', duration: 240, easing: Easing.out(Easing.cubic) } as const;

interface PagerProps {
  /** The visible page. Only swipes may change it: to jump, remount the pager with a new key. */
  pageIndex: number;
  pageCount: number;
  width: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactElement;
}

/** Pages sideways, one page a swipe. */
export function Pager({
  pageIndex,
  pageCount,
  width,
  onPageChange,
  renderPage,
}: PagerProps): ReactNode {
  const [centerIndex, setCenterIndex] = useState(pageIndex);
  return (
    <PagerWindow
      key={`${centerIndex}-${width}`}
      firstIndex={Math.max(0, centerIndex - WINDOW_RADIUS)}
      lastIndex={Math.min(pageCount - 1, centerIndex + WINDOW_RADIUS)}
      pageIndex={pageIndex}
      width={width}
      renderPage={renderPage}
      onPageChange={(index) => {
        onPageChange(index);
        if (Math.abs(index - centerIndex) === WINDOW_RADIUS) setCenterIndex(index);
      }}
    />
  );
}

interface PagerWindowProps extends Omit<PagerProps, 'pageCount'> {
  firstIndex: number;
  lastIndex: number;
}

function PagerWindow({
  firstIndex,
  lastIndex,
  pageIndex,
  width,
  onPageChange,
  renderPage,
}: PagerWindowProps): ReactNode {
  const [defaultIndex] = useState(pageIndex - firstIndex);
  // The visible page is shown first, and its neighbours follow in a background render.
  const renderWindowSize = useDeferredValue<number>(RENDER_WINDOW_SIZE, 1);
  const scrollOffset = useSharedValue(-defaultIndex * width);
  const pageIndexes = useMemo(
    () => Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index),
    [firstIndex, lastIndex],
  );

  const configureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.config.touchAction = 'pan-y';
      gesture
        .activeOffsetX([-12, 12])
        .failOffsetY([-16, 16])
        .onEnd(({ velocityX }) => {
          'worklet';
          // The carousel itself springs back from a long drag that is released at rest.
          if (Math.abs(velocityX) >= FLICK_VELOCITY) return;
          scrollOffset.set(
            withTiming(Math.round(scrollOffset.get() / width) * width, PAGE_ANIMATION),
          );
        });
    },
    [scrollOffset, width],
  );

  function handleProgress(progress: number): void {
    const nearestIndex = pageIndexes[Math.round(progress)];
    if (nearestIndex !== undefined && nearestIndex !== pageIndex) onPageChange(nearestIndex);
  }

  return (
    <Carousel
      data={pageIndexes}
      defaultIndex={defaultIndex}
      loop={false}
      renderWindowSize={renderWindowSize}
      animation={PAGE_ANIMATION}
      scrollOffsetValue={scrollOffset}
      onConfigurePanGesture={configureGesture}
      onProgressChange={handleProgress}
      style={[styles.fill, { width }]}
      renderItem={({ item }) => renderPage(item)}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
