import type { AdjustmentReason, SkipReason } from './problems';
import type { IcsComponent } from './properties';
import type { ZoneResolver } from './zone-resolver';

export interface ParseOptions {
  calendarId: string;
  /** The device zone, in which floating times are read. */
  timeZone: string;
  /** An ISO instant. */
  now: string;
  createId: () => string;
}

/** What the readers of one file share. */
export interface ReadContext extends ParseOptions {
  zones: ZoneResolver;
  /** Google Calendar writes HTML into DESCRIPTION. */
  hasHtmlDescriptions: boolean;
  /** True when LAST-MODIFIED is the time of the export, and so says nothing about edits. */
  hasExportTimeRevisions: boolean;
  reportSkip: (component: IcsComponent, reason: SkipReason) => void;
  reportAdjustment: (component: IcsComponent, reason: AdjustmentReason) => void;
}
