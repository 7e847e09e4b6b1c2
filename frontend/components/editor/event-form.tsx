import { zodResolver } from '@hookform/resolvers/zod';
import { type EventContent, eventContentSchema, type EventRecord } from '@nofri/contracts/event';
import type { ReactNode } from 'react';
import { type FieldErrors, FormProvider, useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { createCopyDraft, type EventDraft } from '@/domain/editor/event-draft';
import { describeCreator } from '@/domain/sharing/members';
import { useCalendar } from '@/hooks/use-calendar';
import { useEditorActions } from '@/hooks/use-editor-actions';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

import { ActionRow } from './action-row';
import { CalendarField } from './calendar-field';
import { EditorBanner } from './editor-banner';
import { EventTextField } from './event-text-field';
import { RemindersCard } from './reminders-card';
import { ScheduleCard } from './schedule-card';

interface EventFormProps {
  draft: EventDraft;
  onDuplicate: (copy: EventDraft) => void;
}

export function EventForm({ draft, onDuplicate }: EventFormProps): ReactNode {
  const { mode, initialContent, target } = draft;
  const { showToast } = useOverlay();
  const form = useForm<EventContent>({
    defaultValues: initialContent,
    resolver: zodResolver(eventContentSchema),
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });
  const { isBusy, failedAction, saveContent, deleteTarget } = useEditorActions(
    draft,
    isDirty || mode === 'copy',
  );

  // An invalid text field scrolls into view when it takes focus; no other field can take focus.
  function reportErrors(errors: FieldErrors<EventContent>): void {
    const hasTextError = errors.title || errors.location || errors.notes;
    if (!hasTextError) showToast({ message: t('events.notSaved.schedule') });
  }

  const header = (
    <>
      <FormHeader
        title={t(`events.heading.${mode}`)}
        isSaving={isBusy}
        onSave={form.handleSubmit(saveContent, reportErrors)}
      />
      {!isBusy && <EditorBanner eventId={target?.baseEvent.id} failedAction={failedAction} />}
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen header={header}>
        <Card>
          <EventTextField name="title" autoFocus={!target} />
          <CalendarField />
        </Card>
        <ScheduleCard />
        <RemindersCard />
        <Card>
          <EventTextField name="location" />
          <EventTextField name="notes" />
        </Card>
        {target && (
          <Card>
            <ActionRow
              icon="copy-outline"
              color="link"
              label={t('events.duplicate')}
              disabled={isBusy}
              onPress={() => onDuplicate(createCopyDraft(target, form.getValues()))}
            />
            <ActionRow
              icon="trash-outline"
              color="error"
              label={t('events.delete')}
              disabled={isBusy}
              onPress={deleteTarget}
            />
          </Card>
        )}
        {target && <CreatorNote event={target.baseEvent} />}
      </Screen>
    </FormProvider>
  );
}

function CreatorNote({ event }: { event: EventRecord }): ReactNode {
  const creator = describeCreator(event, useCalendar(event.calendarId));
  if (!creator) return null;
  return (
    <AppText variant="secondary" style={styles.creator}>
      {creator}
    </AppText>
  );
}

const styles = StyleSheet.create({ creator: { textAlign: 'center' } });
