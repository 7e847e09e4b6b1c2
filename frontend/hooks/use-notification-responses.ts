export function useNotificationResponses(): void {}
