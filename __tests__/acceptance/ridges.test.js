import { fireEvent, screen } from '@testing-library/react-native';
import { labelsOf, press, rows, textOf, textsOf, world } from '../support/app';
import {
  begin,
  dayText,
  expectNoAllClear,
  isSummit,
  offlineAt,
  onlyAt,
  openDay,
  pillsOn,
  sayHere,
  setPlan,
  stopRow,
  stops,
} from '../support/plan';
import { siteOf } from '../support/sites';
import { SNOW, THUNDER, weather } from '../support/weather';

/** Tuesday 13 July 2027, in the hours of `begin`. */
const JULY_13 = 64 * 24;
const AFTERNOON_STORM = [0, 12, 18, THUNDER];
const advice = () => rows('ridge-advice').map(textOf)[0];
const options = () => rows('ridge-option').map(textsOf);
const titles = () => options().map(text => text.split('|')[0]);

/** Planned at 2 AM with this weather on every summit, and read with no signal. */
async function read(start, spells, { hour = 2.5, miles } = {}) {
  onlyAt(isSummit, ...spells);
  await begin(start, { hour: JULY_13 + 2, miles });
  await offlineAt(JULY_13 + hour);
  await openDay(0);
}

describe('the worked examples of docs/ahead.md', () => {
  test.each([
    [
      'Liberty Springs',
      AFTERNOON_STORM,
      /Franconia Ridge 9:2\d–11:(09|1\d) AM, only 5\d minutes before the thunder.+South Twin.* 3:[45]\d.+ PM, in the thunder/,
      /^Leave Liberty Springs at 7:30 AM, and stop at Galehead Hut\|10.2 mi · arrive 2:(39|4\d) PM/,
    ],
    [
      'Lonesome Lake',
      [0, 13, 16, THUNDER],
      /^Thunder on Franconia Ridge 1–4 PM\..+Franconia Ridge 1:5\d–3:3\d PM, in the thunder/,
      /^Stop at Liberty Springs\|5.7 mi · arrive 12:2\d PM/,
    ],
    [
      'Mizpah Spring',
      AFTERNOON_STORM,
      /the Presidential Range 8:3\d AM–4:(19|2\d) PM, in the thunder/,
      /^Leave Mizpah Spring Hut at 7:30 AM, and stop at Lakes of the Clouds Hut\|4.9 mi · arrive 10:4\d AM\|Still on the Presidential Range, with \d+\.\d mi of it left/,
    ],
    [
      'The Birches',
      AFTERNOON_STORM,
      /Katahdin 10:3\d AM–2:2\d PM, in the thunder/,
      /^Leave The Birches at 4 AM\|.+off Katahdin by 10:2\d AM/,
    ],
  ])('from %s', async (start, storm, hours, option) => {
    await read(start, [storm]);
    expect(advice()).toMatch(hours);
    expect(options()).toEqual([
      expect.stringMatching(option),
      expect.stringMatching(/^Take a zero/),
    ]);

    const [, promised] = /(\d+\.\d mi · arrive [\d:]+ .M)/.exec(options()[0]);
    await fireEvent.press(rows('ridge-option')[0]);
    expect(options()).toEqual([]);
    expectNoAllClear();
    await press('Back');
    expect(dayText(0)).toContain(promised);
    await press('Undo');
    expect(dayText(0)).toContain('see options');
  });
});

test('a ridge that is crossed in clear weather is not said to be in the storm', async () => {
  await read('Liberty Springs', [AFTERNOON_STORM]);
  await press(/^Leave Liberty Springs at 8 AM/);
  await fireEvent.press(screen.getByRole('radio', { name: '4 AM' }));
  expect(advice()).toMatch(/You are on Franconia Ridge 5:2\d–7:(09|1\d) AM\. Crossing/);
  expect(advice()).not.toContain('No start');
});

describe('no option is worse than the plan', () => {
  const LATE_GUSTS = [0, 15, 24, { windgust: 41 }];

  async function leavingAt(time, ...spells) {
    await read('Liberty Springs', spells, { miles: 10 });
    await press(/^Leave Liberty Springs at 8 AM/);
    await fireEvent.press(screen.getByRole('radio', { name: time }));
  }

  test('95 mph is no way round thunder', async () => {
    await leavingAt('11 AM', [0, 0, 11, { windgust: 95 }], [0, 14, 24, THUNDER]);
    expect(advice()).toContain('the thunder');
    expect(options().join()).not.toMatch(/95 mph/);
    expect(titles().join()).not.toMatch(/at [4-9](:30)? AM, |at [4-8](:30)? AM/);
  });

  test('7 in of snow is no way round 41 mph', async () => {
    await leavingAt('12 PM', [0, 0, 12, { ...SNOW, snow: 0.6, temp: 12 }], LATE_GUSTS);
    expect(advice()).toContain('the gusts');
    expect(titles().join()).not.toMatch(/at ([4-9]|10)(:30)? AM/);
  });

  test('a start that misses the gusts but ends after dark is not offered', async () => {
    await read('Liberty Springs', [[0, 0, 16, { windgust: 55 }]], { miles: 10 });
    expect(titles()).toEqual(['Take a zero']);
    expect(advice()).toContain('No other time or stop is known to be better.');
  });

  test('a start in hours whose thunder is unknown in the valley is not offered', async () => {
    world.standIn.behaviour.edit = (reply, request) => {
      const unknown = [0, 3, 8, { severerisk: null }];
      weather(isSummit(siteOf(request)) ? [0, 14, 18, THUNDER] : unknown)(reply);
    };
    await begin('The Birches', { hour: JULY_13 + 2 });
    await openDay(0);
    expect(advice()).toContain('in the thunder');
    expect(titles()).toEqual(['Take a zero']);
  });

  test('a zero says what it puts off, and is not offered before a worse day', async () => {
    await read('Liberty Springs', [AFTERNOON_STORM, [1, 0, 24, { windgust: 70 }]], { miles: 10 });
    expect(titles()).not.toContain('Take a zero');
    expect(advice()).toContain('A zero is no better. Franconia Ridge moves to Wed: gusts 70 mph');
  });
});

test('at a hut on the range, the warning outlasts the time of leaving', async () => {
  await read('Lakes of the Clouds', [AFTERNOON_STORM], { hour: 8 + 1 / 60 });
  expect(advice()).toMatch(/^Thunder on the Presidential Range 12–6 PM\./);
});

test('a ridge is behind only once the hiker says so', async () => {
  await read('Liberty Springs', [AFTERNOON_STORM], { hour: 13, miles: 10 });
  expect(advice()).toMatch(/^Thunder on Franconia Ridge 1–6 PM\.The plan has you on/);
  await sayHere('Garfield Ridge');
  await openDay(0);
  expect(advice()).toBeUndefined();
});

test('a crossing that the plan had in the storm is not later said to have missed it', async () => {
  await read('Lonesome Lake', [AFTERNOON_STORM], { hour: 16 });
  expect(advice()).toMatch(/The plan has you on Franconia Ridge 1:5\d–3:3\d PM\. Crossing/);
});

test('another time for a walk to a hut on the range does not say that it gets off it', async () => {
  await read('Lakes of the Clouds', [[0, 6, 14, { windgust: 52 }]], { miles: 7 });
  expect(options()[0]).toMatch(/at 3 PM\|7.0 mi · arrive 8:0\d PM\|Still on the Presidential/);
});

test('nobody is told to wait on a ridge', async () => {
  await read('Liberty Springs', [AFTERNOON_STORM], { hour: 11.5, miles: 10 });
  await sayHere('Mount Lafayette');
  await openDay(0);
  expect(advice()).toMatch(/The nearer end of Franconia Ridge is 0\.\d mi ahead, about \d+ min/);
  expect(titles().join()).not.toMatch(/zero|stay|PM/);
});

test('at 3 PM below the ridge, going on shows its thunder and is timed from now', async () => {
  await read('Kinsman Pond', [[0, 15, 18, THUNDER]], { hour: 15, miles: 8 });
  expect(stopRow('Liberty Springs')).toContain('Planned stop');
  expect(stopRow('Garfield Ridge')).toMatch(/8:1\d PM.+On the way: thunder/);
  expect(labelsOf('plan-ridge')[0]).toMatch(/^Franconia Ridge, On 4:2\d PM/);

  await press('Sleep here: Garfield Ridge Shelter');
  await press(/^Liberty Springs Campsite, mile/);
  await press('Undo');
  await press('Back');
  expect(stops()[0]).toMatch(/^Liberty Springs, 7.\d mi/);
});

test('a forecast with no hours, or that is less certain, gives its hazard but no time', async () => {
  world.standIn.behaviour.edit = reply => {
    weather([7, 8, 17, THUNDER])(reply);
    Object.assign(reply.days[0], THUNDER, { hours: undefined });
  };
  await begin('Liberty Springs', { miles: 10 });
  expect(pillsOn(0)).toContain('Thunder');
  await openDay(0);
  expect(advice()).toMatch(/^Thunder on Franconia Ridge at some time of the day/);
  expect(titles()).toEqual(['Take a zero']);
  await press('Back');
  await setPlan('First day', 'Mon, May 17');
  expect(dayText(7)).toMatch(/Galehead.+Thunder on Franconia Ridge · see when/s);
  await openDay(7);
  expect(options()).toEqual([]);
});

test('a ridge gives its own air, whatever the valley has', async () => {
  const cloud = { temp: 39, windspeed: 30, windgust: 38, icon: 'fog', conditions: 'Fog' };
  await read('Liberty Springs', [[0, 0, 24, cloud]], { miles: 10 });
  // The Weather Service's chart has 27° for 40° at 30 mph, and 22° for 35°.
  expect(textOf(rows('plan-ridge')[0])).toMatch(
    /2.5 mi in the open39°, feels 2[67]° · W 30 mph, gusts 38 mph · in fog/,
  );
  expect(screen.getByRole('link', { name: /Observatory/ })).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: /^Franconia Ridge, On/ }));
  expect(screen.getByText(/^High point · Mile/)).toBeOnTheScreen();
});

test('a ridge whose ends are a guess has no length', async () => {
  await begin('Russell Field', { miles: 15 });
  await openDay(0);
  expect(textOf(rows('plan-ridge')[0])).not.toMatch(/ mi\b/);
});
