import type { Timeline } from './timeline';

export interface Answer {
  status: number;
  body: string;
  type?: string;
}

const error = (status: number, body: string) => (): Answer => ({
  status,
  body,
});
const ok = (value: unknown): Answer => ({
  status: 200,
  body: JSON.stringify(value),
});
const withoutWind = {
  windspeed: null,
  winddir: null,
  conditions: null,
  icon: null,
};

/** Every answer the stand-in can give. Like the provider's, its errors are text sent as JSON. */
export const ANSWERS = {
  healthy: ok,
  badLocation: error(400, 'Bad API Request:No valid locations could be determined from the input'),
  badKey: (_: Timeline, key: string) => error(401, `No account found with API key '${key}'`)(),
  busy: error(429, 'Maximum concurrent jobs has been exceeded'),
  quota: error(
    429,
    'You have exceeded the maximum number of daily result records for your account.',
  ),
  serverError: error(500, 'Internal Server Error'),
  loginPage: (): Answer => ({
    status: 200,
    type: 'text/html',
    body: '<!doctype html><title>Hostel Wi-Fi</title><h1>Sign in to continue</h1>',
  }),
  cutOff(timeline: Timeline): Answer {
    const { body } = ok(timeline);
    return { status: 200, body: body.slice(0, body.length / 2) };
  },
  noDays: (timeline: Timeline) => ok({ ...timeline, days: [] }),
  oversized: (timeline: Timeline) => ok({ ...timeline, padding: ' '.repeat(2_100_000) }),
  /** Still a usable forecast: highs and lows remain. */
  nullFields: (timeline: Timeline) =>
    ok({
      ...timeline,
      days: timeline.days.map(day => ({
        ...day,
        ...withoutWind,
        windgust: null,
        hours: day.hours.map(hour => ({ ...hour, ...withoutWind, temp: null })),
      })),
    }),
  nullTemperatures: (timeline: Timeline) =>
    ok({
      ...timeline,
      days: timeline.days.map(day => ({
        ...day,
        tempmax: null,
        tempmin: null,
      })),
    }),
};

/** Faults of the connection: no reply at all, closed before the reply, closed halfway, never ending. */
export const CONNECTION_FAULTS = ['hang', 'drop', 'dropMidBody', 'endless'] as const;

export type Fault = keyof typeof ANSWERS | (typeof CONNECTION_FAULTS)[number];

export const FAULTS = [...Object.keys(ANSWERS), ...CONNECTION_FAULTS] as Fault[];
