export type AccountServices = Record<string, never>;
