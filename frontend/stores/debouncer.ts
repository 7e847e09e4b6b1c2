interface Debouncer {
  /** Restarts the delay. */
  scheduleRun: () => void;
  /** Runs the task in place of a scheduled run, and also when none is scheduled. */
  runNow: () => void;
  cancelRun: () => void;
}

export function createDebouncer(task: () => void, delayMs: number): Debouncer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelRun = (): void => clearTimeout(timer);
  return {
    scheduleRun() {
      cancelRun();
      timer = setTimeout(task, delayMs);
    },
    runNow() {
      cancelRun();
      task();
    },
    cancelRun,
  };
}
