import { instantOf } from '../trail/calendar';
import { placeWithId } from '../trail/places';
import { highest, lowest } from './figures';
import type { Day, Forecast } from './forecast';
import { hazardsOf, rainIn, rainOf, type Hazard } from './hazards';
import { hoursBetween, hoursOn, withoutObserved } from './hours';
import { outlookOf, type Outlook } from './outlook';
import { isDaylight, sunOn } from './sun';

const NIGHT_BEGINS = 18;
export const NIGHT_ENDS = 9;
/** Of the night's 16 readings. With fewer, the coldest may well be among the missing. */
const LEAST_NIGHT_HOURS = 14;

export interface DaySummary extends Outlook {
  date: string;
  highF: number | null;
  lowF: number | null;
  /** Whether `lowF` is of the night that follows, or only of the calendar day. */
  lowOf: 'night' | 'day';
  rainIn: number | null;
  hazards: Hazard[];
}

/** 6 PM to 9 AM. The calendar day's low is usually that of the night before. */
export const nightAfter = (forecast: Forecast, date: string) =>
  hoursBetween(forecast, instantOf(date, NIGHT_BEGINS), instantOf(date, 24 + NIGHT_ENDS + 1));

function summarize(forecast: Forecast, day: Day): DaySummary {
  const allHours = hoursOn(forecast, day.date);
  const hours = withoutObserved(allHours);
  // The source's daily figures include its observations.
  const daily: Partial<Day> = hours.length === allHours.length ? day : {};
  const sun = sunOn(placeWithId(forecast.placeId), day.date);
  const byDaylight = hours.filter(({ time }) => isDaylight(time, sun));
  const outlook = outlookOf(hours, byDaylight);

  const night = nightAfter(forecast, day.date).filter(({ tempF }) => tempF !== null);
  const nightLowF =
    night.length >= LEAST_NIGHT_HOURS ? lowest(withoutObserved(night), 'tempF') : null;
  const dayLowF = daily.lowF ?? lowest(hours, 'tempF');
  const figures = {
    sky: outlook.sky ?? daily.sky ?? null,
    highF: daily.highF ?? highest(hours, 'tempF'),
    windMph: daily.windMph ?? outlook.windMph,
    windDirDeg: daily.windDirDeg ?? outlook.windDirDeg,
    gustMph: daily.gustMph ?? outlook.gustMph,
    chance: outlook.chance ?? daily.chance ?? null,
    amountIn: outlook.amountIn ?? daily.amountIn ?? null,
    snowIn: outlook.snowIn ?? daily.snowIn ?? null,
    rainIn: outlook.amountIn === null && daily === day ? rainOf(day) : rainIn(hours),
  };
  return {
    ...figures,
    date: day.date,
    spans: outlook.spans,
    lowF: nightLowF ?? dayLowF,
    lowOf: nightLowF === null ? 'day' : 'night',
    hazards: hazardsOf(hours, { ...figures, lowF: hours.length > 0 ? null : dayLowF }),
  };
}

const summaries = new WeakMap<Day, DaySummary>();

/** Worked out once for each stored day. */
export function summaryOf(forecast: Forecast, day: Day) {
  const summary = summaries.get(day) ?? summarize(forecast, day);
  summaries.set(day, summary);
  return summary;
}

export function summaryOn(forecast: Forecast | undefined, date: string) {
  const day = forecast?.days.find(candidate => candidate.date === date);
  return forecast && day && summaryOf(forecast, day);
}
