import { fireEvent, screen } from '@testing-library/react-native';
import { dayPalette } from '../../src/styles/palettes';
import {
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  requestsReach,
  restart,
  rowOf,
  rows,
  see,
  textOf,
  world,
} from '../support/app';
import { AHEAD, MOUNTAINEER, SAVED } from '../support/sites';
import { DAY, HOUR, MINUTE, START } from '../support/world';

async function saveAt(instant) {
  jest.setSystemTime(Date.parse(instant));
  await launch();
  await openAndSave(MOUNTAINEER);
}

const firstDay = () => labelsOf('day-row')[0];

describe.each([
  ['America/Los_Angeles', 480],
  ['Asia/Tokyo', -540],
])('with the phone in %s', (zone, januaryOffset) => {
  beforeEach(() => global.setPhoneTimeZone(zone));
  afterEach(() => global.setPhoneTimeZone('UTC'));

  test('today turns at midnight on the trail', async () => {
    await saveAt('2027-01-16T04:59:00Z');
    expect(new Date().getTimezoneOffset()).toBe(januaryOffset);
    expect(firstDay()).toMatch(/^Today, Friday Jan 15/);
    await world.pass(MINUTE);
    expect(firstDay()).toMatch(/^Today, Saturday Jan 16/);
    expect(rows('day-row')).toHaveLength(14);
  });

  test.each([
    ['2027-03-14T05:00:00Z', 'Sunday Mar 14', 23, ['12 AM', '1 AM', '3 AM', '4 AM']],
    ['2027-11-07T04:00:00Z', 'Sunday Nov 7', 25, ['12 AM', '1 AM EDT', '1 AM EST', '2 AM']],
  ])('the day from %s, %s, has %i hours', async (midnight, name, length, firstHours) => {
    await saveAt(midnight);
    await fireEvent.press(rows('day-row')[0]);
    const hours = labelsOf('hour-row').map(label => label.replace('Now, ', '').split(',')[0]);
    expect(hours).toHaveLength(length);
    expect(hours.slice(0, 4)).toEqual(firstHours);

    await press('Back');
    await leaveAndReturn(length * HOUR - MINUTE);
    expect(firstDay()).toContain(`Today, ${name}`);
    await leaveAndReturn(MINUTE);
    expect(firstDay()).toContain('Today, Monday');
  });
});

describe('ages', () => {
  beforeEach(async () => {
    await saveAt(new Date(START).toISOString());
    await world.standIn.stop();
  });

  test('tick each minute, turn amber after 6 hours and Stale in red after 24', async () => {
    await world.pass(MINUTE);
    expect(screen.getByText('Updated 1 min ago')).toHaveStyle({ color: dayPalette.text });
    await leaveAndReturn(6 * HOUR - MINUTE);
    expect(screen.getByText('Updated 6 h ago')).toHaveStyle({ color: dayPalette.text });
    await leaveAndReturn(MINUTE);
    expect(screen.getByText('Updated 7 h ago')).toHaveStyle({ color: dayPalette.warning });
    await leaveAndReturn(18 * HOUR);
    expect(screen.getByText('Stale · Updated 25 h ago')).toHaveStyle({ color: dayPalette.error });
  });

  test("a list row follows today's date, gives its age after 6 hours, and ends as a dash", async () => {
    const [, high, low] = /high (.+°), night's low (.+?°)/.exec(labelsOf('day-row')[2]);
    await press('Back');
    await leaveAndReturn(6 * HOUR);
    expect(textOf(rowOf(MOUNTAINEER))).not.toContain('old');
    await leaveAndReturn(17 * HOUR);
    expect(textOf(rowOf(MOUNTAINEER))).toContain('23 h old');
    await leaveAndReturn(2 * HOUR);
    expect(textOf(rowOf(MOUNTAINEER))).toContain('25 h old');
    await leaveAndReturn(23 * HOUR);
    expect(rowOf(MOUNTAINEER)).toHaveAccessibleName(
      new RegExp(`high ${high}, tonight ${low}.*, 48 h old`),
    );
    await leaveAndReturn(11 * DAY);
    expect(textOf(rowOf(MOUNTAINEER))).toContain('13 d old');
    await leaveAndReturn(2 * DAY);
    expect(textOf(rowOf(MOUNTAINEER))).toMatch(/—$/);
  });

  test('a clock set far ahead hides the days but does not delete them', async () => {
    jest.setSystemTime(START + 400 * DAY);
    await restart();
    await open(MOUNTAINEER);
    await see(/^The saved forecast ended on May/);
    await leaveAndReturn(-400 * DAY);
    expect(rows('day-row')).toHaveLength(15);
  });

  test('a forecast from the future is never fresh, and is fetched again', async () => {
    await leaveAndReturn(-HOUR);
    expect(screen.getByText(/^Stale · Updated at an unknown time/)).toHaveStyle({
      color: dayPalette.error,
    });
    await world.quiet();
    await world.standIn.resume();
    await open(MOUNTAINEER);
    await requestsReach(2 * (AHEAD + 1));
    await see(SAVED);
  });
});
