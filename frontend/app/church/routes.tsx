import type { IsoDate } from '@/domain/dates/iso-date';

export type ChurchRoutes = {
  Readings: { date: IsoDate };
  Synaxarium: { date: IsoDate };
  Digest: { date: IsoDate };
  About: undefined;
};

export const churchScreens = null;
