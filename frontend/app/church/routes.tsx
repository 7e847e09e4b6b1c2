import type { IsoDate } from '@/domain/dates/iso-date';

import { Stack } from '../stack';
import { AboutScreen } from './about-screen';
import { DigestScreen } from './digest-screen';
import { ReadingsScreen } from './readings-screen';
import { SynaxariumScreen } from './synaxarium-screen';

export type ChurchRoutes = {
  Readings: { date: IsoDate };
  Synaxarium: { date: IsoDate; commemorationId?: string };
  Digest: { date: IsoDate };
  About: undefined;
};

export const churchScreens = (
  <>
    <Stack.Screen name="Readings" component={ReadingsScreen} />
    <Stack.Screen name="Synaxarium" component={SynaxariumScreen} />
    <Stack.Screen name="Digest" component={DigestScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
