import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { isCalendarDate } from '../../trail/calendar';
import { MAX_DAYS, type Air, type Weather } from '../../forecasts/forecast';
import { packHours } from '../../forecasts/hours';
import { listOfValid, readJson } from '../../storage/schema';

const MAX_HOURS_IN_A_DAY = 25;
const MAX_TEXT_LENGTH = 200;

const orNull = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.nullable(schema), null);

const within = (least: number, most: number) =>
  orNull(v.pipe(v.number(), v.minValue(least), v.maxValue(most)));
const [temp, speed] = [within(-80, 130), within(0, 250)];
const text = orNull(v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH)));
const weatherFields = { conditions: text, icon: text, windspeed: speed, winddir: within(0, 360) };

const Hour = v.object({
  ...weatherFields,
  datetime: v.pipe(v.string(), v.isoTimeSecond()),
  temp,
});

const Day = v.object({
  ...weatherFields,
  datetime: v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate)),
  tempmax: temp,
  tempmin: temp,
  windgust: speed,
  hours: v.fallback(listOfValid(Hour), []),
});

const Timeline = v.object({ days: listOfValid(Day) });

const toWeather = (period: v.InferOutput<typeof Hour | typeof Day>): Air => ({
  conditions: period.conditions,
  icon: period.icon,
  windMph: period.windspeed,
  windDirDeg: period.winddir,
});

/** Undefined unless the body is whole and has a dated day with a high and a low. */
export function parseTimeline(body: string): Weather | undefined {
  const listed = uniqBy(readJson(Timeline, body)?.days, 'datetime');
  const days = sortBy(listed, 'datetime')
    .slice(0, MAX_DAYS)
    .map(day =>
      (day.tempmax ?? Infinity) < (day.tempmin ?? -Infinity)
        ? { ...day, tempmax: null, tempmin: null }
        : day,
    );
  if (!days.some(day => day.tempmax !== null && day.tempmin !== null)) {
    return undefined;
  }
  return {
    days: days.map(day => ({
      ...toWeather(day),
      date: day.datetime,
      highF: day.tempmax,
      lowF: day.tempmin,
      gustMph: day.windgust,
    })),
    packedHours: packHours(
      days.map(day =>
        day.hours.slice(0, MAX_HOURS_IN_A_DAY).map(hour => ({
          ...toWeather(hour),
          hour: Number(hour.datetime.slice(0, 2)),
          tempF: hour.temp,
        })),
      ),
    ),
  };
}
