import { fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  leaveAndReturn,
  press,
  restart,
  rows,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  chooseStop,
  dayText,
  everywhere,
  isSummit,
  offlineAt,
  onlyAt,
  openDay,
  pillsOn,
  planLine,
  sayHere,
  setPlan,
  stopNames,
  stops,
  typeStart,
} from '../support/plan';
import { THUNDER } from '../support/weather';
import { HOUR } from '../support/world';

const FONTANA = 'Fontana Dam Shelter';
const QUESTION = 'Where are you now?';
const toast = () => textOf(screen.getByTestId('toast'));
const offered = () => labelsOf('spot-row').map(label => label.split(/[,.]( |$)/)[0]);

async function locateAt(position) {
  Object.assign(world.device.gps, { permission: 'precise', position });
  await press(/^Change plan/);
  await press(/^Where are you now/);
  await press('Use my location');
  await world.pass(0);
}

test('after an untold zero, the update has the ridge behind, and the Notch is offered', async () => {
  everywhere();
  await begin('Franconia Notch');
  everywhere([0, 9, 18, THUNDER]);
  await leaveAndReturn(24 * HOUR);
  await world.quiet();
  await offlineAt(24 + 7);
  expect(planLine()).toContain('(assumed)');
  await press(QUESTION);
  expect(offered().slice(0, 3)).toEqual([
    'Still at Galehead Hut',
    'Not started yet',
    'Liberty Springs Campsite',
  ]);
  await press(/^Not started yet, Franconia Notch/);
  expect(planLine()).toMatch(/^From Franconia Notch(?!.*assumed)/);
  expect(pillsOn(0)).toEqual(['Thunder 9 AM–6 PM new']);
  await openDay(0);
  expect(textOf(rows('ridge-advice')[0])).toMatch(/Franconia Ridge/);
});

test("at Lakes of the Clouds, Update takes yesterday's storm off Mount Pierce too", async () => {
  onlyAt(isSummit, [1, 9, 12, THUNDER]);
  await begin('Mizpah Spring', { miles: 5 });
  await offlineAt(15);
  await sayHere('Lakes of the Clouds');
  await offlineAt(24 + 6);
  expect(pillsOn(0)).toEqual(['Thunder 9 AM–12 PM']);
  everywhere();
  await world.standIn.resume();
  await press('Update');
  await world.quiet();
  expect(pillsOn(0)).toEqual([]);
  expect(statusText()).toContain('just now');
});

describe('on the way from Fontana, at 1 PM', () => {
  let week;
  beforeEach(async () => {
    await begin(FONTANA, { miles: 15 });
    week = stops();
    await offlineAt(13);
  });

  test('the day asks, in place of a guess, a time and a zero', async () => {
    await openDay(0);
    expect(textOf(screen.root)).not.toMatch(/puts you|Leave |zero/);
    await press(QUESTION);
    await press(/^Mollies Ridge Shelter, mile/);
    expect(screen.getByRole('button', { name: /^Leave Mollies Ridge at 1 PM/ })).toBeOnTheScreen();
    await press(/^Leave Mollies Ridge/);
    expect(screen.getAllByRole('radio').map(textOf).slice(0, 1)).toEqual(['1 PM']);
  });

  test("choosing today's stop asks first, and Undo takes back both", async () => {
    await openDay(0);
    await chooseStop('Spence Field');
    expect(screen.getByRole('heading', { name: QUESTION })).toBeOnTheScreen();
    await press(/^Mollies Ridge Shelter, mile/);
    await press('Back');
    expect(stops()[0]).toMatch(/^Spence Field, 6.0 mi, 4:\d\d PM/);
    await press('Undo');
    expect(stops()).toEqual(week);
  });

  test('so does First day, and "Not started yet" waits at the start', async () => {
    await press(/^Change plan/);
    await press(/^First day:/);
    await press(/^Not started yet/);
    await choose(/^Wed, May 12/);
    expect(stops().slice(0, 3)).toEqual(['Fontana Dam, Staying', 'Fontana Dam, Staying', week[0]]);
    await press('Undo change');
    expect(stops()).toEqual(week);
  });

  test('a change of direction asks, until it is answered', async () => {
    await setSetting('Southbound');
    await restart();
    expect(planLine()).toMatch(/^From Fontana Dam Shelter \(assumed\)/);
    await press(QUESTION);
    await press(/^Birch Spring/);
    expect(planLine()).toMatch(/^From Birch Spring Campsite15 mi a day southbound/);
  });
});

test('Undo stays in the dialog when its toast has gone, and restores the disk too', async () => {
  await begin(FONTANA, { miles: 15 });
  const week = stops();
  await openDay(1);
  await chooseStop('Double Spring Gap');
  await press(/^Previous/);
  await press(/^Take a zero/);
  expect(toast()).toMatch(/^Tue's stop at Double Spring Gap is set aside/);
  await press('Back');
  await world.pass(11_000);
  await press('Update');
  expect(toast()).toMatch(/^No forecast is over/);
  await press(/^Change plan/);
  await press('Undo change');
  expect(screen.queryByText('Undo change')).toBeNull();
  await restart();
  expect(stops().slice(0, 2)).toEqual([week[0], expect.stringMatching(/^Double Spring Gap/)]);
});

test('"Now" ends by dark, and the toast says where', async () => {
  await begin(FONTANA, { miles: 15 });
  await openDay(0);
  await press(/^Take a zero/);
  await offlineAt(15);
  await press(/^Walk this day/);
  expect(toast()).toMatch(/^Today ends at Birch Spring: the stop is too far by dark/);
});

describe("Katahdin's foot", () => {
  test('a day behind the plan, before the climb, still has its thunder', async () => {
    onlyAt(isSummit, [1, 11, 14, THUNDER]);
    await begin('The Birches');
    await offlineAt(24 + 5.5);
    await sayHere('The Birches', 'Before the climb');
    expect(dayText(0)).toMatch(/Katahdin, then to The Birches.+Thunder 11 AM–2 PM/);
  });

  test('southbound and back an hour early, is not climbed again', async () => {
    jest.setSystemTime(at(6));
    await launch();
    await setSetting('Southbound');
    await typeStart('Katahdin');
    await offlineAt(15.4);
    await press(/^Change plan/);
    await press(/^Where are you now/);
    await fireEvent.changeText(screen.getByLabelText('Name or mile'), '2194');
    await press("I'm here");
    await press('Going down');
    expect(stops()[0]).toMatch(/^The Birches, 1.5 mi/);
    await sayHere('The Birches', 'After the climb');
    expect(stops()[0]).toBe('The Birches, 10.8 mi walked');
    expect(textOf(screen.root)).not.toContain('Katahdin, then');
  });
});

describe('on a zero in town, the location', () => {
  async function zeroAt(start) {
    await begin(start);
    await openDay(0);
    await press(/^Take a zero/);
    await press('Back');
    await offlineAt(12);
  }

  test.each([
    ['Erwin', { lat: 36.1451, lon: -82.4168 }, /Erwin/],
    ['Newfound Gap', { lat: 35.7143, lon: -83.5102 }, /Gatlinburg/],
  ])('at %s names no mile, and the zero is kept', async (start, position, road) => {
    await zeroAt(start);
    await locateAt(position);
    expect(offered()[0]).toBe('Not started yet');
    expect(labelsOf('spot-row').join()).toMatch(road);
    await fireEvent.press(rows('spot-row').at(-1));
    expect(stops()[0]).toMatch(/, Zero$/);
    expect(planLine()).not.toMatch(/mile \d/);
  });

  test('in Hot Springs is that very spot', async () => {
    await zeroAt('Hot Springs');
    await locateAt({ lat: 35.8935, lon: -82.8255 });
    expect(stops()[0]).toMatch(/^Hot Springs.*, Zero$/);
    expect(dayText(0)).not.toContain('camping');
  });
});

describe('a bad time costs only itself', () => {
  const zeroOn = index => stops()[index].endsWith('Zero');

  test('"I\'m here" with the clock at 1970', async () => {
    await begin(FONTANA);
    await openDay(2);
    await press(/^Take a zero/);
    await offlineAt(-at(0) / HOUR + 15);
    await sayHere('Mollies Ridge');
    await openDay(0);
    await press(/^Take a zero/);
    jest.setSystemTime(at(7));
    await restart();
    expect(planLine()).toMatch(/^From Mollies Ridge Shelter \(assumed\)/);
    expect(zeroOn(2)).toBe(true);
  });

  test.each([
    ['of the start', data => (data.start.at = 1.8e16)],
    ['of leaving', data => (data.choices['2027-05-11'] = { leaveAt: 1.8e16 })],
    ['of a sighting', data => (data.choices['2027-05-10'] = { seen: { mile: 170, at: 1.8e16 } })],
  ])('a stored time %s of 1.8e16', async (_, damage) => {
    await begin(FONTANA);
    await openDay(2);
    await press(/^Take a zero/);
    await world.pass(100);
    const stored = JSON.parse(world.device.disk.get('sample:plan'));
    damage(stored.data);
    world.device.disk.set('sample:plan', JSON.stringify(stored));
    await launch();
    expect(planLine()).toMatch(/^From Fontana Dam Shelter/);
    expect(zeroOn(2)).toBe(true);
  });
});

test('a change to the usual day in mid-walk says that it applies from tomorrow', async () => {
  await begin(FONTANA, { miles: 15 });
  await offlineAt(9.5);
  await press(/^Change plan/);
  await press(/^Miles a day:/);
  expect(screen.getByText(/^From tomorrow/)).toBeOnTheScreen();
  await choose('4');
  await press('Done');
  expect(stopNames().slice(0, 2)).toEqual(['Russell Field', 'Spence Field']);
});

test("at the day's stop, a first day of tomorrow reads so, and the speed is in the wind's unit", async () => {
  await begin(FONTANA, { miles: 15 });
  await offlineAt(18);
  await sayHere('Russell Field');
  await setSetting('km/h');
  await goToTab('Ahead');
  await setPlan('First day', 'Tomorrow');
  await press(/^Change plan/);
  expect(screen.getByRole('button', { name: 'First day: Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Speed: 3.2.km\/h$/ })).toBeOnTheScreen();
});
