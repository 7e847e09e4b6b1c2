/** Returns a function to call when the user turns on something that notifies. */
export function useRequestNotificationPermission(): () => void {
  return () => undefined;
}
