import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { FlexStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import { CROSS_PATH, CROSS_VIEW_BOX } from '@/styles/cross';
import type { ColorName } from '@/styles/palettes';

export type IconName = keyof typeof Ionicons.glyphMap | 'coptic-cross';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: FlexStyle;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'link', style }: IconProps): ReactNode {
  const palette = usePalette();
  if (name !== 'coptic-cross')
    return <Ionicons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={CROSS_VIEW_BOX} style={style}>
      <Path d={CROSS_PATH} fill={palette[color]} />
    </Svg>
  );
}
