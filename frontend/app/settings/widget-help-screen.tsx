import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LockScreenPreview } from '@/components/widgets/lock-screen-preview';
import { StepList } from '@/components/widgets/step-list';
import { WidgetGallery } from '@/components/widgets/widget-gallery';
import { useServices } from '@/context/runtime';
import { useWidgetEntry } from '@/hooks/use-widget-entry';
import { t } from '@/locales/i18n';

export function WidgetHelpScreen(): ReactNode {
  const { platform } = useServices().widgets;
  const entry = useWidgetEntry();
  const steps = t('widgets.help.steps', { returnObjects: true });
  return (
    <Screen
      header={<StackHeader title={t('settings.widgets')} subtitle={t('widgets.help.subtitle')} />}
    >
      <WidgetGallery entry={entry} />
      <Section title={t('widgets.help.homeScreen')}>
        <StepList steps={steps[platform]} />
      </Section>
      {platform === 'ios' && (
        <Section title={t('widgets.help.lockScreen')}>
          {entry && <LockScreenPreview entry={entry} />}
          <StepList steps={steps.lockScreen} />
        </Section>
      )}
      <AppText variant="secondary">{t(`widgets.help.notes.${platform}`)}</AppText>
      <AppText variant="secondary">{t('widgets.help.privacy')}</AppText>
    </Screen>
  );
}
