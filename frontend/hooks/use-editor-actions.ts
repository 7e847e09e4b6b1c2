import type { EventContent } from '@nofri/contracts/event';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useStores } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { type EventDraft, normalizeContent } from '@/domain/editor/event-draft';
import { type EditScope, listDeleteScopes, listSaveScopes } from '@/domain/events/edit-scopes';
import { t } from '@/locales/i18n';

import { useDiscardGuard } from './use-discard-guard';
import { useEventWrites } from './use-event-writes';
import { useOverlay } from './use-overlay';

export type EditorAction = 'save' | 'delete';

interface EditorActions {
  /** True from the start of an action until it is cancelled, it fails, or the editor unmounts. */
  isBusy: boolean;
  failedAction: EditorAction | null;
  saveContent: (content: EventContent) => Promise<void>;
  deleteTarget: () => Promise<void>;
}

/** Save and Delete, with their dialogs. Each closes the editor only after its write succeeds. */
export function useEditorActions(draft: EventDraft, hasUnsavedChanges: boolean): EditorActions {
  const { target } = draft;
  const navigation = useNavigation();
  const { calendars, events, settings } = useStores();
  const { requestChoice, showToast, showSaveError } = useOverlay();
  const { writeContent, writeDeletion } = useEventWrites();
  const closeEditor = useDiscardGuard(hasUnsavedChanges);
  const [isBusy, setIsBusy] = useState(false);
  const [failedAction, setFailedAction] = useState<EditorAction | null>(null);
  // A second press can arrive before `isBusy` has rendered.
  const isLocked = useRef(false);

  /** `perform` resolves with false to keep the editor open. */
  async function runAction(action: EditorAction, perform: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    setFailedAction(null);
    const isCompleted = await perform().catch(() => setFailedAction(action));
    // Without focus, going back would close another screen.
    if (isCompleted && navigation.isFocused()) return closeEditor();
    isLocked.current = false;
    setIsBusy(false);
  }

  async function chooseScope(action: EditorAction, scopes: EditScope[]): Promise<EditScope | null> {
    if (scopes.length === 1) return scopes[0];
    return requestChoice({
      title: t(`events.scope.${action}`),
      options: scopes.map((scope) => ({
        value: scope,
        label: t(`events.scope.${scope}`),
        isDestructive: action === 'delete',
      })),
    });
  }

  function reportHiddenCalendar({ id, name }: CalendarRecord): void {
    showToast({
      message: t('events.toast.hiddenCalendar', { name }),
      action: {
        label: t('events.toast.showCalendar'),
        onPress: () =>
          calendars.getState().updateCalendar(id, { hidden: false }).catch(showSaveError),
      },
    });
  }

  async function performSave(values: EventContent): Promise<boolean> {
    const isStored = target && events.getState().findEvent(target.baseEvent.id) !== undefined;
    if (isStored && !hasUnsavedChanges) return true;
    const calendar = calendars.getState().calendars.find(({ id }) => id === values.calendarId);
    if (!calendar) {
      showToast({ message: t('events.notSaved.calendar') });
      return false;
    }

    const content = normalizeContent(values, calendar);
    const scopes = isStored && listSaveScopes(target.baseEvent, target.occurrenceDate, content);
    const scope = await chooseScope('save', scopes || ['all']);
    if (!scope) return false;

    // Written first, so that no write can fail after the event has been stored.
    const { lastCalendarId } = settings.getState().settings;
    if (calendar.id !== lastCalendarId && calendar.id !== target?.baseEvent.calendarId) {
      await settings.getState().updateSettings({ lastCalendarId: calendar.id });
    }
    await writeContent(content, scope, draft);
    if (calendar.hidden) reportHiddenCalendar(calendar);
    return true;
  }

  async function performDelete(): Promise<boolean> {
    if (!target) return false;
    const scopes = listDeleteScopes(target.baseEvent, target.occurrenceDate);
    const scope = await chooseScope('delete', scopes);
    if (scope) await writeDeletion(scope, target);
    return scope !== null;
  }

  return {
    isBusy,
    failedAction,
    saveContent: (content) => runAction('save', () => performSave(content)),
    deleteTarget: () => runAction('delete', performDelete),
  };
}
