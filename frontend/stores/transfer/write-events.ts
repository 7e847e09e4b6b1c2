import type { EventRecord } from '@nofri/contracts/event';

import { groupItems } from '@/domain/group-items';

import { EVENTS_FORMAT, type EventsStore } from '../events-store';
import { type ProgressListener, yieldToEventLoop } from './run-steps-async';

const MIN_BATCH_SIZE = 1000;

/** A write replaces every shard that it touches, so each shard belongs to one batch only. */
function listBatches(records: readonly EventRecord[]): EventRecord[][] {
  const batches: EventRecord[][] = [];
  for (const shardRecords of groupItems(records, ({ id }) =>
    EVENTS_FORMAT.getShardName(id),
  ).values()) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length < MIN_BATCH_SIZE) lastBatch.push(...shardRecords);
    else batches.push(shardRecords);
  }
  return batches;
}

/** Rejects at the first failed write. The records written before it stay. */
export async function writeEvents(
  events: EventsStore,
  records: readonly EventRecord[],
  onProgress: ProgressListener,
): Promise<void> {
  const { findEvent } = events.getState();
  // The store reads new and existing records in one write as the two halves of a split series.
  const groups = groupItems(records, ({ id }) => (findEvent(id) ? 'existing' : 'new'));
  const batches = ['new', 'existing'].flatMap((kind) => listBatches(groups.get(kind) ?? []));
  for (const [index, upserts] of batches.entries()) {
    await events.getState().applyChanges({ upserts, removedIds: [] });
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}
