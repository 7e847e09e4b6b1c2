import type { Clock } from '@/services/system';

/** The current time of `clock` as an ISO instant. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}
