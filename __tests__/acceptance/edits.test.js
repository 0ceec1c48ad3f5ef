import { fireEvent, screen } from '@testing-library/react-native';
import { choose, goToTab, launch, press, restart, setSetting, textOf, world } from '../support/app';
import {
  at,
  begin,
  dayText,
  everywhere,
  expectTimes,
  offlineAt,
  openDay,
  pillsOn,
  planLine,
  sayHere,
  setPlan,
  stopNames,
  stopRow,
  stops,
  typeStart,
} from '../support/plan';
import { site } from '../support/sites';
import { THUNDER } from '../support/weather';

const FONTANA = 'Fontana Dam Shelter';

describe('from Fontana at 15 miles a day', () => {
  let week;
  beforeEach(async () => {
    await begin(FONTANA, { miles: 15 });
    week = stops();
  });

  async function onDay(index, ...buttons) {
    await openDay(index);
    for (const button of buttons) await press(button);
    await press('Back');
  }

  test('ten miles out, a zero and back is the same week', async () => {
    await offlineAt(15);
    await onDay(0, 'Stay at Fontana Dam today');
    expect(stops()[0]).toBe('Fontana Dam, Zero');
    await onDay(0, 'Walk this day');
    expect(stops()).toEqual(week);
  });

  test('"Now" names the place that it leaves, ends by dark, and can be taken back', async () => {
    await offlineAt(15);
    await onDay(0, 'Leave Fontana Dam at 8 AM', 'Now');
    expect(textOf(screen.getByTestId('toast'))).toMatch(/too far.+Today ends at Birch Spring/);
    expect(stopNames()[0]).toBe('Birch Spring');
    await onDay(0, 'Leave Fontana Dam at 3 PM', 'The usual time');
    expect(stops()).toEqual(week);
  });

  test('a change to the usual day in mid-walk applies from tomorrow, and says so', async () => {
    await offlineAt(9.5);
    await press(/^Change plan/);
    await press(/^Miles a day:/);
    expect(screen.getByText(/^From tomorrow/)).toBeOnTheScreen();
    await choose('4');
    await press('Done');
    expect(stops()[0]).toBe(week[0]);
    expect(stopNames()[1]).toBe('Spence Field');
    await setPlan('First day', 'Tomorrow');
    expect(planLine()).toMatch(/^From Fontana Dam Shelter on Tue/);
    expect(stops()[0]).toBe('Fontana Dam, Staying');
  });

  test("saying that you are at today's stop ends the day there", async () => {
    await offlineAt(13 + 20 / 60);
    await sayHere('Russell Field');
    expect(stops().slice(0, 3)).toEqual(['Russell Field, 15.0 mi walked', week[1], week[2]]);
  });

  test("saying that you are on today's way keeps the stop, and times it from now", async () => {
    await offlineAt(14);
    await sayHere('Mollies Ridge');
    // The plan had 4:22 PM for Mollies Ridge and 6:15 PM for the stop.
    expect(stops()[0]).toContain('Russell Field, 3.1 mi');
    expectTimes(stops()[0], '3:53 PM');
  });

  test('taking a zero back returns the chosen stop', async () => {
    await onDay(1, 'Sleep here: Derrick Knob Shelter', 'Take a zero', 'Walk this day');
    expect(stopNames()[1]).toBe('Derrick Knob');
  });

  test('a new start keeps the first day', async () => {
    await setPlan('First day', 'Fri, May 14');
    await press(/^Change plan/);
    await press(/^Start:/);
    await fireEvent.changeText(screen.getByLabelText('Name or mile'), 'Cable Gap Shelter');
    await press('Start');
    expect(planLine()).toMatch(/^From Cable Gap Shelter on Fri/);
    expect(stops().findIndex(stop => !stop.endsWith('Staying'))).toBe(4);
  });

  test("a later first day, at the day's stop, keeps the walk", async () => {
    await offlineAt(19);
    await setPlan('First day', 'Wed, May 12');
    expect(stops().slice(0, 3)).toEqual([week[0], 'Russell Field, Staying', week[1]]);
  });

  test.each([
    ['miles', () => setPlan('Miles a day', '30'), 'Davenport Gap'],
    ['speed', () => setPlan('Speed', '1'), 'Tri-Corner Knob'],
    ['direction', () => setSetting('Southbound'), 'Silers Bald'],
  ])('a change of %s on day 4 leaves the past alone', async (what, change, stop) => {
    await offlineAt(72 + 7);
    await change();
    await restart();
    expect(planLine()).toContain('From Icewater Spring Shelter (assumed)');
    expect(planLine().includes('Where are you now?')).toBe(what === 'direction');
    expect(stopNames()[0]).toBe(stop);
  });

  test("choosing today's stop corrects the past, and the usual stop brings it back", async () => {
    await offlineAt(20);
    await onDay(0, 'Sleep here: Mollies Ridge Shelter');
    expect(stops()[0]).toContain('Mollies Ridge, 11.9 mi');
    expect(planLine()).toContain('From Mollies Ridge Shelter');
    await onDay(0, /^Usual stop/);
    expect(stops().slice(0, week.length)).toEqual(week);
  });

  test('a chosen stop stays on its date while it lies ahead', async () => {
    await onDay(1, 'Sleep here: Derrick Knob Shelter');
    await setPlan('Miles a day', '12');
    await restart();
    expect(stopNames().slice(0, 2)).toEqual(['Mollies Ridge', 'Derrick Knob']);
    await setPlan('Miles a day', '30');
    expect(stopNames()[1]).not.toBe('Derrick Knob');
  });

  test.each([
    ['the usual day', () => setPlan('Miles a day', '8')],
    ['a zero', () => onDay(2, 'Take a zero')],
    ['"I\'m here"', () => sayHere('Cosby Knob')],
    [
      'a turn',
      async () => {
        await press(/^Change plan/);
        await choose('Southbound');
        await press('Done');
      },
    ],
  ])('Undo takes back %s, on the disk too', async (_, edit) => {
    await offlineAt(7);
    const line = planLine();
    await edit();
    expect(stops()).not.toEqual(week);
    await press('Undo');
    await restart();
    expect([planLine(), stops()]).toEqual([line, week]);
  });

  test("today's screen calls its guess a guess, and a tap puts it right", async () => {
    await offlineAt(15);
    await openDay(0);
    await press(/^Where are you now\?.+The plan puts you near mile 17[56]\.\d/);
    await press(/^Mollies Ridge Shelter, [\d.]+ mi (ahead|on)/);
    expect(stopRow('Russell Field')).toMatch(/3.1 mi · 4:5\d PM/);
  });

  test('a clock that was days ahead for a while takes nothing from the plan', async () => {
    await onDay(1, 'Take a zero');
    await onDay(2, 'Sleep here: Derrick Knob Shelter');
    week = stops();
    await offlineAt(20 * 24);
    await setPlan('Speed', '3');
    await setPlan('Speed', '2');
    await offlineAt(7);
    expect(stops()).toEqual(week);
  });
});

test('leaving now after a late shuttle does not walk on into the night', async () => {
  await begin('Springer Mountain Shelter', { miles: 17 });
  await offlineAt(13.5);
  await openDay(0);
  await press(/^Leave Springer Mountain at/);
  await press('Now');
  await press('Back');
  expect(dayText(0)).not.toContain('after dark');
  expect(stopNames()[0]).toMatch(/^Hawk Mountain/);
});

describe('on Katahdin', () => {
  async function beginSouthbound() {
    jest.setSystemTime(at(6));
    await launch();
    await setSetting(/^South/);
    await typeStart('Katahdin');
  }

  test('southbound, a fix on the summit goes down from there', async () => {
    await beginSouthbound();
    await offlineAt(11.5);
    Object.assign(world.device.gps, { permission: 'precise', position: site('Katahdin') });
    await openDay(0);
    await press(/^Where are you now/);
    await press('Use my location');
    await world.until(() => expect(stopRow('The Birches')).toContain('5.4 mi'));
  });

  test('a later usual time of leaving keeps the way down and its storm', async () => {
    everywhere([0, 9, 11, THUNDER]);
    await begin('2197.9', { hour: 9 });
    await setPlan('Time of leaving', '12 PM');
    expect(stops()[0]).toMatch(/, 5\.4 mi, /);
    expect(pillsOn(0)).toEqual(['Thunder 9–11 AM']);
  });

  test('turning north after the climb leaves the hiker at its foot', async () => {
    await beginSouthbound();
    await offlineAt(24 + 8.25);
    await setSetting(/^North/);
    await goToTab('Ahead');
    expect(planLine()).toMatch(/^From The Birches/);
  });
});
