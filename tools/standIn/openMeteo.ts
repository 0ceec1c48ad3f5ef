import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { ok, type Protocol, type SeenRequest } from './service';
import { airAt, HOUR_MS, localTime, noise, tenth, type Air } from './weather';

const MODEL_HOURS = 264;
const THUNDER_HOURS = 186;
const HOURLY_THUNDER_HOURS = 35;
const CALLS_PER_PLACE = 1.3;
const LIMITS = [
  {
    calls: 600,
    spanMs: 60_000,
    reason: 'Minutely API request limit exceeded. Please try again in one minute.',
  },
  {
    calls: 5000,
    spanMs: HOUR_MS,
    reason: 'Hourly API request limit exceeded. Please try again in the next hour.',
  },
  {
    calls: 10_000,
    spanMs: 24 * HOUR_MS,
    reason: 'Daily API request limit exceeded. Please try again tomorrow.',
  },
];
const STREAM_ERROR = 'Unexpected error while streaming data: timeoutReached';

/** `before` is the hour that ends at the entry. `jitter` makes replies no smaller than real ones. */
const VARIABLES: Record<string, [unit: string, (air: Air, before: Air, jitter: number) => number]> =
  {
    temperature_2m: ['°F', air => air.temp],
    precipitation_probability: ['%', (_, before) => before.chance],
    // Snowfall is forecast apart, and often has no amount beside it.
    precipitation: [
      'inch',
      (_, before) => (before.snow > 0 && before.snow < 0.6 ? 0 : before.amount),
    ],
    snowfall: ['inch', (_, before) => before.snow],
    cloud_cover: ['%', (air, _, jitter) => Math.round(air.cloud * 92 + jitter * 8)],
    weather_code: [
      'wmo code',
      air => (air.isFoggy ? 45 : air.falling ? 61 : Math.round(air.cloud * 3)),
    ],
    wind_speed_10m: ['mp/h', air => air.windspeed],
    wind_direction_10m: ['°', air => air.winddir],
    wind_gusts_10m: ['mp/h', air => air.windgust],
    thunderstorm_probability: [
      '%',
      (_, before, jitter) => Math.round(jitter * 4) + (before.hasThunder ? 8 : 0),
    ],
    relative_humidity_2m: ['%', air => Math.round(air.humidity)],
    freezing_rain_probability: [
      '%',
      air => (air.kind === 'freezingrain' && air.temp > 31 ? 60 : 0),
    ],
    ice_pellets_probability: ['%', air => (air.kind === 'freezingrain' && air.temp <= 31 ? 45 : 0)],
  };

const error = (status: number, reason: string) => () => ({
  status,
  body: JSON.stringify({ error: true, reason }),
});
const listIn = (query: URLSearchParams, name: string) => query.get(name)?.split(',') ?? [];

/** After hour 35, a chance of thunder is for the six hours that end at 0, 6, 12 or 18 UTC. */
const onBothScales = (hourly: (number | null)[], times: number[], now: number) =>
  times.map((time, at) => {
    const percent = hourly[at] ?? null;
    if (percent === null || time - now <= HOURLY_THUNDER_HOURS * HOUR_MS) return percent;
    const first = at - ((time / HOUR_MS - 1) % 6);
    const peak = Math.max(...hourly.slice(first, first + 6).map(Number));
    return Math.round(peak * (peak > 4 ? 3.7 : 2));
  });

function forecastFor(
  { lat, lon }: SeenRequest['places'][number],
  variables: string[],
  now: number,
  days: number,
  pastDays: number,
) {
  // One fixed offset, so every day has 24 entries, even across a clock change.
  const thisHour = Math.floor(now / HOUR_MS) * HOUR_MS;
  const { date, clock, hour } = localTime(thisHour);
  const times = range(-pastDays * 24, days * 24).map(at => thisHour + (at - hour) * HOUR_MS);
  const airs = [times[0]! - HOUR_MS, ...times].map(time => airAt(lat, lon, time));
  const column = (name: string) =>
    times.map((time, at) => {
      const reach = name === 'thunderstorm_probability' ? THUNDER_HOURS : MODEL_HOURS;
      const jitter = noise(time / HOUR_MS, lat * 997);
      return time - now > reach * HOUR_MS
        ? null
        : VARIABLES[name]![1](airs[at + 1]!, airs[at]!, jitter);
    });
  const columns: Record<string, (number | null)[]> = Object.fromEntries(
    variables.map(name => [name, column(name)]),
  );
  const hourly = columns.thunderstorm_probability;
  if (hourly) columns.thunderstorm_probability = onBothScales(hourly, times, now);
  return {
    // The grid cell's, not the place's.
    latitude: tenth(lat * 5) / 5,
    longitude: tenth(lon * 5) / 5,
    utc_offset_seconds: (Date.parse(`${date}T${clock}Z`) - thisHour) / 1000,
    timezone: 'America/New_York',
    hourly_units: { time: 'unixtime', ...mapValues(columns, (_, name) => VARIABLES[name]![0]) },
    hourly: { time: times.map(time => time / 1000), ...columns } as typeof columns,
  };
}

/** The same as daily sums of snow. */
function snowFor(forecast: ReturnType<typeof forecastFor>) {
  const { time = [], snowfall = [] } = forecast.hourly;
  const days = range(0, time.length, 24);
  const daily = {
    // By its noon, since the reply keeps one offset.
    time: days.map(at => localTime(time[at + 12]! * 1000).date),
    snowfall_sum: days.map(at => Math.round(sum(snowfall.slice(at, at + 24)) * 1000) / 1000),
  };
  const daily_units = { time: 'iso8601', snowfall_sum: 'inch' };
  return { ...omit(forecast, 'hourly', 'hourly_units'), daily_units, daily };
}

type Forecasts = ReturnType<typeof forecastFor>[];

/** One place gives an object, and several an array. */
const shaped = (places: object[]) =>
  ok(
    places.length === 1
      ? places[0]
      : places.map((place, at) => (at ? { ...place, location_id: at } : place)),
  );

const blanking = (isBlank: (name: string, place: number) => boolean) => (places: Forecasts) =>
  shaped(
    places.map((place, at) => ({
      ...place,
      hourly: mapValues(place.hourly, (column, name) =>
        name !== 'time' && isBlank(name, at) ? column.map(() => null) : column,
      ),
    })),
  );

export const openMeteo: Protocol<Forecasts> = {
  mostAtOnce: 5,
  isSerial: true,
  placesIn: ({ searchParams }) =>
    listIn(searchParams, 'latitude').map((lat, at) => ({
      lat: Number(lat),
      lon: Number(listIn(searchParams, 'longitude')[at]),
    })),
  refusal({ places, query, at }, earlier) {
    const uneven = ['longitude', 'elevation'].find(
      name => query.has(name) && listIn(query, name).length !== places.length,
    );
    const unknown = listIn(query, 'hourly').find(name => !(name in VARIABLES));
    const spent = LIMITS.find(
      ({ calls, spanMs }) =>
        sumBy(earlier, request =>
          Math.abs(at - request.at) < spanMs ? request.places.length * CALLS_PER_PLACE : 0,
        ) >= calls,
    );
    if (uneven)
      return error(
        400,
        `Parameter '${uneven}' must have the same number of elements as coordinates`,
      )();
    if (unknown)
      return error(400, `Cannot initialize a variable from the invalid value ${unknown}`)();
    return spent && error(429, spent.reason)();
  },
  reply: ({ places, query }, now, dayCount) =>
    places.map(place =>
      forecastFor(
        place,
        listIn(query, 'hourly'),
        now,
        dayCount ?? Number(query.get('forecast_days') ?? 7),
        Number(query.get('past_days') ?? 0),
      ),
    ),
  faults: {
    healthy: shaped,
    badLocation: error(400, 'Latitude must be in range of -90 to 90°.'),
    badKey: error(401, 'Unauthorized'),
    busy: error(429, 'Too many concurrent requests'),
    quota: error(429, LIMITS[2]!.reason),
    minutely: error(429, LIMITS[0]!.reason),
    serverError: error(503, 'The service is overloaded'),
    noDays: () => ({ status: 200, body: STREAM_ERROR }),
    streamError: places => ({
      status: 200,
      body: shaped(places).body.slice(0, -200) + STREAM_ERROR,
    }),
    wrongLength: places => ok([...places, places[0]]),
    onePlaceBad: blanking((_, place) => place === 0),
    nullTemperatures: blanking(name => name === 'temperature_2m'),
    nullFields: blanking(name => name !== 'temperature_2m'),
  },
};

export const openMeteoSnow: Protocol<ReturnType<typeof snowFor>[]> = {
  ...openMeteo,
  reply: ({ places, query }, now) =>
    places.map(place =>
      snowFor(
        forecastFor(
          place,
          ['snowfall'],
          now,
          Number(query.get('forecast_days')),
          Number(query.get('past_days')),
        ),
      ),
    ),
  faults: omit(openMeteo.faults, 'onePlaceBad', 'nullTemperatures', 'nullFields') as object,
};
