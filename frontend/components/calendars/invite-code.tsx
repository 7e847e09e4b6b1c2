import type { InviteDocument } from '@nofri/contracts/documents';
import { createJoinLink, formatCode } from '@nofri/contracts/invite-code';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { useServices } from '@/context/runtime';
import { useCardWidth } from '@/hooks/use-card-width';
import { useServerInstant } from '@/hooks/use-current-instant';
import { useHasLargeText } from '@/hooks/use-device';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, FONTS } from '@/styles/tokens';

/** The narrowest card that fits the QR code beside the text. */
const MIN_ROW_WIDTH = 340;

interface InviteCodeProps {
  invite: InviteDocument;
  calendarName: string;
}

export function InviteCode({ invite, calendarName }: InviteCodeProps): ReactNode {
  const { system } = useServices();
  const { showToast } = useOverlay();
  const hasLargeText = useHasLargeText();
  const isStacked = useCardWidth() < MIN_ROW_WIDTH || hasLargeText;
  const duration = formatDistanceStrict(invite.expiresAt, useServerInstant());
  const code = formatCode(invite.code);
  const link = createJoinLink(invite.code);

  function shareInvite(): void {
    system
      .shareText(t('sharing.invite.message', { name: calendarName, code, link }))
      .catch(() => showToast({ message: t('sharing.invite.shareFailed') }));
  }

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    showToast({ message: t(isCopied ? 'sharing.invite.copied' : 'sharing.invite.copyFailed') });
  }

  return (
    <View style={[styles.invite, !isStacked && styles.row]}>
      {/* Black on white in every theme, since some scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label={t('sharing.invite.qrLabel')} style={styles.qrCode}>
        <QRCode value={link} size={128} quietZone={16} />
      </View>
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText
          aria-label={t('sharing.invite.codeLabel', { characters: [...invite.code].join(' ') })}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="secondary">{t('sharing.invite.expiry', { duration })}</AppText>
        <View style={styles.actions}>
          <Chip
            isSelected
            icon="share-outline"
            label={t('sharing.invite.share')}
            onPress={shareInvite}
          />
          <Chip icon="copy-outline" label={t('sharing.invite.copy')} onPress={copyCode} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center', gap: 12, padding: 10 },
  row: { flexDirection: 'row' },
  qrCode: { overflow: 'hidden', borderRadius: 8 },
  text: { flex: 1 },
  stackedText: { alignItems: 'center' },
  code: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32, letterSpacing: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingTop: 4 },
});
