/** The iOS App Group that the app shares with its widget extension. */
export const APP_GROUP = 'group.app.nofri.calendar';

/** Contains the format version, so that a widget never decodes the data of another version. */
export const WIDGET_DATA_KEY = 'widget-data-v1';
