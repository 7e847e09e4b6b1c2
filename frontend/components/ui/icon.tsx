import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type FlexStyle, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import { CROSS_PATH, CROSS_VIEW_BOX } from '@/styles/cross';
import type { ColorName } from '@/styles/palettes';

export type IconName = keyof typeof Ionicons.glyphMap | 'coptic-cross';

export const ICON_FONT = Ionicons.getFontFamily();

export function getIconGlyph(name: keyof typeof Ionicons.glyphMap): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: FlexStyle;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'link', style }: IconProps): ReactNode {
  const palette = usePalette();
  if (name !== 'coptic-cross') {
    // The font loads at launch, so a glyph needs none of the icon set's wrapper components.
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[{ fontFamily: ICON_FONT, fontSize: size, color: palette[color] }, style]}
      >
        {getIconGlyph(name)}
      </Text>
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox={CROSS_VIEW_BOX} style={style}>
      <Path d={CROSS_PATH} fill={palette[color]} />
    </Svg>
  );
}
