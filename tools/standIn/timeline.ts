import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { airAt, HOUR_MS, noise, skyOf, tenth, type Air } from './weather';

const TIME_ZONE = 'America/New_York';

// Swedish writes dates as the provider does: 2027-03-14 01:00:00.
const localTime = memoize((time: number) => {
  const [date = '', clock = ''] = new Date(time)
    .toLocaleString('sv-SE', { timeZone: TIME_ZONE })
    .split(' ');
  return { time, date, clock, hour: parseInt(clock, 10) };
});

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

/** What the app does not ask for, so that an all-fields reply weighs what a real one does. */
function otherFields(air: Air, time: number, hour: number) {
  const step = time / HOUR_MS;
  const solarradiation = tenth(Math.max(0, 700 - (hour - 13) ** 2 * 24) * (1 - air.cloud));
  const dew = tenth(air.temp - 18 * (1 - air.cloud));
  return {
    datetimeEpoch: time / 1000,
    feelslike: tenth(air.temp - air.windspeed / 3),
    humidity: Math.round(4000 + 5800 * air.cloud) / 100,
    dew,
    precip: air.wet > 0.4 ? Math.round(air.wet * 40) / 1000 : 0,
    precipprob: Math.round(air.cloud * 5) * 10,
    snow: 0,
    snowdepth: 0,
    preciptype: air.wet > 0.4 ? [air.temp <= 32 ? 'snow' : 'rain'] : null,
    pressure: Math.round(1000 + 30 * noise(step / 30, 11)),
    visibility: air.wet > 0.4 ? tenth(10 - air.wet * 8) : 10.1,
    cloudcover: tenth(air.cloud * 100),
    solarradiation,
    solarenergy: tenth(solarradiation * 0.0036),
    uvindex: Math.round(solarradiation / 100),
    severerisk: 10,
    stations: null,
    source: 'fcst',
  };
}

function describe(air: Air, time: number, hour: number, icons2: boolean) {
  return {
    ...pick(air, 'temp', 'windgust', 'windspeed', 'winddir'),
    ...otherFields(air, time, hour),
    ...skyOf(air, hour, icons2),
  };
}

export interface TimelineRequest {
  lat: number;
  lon: number;
  query: URLSearchParams;
}

export type Timeline = ReturnType<typeof timelineFor>;

/** A reply in the provider's wire format, from local midnight. */
export function timelineFor({ lat, lon, query }: TimelineRequest, now: number, dayCount = 15) {
  const icons2 = query.get('iconSet') === 'icons2';
  const elements = query.get('elements')?.split(',');
  const asked = (fields: Record<string, unknown>) => (elements ? pick(fields, elements) : fields);

  const days = localDays(now, dayCount).map(([date, times]) => {
    const hours = times.map(at => ({
      ...at,
      ...airAt(lat, lon, at.time, at.hour),
    }));
    const most = (field: keyof Air) => maxBy(hours, field)![field];
    const day: Air = {
      temp: tenth(meanBy(hours, 'temp')),
      windspeed: most('windspeed'),
      windgust: most('windgust'),
      winddir: hours[12]!.winddir,
      cloud: meanBy(hours, 'cloud'),
      wet: most('wet'),
    };
    return {
      ...asked({
        datetime: date,
        tempmax: most('temp'),
        tempmin: Math.min(...hours.map(({ temp }) => temp)),
        ...describe(day, hours[0]!.time, 12, icons2),
      }),
      hours: hours.map(hour =>
        asked({
          datetime: hour.clock,
          ...describe(hour, hour.time, hour.hour, icons2),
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
