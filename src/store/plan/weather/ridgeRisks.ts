import type { ForecastsById } from '../../forecasts/forecast';
import { mergeHazards, type Hazard, type HazardKind } from '../../forecasts/hazards';
import { HOUR_MS, instantOf } from '../../trail/calendar';
import { onceEachKey, onceEachValue } from '../../trail/remember';
import { leftOf, type Span } from '../../trail/spans';
import { crossingsOf, type Crossing } from '../route/crossings';
import type { Leg } from '../route/legs';
import type { Walk } from '../route/walk';
import { hoursIn, meetBetween, type HourMet } from './weatherMet';

// These margins are the app's own.
const LEAST_MARGIN_MS = HOUR_MS;
/** The later in the day, the further out the timing can be. */
const SHARE_OF_TIME_WALKED = 0.25;

const RIDGE_HAZARDS: HazardKind[] = ['thunder', 'ice', 'gusts'];

/** One hour on a ridge. */
function ridgeHourOf({ readings, hasGap }: HourMet) {
  const hazards = readings.flatMap(reading => reading.hazards);
  return {
    hazards,
    near: hazards.filter(({ kind }) => RIDGE_HAZARDS.includes(kind)),
    isSnowing:
      hazards.some(({ kind }) => kind === 'snow') ||
      readings.some(({ falls }) => falls.includes('snow')),
    isKnown: !hasGap && readings.every(({ isHourly, unknown }) => isHourly && unknown.length === 0),
  };
}

// Many times of leaving are tried against the same hours.
const weatherFrom = onceEachKey((forecasts: ForecastsById, onMile: number) =>
  onceEachValue((offMile: number) => {
    const meet = meetBetween(onMile, offMile, forecasts);
    return onceEachValue((time: number) => ridgeHourOf(meet(time)));
  }),
);

const hoursOnRidge = ({ onMile, offMile }: Crossing, span: Span, forecasts: ForecastsById) =>
  hoursIn(span).map(weatherFrom(forecasts, onMile)(offMile));

/** What one crossing meets, of the hours still to come. */
export interface RidgeRisk {
  crossing: Crossing;
  /** Each hour's hazards while the hiker is on it. One with no hours may come at any time. */
  inIt: Hazard[];
  isSnowing: boolean;
  /** Thunder, ice and strong gusts then or within the margins. */
  near: Hazard[];
  /** When the margin after it ends. */
  clearAt: number;
  /** Nothing is missing from any hour within the margins. */
  isKnown: boolean;
}

export function risksOf(walk: Walk, forecasts: ForecastsById, now: number): RidgeRisk[] {
  const marginAt = (time: number) =>
    Math.max(LEAST_MARGIN_MS, (time - walk.departsAt) * SHARE_OF_TIME_WALKED);
  return crossingsOf(walk).map(crossing => {
    const { onAt, offAt } = crossing;
    const during = (from: number, to: number) =>
      hoursOnRidge(crossing, leftOf({ from, to }, now), forecasts);
    const clearAt = offAt + marginAt(offAt);
    const onIt = during(onAt, offAt);
    const withMargins = during(onAt - marginAt(onAt), clearAt);
    return {
      crossing,
      inIt: onIt.flatMap(hour => hour.hazards),
      isSnowing: onIt.some(hour => hour.isSnowing),
      near: withMargins.flatMap(hour => hour.near),
      clearAt,
      isKnown: withMargins.every(hour => hour.isKnown),
    };
  });
}

export interface RidgeConcern extends RidgeRisk {
  /** Each kind that concerns it, with all its hours on that day. */
  hazards: Hazard[];
}

/** The ridges with thunder, ice or strong gusts during the crossing or its margins, or in the open hours. */
export function ridgesConcerned(
  leg: Leg,
  forecasts: ForecastsById,
  now: number,
  open?: Span,
): RidgeConcern[] {
  return risksOf(leg, forecasts, now).flatMap(risk => {
    const during = (span: Span) =>
      hoursOnRidge(risk.crossing, span, forecasts).flatMap(hour => hour.near);
    const whileOpen = open ? during(open) : [];
    const kinds = [...risk.near, ...whileOpen].map(({ kind }) => kind);
    if (kinds.length === 0) return [];
    const dayEnds = Math.max(instantOf(leg.date, 24), risk.clearAt, open?.to ?? 0);
    const allDay = during(leftOf({ from: instantOf(leg.date, 0), to: dayEnds }, now));
    return [{ ...risk, hazards: mergeHazards(allDay.filter(({ kind }) => kinds.includes(kind))) }];
  });
}
