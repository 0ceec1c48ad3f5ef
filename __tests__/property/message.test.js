import fc from 'fast-check';
import { typeStart } from '../../src/store/plan/route/answers';
import { NO_PLAN } from '../../src/store/plan/route/plan';
import { timelineAt } from '../../src/store/plan/route/settling';
import { spotOf } from '../../src/store/plan/route/spot';
import { messageOf } from '../../src/store/plan/share/message';
import { daysOf } from '../../src/store/plan/weather/days';
import { FORDS } from '../../src/store/trail/landmarks';
import { SITES } from '../../src/store/trail/places';
import { HOUR } from '../support/world';
import { heldFor, momentAt, rainfallOf, settingsFor } from './held';

/** A Monday. */
const MIDNIGHT = Date.parse('2027-06-14T04:00Z');
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const GSM = /^[@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]*$/;
const WORDS = new Map([
  [{ saysThunder: true }, /thunder/],
  [{ saysIce: true, chance: 25 }, /ice /],
  [{ snowIn: 1.25, saysSnow: true, chance: 90 }, /snow [\d.]+(in|cm)/],
  [{ amountIn: 1.5, chance: 40, tempF: 50, snowIn: 0 }, /heavy rain [\d.]+(in|mm)/],
  [{ saysRain: true, chance: 90, tempF: 40 }, /cold rain/],
  [{ gustMph: 104 }, /gusts \d+(mph|kmh)/],
  [{ tempF: -22 }, /feels -\d+[FC]/],
  [{ tempF: 101 }, /heat \d+[FC]/],
  [{ cover: null }, /no fcst/],
]);
const EVENTS = {
  'Winter Storm Warning': 'Winter Storm Warning',
  'Flood Watch': 'Flood Watch',
  'Wind Advisory': 'Wind Adv',
};

const anyAlert = fc.record({
  event: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
    fc.string({ unit: 'grapheme', maxLength: 120 }),
  ),
  day: fc.nat(6),
});

const anyWeek = fc.record({
  start: fc.oneof(
    fc.constantFrom(...SITES),
    fc.constantFrom(...SITES.filter(({ mile }) => mile > 2000)),
  ),
  // One kind to an hour, so that none undoes another.
  hours: fc.uniqueArray(
    fc.tuple(fc.oneof(fc.nat(30), fc.nat(7 * 24)), fc.constantFrom(...WORDS.keys())),
    { selector: ([hour]) => hour, maxLength: 20 },
  ),
  alerts: fc.array(anyAlert, { maxLength: 3 }),
  fordRainIn: fc.constantFrom(undefined, 0, 0.2),
  units: fc.constantFrom(
    { temp: 'F', wind: 'mph', origin: 'springer' },
    { temp: 'C', wind: 'kmh', origin: 'katahdin' },
  ),
  isSample: fc.boolean(),
});

/** What a day's sentence must hold. A day runs from 8 AM to 8 AM, and the first from midnight. */
function dueOn({ leg }, index, { hours, fordRainIn }) {
  const isOnDay = hour =>
    Math.max(Math.floor((hour - 8) / 24), 0) === index && MIDNIGHT + hour * HOUR < leg.endsAt;
  const fords = FORDS.filter(({ mile }) => mile > leg.from.mile && mile < leg.to.mile);
  const isWaded = fords.some(({ ferry }) => !ferry);
  return [
    ...hours.filter(([hour]) => isOnDay(hour)).map(([, air]) => WORDS.get(air)),
    fords.some(({ ferry }) => ferry) && /ferry/,
    isWaded && fordRainIn === undefined && /ford unknown/,
    isWaded && fordRainIn > 0 && /ford may be high/,
  ].filter(Boolean);
}

test('any week fits one message, with all that the days it covers hold, and storms outlast stops', () => {
  const seen = new Set();
  const worstDay = {
    start: SITES[0],
    hours: [...WORDS.keys()].map((air, at) => [8 + 2 * at, air]),
    alerts: Object.keys(EVENTS).map(event => ({ event, day: 0 })),
    units: { temp: 'F', wind: 'mph', origin: 'springer' },
    isSample: false,
  };
  const property = fc.property(anyWeek, given => {
    const { start, hours, fordRainIn, units, isSample } = given;
    const moment = momentAt(MIDNIGHT);
    const spells = hours.map(([hour, air]) => [hour, hour + 1, air]);
    const held = {
      ...heldFor(start, MIDNIGHT, 9, () => spells),
      rainfall: fordRainIn === undefined ? {} : rainfallOf(MIDNIGHT, fordRainIn),
    };
    const plan = typeStart(NO_PLAN, spotOf(start), moment);
    const days = daysOf(timelineAt(plan, moment), held, moment).slice(0, 7);
    const alerts = given.alerts.filter(({ day }) => days[day]);
    const met = alerts.map(({ event, day }) => ({ event, days: [{ date: days[day].leg.date }] }));

    const text = messageOf(days, met, units, isSample);
    expect(text).toMatch(GSM);
    expect(text.length).toBeLessThanOrEqual(148);
    const head = /^(SAMPLE )?Jun14 12a fcst thru (..)\./.exec(text);
    expect(!!head[1]).toBe(isSample);
    const covered = days.slice(0, WEEKDAYS.indexOf(head[2]) + 1);
    if (covered.length < days.length) {
      seen.add('cut');
      expect(text).not.toMatch(/lo-?\d+[FC]/);
    }
    if (text.endsWith('+more.')) {
      seen.add('more');
      expect(covered).toHaveLength(1);
      return;
    }

    for (const { event, day } of alerts.filter(one => covered[one.day] && EVENTS[one.event])) {
      const [, first, last = first] = new RegExp(`${EVENTS[event]} (..)(?:-(..))?\\.`).exec(text);
      expect(WEEKDAYS.slice(WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last) + 1)).toContain(
        WEEKDAYS[day],
      );
      seen.add(event);
    }
    covered.forEach((day, index) => {
      const sentence = text.split('. ').findLast(one => one.startsWith(`${WEEKDAYS[index]} `));
      for (const words of dueOn(day, index, given)) {
        expect([text, sentence]).toEqual([text, expect.stringMatching(words)]);
        seen.add(String(words));
      }
    });
  });
  fc.assert(property, { ...settingsFor(400), examples: [[worstDay]] });
  expect(seen.size).toBe(WORDS.size + 8);
});
