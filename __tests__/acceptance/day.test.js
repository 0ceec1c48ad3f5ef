import { fireEvent, screen } from '@testing-library/react-native';
import { labelsOf, press, rows, textOf, textsOf, world } from '../support/app';
import {
  begin,
  chooseStop,
  everywhere,
  expectNoAllClear,
  isSummit,
  offlineAt,
  onlyAt,
  openDay,
  sayHere,
  stopRow,
  withNoaa,
} from '../support/plan';
import { siteOf } from '../support/sites';
import { noaaWeather, RAIN, THUNDER, weather } from '../support/weather';

/** Tuesday 13 July 2027, in the hours of `begin`. */
const JULY = 64 * 24;
const screenText = () => textOf(screen.getByTestId('day'));
const list = () => rows(/^plan-(stop|place|road|ridge|ford|mark)$/).map(textsOf);
const marks = () => rows('plan-mark').map(textOf);

async function openOn(start, { hour = 2, index = 0, miles } = {}) {
  await begin(start, { hour: JULY + hour, miles });
  await offlineAt(JULY + hour + 0.1);
  await openDay(index);
}

describe('Jeffers Brook to Eliza Brook, with thunder from noon', () => {
  beforeEach(async () => {
    everywhere([0, 12, 18, { ...THUNDER, precipprob: 60, precip: 0.15 }]);
    await openOn('Jeffers Brook');
  });

  test('says each thing once, and one tap takes an option', async () => {
    expect(screen.getByText(/^to Eliza Brook · 15.9 mi · arrive 7:4\d PM$/)).toBeOnTheScreen();
    expect(screenText()).toMatch(/Walk60°60% · 0.9 in.*Camp60°.*Thunder 12–6 PMDark 9:0\d PM/);
    expect(screenText().match(/thunder/gi).length).toBeLessThanOrEqual(4);
    expect(screenText().match(/zero/g)).toHaveLength(1);
    // The crossing ends at 12:15.
    expect(list().map(line => line.split('|')[0])).toEqual([
      'Thunder from here',
      'Mount Moosilauke',
      'Beaver Brook',
      expect.stringMatching(/^Kinsman Notch/),
      'Eliza Brook',
    ]);

    await fireEvent.press(rows('ridge-option')[0]);
    expect(rows('ridge-option')).toEqual([]);
    expect(
      screen.getByRole('button', { name: /^Leave Jeffers Brook at 6:30 AM/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/arrive 6:1\d PM$/)).toBeOnTheScreen();
    expectNoAllClear();
  });

  test('on the way has facts and the question, and no option', async () => {
    await offlineAt(JULY + 10.5);
    expect(textsOf(rows('ridge-advice')[0]).split('|')).toEqual([
      'Mount Moosilauke: thunder 12–6 PM',
      expect.stringMatching(/^Crossing takes 3\d min\.$/),
      'Jeffers Brook Shelter is 4.1 mi before it.',
      'Beaver Brook Shelter is 2.0 mi beyond it.',
    ]);
    expect(screenText()).not.toMatch(/zero|Leave/);
    expect(list()[0]).toBe('Thunder from here');
  });

  test("a stop's ring chooses it, and its name opens its forecast", async () => {
    await chooseStop('Beaver Brook');
    expect(screen.getByRole('radio', { name: /Beaver Brook/ })).toBeChecked();
    await chooseStop('Eliza Brook');
    expect(world.store.getState().plan.choices['2027-07-13']).toEqual({});
    await press(/^Beaver Brook Shelter, /);
    expect(screen.getByText(/^Shelter · Mile 1806/)).toBeOnTheScreen();
  });

  test('the next site and the next town stand behind "Further on"', async () => {
    await press('Further on');
    expect(list().slice(5).join()).toMatch(/South Kinsman.+Kinsman Pond.+to Lincoln/);
    expect(list().join()).not.toContain('Lonesome');
  });
});

test('on the open ridge, there is no zero and no time of leaving', async () => {
  onlyAt(isSummit, [0, 12, 18, THUNDER]);
  await begin('Liberty Springs', { hour: JULY + 2 });
  await offlineAt(JULY + 11);
  await sayHere('Mount Lafayette');
  await openDay(0);
  expect(textOf(rows('ridge-advice')[0])).toContain('Greenleaf Hut: 1.1 mi');
  expect(screenText()).not.toMatch(/zero|Leave|Stay/);
});

test("each stop has its own night's worst hazard, with its own figure", async () => {
  world.standIn.behaviour.edit = (reply, request) => {
    const windgust = { 'Lakes of the Clouds Hut': 95, 'Mizpah Spring Hut': 41 }[
      siteOf(request).name
    ];
    weather([0, 22, 24, { windgust: windgust ?? 9 }])(reply);
  };
  await openOn('Crawford Notch', { miles: 12 });
  expect(stopRow('Mizpah')).toMatch(/Gusts 41 mph$/);
  expect(stopRow('Lakes')).toMatch(/Gusts 95 mph$/);
});

test('plain rain is marked where it begins, and the cells have its chance and amount', async () => {
  everywhere([1, 13, 15, { ...RAIN, precipprob: 90, precip: 0.1 }]);
  await openOn('Fontana Dam Shelter', { hour: 19, index: 1, miles: 15 });
  expect(
    list()
      .map(line => line.split('|')[0])
      .slice(-4, -1),
  ).toContain('Rain from here');
  expect(marks()).toEqual(['Rain from here']);
  expect(screenText()).toMatch(/90% · 0.2 in.+Rain 1–3 PM/);
});

test('at 2 AM the day has the cold that is left of the night', async () => {
  everywhere([0, 0, 8, { temp: 20 }]);
  await openOn('Fontana Dam Shelter');
  expect(screenText()).toContain('Until 8 AM: low 20°');
});

test("a ridge's own hours are told apart from the hiker's", async () => {
  onlyAt(isSummit, [1, 14, 19, { windgust: 52 }]);
  await openOn('Lonesome Lake', { hour: 19, index: 1, miles: 10 });
  expect(rows('pill').map(textOf)).toContainEqual(
    expect.stringMatching(/^Gusts 52 mph, for you 2–\d PM$/),
  );
  expect(textOf(rows('ridge-advice')[0])).toMatch(/Franconia Ridge.*: gusts 52 mph 2–7 PM/);
});

test('a ridge gives the harshest hour of its own air, whatever the valley has', async () => {
  const cloud = { temp: 39, windspeed: 30, windgust: 38, icon: 'fog', conditions: 'Fog' };
  onlyAt(isSummit, [0, 10, 11, cloud]);
  await openOn('Liberty Springs', { miles: 10 });
  // The Weather Service's chart has 27° for 40° at 30 mph, and 22° for 35°.
  expect(list()[0]).toMatch(
    /^Franconia Ridge\|9:2\d–11:(09|1\d) AM · feels 2[67]° · gusts 38 mph · fog$/,
  );
  expect(screen.getByRole('link', { name: /Observatory/ })).toBeOnTheScreen();
  await press(/^Franconia Ridge, /);
  expect(screen.getByText(/^High point · Mile/)).toBeOnTheScreen();
});

test('thunder that begins during a crossing is marked above its ridge', async () => {
  onlyAt(isSummit, [0, 10, 12, THUNDER]);
  await openOn('Liberty Springs', { miles: 10 });
  expect(list().slice(0, 2)).toEqual([
    'Thunder from here',
    expect.stringMatching(/^Franconia Ridge\|9:2\d–11:/),
  ]);
});

test('the rest of a ridge on which the day ends is timed for going on', async () => {
  everywhere();
  await openOn('Liberty Springs');
  expect(list().filter(line => /Guyot/.test(line))).toEqual([
    expect.stringMatching(/^Mount Guyot\|5:0\d–5:3\d PM/),
    expect.stringMatching(/^Guyot\|.+5:3\d PM/),
    expect.stringMatching(/^Mount Guyot\|If you go on: 5:1\d–5:2\d PM/),
  ]);
});

test('a forecast with no hours gives its hazard, and only a zero', async () => {
  world.standIn.behaviour.edit = reply => {
    weather()(reply);
    Object.assign(reply.days[0], THUNDER, { hours: undefined });
  };
  await openOn('Jeffers Brook');
  expect(textOf(rows('ridge-advice')[0])).toMatch(/^Mount Moosilauke: thunder at some time/);
  expect(labelsOf('ridge-option')).toEqual([expect.stringMatching(/^Take a zero/)]);
});

test('at 3 PM below the ridge, going on is timed from now and has its thunder', async () => {
  onlyAt(isSummit, [0, 15, 18, THUNDER]);
  await begin('Kinsman Pond', { hour: JULY + 2, miles: 8 });
  await offlineAt(JULY + 15);
  await openDay(0);
  expect(list().join()).toMatch(/Liberty Springs.+Thunder from here.+Franconia Ridge\|4:2\d/);
  expect(stopRow('Garfield Ridge')).toMatch(/8:1\d PM/);
});

test('five fords say what they share once, and nothing is listed after dark', async () => {
  everywhere();
  world.standIn.noaa.behaviour.edit = noaaWeather();
  world.standIn.rain.behaviour.edit = noaaWeather([64, 72, { precipitation: 0.3 }]);
  await begin('Leeman Brook', { build: withNoaa() });
  await openDay(0);
  expect(rows('plan-ford')).toHaveLength(5);
  expect(screenText().match(/2.4 in/g)).toHaveLength(1);
  expect(screenText().match(/estimate of/g)).toHaveLength(1);
  expect(list().join()).not.toMatch(/(9|10|11):\d\d PM|Tue/);
});
