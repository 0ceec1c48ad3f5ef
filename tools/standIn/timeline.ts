import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { airsAt, HOUR_MS, localTime, noise, tenth, TIME_ZONE, type Air } from './weather';

/** Observations come from a station in the valley. */
const VALLEY_WARMTH_F = 9;
const HOURLY_DAYS = 3;
const DAYS_WITH_EVERY_CHANCE = 8;
const FALLING_NAMES: Record<string, string> = {
  rain: 'Rain',
  snow: 'Snow',
  freezingrain: 'Freezing Drizzle/Freezing Rain',
};

/** Real hours grouped by local date, so clock-change days have 23 or 25. */
function localDays(now: number, count: number) {
  const thisHour = Math.floor(now / HOUR_MS);
  const hours = Array.from({ length: (count + 2) * 24 }, (_, index) =>
    localTime((thisHour - 25 + index) * HOUR_MS),
  );
  const today = localTime(thisHour * HOUR_MS).date;
  return Object.entries(groupBy(hours, 'date'))
    .filter(([date]) => date >= today)
    .slice(0, count);
}

/**
 * What falls is for the hour that ends at the stamp. Later days give a chance for six hours, and
 * their total at the last of them, 1 or 7 o'clock. Later still, the chance stands only there too.
 */
function stampedAir(
  airAt: (time: number) => Air,
  at: { time: number; hour: number },
  day: number,
): Air {
  const length = day < HOURLY_DAYS ? 1 : 6;
  const hoursToEnd = (25 - at.hour) % length;
  const block = range(length).map(back => airAt(at.time + (hoursToEnd - back - 1) * HOUR_MS));
  const { chance, falling, kind, hasThunder } = maxBy(block, 'chance')!;
  const total = (field: 'amount' | 'snow') =>
    hoursToEnd === 0 ? Math.round(sumBy(block, field) * 1000) / 1000 : 0;
  const hasChance = day < DAYS_WITH_EVERY_CHANCE || hoursToEnd === 0;
  return {
    ...airAt(at.time),
    chance: hasChance ? chance : 0,
    falling: hasChance ? falling : undefined,
    kind,
    hasThunder,
    amount: total('amount'),
    snow: total('snow'),
  };
}

function iconOf({ windspeed, cloud, falling, isFoggy }: Air, hour: number, icons2: boolean) {
  const light = hour >= 7 && hour < 19 ? 'day' : 'night';
  const isSteady = !icons2 || cloud > 0.8;
  if (falling === 'snow') return isSteady ? 'snow' : `snow-showers-${light}`;
  if (falling) return isSteady ? 'rain' : `showers-${light}`;
  if (windspeed > 22) return 'wind';
  if (cloud > 0.62) return isFoggy ? 'fog' : 'cloudy';
  return cloud > 0.32 ? `partly-cloudy-${light}` : `clear-${light}`;
}

/** What the app does not ask for, so that an all-fields reply weighs what a real one does. */
function otherFields(air: Air, time: number, hour: number) {
  const solarradiation = tenth(Math.max(0, 700 - (hour - 13) ** 2 * 24) * (1 - air.cloud));
  return {
    datetimeEpoch: time / 1000,
    feelslike: tenth(air.temp - air.windspeed / 3),
    humidity: Math.round(100 * air.humidity) / 100,
    snowdepth: 0,
    pressure: Math.round(1000 + 30 * noise(time / HOUR_MS / 30, 11)),
    visibility: air.falling ? tenth(10 - air.chance / 12) : 10.1,
    cloudcover: tenth(air.cloud * 100),
    solarradiation,
    solarenergy: tenth(solarradiation * 0.0036),
    uvindex: Math.round(solarradiation / 100),
    stations: null,
  };
}

function describe(air: Air, time: number, hour: number, query: URLSearchParams) {
  const cover = air.cloud > 0.62 ? 'Overcast' : air.cloud > 0.32 ? 'Partially cloudy' : 'Clear';
  return {
    temp: air.temp,
    windgust: air.windgust,
    windspeed: air.windspeed,
    snow: air.snow,
    // In steps, so that a reply weighs what a real one does.
    winddir: Math.round(air.winddir / 5) * 5,
    ...(!query.has('elements') && otherFields(air, time, hour)),
    dew: tenth(air.temp - 18 * (1 - air.cloud)),
    precip: air.amount,
    precipprob: air.chance,
    preciptype: air.falling || air.amount > 0 ? [air.kind] : null,
    // No real reply has been seen with a thunder icon, so only this shows a storm.
    severerisk: air.hasThunder ? 60 : 10,
    conditions: air.falling ? `${FALLING_NAMES[air.falling]}, ${cover}` : cover,
    icon: iconOf(air, hour, query.get('iconSet') === 'icons2'),
  };
}

export type Timeline = ReturnType<typeof timelineFor>;

/** A reply in Visual Crossing's wire format, from local midnight. */
export function timelineFor(
  { lat, lon, query }: { lat: number; lon: number; query: URLSearchParams },
  now: number,
  dayCount = 15,
) {
  const airAt = airsAt(lat, lon);
  const elements = query.get('elements')?.split(',');
  function asked(fields: Record<string, unknown>) {
    const kept: typeof fields = {};
    for (const name of elements ?? []) if (name in fields) kept[name] = fields[name];
    return elements ? kept : fields;
  }

  const days = localDays(now, dayCount).map(([date, times], dayIndex) => {
    const hours = times.map(at => {
      const air = stampedAir(airAt, at, dayIndex);
      const isObserved = at.time + HOUR_MS <= now;
      return {
        ...at,
        ...air,
        isObserved,
        temp: tenth(air.temp + (isObserved ? VALLEY_WARMTH_F : 0)),
      };
    });
    const most = (field: 'temp' | 'windspeed' | 'windgust') => maxBy(hours, field)![field];
    const day: Air = {
      ...maxBy(hours, 'chance')!,
      temp: tenth(meanBy(hours, 'temp')),
      windspeed: most('windspeed'),
      windgust: most('windgust'),
      amount: Math.round(sumBy(hours, 'amount') * 1000) / 1000,
      snow: tenth(sumBy(hours, 'snow')),
      hasThunder: hours.some(({ hasThunder }) => hasThunder),
    };
    return {
      ...asked({
        datetime: date,
        tempmax: most('temp'),
        tempmin: Math.min(...hours.map(({ temp }) => temp)),
        ...describe(day, hours[0]!.time, 12, query),
        source: hours[0]!.isObserved ? 'comb' : 'fcst',
      }),
      hours: hours.map(hour =>
        asked({
          datetime: hour.clock,
          ...describe(hour, hour.time, hour.hour, query),
          source: hour.isObserved ? 'obs' : 'fcst',
        }),
      ),
    };
  });
  const address = `${lat},${lon}`;
  return {
    queryCost: 1,
    latitude: lat,
    longitude: lon,
    resolvedAddress: address,
    address,
    timezone: TIME_ZONE,
    days,
  };
}
