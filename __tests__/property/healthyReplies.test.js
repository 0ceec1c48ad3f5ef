import fc from 'fast-check';
import { checkReplacement } from '../../src/store/forecasts/replacement';
import { parseForecasts, VARIABLES } from '../../src/store/sources/openMeteo/parser';
import { readThunder } from '../../src/store/sources/openMeteo/thunder';
import { parseTimeline } from '../../src/store/sources/visualCrossing/parser';
import { PLACES, SITES } from '../../src/store/trail/places';
import { openMeteo } from '../../tools/standIn/openMeteo';
import { timelineFor } from '../../tools/standIn/timeline';
import { noaaWeather, RAIN, weather } from '../support/weather';
import { HOUR, START } from '../support/world';
import { settingsFor } from './held';

const NEW_YEAR = Date.parse('2027-01-01T05:00Z');
const ELEMENTS =
  'datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust,precipprob,precip,preciptype,snow,severerisk,dew,source';

const SOURCES = {
  visualcrossing(place, now, edit = () => {}) {
    const reply = timelineFor(
      { ...place, query: new URLSearchParams({ iconSet: 'icons2', elements: ELEMENTS }) },
      now,
    );
    edit(reply);
    return parseTimeline(JSON.stringify(reply), now);
  },
  noaa(place, now, edit = () => {}) {
    const query = new URLSearchParams({ hourly: VARIABLES.join(), forecast_days: 10 });
    const reply = openMeteo.reply({ places: [place], query }, now);
    edit(reply);
    return parseForecasts(JSON.stringify(reply), now)[0];
  },
};

const offer = (place, sourceId, now, held, edit) =>
  checkReplacement(
    { placeId: place.id, sourceId, fetchedAt: now },
    SOURCES[sourceId](place, now, edit),
    held,
  );

test("over a year of the stand-in's weather, with both sources in any order, no healthy reply is unusable", () => {
  const turn = fc.tuple(fc.constantFrom(...Object.keys(SOURCES)), fc.nat(30 * 60));
  const property = fc.property(
    fc.constantFrom(...PLACES),
    fc.noBias(fc.nat(365 * 24)),
    fc.array(turn, { minLength: 4, maxLength: 4 }),
    (place, hour, turns) => {
      let now = NEW_YEAR + hour * HOUR;
      let held;
      for (const [sourceId, minutes] of turns) {
        now += minutes * 60_000;
        const verdict = offer(place, sourceId, now, held);
        const mayBeOutranked = place.kind === 'highPoint' && sourceId !== 'noaa';
        expect(mayBeOutranked ? ['ok', 'outranked'] : ['ok']).toContain(verdict.kind);
        held = verdict.forecast ?? held;
      }
    },
  );
  fc.assert(property, settingsFor(120));
});

describe('with a forecast an hour old', () => {
  const [place] = SITES;
  const heldWith = (...spells) =>
    offer(place, 'visualcrossing', START, undefined, weather(...spells)).forecast;
  const noaaAfter = (held, ...spells) =>
    offer(place, 'noaa', START + HOUR, held, noaaWeather(...spells)).kind;
  const ICE = { ...RAIN, preciptype: ['freezingrain'], conditions: 'Freezing Rain', temp: 30 };
  const NO_ICE_GIVEN = {
    freezing_rain_probability: null,
    temperature_2m: 30,
    precipitation_probability: 80,
  };

  test("that is wet in NOAA's last hour, NOAA's reply is taken", () => {
    expect(noaaAfter(heldWith([9, 23, 24, { ...RAIN, temp: 40 }]))).toBe('ok');
  });

  test('that has ice, a reply that is silent on it is refused', () => {
    expect(noaaAfter(heldWith([1, 9, 11, ICE]), [30, 40, NO_ICE_GIVEN])).toBe('unusable');
    expect(noaaAfter(heldWith([1, 9, 11, ICE]))).toBe('ok');
  });

  test('unless it adds a hazard to some day, even of a kind that another day has', () => {
    const held = heldWith([1, 9, 11, ICE], [4, 12, 13, { windgust: 50 }]);
    expect(noaaAfter(held, [30, 40, NO_ICE_GIVEN], [14, 16, { wind_gusts_10m: 60 }])).toBe('ok');
  });
});

// The scale has been seen to change 34.6 hours after a request.
test.each([
  [
    [4, 7, 7],
    [false, false, false],
  ],
  [
    [8, 7, 7],
    [true, true, false],
  ],
  [
    [4, 15, 7],
    [false, true, false],
  ],
])('at 33.6, 34.6 and 35.6 hours, chances of thunder of %j are thunder: %j', (percents, says) => {
  const entries = percents.map((percent, at) => ({ time: (33.6 + at) * HOUR, percent }));
  expect(readThunder(entries, 0).map(({ saysThunder }) => saysThunder)).toEqual(says);
});
