import min from 'lodash/min';
import { isLessCertain, type ForecastsById } from '../../forecasts/forecast';
import { mergeHazards, type Hazard, type HazardKind } from '../../forecasts/hazards';
import { HOUR_MS, instantOf } from '../../trail/calendar';
import { onceEachKey, onceEachValue } from '../../trail/remember';
import type { Span } from '../../trail/spans';
import { crossingsOf, type Crossing } from '../route/crossings';
import type { Leg } from '../route/legs';
import type { Walk } from '../route/walk';
import { toCome } from './outcome';
import { hoursIn, meetBetween, type HourMet } from './weatherMet';

// These margins are the app's own.
export const MARGIN_MS = HOUR_MS;
/** The later in the day, the further out the timing can be. */
const SHARE_OF_TIME_WALKED = 0.25;

const RIDGE_HAZARDS: HazardKind[] = ['thunder', 'ice', 'gusts'];

export const isRidgeHazard = ({ kind }: Hazard) => RIDGE_HAZARDS.includes(kind);
export const isThunderOrIce = ({ kind }: Hazard) => kind === 'thunder' || kind === 'ice';

// Many times of leaving are tried against the same hours.
const weatherOn = onceEachKey((forecasts: ForecastsById, miles: string) => {
  const [onMile = 0, offMile = 0] = miles.split(' ').map(Number);
  return onceEachValue((time: number) => meetBetween(onMile, offMile, time, forecasts));
});

export const hoursOnRidge = ({ onMile, offMile }: Crossing, span: Span, forecasts: ForecastsById) =>
  hoursIn(span).map(weatherOn(forecasts, `${onMile} ${offMile}`));

const hazardsIn = (hours: HourMet[]) =>
  mergeHazards(hours.flatMap(({ readings }) => readings.flatMap(({ hazards }) => hazards)));

/** What one crossing meets, of the hours still to come. */
export interface RidgeRisk {
  crossing: Crossing;
  /** Every hazard while the hiker is on it. One with no hours may come at any time. */
  inIt: Hazard[];
  isSnowing: boolean;
  /** Thunder, ice and strong gusts then or within the margins. */
  near: Hazard[];
  /** When the margin after it ends. */
  clearAt: number;
  /** Every hour within the margins has a forecast that an option can rest on. */
  isSure: boolean;
}

const isSure = ({ readings, hasGap }: HourMet, date: string) =>
  !hasGap &&
  readings.every(
    ({ isHourly, unknown, forecast }) =>
      isHourly && unknown.length === 0 && !isLessCertain(forecast, date),
  );

export function risksOf(walk: Walk, date: string, forecasts: ForecastsById, now: number) {
  return crossingsOf(walk).map((crossing): RidgeRisk => {
    const { onAt, offAt } = crossing;
    const during = (from: number, to: number) =>
      hoursOnRidge(crossing, toCome(from, to, now), forecasts);
    const after = Math.max(MARGIN_MS, (offAt - walk.departsAt) * SHARE_OF_TIME_WALKED);
    const onIt = during(onAt, offAt);
    const withMargins = during(onAt - MARGIN_MS, offAt + after);
    return {
      crossing,
      inIt: hazardsIn(onIt),
      isSnowing: onIt.some(({ readings }) => readings.some(({ falls }) => falls.includes('snow'))),
      near: hazardsIn(withMargins).filter(isRidgeHazard),
      clearAt: offAt + after,
      isSure: withMargins.every(hour => isSure(hour, date)),
    };
  });
}

/** With the ridge's thunder, ice and strong gusts over the whole day. */
export function withWholeDay(risk: RidgeRisk, date: string, forecasts: ForecastsById, now: number) {
  const day = toCome(instantOf(date, 0), Math.max(instantOf(date, 24), risk.clearAt), now);
  const allDay = hazardsIn(hoursOnRidge(risk.crossing, day, forecasts)).filter(isRidgeHazard);
  return { ...risk, allDay };
}

export type RidgeDay = ReturnType<typeof withWholeDay>;

/** How narrowly a crossing misses these hazards, and whether it is over before them. Zero is in them. */
export function missOf({ onAt, offAt }: Crossing, hazards: Hazard[]) {
  const spans = hazards.flatMap(one =>
    one.spans.length > 0 ? one.spans : { from: onAt, to: offAt },
  );
  const before =
    min(spans.filter(({ to }) => to > onAt).map(({ from }) => from - offAt)) ?? Infinity;
  const after = min(spans.filter(({ to }) => to <= onAt).map(({ to }) => onAt - to)) ?? Infinity;
  return { ms: Math.max(Math.min(before, after), 0), isBefore: before <= after };
}

/** The ridges with thunder, ice or strong gusts during the crossing or its margins, or in the open hours. */
export function ridgesConcerned(leg: Leg, forecasts: ForecastsById, now: number, open?: Span) {
  return risksOf(leg, leg.date, forecasts, now).flatMap(risk => {
    const whileOpen = open ? hazardsIn(hoursOnRidge(risk.crossing, open, forecasts)) : [];
    const kinds = [...risk.near, ...whileOpen].filter(isRidgeHazard).map(({ kind }) => kind);
    if (kinds.length === 0) return [];
    const clearAt = Math.max(risk.clearAt, open?.to ?? 0);
    const { allDay } = withWholeDay({ ...risk, clearAt }, leg.date, forecasts, now);
    return [{ ...risk, hazards: allDay.filter(({ kind }) => kinds.includes(kind)) }];
  });
}

export type RidgeConcern = ReturnType<typeof ridgesConcerned>[number];
