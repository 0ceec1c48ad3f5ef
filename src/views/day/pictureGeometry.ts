import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { skyOf } from '../../store/forecasts/falls';
import { FALL_DURING } from '../../store/forecasts/hazards';
import { isDaylight } from '../../store/forecasts/sun';
import { crossingsOf } from '../../store/plan/route/crossings';
import type { PlanDay } from '../../store/plan/weather/days';
import type { Leg } from '../../store/plan/route/legs';
import { sunAt } from '../../store/plan/route/stops';
import { isWalk, mileAt, passesAt } from '../../store/plan/route/walk';
import { hoursIn } from '../../store/plan/weather/weatherMet';
import { sumUp } from '../../store/plan/weather/weatherSum';
import { addDays, HOUR_MS, trailDate } from '../../store/trail/calendar';
import { PLACES } from '../../store/trail/places';
import { heightAt, measuredMiles } from '../../store/trail/profile';
import { space } from '../../styles/theme';
import { LANE_HEIGHT, lanesOf } from '../forecast/lanes';

const SUMMIT_Y = 64;
const VALLEY_Y = 146;
const FLOOR = 178;
const LANES_TOP = FLOOR + 20;
const LEAST_SLOT_WIDTH = 40;
/** So that a level day looks level. */
const LEAST_RANGE_FT = 1500;
/** The room that the time of leaving takes at the left edge. */
const FIRST_TICK_WIDTH = 66;
const NAME_CHARACTER_WIDTH = 6.6;

/** Finer than a screen can show, and a path's text stays short. */
const toTenth = (points: number) => Math.round(points * 10) / 10;

/** The walk takes most of the width, and the stay until the next morning the rest. */
function timeScale(leg: Leg, width: number) {
  const { departsAt, endsAt } = leg;
  const hasCamp = endsAt !== leg.arrivesAt;
  const arrivesAt = hasCamp ? Math.min(leg.arrivesAt, endsAt - HOUR_MS) : endsAt;
  const walkShare = isWalk(leg) ? clamp((arrivesAt - departsAt) / (8 * HOUR_MS), 0.4, 0.76) : 0;
  const campX = width * (hasCamp ? walkShare : 1);
  const share = (time: number, from: number, to: number) =>
    clamp((time - from) / (to - from || 1), 0, 1);
  const x = (time: number) =>
    toTenth(
      time < arrivesAt && campX > 0
        ? campX * share(time, departsAt, arrivesAt)
        : campX + (width - campX) * share(time, arrivesAt, endsAt),
    );
  return { x, campX, arrivesAt };
}

/** Whole hours, put together until each group is wide enough for a glyph. */
function slotsOf(times: number[], x: (time: number) => number) {
  const slots: { from: number; to: number }[] = [];
  const isNarrow = (slot?: { from: number; to: number }) =>
    slot && x(slot.to) - x(slot.from) < LEAST_SLOT_WIDTH;
  for (const time of times) {
    const last = slots.at(-1);
    if (last && isNarrow(last)) last.to = time + HOUR_MS;
    else slots.push({ from: time, to: time + HOUR_MS });
  }
  const [beforeLast, last] = slots.slice(-2);
  if (!beforeLast || !last || !isNarrow(last)) return slots;
  return [...slots.slice(0, -2), { from: beforeLast.from, to: last.to }];
}

const column = (left: number, right: number) => `M${left} 0H${right}V${FLOOR}H${left}z`;

/** Slanting strokes, for what falls between two edges. */
const streaks = (left: number, right: number) =>
  range(Math.ceil(left / 9) * 9, right, 9)
    .flatMap(x => range(x % 18 ? 6 : 17, VALLEY_Y, 22).map(y => `M${x + 2} ${y}l-2 7`))
    .join('');

const showerOf = (hours: { left: number; right: number }[]) => ({
  columns: hours.map(({ left, right }) => column(left, right)).join(''),
  streaks: hours.map(({ left, right }) => streaks(left, right)).join(''),
});

/** The hiker's height from leaving until `until`. It is level along a spur. */
function profileOf(leg: Leg, until: number) {
  const { from, to, departsAt } = leg;
  const passed = [from.mile, ...measuredMiles(from.mile, to.mile), to.mile]
    .map(mile => ({ time: passesAt(leg, mile), feet: heightAt(mile) }))
    .filter(({ time }) => time < until);
  return [
    { time: departsAt, feet: heightAt(from.mile) },
    ...passed,
    { time: until, feet: heightAt(mileAt(leg, until)) },
  ];
}

/** The profile is low on sharp summits, so one that is crossed gives its own height. */
function topOf({ from, to }: Leg, measuredFt: number) {
  const summits = PLACES.filter(
    ({ kind, mile }) =>
      kind === 'highPoint' && (mile - from.mile) * (mile - to.mile) <= 0 && from.mile !== to.mile,
  );
  return Math.max(
    Math.round(measuredFt / 100) * 100,
    ...summits.map(({ elevationFt }) => elevationFt),
  );
}

/** The picture's paths, and where its glyphs and words go, in points from its top left. */
export function pictureGeometry({ leg, weather }: PlanDay, width: number) {
  const { x, campX, arrivesAt } = timeScale(leg, width);
  const profile = profileOf(leg, arrivesAt);
  const heights = profile.map(({ feet }) => feet);
  const lowestFt = Math.min(...heights);
  const highestFt = Math.max(...heights);
  const pointsAFoot = (VALLEY_Y - SUMMIT_Y) / Math.max(highestFt - lowestFt, LEAST_RANGE_FT);
  const y = (feet: number) => toTenth(VALLEY_Y - (feet - lowestFt) * pointsAFoot);
  const points = profile.map(({ time, feet }) => ({ time, x: x(time), y: y(feet) }));
  const campY = y(heightAt(leg.to.mile));
  const lineOf = (some: { x: number; y: number }[]) =>
    `M${some.map(point => `${point.x} ${point.y}`).join('L')}`;
  const pointAt = (time: number) => ({ x: x(time), y: y(heightAt(mileAt(leg, time))) });
  const during = (from: number, to: number) => [
    pointAt(from),
    ...points.filter(({ time }) => time > from && time < to),
    pointAt(to),
  ];

  const hourly = weather.hours.map(hour => ({
    left: x(hour.time),
    right: x(hour.time + HOUR_MS),
    sky: skyOf(
      hour.readings.flatMap(({ falls, untimedFalls }) => [...falls, ...untimedFalls]),
      null,
    ),
  }));
  const severe = hourly.filter(({ sky }) => sky === 'thunder' || sky === 'ice');
  const wet = hourly.filter(({ sky }) => sky === 'rain' || sky === 'snow' || sky === 'rainAndSnow');
  const sun = sunAt(leg.to, leg.date);
  const nextSun = sunAt(leg.to, addDays(leg.date, 1));
  const slots = slotsOf(hoursIn({ from: leg.departsAt, to: leg.endsAt }), x);
  // The glyphs show what falls; the other hazards need lanes.
  const dry = weather.hazards.filter(({ kind }) => !FALL_DURING[kind]);
  const lanes = lanesOf(dry, time => Math.max(x(time), space.xs), LANES_TOP, width);
  const trail = lineOf(points);
  return {
    height: LANES_TOP + lanes.length * LANE_HEIGHT + space.xs,
    paths: {
      night: column(0, x(sun.rise)) + column(x(sun.set), x(nextSun.rise)),
      ground: `${trail}H${width}V${FLOOR}H0z`,
      trail,
      tent: `M${campX + 8} ${campY}l8 -12l8 12z`,
    },
    wet: showerOf(wet),
    severe: showerOf(severe),
    heights: { topFt: topOf(leg, highestFt), at: { x: width - space.sm, y: FLOOR - 7 } },
    ridges: crossingsOf(leg).map(({ ridge, onAt, offAt }, at) => {
      const half = (ridge.name.length * NAME_CHARACTER_WIDTH) / 2 + space.xs;
      const middle = clamp(x((onAt + offAt) / 2), half, Math.max(campX, 2 * half) - half);
      return {
        name: ridge.name,
        path: lineOf(during(onAt, offAt)),
        at: { x: middle, y: FLOOR - 7 - 13 * (at % 2) },
      };
    }),
    ticks: slots
      .map(({ from }) => ({ time: from, at: { x: x(from), y: FLOOR + 14 } }))
      .filter(({ at }) => at.x > FIRST_TICK_WIDTH),
    leaving: { x: space.xs, y: FLOOR + 14 },
    glyphs: slots.flatMap(({ from, to }) => {
      const hours = weather.hours.filter(({ time }) => time >= from && time < to);
      if (hours.length === 0) return [];
      const { sky, lowestF } = sumUp(hours);
      const middle = from + Math.floor((to - from) / HOUR_MS / 2) * HOUR_MS;
      const ground = Math.min(
        ...during(from, to).map(point => point.y),
        to > arrivesAt ? campY - 10 : FLOOR,
      );
      const isNight = !isDaylight(middle, sunAt(leg.to, trailDate(middle)));
      return [{ from, sky, isNight, tempF: lowestF, x: (x(from) + x(to)) / 2, y: ground - 10 }];
    }),
    lanes,
  };
}
