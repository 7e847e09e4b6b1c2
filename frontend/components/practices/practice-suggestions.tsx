import { type ReactNode, useTransition } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/context/runtime';
import { buildDefaultContent } from '@/domain/practices/practice-defaults';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

const SUGGESTIONS = [
  { id: 'morning', icon: 'sunny-outline', kind: { type: 'agpeya_hour', agpeyaHour: 'first' } },
  { id: 'gospel', icon: 'book-outline', kind: { type: 'bible', agpeyaHour: null } },
  { id: 'night', icon: 'moon-outline', kind: { type: 'agpeya_hour', agpeyaHour: 'twelfth' } },
] as const;

export function PracticeSuggestions(): ReactNode {
  const createPractice = useAppStore('practices', (state) => state.createPractice);
  const { showSaveError } = useOverlay();
  const [isSaving, startSaving] = useTransition();
  return (
    <Section title={t('practices.suggestions.title')}>
      {SUGGESTIONS.map(({ id, icon, kind }) => {
        const content = buildDefaultContent(kind);
        const details = t(`practices.suggestions.${id}`);
        return (
          <Touchable
            key={id}
            aria-label={t('practices.suggestions.add', { name: content.name, details })}
            disabled={isSaving}
            onPress={() => startSaving(() => createPractice(content).catch(showSaveError))}
          >
            <ListRow
              icon={icon}
              title={content.name}
              subtitle={details}
              trailing={<Icon name="add-circle-outline" size={22} />}
            />
          </Touchable>
        );
      })}
    </Section>
  );
}
