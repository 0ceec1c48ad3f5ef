import compact from 'lodash/compact';
import { hasLeft, type Leg } from '../../store/plan/route/legs';
import { roadOf, type Spot } from '../../store/plan/route/spot';
import { nameSpot, shortName } from '../../store/plan/route/spotName';
import { isWalk, walkTo, type Walk } from '../../store/plan/route/walk';
import type { PlanDay } from '../../store/plan/weather/days';
import type { RidgeAir } from '../../store/plan/weather/ridgeAir';
import type { Units } from '../../store/settings/settings';
import type { Ridge } from '../../store/trail/ridges';
import { crossesSummit } from '../../store/trail/way';
import { formatDistance, formatSpeed, formatTemp, joined } from '../format';
import { formatClockOn } from '../formatTime';

export const NO_SITE = 'No listed site; camping may not be allowed';

/** Its short name, as it stands within a sentence. */
export const callSpot = (spot: Spot, units: Units) =>
  shortName(nameSpot(spot, units)).replace(/^Mile/, 'mile');

export const callRidge = ({ name }: Ridge) => (/Range$|balds/.test(name) ? `the ${name}` : name);

const describeWalk = ({ miles, arrivesAt }: Walk, date: string) =>
  joined(formatDistance(miles), `arrive\u00A0${formatClockOn(date, arrivesAt)}`);

const RESTS = { zero: 'Zero', waiting: 'Staying', stillWalking: 'Still walking' };

/** Where a day leads, and a line to go under that. */
export function describeLeg(leg: Leg, units: Units) {
  const stop = callSpot(leg.to, units);
  if (isWalk(leg)) {
    const isClimb = crossesSummit(leg.from.mile, leg.to.mile);
    return {
      title: `${isClimb ? 'Katahdin, then ' : ''}to ${stop}`,
      detail: describeWalk(leg, leg.date),
    };
  }
  if (!hasLeft(leg)) {
    const place = `${leg.rest === 'stillWalking' ? 'to' : 'at'} ${stop}`;
    return { title: RESTS[leg.rest ?? 'waiting'], detail: place };
  }
  const walked = walkTo({ ...leg, from: leg.morning }, leg.to).miles;
  return { title: `At ${stop}`, detail: `${formatDistance(walked)} walked` };
}

export const MAY_BE_CLOSED = 'may be closed';

export const isAtNoSite = ({ leg, endsHike }: PlanDay) =>
  !leg.to.siteId && !roadOf(leg.to) && !endsHike;

/** Today's names its spot, since the hiker may not be where the app has them. */
export function nameZero(leg: Leg, isToday: boolean, units: Units) {
  if (!isToday) return 'Take a zero';
  return `${hasLeft(leg) ? 'Stay' : 'Take a zero'} at ${callSpot(leg.from, units)}`;
}

export function describeAir({ feelsF, gustMph, isFoggy, isOfNow }: RidgeAir, units: Units) {
  if (feelsF === null) return ['no hourly forecast'];
  return compact([
    `${isOfNow ? 'now ' : ''}feels\u00A0${formatTemp(feelsF, units)}`,
    gustMph === null ? 'gusts unknown' : `gusts\u00A0${formatSpeed(gustMph, units)}`,
    isFoggy && 'fog',
  ]);
}
