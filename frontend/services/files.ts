export type FileServices = Record<string, never>;
