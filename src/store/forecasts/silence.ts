// A reply that leaves out what a hazard rests on has not said that the hazard is gone.
import { addDays, DAY_MS, trailDate } from '../trail/calendar';
import { findPlace } from '../trail/places';
import { covers, leftOf, spanOfDate } from '../trail/spans';
import { evidenceOf } from './dayEvidence';
import { daysFrom, type Forecast } from './forecast';
import { asOneHour, type Hazard, type HazardKind } from './hazards';
import { hoursBetween, packHours } from './hours';
import { unknownsAt, type Unknown } from './unknowns';

export const GUARDED_DAYS = 7;

const RESTS_ON: Record<HazardKind, Unknown[]> = {
  thunder: ['thunder'],
  ice: ['ice'],
  snow: ['chance', 'amount'],
  heavyRain: ['chance', 'amount'],
  coldRain: ['chance', 'amount'],
  gusts: ['gusts'],
  bitterCold: ['temperature', 'wind'],
  heat: ['temperature', 'humidity'],
};

type Dated = Hazard & { date: string };

function hazardsToCome(forecast: Forecast, now: number): Dated[] {
  const isToCome = ({ spans }: Hazard) => spans.length === 0 || spans.some(({ to }) => to > now);
  return daysFrom(forecast, trailDate(now)).flatMap(day =>
    evidenceOf(forecast, day)
      .hazards.filter(isToCome)
      .map(hazard => ({ ...hazard, date: day.date })),
  );
}

/** What a forecast says for a hazard's time: its hours, or else its day. */
function saidDuring({ date, spans }: Dated, forecast: Forecast, now: number) {
  const { from, to } = leftOf(spanOfDate(date), now);
  const hours = hoursBetween(forecast, from, to);
  if (hours.length === 0) return forecast.days.filter(day => day.date === date).map(asOneHour);
  return hours.filter(({ time }) => spans.length === 0 || covers(spans, time));
}

/** A reply need give only what the held forecast gave. */
function isUnanswered(hazard: Dated, reply: Forecast, held: Forecast) {
  const unknownsOf = (forecast: Forecast) =>
    saidDuring(hazard, forecast, reply.fetchedAt).map(hour => unknownsAt(forecast, hour));
  const [before, after] = [unknownsOf(held), unknownsOf(reply)];
  return RESTS_ON[hazard.kind].some(
    kind => before.some(some => !some.includes(kind)) && after.some(some => some.includes(kind)),
  );
}

/** On a high point, only NOAA can take back NOAA's thunder. Another source's calm is unknown. */
function withoutBorrowedCalm(reply: Forecast, held: Forecast, hazards: Dated[]): Forecast {
  const isHighPoint = findPlace(held.placeId)?.kind === 'highPoint';
  const isOutranked = isHighPoint && held.sourceId === 'noaa' && reply.sourceId !== 'noaa';
  const storms = hazards.flatMap(({ kind, spans }) => (kind === 'thunder' ? spans : []));
  if (!isOutranked || storms.length === 0) return reply;
  const hours = hoursBetween(reply, 0).map(hour =>
    covers(storms, hour.time) && !hour.saysThunder ? { ...hour, saysThunder: null } : hour,
  );
  const days = reply.days.map(day =>
    hazards.some(({ kind, date }) => kind === 'thunder' && date === day.date) && !day.saysThunder
      ? { ...day, saysThunder: null }
      : day,
  );
  return { ...reply, days, packedHours: packHours(hours) };
}

/** What becomes of a reply: it is kept, perhaps with some calm made unknown, or the held forecast stands. */
export type Hearing = { kind: 'ok'; forecast: Forecast } | { kind: 'unusable' | 'outranked' };

/** A reply that would erase a recent hazard of the coming week is kept only if it adds one to some day. */
export function unlessSilent(reply: Forecast, held: Forecast): Hearing {
  const now = reply.fetchedAt;
  if (Math.abs(now - held.fetchedAt) >= DAY_MS) return { kind: 'ok', forecast: reply };
  const all = hazardsToCome(held, now);
  const hazards = all.filter(({ date }) => date < addDays(trailDate(now), GUARDED_DAYS));
  const forecast = withoutBorrowedCalm(reply, held, all);
  const erases = (offered: Forecast) => hazards.some(hazard => isUnanswered(hazard, offered, held));
  const isNew = ({ kind, date }: Dated) => !all.some(one => one.kind === kind && one.date === date);
  if (!erases(forecast) || hazardsToCome(forecast, now).some(isNew))
    return { kind: 'ok', forecast };
  return { kind: erases(reply) ? 'unusable' : 'outranked' };
}
