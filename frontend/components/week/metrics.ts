export const AXIS_WIDTH = 42;
export const HOUR_HEIGHT = 48;
export const WEEK_FONT_SCALE = 1.15;

export function toAxisOffset(minuteCount: number): number {
  return (minuteCount / 60) * HOUR_HEIGHT;
}
