import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { isLessCertain, type Forecast, type ForecastsById } from '../forecasts/forecast';
import type { HazardKind } from '../forecasts/hazards';
import { HOUR_MS } from '../trail/calendar';
import { onceEachValue } from '../trail/remember';
import { isOnKatahdin } from '../trail/way';
import { crossingsOf, type Crossing } from './crossings';
import type { Leg } from './legs';
import { sunAt } from './stops';
import { hoursIn, meetBetween, type HourMet } from './weatherMet';

const STEP_MS = HOUR_MS / 2;
const MARGIN_MS = HOUR_MS;
/** The later in the day, the further out the timing can be. */
const SHARE_OF_TIME_WALKED = 0.25;

export type RidgeHazard = Extract<HazardKind, 'thunder' | 'ice' | 'gusts'>;

const RIDGE_HAZARDS: RidgeHazard[] = ['thunder', 'ice', 'gusts'];

interface Basis {
  /** The hazards that it is about, and the ridges that have them. */
  kinds: RidgeHazard[];
  ridges: string[];
  forecasts: Forecast[];
}

/** Every half hour from `first` to `last` avoids them. */
export interface Timing extends Basis {
  kind: 'by' | 'after' | 'between';
  first: number;
  last: number;
  /** The one nearest to the planned time. */
  leaveAt: number;
  hasGustsLeft: boolean;
}

/** `noStart`: each start meets every one of `kinds`, or with `isEither`, at least one of them. */
export type Advice =
  Timing | (Basis & { kind: 'noStart'; isEither: boolean }) | (Basis & { kind: 'noDaylight' });

/** What one time of leaving would meet on the day's ridges, margins included. */
interface Trial extends Basis {
  departsAt: number;
  /** Some hour of it has no forecast that advice can rest on. */
  isUnsure: boolean;
}

function isSure({ readings, hasGap }: HourMet, date: string) {
  const isUntimed = readings.some(({ hazards }) =>
    hazards.some(({ kind, spans }) => spans.length === 0 && (kind === 'thunder' || kind === 'ice')),
  );
  return (
    !hasGap &&
    !isUntimed &&
    readings.every(
      ({ isHourly, unknown, forecast }) =>
        isHourly && unknown.length === 0 && !isLessCertain(forecast, date),
    )
  );
}

const kindsIn = (hours: HourMet[]) =>
  RIDGE_HAZARDS.filter(kind =>
    hours.some(({ readings }) =>
      readings.some(({ hazards }) =>
        hazards.some(one => one.kind === kind && one.spans.length > 0),
      ),
    ),
  );

function triesOf(leg: Leg, crossings: Crossing[], forecasts: ForecastsById) {
  const ridges = crossings.map(crossing => ({
    ...crossing,
    meet: onceEachValue((time: number) =>
      meetBetween(crossing.onMile, crossing.offMile, time, forecasts),
    ),
  }));
  return (departsAt: number): Trial => {
    const delay = departsAt - leg.departsAt;
    const met = ridges.map(({ ridge, onAt, offAt, meet }) => {
      const after = Math.max(MARGIN_MS, (offAt - leg.departsAt) * SHARE_OF_TIME_WALKED);
      const window = { from: onAt + delay - MARGIN_MS, to: offAt + delay + after };
      return { name: ridge.name, hours: hoursIn(window).map(time => meet(time)) };
    });
    const hours = met.flatMap(one => one.hours);
    return {
      departsAt,
      kinds: kindsIn(hours),
      ridges: met.filter(one => kindsIn(one.hours).length > 0).map(({ name }) => name),
      forecasts: uniq(hours.flatMap(({ readings }) => readings.map(({ forecast }) => forecast))),
      isUnsure: !hours.every(hour => isSure(hour, leg.date)),
    };
  };
}

/** Thunder and ice count before gusts. */
function rankOf({ kinds }: Trial) {
  if (kinds.length === 0) return 0;
  return kinds.every(kind => kind === 'gusts') ? 1 : 2;
}

function timingOf(planned: Trial, trials: Trial[], good: Trial[]): Timing | undefined {
  const nearest = minBy(good, ({ departsAt }) => Math.abs(departsAt - planned.departsAt));
  if (!nearest) return undefined;
  const isGood = (departsAt: number) => good.some(trial => trial.departsAt === departsAt);
  let first = nearest.departsAt;
  let last = nearest.departsAt;
  while (isGood(first - STEP_MS)) first -= STEP_MS;
  while (isGood(last + STEP_MS)) last += STEP_MS;
  const isBy = first === trials[0]?.departsAt && last < planned.departsAt;
  const isAfter = last === trials.at(-1)?.departsAt && first > planned.departsAt;
  return {
    kind: isBy ? 'by' : isAfter ? 'after' : 'between',
    kinds: planned.kinds.filter(kind => !nearest.kinds.includes(kind)),
    ridges: planned.ridges,
    forecasts: uniq([...planned.forecasts, ...nearest.forecasts]),
    first,
    last,
    leaveAt: nearest.departsAt,
    hasGustsLeft: nearest.kinds.length > 0,
  };
}

function noStartOf(planned: Trial, trials: Trial[], names: string[]): Advice {
  const isSevere = rankOf(planned) === 2;
  const counted = (trial: Trial) => trial.kinds.filter(kind => !isSevere || kind !== 'gusts');
  const always = intersection(...trials.map(counted));
  const ever = RIDGE_HAZARDS.filter(kind => trials.some(trial => counted(trial).includes(kind)));
  return {
    kind: 'noStart',
    kinds: always.length > 0 ? always : ever,
    isEither: always.length === 0,
    ridges: names.filter(name => trials.some(({ ridges }) => ridges.includes(name))),
    forecasts: planned.forecasts,
  };
}

/** When to leave, if the planned time meets thunder, ice or strong gusts on a ridge that is still ahead. */
export function adviceFor(
  leg: Leg,
  forecasts: ForecastsById,
  notBefore: number,
): Advice | undefined {
  const crossings = crossingsOf(leg);
  const firstOnAt = crossings[0]?.onAt;
  const lastOffAt = crossings.at(-1)?.offAt;
  if (!firstOnAt || !lastOffAt || firstOnAt < notBefore || isOnKatahdin(leg.from.mile))
    return undefined;
  const tryLeaving = triesOf(leg, crossings, forecasts);
  const planned = tryLeaving(leg.departsAt);
  if (planned.isUnsure || planned.kinds.length === 0) return undefined;

  const earliest = Math.max(sunAt(leg.from, leg.date).firstLight - HOUR_MS, notBefore);
  const latest = sunAt(leg.to, leg.date).dark - (lastOffAt - leg.departsAt);
  const starts =
    earliest <= latest
      ? range(Math.ceil(earliest / STEP_MS), Math.floor(latest / STEP_MS) + 1, 1)
      : [];
  const trials = starts.map(step => tryLeaving(step * STEP_MS));
  if (trials.length === 0) return { ...planned, kind: 'noDaylight' };

  const better = trials.filter(trial => rankOf(trial) < rankOf(planned));
  if (better.length === 0)
    return noStartOf(
      planned,
      trials,
      crossings.map(({ ridge }) => ridge.name),
    );
  const sure = better.filter(({ isUnsure }) => !isUnsure);
  const bestRank = Math.min(...sure.map(rankOf));
  return timingOf(
    planned,
    trials,
    sure.filter(trial => rankOf(trial) === bestRank),
  );
}
