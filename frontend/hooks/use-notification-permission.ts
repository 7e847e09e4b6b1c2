import { useAppStore } from '@/context/runtime';

/** Returns a function to call when the user turns on something that notifies. */
export function useRequestNotificationPermission(): () => void {
  return useAppStore('reminders', (state) => state.requestPermission);
}

/** Why notifications cannot be delivered, or null when `NotificationBanner` renders nothing. */
export function useNotificationProblem(): 'denied' | 'failed' | null {
  return useAppStore('reminders', ({ permission, hasSchedulingFailed }) => {
    if (permission === 'denied') return 'denied';
    return hasSchedulingFailed ? 'failed' : null;
  });
}
