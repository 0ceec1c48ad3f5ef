import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import * as v from 'valibot';
import { addDays, HOUR_MS, instantOf, trailDate } from '../../trail/calendar';
import { DAY_ENDS, WALKING_HOURS } from './legs';
import { USUAL_LEAVING_HOUR } from './plan';
import { bareSpot, spotAtMile, SpotSchema } from './spot';

const PlanV1 = v.looseObject({
  start: v.nullish(v.looseObject({ mile: v.number(), setAt: v.number() })),
});

/** Version 1's start was only a mile. */
export function upgradePlanV1(older: unknown) {
  const { start, ...rest } = v.parse(PlanV1, older);
  if (!start) return rest;
  return { ...rest, start: { ...start, ...spotAtMile(start.mile), toldAt: start.setAt } };
}

const StartV2 = v.object({
  ...SpotSchema.entries,
  setAt: v.number(),
  leaveOn: v.string(),
  toldAt: v.number(),
  aim: v.optional(v.object({ date: v.string(), fromMile: v.number(), share: v.number() })),
  walked: v.optional(
    v.object({ date: v.string(), from: SpotSchema, departsAt: v.number(), mph: v.number() }),
  ),
});
const PlanV2 = v.looseObject({
  start: v.nullish(StartV2),
  leavingHour: v.optional(v.number()),
  choices: v.optional(v.record(v.string(), v.looseObject({ leaveAt: v.optional(v.number()) }))),
});

/** Where the start's day began, and the choices that make it the same day as before. */
function firstDayOf(start: v.InferOutput<typeof StartV2>, leavingHour: number, leaveAt?: number) {
  const { setAt, aim, walked } = start;
  const spot = bareSpot(start);
  if (walked) {
    const { from, departsAt, mph } = walked;
    const choices = { stop: spot, leaveAt: departsAt, isZero: false, usual: { mph } };
    return { from, at: departsAt, choices };
  }
  const date = trailDate(setAt);
  const usualAt = instantOf(date, leavingHour);
  const departsAt = Math.max(leaveAt ?? usualAt, setAt);
  // A start's time says what share of the usual miles its day aims at.
  const aimedAt = aim && instantOf(date, DAY_ENDS) - aim.share * WALKING_HOURS * HOUR_MS;
  const at = Math.min(Math.round(aimedAt ?? setAt), setAt);
  if (aim && aim.fromMile !== spot.mile) {
    return { from: spotAtMile(aim.fromMile, 0), at, choices: { seen: { ...spot, at: departsAt } } };
  }
  const isUsual = leaveAt === undefined && departsAt === Math.max(usualAt, at);
  return { from: spot, at, choices: isUsual ? {} : { leaveAt: departsAt } };
}

/** Version 2 moved the start up to where the hiker was taken to be at each edit, even in mid-walk. */
export function upgradePlanV2(older: unknown) {
  const { start, ...rest } = v.parse(PlanV2, older);
  if (!start) return rest;
  const date = start.walked?.date ?? trailDate(start.setAt);
  const chosen = rest.choices?.[date];
  const day = firstDayOf(start, rest.leavingHour ?? USUAL_LEAVING_HOUR, chosen?.leaveAt);
  const waitsFrom = start.walked ? addDays(date, 1) : date;
  return {
    ...rest,
    start: { ...day.from, at: day.at, toldAt: start.toldAt, isTyped: !start.aim && !start.walked },
    wait: start.leaveOn > waitsFrom ? { from: waitsFrom, firstDay: start.leaveOn } : null,
    choices: { ...rest.choices, [date]: { ...chosen, ...day.choices } },
  };
}

const PlanV3 = v.looseObject({
  start: v.nullish(v.looseObject({ toldAt: v.nullish(v.number()) })),
  choices: v.optional(v.record(v.string(), v.looseObject({ seen: v.optional(v.looseObject({})) }))),
});

/** Version 3 kept only the time of the hiker's last word, and stored where dark cut a day short. */
export function upgradePlanV3(older: unknown) {
  const { start, choices = {}, ...rest } = v.parse(PlanV3, older);
  const kept = { ...rest, choices: mapValues(choices, day => omit(day, 'cutShortAt')) };
  if (!start) return { ...kept, start: null };
  const { toldAt = null, ...given } = start;
  // A start clears every sighting, so any that is left came after it.
  const sightings = Object.keys(choices)
    .sort()
    .map(date => choices[date]?.seen);
  return { ...kept, start: given, told: { ...(compact(sightings).at(-1) ?? given), at: toldAt } };
}

export const upgradePlansAsideV1 = (older: unknown) => ({
  items: v.parse(v.object({ items: v.array(v.unknown()) }), older).items.map(upgradePlanV3),
});
