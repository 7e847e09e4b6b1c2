import type { EventContent } from '@nofri/contracts/event';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices, useStores } from '@/context/runtime';
import type { EditTarget, EventDraft } from '@/domain/editor/event-draft';
import { saveDraft, saveDraftAsNew } from '@/domain/editor/save-draft';
import type { EditScope } from '@/domain/events/edit-scopes';
import type { EditContext } from '@/domain/events/event-changes';
import { deleteEvent } from '@/domain/events/event-edits';
import { t } from '@/locales/i18n';
import { getTimestamp } from '@/stores/timestamp';

import { useOverlay } from './use-overlay';

/** Each function rejects when its write fails. */
interface EventWrites {
  /** Adds an event when `draft` has no `target`, or when its event has been removed. */
  writeContent: (content: EventContent, scope: EditScope, draft: EventDraft) => Promise<void>;
  /** Offers Undo once the deletion is stored. */
  writeDeletion: (scope: EditScope, target: EditTarget) => Promise<void>;
}

/** The store writes of one open editor. */
export function useEventWrites(): EventWrites {
  const { clock, createId } = useServices();
  const { applyChanges, applyUndoableChanges, findEvent } = useStores().events.getState();
  const { showToast, showSaveError } = useOverlay();
  // Every attempt uses the same id, so a retry overwrites the record of a partly failed write.
  const [newId] = useState(createId);
  const isNewRecordOrphaned = useRef(false);

  const removeOrphanedRecord = useEffectEvent(() => {
    if (!isNewRecordOrphaned.current || !findEvent(newId)) return;
    applyChanges({ upserts: [], removedIds: [newId] }).catch(showSaveError);
  });
  useEffect(() => () => removeOrphanedRecord(), []);

  function getEditContext(): EditContext {
    return { now: getTimestamp(clock), newId };
  }

  function undoDeletion(undo: () => Promise<void>, commit: () => void): void {
    undo().catch(() =>
      showToast({
        message: t('events.failure.undo'),
        action: { label: t('common.retry'), onPress: () => undoDeletion(undo, commit) },
        onExpire: commit,
      }),
    );
  }

  return {
    async writeContent(content, scope, draft) {
      const { target } = draft;
      const currentEvent = target && findEvent(target.baseEvent.id);
      const changes = currentEvent
        ? saveDraft(target, currentEvent, content, scope, getEditContext())
        : saveDraftAsNew(draft, content, getEditContext());
      const options = { baseEvent: target?.baseEvent, shouldNotify: !target };
      // False during the write: the editor can unmount before the write completes.
      isNewRecordOrphaned.current = false;
      await applyChanges(changes, options).catch((error: unknown) => {
        isNewRecordOrphaned.current = true;
        throw error;
      });
      isNewRecordOrphaned.current = changes.upserts.every(({ id }) => id !== newId);
    },
    async writeDeletion(scope, { baseEvent, occurrenceDate }) {
      const event = findEvent(baseEvent.id);
      if (!event) return;
      const changes = deleteEvent(event, occurrenceDate, scope, getEditContext());
      const { undo, commit } = await applyUndoableChanges(changes);
      const isSingle = !event.rrule || scope === 'this';
      showToast({
        message: t(isSingle ? 'events.toast.deleted' : 'events.toast.deletedSeveral'),
        action: { label: t('common.undo'), onPress: () => undoDeletion(undo, commit) },
        onExpire: commit,
      });
    },
  };
}
