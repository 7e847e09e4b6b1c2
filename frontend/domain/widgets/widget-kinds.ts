/** Also the Android receiver classes and WidgetKit kinds: renaming one removes its placed widgets. */
export const WIDGET_KINDS = ['CopticDay', 'Saint', 'Fast', 'NextEvents'] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];
