export type NotificationService = Record<string, never>;
