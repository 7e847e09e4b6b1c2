export const FAST_ICONS = { none: undefined, fast: 'leaf-outline', strict: 'leaf' } as const;
