// The plan's rules at work in the real reducers, with no screen, network or disk.
import { configureStore } from '@reduxjs/toolkit';
import { meetsOn } from '../../src/store/plan/weather/alertsMet';
import { NO_PLAN } from '../../src/store/plan/route/plan';
import { spotAtMile, spotOfNamed } from '../../src/store/plan/route/spot';
import {
  selectAlertsMet,
  selectDays,
  selectMessage,
  selectNews,
} from '../../src/store/plan/selectors';
import { editPlan, sayHere, startAt } from '../../src/store/plan/thunks';
import { forecastEvents } from '../../src/store/forecasts/slice';
import { tick } from '../../src/store/session/thunks';
import { DEFAULT_SETTINGS, unitsOf } from '../../src/store/settings/settings';
import { reducers } from '../../src/store/state';
import { thingsNamed } from '../../src/store/trail/names';
import { rowWordsOf } from '../../src/views/ahead/rowWords';
import { callSpot } from '../../src/views/ahead/words';
import { dateAt } from '../property/stepper';
import { heldFor } from '../property/held';
import areas from '../../src/store/alerts/areasByPlace.json';

const HOUR = 3_600_000;
const FAIR = [];

export const MAY_10 = Date.parse('2027-05-10T04:00Z');
export const JULY_13 = Date.parse('2027-07-13T04:00Z');
export const STORM = { saysThunder: true, saysRain: true, chance: 60, amountIn: 0.05 };

export const plain = text => text.replaceAll('\u00A0', ' ').replaceAll('\u2060', '');

export const spot = where =>
  typeof where === 'number'
    ? spotAtMile(where)
    : spotOfNamed(thingsNamed(where, 'springer')[0], 'NOBO');

/** Spells for the high points alone. */
export const onSummits =
  (...spells) =>
  ({ kind }) =>
    kind === 'highPoint' ? spells : FAIR;

/** An official alert over these miles, between these instants. */
export const alertOver = ([from, to], onset, ends, event = 'Tornado Warning') => ({
  id: `${event} ${from}`,
  event,
  severity: 'Severe',
  onset,
  ends,
  expires: ends,
  isOpenEnded: false,
  sender: '',
  paragraphs: [],
  codes: [...new Set(Object.values(areas).flat())],
  isByCounty: false,
  polygon: { placeIds: [], miles: [{ from, to }] },
});

/**
 * A hiker who types a start at `hour`. Hours count from `midnight`. `weather` is spells of
 * [first hour, hour after the last, fields], or a function that gives each place's.
 */
export function hikerFrom(where, options = {}) {
  const { midnight = MAY_10, hour = 6, weather = FAIR, dayCount = 9, ...given } = options;
  const {
    direction = 'NOBO',
    units,
    alerts = [],
    rainfall = {},
    snow = {},
    daily,
    ...usualDay
  } = given;
  const start = typeof where === 'object' ? where : spot(where);
  const timeAt = hours => midnight + Math.round(hours * 60) * 60_000;
  const forecastsOf = some =>
    heldFor(start, midnight, dayCount, place => (some.call ? some(place) : some), daily).forecasts;
  let now = timeAt(hour);
  const store = configureStore({
    reducer: reducers,
    preloadedState: {
      settings: { ...DEFAULT_SETTINGS, direction, ...units },
      plan: { ...NO_PLAN, ...usualDay },
      forecasts: { stored: forecastsOf(weather), unsaved: {}, replaced: {} },
      alerts: { items: alerts, checkedAt: {} },
      rainfall: { byFord: rainfall, snowByPlace: snow, pastSnowByPlace: {} },
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services: { now: () => now } } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: defaults => defaults({ autoBatch: false }),
  });
  const hiker = {
    timeAt,
    dateOf: day => dateAt(timeAt(24 * day + 12)),
    select: (selector, ...more) => selector(store.getState(), ...more),
    units: () => unitsOf(store.getState().settings),
    does(action) {
      store.dispatch(action);
      return hiker;
    },
    at(hours) {
      now = timeAt(hours);
      return hiker.does(tick());
    },
    edits: edit => hiker.does(editPlan(edit)),
    says: here => hiker.does(sayHere(typeof here === 'object' ? here : spot(here))),
    updates(changed, sourceId = 'visualcrossing') {
      for (const forecast of Object.values(forecastsOf(changed))) {
        hiker.does(forecastEvents.saved({ ...forecast, sourceId, fetchedAt: now }));
      }
      return hiker;
    },
    days: () => hiker.select(selectDays),
    /** "Fontana Dam > Mollies Ridge", or "Fontana Dam" on a day with no walk. */
    walks: () =>
      hiker
        .days()
        .map(({ leg: { from, to, miles } }) =>
          (miles > 0 ? [from, to] : [to])
            .map(one => plain(callSpot(one, hiker.units())))
            .join(' > '),
        ),
    leavesAt: (index = 0) => (hiker.days()[index].leg.departsAt - midnight) / HOUR,
    row(index = 0) {
      const day = hiker.days()[index];
      const met = hiker.select(selectAlertsMet).filter(alert => meetsOn(day.leg.date, alert));
      return rowWordsOf(day, met, hiker.select(selectNews)[day.leg.date], hiker.units());
    },
    pills: index => hiker.row(index).pills.map(({ text }) => plain(text)),
    message: () => hiker.select(selectMessage),
  };
  return hiker.does(startAt(start));
}
