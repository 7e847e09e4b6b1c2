import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import type { ChartDay } from '@/domain/practices/chart';

export interface CellFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

const OUTLINE_WIDTH = 1.5;

/** Shape tells the statuses apart: done is filled, missed is an outline, unscheduled is a dot. */
export function ChartCell({
  status,
  doneFraction,
  x,
  y,
  width,
  height,
}: Pick<ChartDay, 'status' | 'doneFraction'> & CellFrame): ReactNode {
  const palette = usePalette();
  const radius = height * 0.28;
  switch (status) {
    case 'unscheduled':
      return (
        <Circle
          cx={x + width / 2}
          cy={y + height / 2}
          r={1.75}
          fill={palette.textSecondary}
          opacity={0.55}
        />
      );
    case 'missed':
    case 'open':
      return (
        <Rect
          x={x + OUTLINE_WIDTH / 2}
          y={y + OUTLINE_WIDTH / 2}
          width={width - OUTLINE_WIDTH}
          height={height - OUTLINE_WIDTH}
          rx={radius}
          fill="none"
          stroke={status === 'open' ? palette.link : palette.textSecondary}
          strokeOpacity={status === 'open' ? 1 : 0.7}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray={status === 'open' ? '3 2' : undefined}
        />
      );
    case 'partial':
    case 'complete':
      return (
        <Rect
          x={x}
          y={y}
          width={width}
          height={height}
          rx={radius}
          fill={palette.link}
          opacity={status === 'complete' ? 1 : 0.15 + 0.55 * doneFraction}
        />
      );
  }
}
