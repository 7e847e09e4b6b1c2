import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useServices } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import type { WidgetEntry } from '@/domain/widgets/widget-entry';
import { WIDGET_KINDS, type WidgetKind } from '@/domain/widgets/widget-kinds';
import { useCardWidth } from '@/hooks/use-card-width';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';
import { createFrame } from '@/widgets/frame';

import { WidgetPreview } from './widget-preview';

const SIZES = ['small', 'medium'] as const;
const GAP = 12;
const MAX_WIDGET_HEIGHT = 180;

/** Every home screen widget as it would look now. */
export function WidgetGallery({ entry }: { entry: WidgetEntry | null }): ReactNode {
  const styles = useStyles();
  const { requestPin } = useServices().widgets;
  const { showToast } = useOverlay();
  const [size, setSize] = useState<(typeof SIZES)[number]>('small');
  const height = Math.min(Math.floor((useCardWidth() - 3 * GAP) / 2), MAX_WIDGET_HEIGHT);
  const frame = createFrame(size === 'small' ? height : 2 * height + GAP, height, 1);

  async function addWidget(kind: WidgetKind): Promise<void> {
    const isAccepted = await requestPin?.(kind).catch(() => false);
    if (!isAccepted) showToast({ message: t('widgets.help.pinUnavailable') });
  }

  return (
    <>
      <SegmentedControl
        label={t('widgets.help.sizeLabel')}
        options={SIZES.map((value) => ({ value, label: t(`widgets.help.sizes.${value}`) }))}
        value={size}
        onChange={setSize}
      />
      <Card>
        <View style={styles.grid}>
          {WIDGET_KINDS.map((kind) => {
            const name = t(`widgets.kinds.${kind}.name`);
            return (
              <View key={kind} style={[styles.cell, { width: frame.width }]}>
                <WidgetPreview kind={kind} entry={entry} frame={frame} />
                <AppText
                  variant="smallLabel"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.name}
                >
                  {name}
                </AppText>
                {requestPin && (
                  <Button
                    isCompact
                    variant="outline"
                    icon="add"
                    label={t('common.add')}
                    accessibilityLabel={t('widgets.help.add', { name })}
                    onPress={() => void addWidget(kind)}
                  />
                )}
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: GAP,
    paddingVertical: GAP,
    backgroundColor: palette.border,
  },
  cell: { alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, textAlign: 'center' },
}));
