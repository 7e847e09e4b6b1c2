import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { COMPACT_FONT_SCALE, TOUCH_TARGET } from '@/styles/tokens';

export type StepDirection = 'previous' | 'next';

export interface Step {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function StepButton({
  direction,
  step,
}: {
  direction: StepDirection;
  step: Step | null;
}): ReactNode {
  if (!step) return <View style={styles.button} />;
  return (
    <Touchable
      aria-label={step.accessibilityLabel}
      onPress={() => step.onPress()}
      style={[styles.button, styles[direction]]}
    >
      <Icon name={direction === 'previous' ? 'chevron-back' : 'chevron-forward'} />
      <AppText
        variant="label"
        color="link"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {step.label}
      </AppText>
    </Touchable>
  );
}

interface StepBarProps {
  /** `offset` is -1 or 1. Returns null where the sequence ends. */
  getStep: (direction: StepDirection, offset: number) => Step | null;
  caption?: string;
}

/** Previous and next buttons that name their destinations. */
export function StepBar({ getStep, caption }: StepBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <StepButton direction="previous" step={getStep('previous', -1)} />
      {caption ? (
        <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {caption}
        </AppText>
      ) : null}
      <StepButton direction="next" step={getStep('next', 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 4 },
  previous: { flexDirection: 'row' },
  next: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
