import type { WallTime } from '@/domain/dates/wall-time';

/** A picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: WallTime;
  onConfirm: (value: WallTime) => void;
  onCancel: () => void;
}
