import { fireEvent, screen, within } from '@testing-library/react-native';
import { selectDays } from '../../src/store/plan/selectors';
import { dayPalette } from '../../src/styles/palettes';
import {
  choose,
  exactTextOf,
  goToTab,
  hasTick,
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  restart,
  rows,
  see,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  campOn,
  chooseStop,
  dayText,
  everywhere,
  expectTimes,
  isSummit,
  offlineAt,
  onlyAt,
  openDay,
  pillsOn,
  planLine,
  setPlan,
  stopNames,
  stopRow,
  stops,
  typeStart,
} from '../support/plan';
import { after, PICKLE_BRANCH, siteOf } from '../support/sites';
import { RAIN, THUNDER, weather } from '../support/weather';
import { DAY, HOUR } from '../support/world';

const FONTANA = 'Fontana Dam Shelter';
const STORM = { ...THUNDER, windgust: 55 };

// The examples of docs/ahead.md, whose times were worked out apart from the app.
test.each([
  [FONTANA, 15, 0, 'Russell Field, 15.0 mi', '6:16 PM', '', ''],
  [FONTANA, 15, 1, 'Silers Bald, 14.7 mi', '5:37 PM', 'Rocky Top', '10:29 AM 10:48 AM'],
  [FONTANA, 15, 2, 'Icewater Spring, 15.3 mi', '5:58 PM', 'Kuwohi', '10:52 AM 11:07 AM'],
  [
    'Liberty Springs',
    10,
    0,
    'Galehead Hut, 10.2 mi',
    '3:10 PM',
    'Franconia Ridge',
    '9:29 AM 11:10 AM',
  ],
  [
    'Lonesome Lake',
    10,
    0,
    'Garfield Ridge, 13.0 mi',
    '5:43 PM',
    'Franconia Ridge',
    '1:55 PM 3:36 PM',
  ],
  ['The Birches', 4, 0, 'The Birches, 10.8 mi', '4:26 PM', 'Katahdin', '10:37 AM 2:23 PM'],
])(
  'from %s at %i miles, day %i is %s',
  async (start, miles, index, stop, arrival, ridge, crossing) => {
    await begin(start, { miles });
    expect(stops()[index]).toContain(stop);
    expectTimes(stops()[index], arrival);
    await openDay(index);
    expect(screen.getByTestId('day-picture', { includeHiddenElements: true })).toBeOnTheScreen();
    const [crossed = ''] = rows('plan-ridge').map(textOf);
    expect(crossed).toContain(ridge);
    if (ridge) expectTimes(crossed.replace(/(\d)–(.+ (.M))/, '$1 $3–$2'), crossing);
  },
);

const hidden = { includeHiddenElements: true };
const picture = () => screen.getByTestId('day-picture', hidden);
const pictureWords = () =>
  picture()
    .queryAll(({ props }) => props.content)
    .map(({ props }) => props.content.replaceAll('\u00A0', ' '));

test.each([320, 390])(
  "a picture %i wide has a summit's own height, and its first time",
  async width => {
    await begin('The Birches', { hour: 8 + 20 / 60 });
    await openDay(0);
    await fireEvent(picture(), 'layout', { nativeEvent: { layout: { width } } });
    expect(pictureWords()).toEqual(expect.arrayContaining(['top 5,270 ft', '8:20 AM']));
  },
);

test("a day's picture has its climb, its ridge, and the storm where the hiker meets it", async () => {
  everywhere([0, 14, 15, THUNDER]);
  await begin('Lonesome Lake', { miles: 10 });
  await openDay(0);
  expect(pictureWords()).toEqual(expect.arrayContaining(['Franconia Ridge']));
  const marks = within(picture()).getAllByTestId(/^sky-/, hidden);
  const skies = marks.map(({ props }) => props.testID);
  expect(skies.filter(sky => sky === 'sky-thunder')).toHaveLength(1);
  expect([skies[0], skies.at(-1)]).not.toContain('sky-thunder');
});

describe('every hour has a row', () => {
  test('the afternoon after an early arrival', async () => {
    everywhere([1, 16, 18, STORM]);
    await begin('Hawk Mountain Campsite', { miles: 8 });
    expect(pillsOn(1)).toEqual(['Thunder 4–6 PM in camp', 'Gusts 55 mph in camp']);
    expect(dayText(2)).not.toContain('Thunder');
  });

  test('3 AM, seen at 2 AM', async () => {
    everywhere([1, 3, 4, THUNDER]);
    await begin(FONTANA);
    expect(dayText(0)).toContain('Thunder Tue 3–4 AM');
    await offlineAt(26);
    expect(dayText(0)).toMatch(/^Until 8 AM: low 60°Thunder 3–4 AM.*Today/);
    await offlineAt(28);
    expect(dayText(0)).not.toContain('Thunder');
  });

  test.each([
    ['211.2', 20.5, 'Icewater Spring, Staying'],
    ['461', 17.75, 'Abingdon Gap, Staying'],
    ['462', 17.75, 'mile 462.0, Staying'],
  ])('the night of a start at mile %s at hour %d', async (mile, hour, stop) => {
    everywhere([0, 22, 23, THUNDER], [1, 4, 5, { temp: 38 }]);
    await begin(mile, { hour });
    expect(stops()[0]).toBe(stop);
    expect(dayText(0)).toMatch(/38°.+Thunder 10–11 PM/);
    expect(dayText(0).includes('camping may not be allowed')).toBe(mile === '462');
  });

  test('the night spent waiting for a later first day', async () => {
    everywhere([0, 22, 23, THUNDER]);
    await begin(FONTANA, { hour: 20.5 });
    await setPlan('First day', 'Wed, May 12');
    expect(stops().slice(0, 2)).toEqual(['Fontana Dam, Staying', 'Fontana Dam, Staying']);
    expect(dayText(0)).toContain('Thunder 10–11 PM');
  });

  test('the summit that a day crosses, but not the one above a hut', async () => {
    onlyAt(isSummit, [1, 0, 24, STORM], [2, 0, 8, STORM]);
    await begin('Lonesome Lake', { hour: 19, miles: 10 });
    expect(dayText(1)).toMatch(/Garfield Ridge.+Thunder 1–[56] PM/s);
    await openDay(1);
    await chooseStop('Greenleaf Hut');
    await press('Back');
    expect(dayText(1)).toMatch(/Greenleaf Hut10.5 mi.+Thunder 1–4 PM/);
  });

  test.each([
    ['Southbound', 'Katahdin'],
    ['Northbound', 'The Birches'],
  ])('Katahdin, %s', async (direction, start) => {
    onlyAt(isSummit, [0, 11, 14, STORM]);
    jest.setSystemTime(at(6));
    await launch();
    await setSetting(direction);
    await typeStart(start);
    expect(dayText(0)).toMatch(/Katahdin, then to The Birches10.8 mi.+Thunder 11 AM–2 PM/);
    expect(rows('plan-day').length > 1).toBe(direction === 'Southbound');
    await openDay(0);
    expect(textOf(rows('ridge-advice')[0])).toMatch(/^Katahdin: thunder/);
  });

  test('rain from 8 PM is of the night, and not of the walk', async () => {
    everywhere([0, 20, 24, { ...RAIN, precip: 0.3 }]);
    await begin('Liberty Springs', { miles: 10 });
    expect([pillsOn(0), campOn(0)]).toEqual([['Heavy rain in camp'], 'rain|60°|80% · 1.2 in']);
    await openDay(0);
    expect(labelsOf('plan-stop')[0]).toContain('Heavy rain');
  });

  test('hours that were only observed are not missing', async () => {
    await begin(FONTANA);
    everywhere([0, 0, 20, { source: 'obs' }]);
    await leaveAndReturn(13 * HOUR);
    await world.quiet();
    await see('just now');
    expect(dayText(0)).not.toContain('No forecast');
  });

  test('daily figures stand for their hours', async () => {
    world.standIn.behaviour.edit = reply => {
      weather()(reply);
      Object.assign(reply.days[2], THUNDER, { windgust: 50, tempmin: 31 });
      reply.days.forEach(day => delete day.hours);
    };
    await begin(FONTANA);
    expect(pillsOn(2)).toEqual(['Thunder', 'Gusts 50 mph']);
    expect(dayText(1)).toContain('31°');
    expect(dayText(0)).not.toMatch(/Thunder|No forecast/);
  });

  test('weather is not borrowed from over 10 miles away, and the gap is named', async () => {
    world.standIn.behaviour.fault = after(1, 'quota');
    await begin(FONTANA, { miles: 15 });
    expect(dayText(0)).toMatch(/No forecast [23] PM–8 AM/);
    expect(dayText(1)).toMatch(/No forecast$/);
    expect(statusText()).toContain('Forecast missing today');
    expect(hasTick()).toBe(false);
  });
});

describe('with no signal, in at most four taps', () => {
  beforeEach(async () => {
    world.standIn.behaviour.edit = (reply, request) => {
      const low =
        { 'Mollies Ridge Shelter': 44, 'Russell Field Shelter': 36 }[siteOf(request).name] ?? 50;
      weather(
        [1, 5, 6, { temp: low }],
        [3, 5, 6, { temp: siteOf(request).mile < 200 ? 50 : 14 }],
        [4, 5, 6, { temp: 20 }],
      )(reply);
    };
    await begin(FONTANA, { miles: 15 });
    await offlineAt(7);
  });

  test('sleep somewhere else tonight', async () => {
    await openDay(0);
    await chooseStop('Spence Field');
    expect(textOf(rows('plan-stop')[0])).toMatch(/^Spence Field17.9 mi/);
  });

  test('leave at 5:30 tomorrow', async () => {
    await openDay(1);
    await press(/^Leave at 8 AM/);
    await choose('5:30 AM');
    await press('Back');
    expectTimes(stops()[1], '3:07 PM');
    expectTimes(stops()[2], '5:58 PM');
  });

  test('leave now', async () => {
    await openDay(0);
    await press(/^Leave Fontana/);
    await press('Now');
    expectTimes(textOf(rows('plan-stop')[0]), '5:16 PM');
  });

  test('take Wednesday off, and see the coldest night again', async () => {
    const coldest = () => labelsOf('plan-day').filter(label => label.includes('coldest night'));
    expect(coldest()).toEqual([expect.stringMatching(/^Wednesday.+Icewater.+low 14°/)]);
    await openDay(2);
    await press(/^Take a zero/);
    await press('Back');
    expect(stops()[2]).toBe('Silers Bald, Zero');
    expect(coldest()).toEqual([expect.stringMatching(/^Thursday.+Icewater.+low 20°/)]);
    await openDay(2);
    await press(/^Walk this day/);
    expect(textOf(rows('plan-stop')[0])).toContain('Icewater');
  });

  test('at 3 PM, compare staying with going on', async () => {
    await offlineAt(15);
    await openDay(0);
    expect(stopRow('Mollies Ridge')).toMatch(/11.9 mi\|4:2\d PM\|44°/);
    expect(stopRow('Russell Field')).toMatch(/15.0 mi\|6:1\d PM\|36°/);
    expect(stopRow('Spence Field')).toMatch(/17.9 mi\|.+\|50°/);
    expect(screen.getByText(/^Dark 8:5\d PM/)).toBeOnTheScreen();
  });

  test('correct an assumed spot, in two', async () => {
    expect(planLine()).not.toContain('assumed');
    await offlineAt(24 + 7);
    expect(planLine()).toContain('From Russell Field Shelter (assumed)');
    await press('Where are you now?');
    await press(/^Mollies Ridge Shelter, mile/);
    expect(planLine()).toMatch(/^From Mollies Ridge Shelter15 mi/);
  });
});

test('ten days with signal every third morning raise no alarm and no toast', async () => {
  await begin('Springer Mountain Shelter');
  for (let day = 1; day <= 10; day += 1) {
    for (const hour of [7, 19]) {
      await (day % 3 === 0 && hour === 7 ? world.standIn.resume() : world.standIn.stop());
      jest.setSystemTime(at(24 * day + hour));
      await leaveAndReturn();
      await world.quiet();
      expect(statusText()).toMatch(/Saved to May/);
      expect(statusText()).not.toMatch(/Stale|Partly|missing/);
      expect(rows('toast').map(textOf).join()).not.toMatch(/Couldn't/);
    }
    // Further than planned on even days, and not so far on odd ones.
    await openDay(0);
    const others = screen.getAllByRole('radio', { name: /^Stop at/ });
    await fireEvent.press(others.at(day % 2 ? 0 : -1));
    if (rows('spot-row').length > 0) await fireEvent.press(rows('spot-row').at(-1));
    await press('Back');
  }
}, 120_000);

test('the age is amber after 24 hours and Stale after 72, and a failed Update says so', async () => {
  await begin(FONTANA);
  await offlineAt(6 + 24);
  expect(screen.getByText('24 h old')).toHaveStyle({ color: dayPalette.mutedText });
  await offlineAt(6 + 25);
  expect(screen.getByText('25 h old')).toHaveStyle({ color: dayPalette.warning });
  await offlineAt(6 + 73);
  expect(screen.getByText('Stale · 3 d 1 h old')).toHaveStyle({ color: dayPalette.error });
  // Broken after its days, the age would read as "1 h old".
  expect(exactTextOf(screen.getByTestId('status-line'))).toContain('3\u00A0d\u00A01\u00A0h');
  // A dot that could begin a line would follow a space that can break, or begin a text of its own.
  expect(exactTextOf(screen.getByTestId('status-line'))).toMatch(/^[^·]+(\u00A0· [^·]+){2}$/);
  await world.standIn.resume();
  world.standIn.behaviour.fault = 'serverError';
  await press('Update');
  await see("Couldn't update forecast");
});

test('an update that stops short says how far it got', async () => {
  await begin(FONTANA);
  world.standIn.behaviour.fault = after(1, 'quota');
  await leaveAndReturn(DAY);
  await world.quiet();
  await see(/^Updated as far as Mollies Ridge just now/);
  expect(statusText()).toContain('24 h old');
});

test('opening Ahead, or coming back to it, updates what is due and nothing else', async () => {
  await begin(FONTANA, { hour: 2 });
  const asked = world.standIn.requests.length;
  await goToTab('Saved');
  await goToTab('Ahead');
  await world.quiet();
  expect(world.standIn.requests).toHaveLength(asked);
  await leaveAndReturn(4 * HOUR);
  await world.quiet();
  await see('just now');
  expect(world.standIn.requests).toHaveLength(2 * asked);
  expect(hasTick()).toBe(true);
});

test('looking at a place never moves the start, "I\'m here" does, and the plan outlasts Clear', async () => {
  await begin(FONTANA, { miles: 15 });
  await openAndSave(PICKLE_BRANCH);
  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  await restart();
  expect(stopNames()[0]).toBe('Russell Field');
  await openAndSave(PICKLE_BRANCH);
  await press("I'm here");
  expect(planLine()).toMatch(/^From Pickle Branch Shelter15 mi/);
});

test('storing a star does not work the week out again', async () => {
  await begin(PICKLE_BRANCH.name);
  await open(PICKLE_BRANCH);
  await world.quiet();
  const before = selectDays(world.store.getState());
  await press('Save shelter');
  expect(world.store.getState().stars.items).toHaveLength(1);
  expect(selectDays(world.store.getState())).toBe(before);
});

test('saving places far from the plan works no day out again', async () => {
  await begin(FONTANA);
  const before = selectDays(world.store.getState());
  await openAndSave(PICKLE_BRANCH);
  await world.pass(60_000);
  selectDays(world.store.getState()).forEach((day, index) => expect(day).toBe(before[index]));
});

test('a time of leaving changes its own day and the night before, and no later row', async () => {
  await begin(FONTANA);
  const before = selectDays(world.store.getState());
  await openDay(1);
  await press(/^Leave at 8 AM/);
  await choose('6:30 AM');
  const isSame = selectDays(world.store.getState()).map((day, index) => day === before[index]);
  expect(isSame.slice(0, 2)).toEqual([false, false]);
  expect(isSame.slice(3)).not.toContain(false);
});
