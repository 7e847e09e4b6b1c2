import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { ActionRow } from '@/components/editor/action-row';
import { PracticeFields } from '@/components/practices/practice-fields';
import { Card } from '@/components/ui/card';
import { FormHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/context/runtime';
import {
  type Practice,
  type PracticeContent,
  practiceContentSchema,
} from '@/domain/practices/practice';
import { buildDefaultContent } from '@/domain/practices/practice-defaults';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOverlay } from '@/hooks/use-overlay';
import { usePractice } from '@/hooks/use-practices';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

export function PracticeEditorScreen({ route }: ScreenProps<'PracticeEditor'>): ReactNode {
  const { practiceId } = route.params;
  const practice = usePractice(practiceId);
  const { createPractice, updatePractice, deletePractice } = useStores().practices.getState();
  const { requestConfirmation, showSaveError } = useOverlay();
  const form = useForm<PracticeContent>({
    resolver: zodResolver(practiceContentSchema),
    defaultValues: practice ?? buildDefaultContent({ type: 'prayer', agpeyaHour: null }),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const closeEditor = useDiscardGuard(isDirty);

  async function saveContent(content: PracticeContent): Promise<void> {
    const write = practiceId ? updatePractice(practiceId, content) : createPractice(content);
    await write.then(closeEditor, showSaveError);
  }

  async function confirmDeletion({ id, name }: Practice): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('practices.form.deleteTitle', { name }),
      message: t('practices.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePractice(id).then(closeEditor, showSaveError);
  }

  return (
    <Screen
      header={
        <FormHeader
          title={t(practiceId ? 'practices.form.editTitle' : 'practices.form.newTitle')}
          isSaving={isSubmitting}
          onSave={form.handleSubmit(saveContent)}
        />
      }
    >
      <PracticeFields form={form} isNew={!practiceId} />
      {practice && (
        <Card>
          <ActionRow
            icon="trash-outline"
            color="error"
            label={t('practices.form.delete')}
            disabled={isSubmitting}
            onPress={() => confirmDeletion(practice)}
          />
        </Card>
      )}
    </Screen>
  );
}
