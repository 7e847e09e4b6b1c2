import { useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN } from '@/styles/tokens';

const CARD_BORDER_WIDTH = 1;

/** The inner width of a card that spans the screen. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_BORDER_WIDTH);
}
