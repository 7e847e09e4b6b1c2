import { LIMITS } from '@nofri/contracts/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '@/components/account/failure-banner';
import { AppText } from '@/components/ui/app-text';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useServerInstant } from '@/hooks/use-current-instant';
import { useInvite } from '@/hooks/use-invite';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

import { InviteCode } from './invite-code';

/** Reserved while the code loads, so that the members below do not move. */
const LOADED_CARD_HEIGHT = 198;

const NOTICE_ICONS = {
  none: 'key-outline',
  expired: 'time-outline',
  offline: 'cloud-offline-outline',
  full: 'people-outline',
} as const;

function InviteNotice({ type }: { type: keyof typeof NOTICE_ICONS }): ReactNode {
  return (
    <ListRow
      icon={NOTICE_ICONS[type]}
      title={t(`sharing.invite.${type}.title`)}
      subtitle={t(`sharing.invite.${type}.message`)}
    />
  );
}

interface InviteActionProps {
  label: string;
  color: 'link' | 'error';
  onPress: () => void;
}

function InviteAction({ label, color, onPress }: InviteActionProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.action}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function InviteCard({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const now = useServerInstant();
  const { requestConfirmation } = useOverlay();
  const { result, isOffline, reloadInvite, issueInvite, revokeInvite } = useInvite(calendar);
  const title = t('sharing.invite.title');

  async function confirmChange(
    change: 'replace' | 'revoke',
    applyChange: () => void,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`sharing.invite.${change}.title`),
      message: t(`sharing.invite.${change}.message`),
      confirmLabel: t(`sharing.invite.${change}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) applyChange();
  }

  if (!result?.ok) {
    return (
      <Section title={title}>
        {isOffline && <InviteNotice type="offline" />}
        {!isOffline && result && (
          <FailureBanner isInCard failure={{ reason: result.reason, retry: reloadInvite }} />
        )}
        {!isOffline && !result && <BusyIndicator height={LOADED_CARD_HEIGHT} />}
      </Section>
    );
  }

  const invite = result.value;
  if (!invite || Date.parse(invite.expiresAt) <= now) {
    return (
      <Section title={title}>
        <InviteNotice type={invite ? 'expired' : 'none'} />
        <InviteAction label={t('sharing.invite.issue')} color="link" onPress={issueInvite} />
      </Section>
    );
  }
  return (
    <Section title={title}>
      {calendar.memberUids.length >= LIMITS.memberCount && <InviteNotice type="full" />}
      <InviteCode invite={invite} calendarName={calendar.name} />
      <View style={styles.actions}>
        <InviteAction
          label={t('sharing.invite.issue')}
          color="link"
          onPress={() => confirmChange('replace', issueInvite)}
        />
        <InviteAction
          label={t('sharing.invite.revoke.action')}
          color="error"
          onPress={() => confirmChange('revoke', revokeInvite)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  action: { padding: 14 },
});
