export type WidgetService = Record<string, never>;
