import * as v from 'valibot';
import type { HourForecast, Weather } from './forecast';
import { readJson, storedFigure, storedText } from '../storage/schema';

// Hours are most of a forecast, and only one day's are ever on screen.
// They are kept as columns in one string, which launch need not parse.

type Sky = [conditions: string | null, icon: string | null];

const figures = v.array(storedFigure);
const wholes = v.array(v.number());

const PackedHours = v.object({
  skies: v.array(v.tuple([storedText, storedText])),
  days: v.array(v.unknown()),
});

/** Hour, index into `skies`, °F, mph, degrees. */
const DayColumns = v.tuple([wholes, wholes, figures, figures, figures]);

export function packHours(hoursByDay: HourForecast[][]) {
  const skies: Sky[] = [];
  const skyIndex = ({ conditions, icon }: HourForecast) => {
    const known = skies.findIndex(sky => sky[0] === conditions && sky[1] === icon);
    return known >= 0 ? known : skies.push([conditions, icon]) - 1;
  };
  const days = hoursByDay.map(hours => [
    // Empty when the hours simply count up from midnight.
    hours.every(({ hour }, index) => hour === index) ? [] : hours.map(({ hour }) => hour),
    hours.map(skyIndex),
    hours.map(({ tempF }) => tempF),
    hours.map(({ windMph }) => windMph),
    hours.map(({ windDirDeg }) => windDirDeg),
  ]);
  return JSON.stringify({ skies, days });
}

export function hoursOn(forecast: Weather, date: string): HourForecast[] {
  const packed = readJson(PackedHours, forecast.packedHours);
  const columns = packed?.days[forecast.days.findIndex(d => d.date === date)];
  if (!packed || !v.is(DayColumns, columns)) return [];

  const [hours, skyIndexes, temps, winds, directions] = columns;
  return skyIndexes.map((sky, index) => ({
    hour: hours[index] ?? index,
    conditions: packed.skies[sky]?.[0] ?? null,
    icon: packed.skies[sky]?.[1] ?? null,
    tempF: temps[index] ?? null,
    windMph: winds[index] ?? null,
    windDirDeg: directions[index] ?? null,
  }));
}
