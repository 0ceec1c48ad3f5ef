import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { messageOf } from '../../src/store/plan/share/message';
import { FORDS } from '../../src/store/trail/crossings';
import { SITES } from '../../src/store/trail/places';
import { hikerFrom } from '../support/hiker';
import { HOUR } from '../support/world';
import { rainfallOf, settingsFor } from './held';

/** A Monday. */
const MIDNIGHT = Date.parse('2027-06-14T04:00Z');
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const GSM = /^[@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]*$/;
// Worst first. A milder gust must never stand for the stronger one.
const WORDS = new Map([
  [{ saysThunder: true }, /thunder/],
  [{ saysIce: true, chance: 25 }, /\bice\b/],
  [{ snowIn: 1.25, saysSnow: true, chance: 90 }, /snow [\d.]+(in|cm)/],
  [{ amountIn: 1.5, chance: 40, tempF: 50, snowIn: 0 }, /heavy rain [\d.]+(in|mm)/],
  [{ saysRain: true, chance: 90, tempF: 40 }, /cold rain/],
  [{ gustMph: 104 }, /gusts (104mph|167kmh)/],
  [{ gustMph: 42 }, /gusts \d+(mph|kmh)/],
  [{ tempF: -22 }, /feels -\d+[FC]/],
  [{ tempF: 101 }, /heat (feels )?\d+[FC]/],
]);
const NO_SKY = { cover: null };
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
    fc.tuple(fc.oneof(fc.nat(30), fc.nat(7 * 24)), fc.constantFrom(...WORDS.keys(), NO_SKY)),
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

/** What a day has, worst first. A day runs from 8 AM to 8 AM, and the first from midnight. */
function dueOn({ leg }, index, { hours, fordRainIn }) {
  const isOnDay = hour =>
    Math.max(Math.floor((hour - 8) / 24), 0) === index && MIDNIGHT + hour * HOUR < leg.endsAt;
  const airs = hours.filter(([hour]) => isOnDay(hour)).map(([, air]) => air);
  const fords = FORDS.filter(({ mile }) => mile > leg.from.mile && mile < leg.to.mile);
  const isWaded = fords.some(({ ferry }) => !ferry);
  const hazards = [
    ...[...WORDS].filter(([air]) => airs.includes(air)).map(([, words]) => words),
    isWaded && fordRainIn > 0 && /ford may be high/,
    fords.some(({ ferry }) => ferry) && /ferry/,
    isWaded && fordRainIn === undefined && /rain unknown/,
  ];
  return { hazards: hazards.filter(Boolean), hasGap: airs.includes(NO_SKY) };
}

const daysIn = (first, last = first) => range(WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last) + 1);

/** All that the text says of one day. */
const saidOf = (index, text) =>
  text
    .split('. ')
    .filter(sentence => {
      const [, first, last] = /^(?:Later )?([A-Z][a-z])(?:-([A-Z][a-z]))? /.exec(sentence) ?? [];
      return WEEKDAYS.includes(first) && daysIn(first, last).includes(index);
    })
    .join();

test('any week fits one message, and nothing that is dropped goes without a word', () => {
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
    const hiker = hikerFrom(
      { mile: start.mile, siteId: start.id },
      {
        midnight: MIDNIGHT,
        hour: 0,
        dayCount: 16,
        weather: hours.map(([hour, air]) => [hour, hour + 1, air]),
        rainfall: fordRainIn === undefined ? {} : rainfallOf(MIDNIGHT, fordRainIn),
      },
    );
    const days = hiker.days().slice(0, 7);
    const alerts = given.alerts.filter(({ day }) => days[day]);
    const met = alerts.map(({ event, day }) => ({ event, days: [{ date: days[day].leg.date }] }));

    const text = messageOf(days[0].leg.from, days, met, units, isSample);
    expect(text).toMatch(GSM);
    expect(text.length).toBeLessThanOrEqual(148);
    const [, sample] = /^(SAMPLE )?Jun14 12a fcst from [A-Z\d]/.exec(text);
    expect(!!sample).toBe(isSample);
    const due = days.map((day, index) => dueOn(day, index, given));
    const hasMore = text.endsWith('+more.');
    const isOnlyKnownEvents = alerts.every(({ event }) => EVENTS[event]);

    for (const { event, day } of alerts.filter(
      one => EVENTS[one.event] && (!hasMore || isOnlyKnownEvents),
    )) {
      const [, from, to] = new RegExp(`${EVENTS[event]} (..)(?:-(..))?\\.`).exec(text);
      expect(daysIn(from, to)).toContain(day);
      seen.add(event);
    }
    if (hasMore) {
      // What is named is the worst, with nothing skipped.
      const isNamed = [...WORDS.values()]
        .filter(words => due.some(({ hazards }) => hazards.includes(words)))
        .map(words => words.test(text));
      expect([text, isNamed]).toEqual([text, sortBy(isNamed, named => !named)]);
      seen.add('more');
      return;
    }

    const covered = WEEKDAYS.indexOf(/ thru (..)/.exec(text)[1]) + 1;
    due.forEach(({ hazards, hasGap }, index) => {
      const said = index < covered ? saidOf(index, text) : text;
      for (const words of [...hazards, ...(hasGap && index < covered ? [/no fcst/] : [])]) {
        expect([text, index, said]).toEqual([text, index, expect.stringMatching(words)]);
        seen.add(String(words));
      }
    });
    const worstDropped = [...WORDS.values()].find(words =>
      due.slice(covered).some(({ hazards }) => hazards.includes(words)),
    );
    if (worstDropped) {
      const isSaidOnItsDay = ({ hazards }, index) =>
        index >= covered &&
        hazards.includes(worstDropped) &&
        worstDropped.test(saidOf(index, text));
      expect([text, due.some(isSaidOnItsDay)]).toEqual([text, true]);
      seen.add('cut');
    }
  });
  fc.assert(property, { ...settingsFor(250), examples: [[worstDay]] });
  expect(seen.size).toBe(WORDS.size + 9);
});
