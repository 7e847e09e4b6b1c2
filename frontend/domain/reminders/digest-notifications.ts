import { getChurchDay } from '../church/church-day';
import {
  describeFast,
  describeSeason,
  formatCopticDay,
  getDayHeadline,
} from '../church/church-text';
import { getSaintOfDay } from '../church/commemorations';
import { addDays, type IsoDate, isSupportedDate, listDates } from '../dates/iso-date';
import { type Instant, toInstant, toWallTime } from '../dates/time-zone';
import { buildWallTime, getDatePart, type TimeOfDay } from '../dates/wall-time';
import { buildLink } from '../links';
import type { DatedNotification, PlanningTime } from './planned-notification';

const DIGEST_DAY_COUNT = 14;

function buildDigestNotification(date: IsoDate, instant: Instant): DatedNotification {
  const churchDay = getChurchDay(date);
  const headline = getDayHeadline(churchDay);
  const details = [
    describeFast(churchDay),
    describeSeason(churchDay),
    getSaintOfDay(churchDay).name,
  ];
  return {
    id: `digest/${date}`,
    kind: 'digest',
    title: `${formatCopticDay(date)} · ${headline}`,
    body: details.filter((detail) => detail && detail !== headline).join(' · '),
    link: buildLink({ screen: 'digest', date }),
    practiceIds: [],
    trigger: { type: 'date', instant },
  };
}

export function listDigestNotifications(
  digestTime: TimeOfDay,
  { now, timeZone }: PlanningTime,
): DatedNotification[] {
  const getInstant = (date: IsoDate): Instant =>
    toInstant(buildWallTime(date, digestTime), timeZone);
  const today = getDatePart(toWallTime(now, timeZone));
  const startDate = getInstant(today) > now ? today : addDays(today, 1);
  return listDates({ startDate, endDate: addDays(startDate, DIGEST_DAY_COUNT - 1) })
    .filter(isSupportedDate)
    .map((date) => buildDigestNotification(date, getInstant(date)));
}
