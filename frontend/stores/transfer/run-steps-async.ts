import type { Steps } from '@/domain/steps';

/** `fraction` is 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const TIME_SLICE_MS = 32;

/** Resolves after pending touches and renders have run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` in time slices, so that the interface stays responsive. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStartTime = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
