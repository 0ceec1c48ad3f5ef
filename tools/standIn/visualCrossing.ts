import omit from 'lodash/omit';
import { ok, type Protocol } from './service';
import { timelineFor, type Timeline } from './timeline';

// Like the provider's, these errors are text sent as JSON.
const error = (status: number, body: string) => () => ({ status, body });
const badLocation = error(
  400,
  'Bad API Request:No valid locations could be determined from the input',
);

const NEWER_FIELDS = ['precipprob', 'precip', 'preciptype', 'snow', 'severerisk', 'dew', 'source'];
const BLANK = {
  windspeed: null,
  winddir: null,
  windgust: null,
  conditions: null,
  icon: null,
  precipprob: null,
  precip: null,
  preciptype: null,
  snow: null,
  severerisk: null,
};

type Change = (period: object) => object;

const changing = (changeDay: Change, changeHour: Change) => (timeline: Timeline) =>
  ok({
    ...timeline,
    days: timeline.days.map(day => ({ ...changeDay(day), hours: day.hours.map(changeHour) })),
  });

export const visualCrossing: Protocol<Timeline> = {
  placesIn({ pathname }) {
    const [, lat, lon] = /(-?[\d.]+),(-?[\d.]+)$/.exec(pathname) ?? [];
    return [{ lat: Number(lat), lon: Number(lon) }];
  },
  refusal: ({ places: [place] }) =>
    place && Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180 ? undefined : badLocation(),
  reply: ({ places: [place], query }, now, dayCount) =>
    timelineFor({ ...place!, query }, now, dayCount),
  faults: {
    badLocation,
    badKey: (_, { query }) =>
      error(401, `No account found with API key '${query.get('key') ?? ''}'`)(),
    busy: error(429, 'Maximum concurrent jobs has been exceeded'),
    quota: error(
      429,
      'You have exceeded the maximum number of daily result records for your account.',
    ),
    serverError: error(500, 'Internal Server Error'),
    noDays: timeline => ok({ ...timeline, days: [] }),
    // Still usable: highs and lows remain.
    nullFields: changing(
      day => ({ ...day, ...BLANK }),
      hour => ({ ...hour, ...BLANK }),
    ),
    nullTemperatures: changing(
      day => ({ ...day, tempmax: null, tempmin: null }),
      hour => hour,
    ),
    specFields: changing(
      day => omit(day, NEWER_FIELDS),
      hour => omit(hour, NEWER_FIELDS, 'windgust'),
    ),
  },
};
