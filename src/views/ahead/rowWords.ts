import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { Sky } from '../../store/forecasts/falls';
import { isOfSum, type Hazard, type HazardKind } from '../../store/forecasts/hazards';
import { spellsBeside } from '../../store/forecasts/outlook';
import { mayBeClosed } from '../../store/plan/route/spot';
import type { AlertMet } from '../../store/plan/weather/alertsMet';
import type { PlanDay } from '../../store/plan/weather/days';
import { hasForecast, type WeatherMet } from '../../store/plan/weather/weatherSum';
import type { Units } from '../../store/settings/settings';
import { startOfHour, weekdayOf } from '../../store/trail/calendar';
import { ROADS } from '../../store/trail/crossings';
import { nameNotice, officialPillsOf } from '../alerts/words';
import { formatChance, partsOf, SKY_NAMES } from '../forecast/words';
import {
  formatRain,
  formatSnow,
  formatTemp,
  joined,
  listOf,
  sentence,
  spoken,
  withUnit,
  type Phrase,
} from '../format';
import { formatDate, formatShortClock } from '../formatTime';
import { describeMissing, listBriefly, pillsOf, underfootPillsOf } from './pillWords';
import { describeAir, describeLeg, isAtNoSite, MAY_BE_CLOSED, NO_SITE } from './words';

/** Any less rounds to nothing. */
const LEAST_RAIN_IN = 0.005;
const RAIN_BESIDE_SNOW_IN = 0.05;

/** To a tenth of an inch, unless that would be none. */
const roughRain = (inches: number, units: Units) =>
  formatRain(units.temp === 'F' && inches >= 0.1 ? Number(inches.toFixed(1)) : inches, units);

/** A bare amount is of what the glyph shows. */
function amountsOf(met: WeatherMet, units: Units) {
  const { sky } = met;
  const parts = partsOf(met, LEAST_RAIN_IN).filter(
    ({ noun, inches }, _, [first]) =>
      noun !== 'rain' || first?.noun !== 'snow' || inches >= RAIN_BESIDE_SNOW_IN,
  );
  return parts.map(({ noun, inches }) => {
    const figure = (noun === 'snow' ? formatSnow : roughRain)(inches, units);
    const isShown = noun === sky || (noun === 'rain' && sky !== 'snow' && sky !== 'ice');
    const isBare = parts.length === 1 && isShown;
    const text = isBare ? figure : withUnit(figure, noun);
    return { isBare, text, spoken: noun === 'snow' ? withUnit(figure, noun) : text };
  });
}

export interface CellWords {
  isOver: boolean;
  sky: Sky | null;
  tempF: number | null;
  temp: string;
  wet: string;
  spoken(name: string): Phrase[];
}

export function cellOf(met: WeatherMet, tempF: number | null, units: Units): CellWords {
  const chance = formatChance(met);
  // A late chance can be small beside a great deal of snow.
  const amounts = chance || met.hazards.some(isOfSum) ? amountsOf(met, units) : [];
  const temp = formatTemp(tempF, units);
  const wet = compact([chance, ...amounts.map(({ text }) => text)]);
  return {
    isOver: met.hours.length === 0,
    sky: met.sky,
    tempF,
    temp,
    // Only a bare amount fits beside the chance.
    wet: amounts.every(({ isBare }) => isBare) ? joined(...wet) : wet.join('\n'),
    spoken: (name: string) => [
      met.sky && SKY_NAMES[met.sky],
      `${name} ${spoken(temp)}`,
      chance && `${chance} chance`,
      ...amounts.map(amount => amount.spoken),
    ],
  };
}

/** The hours before today's departure, if they have anything to say. */
export function earlyWordsOf(
  { before, leg, coldest, weather }: PlanDay,
  units: Units,
  news?: HazardKind[],
) {
  if (!before) return undefined;
  const pills = pillsOf(before.hazards, leg.date, units, { news });
  const falls = spellsBeside(before).map(({ kind }) => kind);
  const missing = hasForecast(weather) && before.gaps.length > 0 && 'no forecast';
  const low = before.lowF !== null && `low\u00A0${formatTemp(before.lowF, units)}`;
  const parts = [low, coldest === 'before' && 'coldest', ...falls, missing].filter(Boolean);
  if (parts.length + pills.length === 0) return undefined;
  return { text: `Until ${formatShortClock(leg.departsAt)}: ${parts.join(', ')}`.trim(), pills };
}

/** "Franconia Ridge and Mount Garfield: thunder". */
function describeConcerns({ ridges }: PlanDay, units: Units) {
  const byWords = groupBy(ridges, ({ hazards }) => listBriefly(hazards, units).join(', '));
  const lines = Object.entries(byWords).map(
    ([words, alike]) => `${listOf(alike.map(({ crossing }) => crossing.ridge.name))}: ${words}`,
  );
  return joined(...lines);
}

/** All of them together, by their harshest figures. */
function describeOtherRidges({ otherRidges }: PlanDay, units: Units) {
  const [first] = otherRidges;
  if (!first) return '';
  const allOf = (figure: 'feelsF' | 'gustMph') => otherRidges.map(air => air[figure]);
  const feelsF = min(allOf('feelsF')) ?? null;
  const gustMph = max(allOf('gustMph')) ?? null;
  const air = describeAir({ ...first, feelsF, gustMph, isFoggy: false }, units);
  return `${listOf(otherRidges.map(({ crossing }) => crossing.ridge.name))}: ${air.join(', ')}`;
}

/** A stop that bears its town's name has said it. */
function describeTowns({ leg }: PlanDay, title: string) {
  const passed = ROADS.filter(
    ({ mile }) => mile !== leg.from.mile && (mile - leg.from.mile) * (mile - leg.to.mile) <= 0,
  );
  const inOrder = sortBy(passed, ({ mile }) => Math.abs(mile - leg.from.mile));
  const towns = uniq(inOrder.flatMap(({ town }) => (town && !title.includes(town) ? town : [])));
  return towns.length > 0 && `${towns.length > 1 ? 'Roads' : 'Road'} to ${listOf(towns)}`;
}

/** What a day's row in the week says, to the eye and to a screen reader. */
export function rowWordsOf(
  day: PlanDay,
  alerts: AlertMet[],
  news: HazardKind[] | undefined,
  units: Units,
) {
  const { leg, weather } = day;
  const { title, detail } = describeLeg(leg, units);
  const walk = cellOf(day.walk, day.walk.highF, units);
  const camp = cellOf(day.camp, day.camp.lowF, units);
  // With no walk, or none left, it is all in camp, and that need not be said.
  const hasWalk = leg.miles > 0 && !walk.isOver;
  const isInCamp = ({ kind, spans }: Hazard) =>
    hasWalk &&
    !day.hazardsByDay.some(one => one.kind === kind) &&
    spans.every(({ from }) => from >= startOfHour(leg.arrivesAt));
  const pills = [
    ...pillsOf(weather.hazards, leg.date, units, { isInCamp, news }),
    ...underfootPillsOf(day, units),
  ];
  const early = earlyWordsOf(day, units, news);
  const missing = describeMissing(weather, leg.date);
  const ridges = describeConcerns(day, units);
  const notes = joined(
    describeOtherRidges(day, units),
    describeTowns(day, title),
    day.endsHike && 'The end',
    day.isLessCertain && 'Less certain',
    isAtNoSite(day) && NO_SITE,
    mayBeClosed(leg.to, leg.date) && `The hut ${MAY_BE_CLOSED}`,
  );
  const speak = (some: typeof pills) =>
    some.map(({ text, isNew }) => (isNew ? `new: ${text}` : text));
  const label = sentence(
    [day.isToday && 'Today', `${weekdayOf(leg.date)} ${formatDate(leg.date)}`],
    [title, detail, day.arrivesAfterDark && 'after dark'],
    alerts.map(alert => `official alert: ${nameNotice(alert)}`),
    [...speak(pills), missing, ridges],
    walk.isOver ? [] : [leg.miles > 0 ? 'on the walk' : 'by day', ...walk.spoken('high')],
    camp.isOver
      ? []
      : ['in camp', ...camp.spoken('low'), day.coldest === 'camp' && 'coldest night'],
    [notes, early?.text, ...speak(early?.pills ?? [])],
  );
  const allPills = [...pills, ...officialPillsOf(alerts)];
  return { title, detail, walk, camp, pills: allPills, early, missing, ridges, notes, label };
}
