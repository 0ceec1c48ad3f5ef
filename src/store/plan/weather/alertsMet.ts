import clamp from 'lodash/clamp';
import { shownUntil, type Alert, type Footprint } from '../../alerts/alert';
import { footprintOf } from '../../alerts/footprint';
import type { Notice } from '../../alerts/notices';
import { overlap, type Span } from '../../trail/spans';
import { acrossSummit, trailMileOf } from '../../trail/way';
import type { Leg } from '../route/legs';
import type { Spot } from '../route/spot';
import { isWalk, passesAt } from '../route/walk';
import type { PlanDay } from './days';

/** An alert, and the days on which it covers the hiker, where and when they are there. */
export type AlertMet = Notice & { days: { date: string; isOnlyInCamp: boolean }[] };

function coversSpot({ placeIds, miles }: Footprint, { mile, siteId }: Spot) {
  const here = trailMileOf(mile);
  return siteId
    ? placeIds.includes(siteId)
    : miles.some(({ from, to }) => from <= here && here <= to);
}

/** When the timetable has the walk within these miles. */
function timesWithin(miles: Span[], leg: Leg): Span[] {
  const ends = [leg.from.mile, leg.to.mile];
  const [south, north] = [Math.min(...ends), Math.max(...ends)];
  const downKatahdin = miles.map(({ from, to }) => ({
    from: acrossSummit(to),
    to: acrossSummit(from),
  }));
  function timeAt(mile: number) {
    if (mile === leg.from.mile) return leg.departsAt;
    return mile === leg.to.mile ? leg.arrivesAt : passesAt(leg, mile);
  }
  return [...miles, ...downKatahdin]
    .filter(span => leg.miles > 0 && overlap(span, { from: south, to: north }))
    .map(({ from, to }) => [from, to].map(mile => timeAt(clamp(mile, south, north))))
    .map(times => ({ from: Math.min(...times), to: Math.max(...times) }));
}

function partsCovered(alert: Alert, { leg, camp, open }: PlanDay, now: number) {
  const footprint = footprintOf(alert);
  const inForce = { from: Math.max(alert.onset ?? 0, now), to: shownUntil(alert) };
  const isMet = (span: Span) => span.from < span.to && overlap(span, inForce);
  const isMetAt = (spot: Spot, from: number, to: number) =>
    coversSpot(footprint, spot) && isMet({ from, to });
  const times = timesWithin(footprint.miles, leg);
  const isOnAWalk = times.length > 0 || [leg.from, leg.to].some(end => coversSpot(footprint, end));
  const leavesAt = isWalk(leg) ? leg.departsAt : camp.beginsAt;
  return {
    byDay:
      isMetAt(leg.from, open ? now : leg.departsAt, leavesAt) ||
      times.some(isMet) ||
      (!!open && isWalk(leg) && isOnAWalk && isMet(open)),
    inCamp: isMetAt(leg.to, camp.beginsAt, leg.endsAt),
  };
}

export const alertsMetOn = (days: PlanDay[], notices: Notice[], now: number) =>
  notices.map((notice): AlertMet => ({
    ...notice,
    days: days.flatMap(day => {
      const parts = notice.alerts.map(alert => partsCovered(alert, day, now));
      const byDay = parts.some(part => part.byDay);
      const isMet = byDay || parts.some(({ inCamp }) => inCamp);
      return isMet ? [{ date: day.leg.date, isOnlyInCamp: !byDay }] : [];
    }),
  }));

export const meetsOn = (date: string, { days }: AlertMet) => days.some(day => day.date === date);
