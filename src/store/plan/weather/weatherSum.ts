import max from 'lodash/max';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import { iceInchesOf, rainInchesOf } from '../../forecasts/falls';
import type { Forecast } from '../../forecasts/forecast';
import {
  HEAVY_IN,
  heavySums,
  mergeHazards,
  type Hazard,
  type InchesOf,
} from '../../forecasts/hazards';
import { outlookOf, usualCover, type Outlook } from '../../forecasts/outlook';
import { unknownsAmong } from '../../forecasts/unknowns';
import { sumOfInches } from '../../trail/inches';
import { spansOf, type Span } from '../../trail/spans';
import type { HourMet } from './weatherMet';

const wettestIn = ({ readings }: HourMet, inchesOf: InchesOf) =>
  Math.max(0, ...readings.map(({ hour }) => (hour && inchesOf(hour)) || 0));

/** Hour by hour, the wettest place that is met. */
const totalOf = (hours: HourMet[], inchesOf: InchesOf) =>
  sumOfInches(hours.map(met => wettestIn(met, inchesOf) * (met.share ?? 1)));

/** Snow and heavy rain that these hours add up to, though no one place may have so much. */
const ownSums = (hours: HourMet[]) =>
  heavySums(inchesOf => totalOf(hours, inchesOf)).map(({ kind, inchesOf }): Hazard => ({
    kind,
    spans: spansOf(hours.filter(met => wettestIn(met, inchesOf) > 0)),
    figure: null,
  }));

const isHeavyRain = ({ kind, spans }: Hazard) => kind === 'heavyRain' && spans.length > 0;

/** With under half an inch of a place's heavy rain, these hours have only rain. Others have the rest. */
function meetsOnlyItsTail(hours: HourMet[]) {
  const during = hours.filter(({ readings }) =>
    readings.some(({ hazards }) => hazards.some(isHeavyRain)),
  );
  return during.length > 0 && totalOf(during, rainInchesOf) < HEAVY_IN / 2;
}

/** What some hours of a walk or a camp add up to. */
export interface WeatherMet extends Outlook {
  hours: HourMet[];
  highF: number | null;
  lowestF: number | null;
  chance: number | null;
  amountIn: number;
  rainIn: number;
  iceIn: number;
  snowIn: number;
  /** The hours with no forecast. */
  gaps: Span[];
  forecasts: Forecast[];
}

/** Every hazard counts. The glyph and the figures are only of the hours that have a forecast. */
export function sumUp(hours: HourMet[]): WeatherMet {
  const readings = hours.flatMap(hour => hour.readings);
  const whole = hours.filter(({ hasGap }) => !hasGap);
  const known = whole.flatMap(hour => hour.readings);
  const temps = known.map(({ tempF }) => tempF);
  const isWet = readings.some(({ hour }) => hour?.amountIn || hour?.snowIn);
  const total = (inchesOf: InchesOf) => (isWet ? totalOf(whole, inchesOf) : 0);
  const isLight = meetsOnlyItsTail(hours);
  const ofPlaces = readings.flatMap(({ hazards }) => hazards);
  const kept = isLight ? ofPlaces.filter(hazard => !isHeavyRain(hazard)) : ofPlaces;
  const hazards = mergeHazards(isWet ? [...kept, ...ownSums(hours)] : kept);
  const untimed = readings.flatMap(({ untimedFalls }) => untimedFalls);
  if (isLight) untimed.push('rain');
  const outlook = outlookOf(readings, hazards, usualCover(known), untimed);
  return {
    ...outlook,
    sky: whole.length > 0 ? outlook.sky : null,
    hours,
    highF: max(temps) ?? null,
    lowestF: min(temps) ?? null,
    chance: max(known.map(({ chance }) => chance)) ?? null,
    amountIn: total(hour => hour.amountIn),
    rainIn: total(rainInchesOf),
    iceIn: total(iceInchesOf),
    snowIn: total(hour => hour.snowIn),
    gaps: spansOf(hours.filter(({ hasGap }) => hasGap)),
    forecasts: uniq(readings.map(({ forecast }) => forecast)),
  };
}

export const hasForecast = ({ hours }: WeatherMet) => hours.some(({ hasGap }) => !hasGap);

/** The same hours and figures, which also name whatever some other hours have or lack. */
export const withAllOf = (met: WeatherMet, other: WeatherMet): WeatherMet => ({
  ...met,
  hazards: mergeHazards([...met.hazards, ...other.hazards]),
  unknown: unknownsAmong([met, other]),
  gaps: met.gaps.length > 0 ? met.gaps : other.gaps,
  forecasts: uniq([...met.forecasts, ...other.forecasts]),
});
