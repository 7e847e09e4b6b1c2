import { MERGE_FIELDS } from '@nofri/contracts/documents';
import { buildEvent } from '@nofri/dev/sample-data/builders';

export function buildStamps(overrides = {}) {
  return { ...Object.fromEntries(MERGE_FIELDS.map((field) => [field, 1000])), ...overrides };
}

/** A live event document, without `syncedAt`. */
export function buildEventDocument(overrides) {
  return buildEvent({ fieldUpdatedAt: buildStamps(), shouldNotify: false, ...overrides });
}
