import { act, fireEvent, screen } from '@testing-library/react-native';
import { featureFor } from '../../tools/standIn/weatherService';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  restart,
  rows,
  searchMile,
  see,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import { after, PICKLE_BRANCH, site, siteOf } from '../support/sites';
import { THUNDER, weather } from '../support/weather';
import { DAY, HOUR, START } from '../support/world';

const FONTANA = site('Fontana Dam Shelter');
const DAWN = START - 4 * HOUR;
const firstWords = testID => labelsOf(testID).map(label => label.split(',')[0]);
const stops = () =>
  labelsOf('plan-stop').map(
    label => /^(.+?), stop after ([\d.]+) mi/.exec(label)?.slice(1).join(' ') ?? label,
  );

async function startAt(place, pace = 12, chip) {
  await openAndSave(place, chip);
  await press("I'm here");
  for (let now = 12; now < pace; now += 1) await press('Faster');
  await world.quiet();
}

async function typeStart(text) {
  await goToTab('Ahead');
  await fireEvent.changeText(screen.getByLabelText('Trail mile'), text);
  await press('Start');
  await world.quiet();
}

beforeEach(async () => {
  jest.setSystemTime(DAWN);
  await launch();
});

test('from Fontana Dam at 15 miles a day', async () => {
  await startAt(FONTANA, 15);
  expect(stops()).toEqual([
    'Russell Field Shelter 15.0',
    'Silers Bald Shelter 14.7',
    'Icewater Spring Shelter 15.3',
    'Tri-Corner Knob Shelter 12.6',
    'Davenport Gap Shelter 14.6',
    'Roaring Fork Shelter 19.0',
  ]);
  expect(
    rows('plan-day').map(day =>
      /(Rocky Top|Kuwohi|Max Patch)Crossing about (\d+ .M)/.exec(textOf(day))?.slice(1).join(),
    ),
  ).toEqual([undefined, 'Rocky Top,11 AM', 'Kuwohi,11 AM', undefined, undefined, 'Max Patch,7 PM']);
  expect(statusText()).toContain('Up to date to Walnut Mountain, 96 mi · 6:00 AM');
  await fireEvent.press(rows('plan-high-point')[1]);
  expect(screen.getByText('High point · Mile 200.1')).toBeOnTheScreen();
  expect(rows('day-row')).toHaveLength(15);
});

test('the coldest night is one tap from Detail, and one more after waiting a day', async () => {
  // Thursday morning is cold, so Wednesday's is the coldest night.
  world.standIn.behaviour.edit = weather([3, 5, 6, { temp: 14 }]);
  const coldest = () =>
    labelsOf('plan-stop').findIndex(label => /low 14°, coldest night/.test(label));
  await startAt(FONTANA);
  expect(coldest()).toBe(2);
  await choose('Tomorrow');
  expect(coldest()).toBe(1);
  expect(textOf(rows('plan-day')[0])).toMatch(/^Tuesday\s+May 11/);
});

test("a high point gives the hour of crossing and its day's hazards; the walk, only those met", async () => {
  world.standIn.behaviour.edit = (reply, request) =>
    weather(...(siteOf(request).name === 'Mount Lafayette' ? [[0, 13, 17, THUNDER]] : []))(reply);
  await startAt(site('Liberty Springs Campsite'));
  expect(labelsOf('plan-high-point')[0]).toMatch(
    /^Mount Lafayette, .+Crossing about 11 AM, .+60°, Clear.+Thunderstorms 1 to 5 PM\.$/,
  );
  expect(screen.getAllByText(/Thunderstorms/)).toHaveLength(1);
});

test('a first day begun at 1 PM is half as long, one begun at 6 PM is nothing, and neither slides', async () => {
  jest.setSystemTime(DAWN + 7 * HOUR);
  await startAt(FONTANA);
  expect(stops()[0]).toBe('Birch Spring Campsite 6.5');
  const planned = stops();
  await leaveAndReturn(5 * HOUR);
  expect(stops()).toEqual(planned);
  await startAt(FONTANA);
  expect(stops()[0]).toBe('Fontana Dam Shelter 0.0');
});

test("after a restart in airplane mode three days later, it opens on that day's leg, with the age", async () => {
  await startAt(FONTANA, 15);
  await world.standIn.stop();
  jest.setSystemTime(DAWN + 3 * DAY);
  await restart();
  await see('Offline');
  expect(textOf(rows('plan-day')[0])).toMatch(/^Today\s+Thu, May 13/);
  expect(stops()[0]).toBe('Tri-Corner Knob Shelter 12.6');
  expect(statusText()).toContain('Stale · Updated 3 d ago');
  expect(screen.getByText(/assumes you kept the pace/)).toBeOnTheScreen();
  expect(labelsOf('plan-stop').at(-1)).toContain('No forecast for this day');

  // Waiting out a storm now waits here, not back at Fontana.
  expect(screen.getByText('Is this still where you are?')).toBeOnTheScreen();
  await choose('Tomorrow');
  expect(stops()[0]).toBe('Tri-Corner Knob Shelter 12.6');
  expect(textOf(rows('plan-day')[0])).toMatch(/^Friday/);
  expect(screen.queryByText('Is this still where you are?')).toBeNull();
});

test('weather is not borrowed from over 10 miles away', async () => {
  world.standIn.behaviour.fault = after(1, 'quota');
  await startAt(FONTANA, 15, /^Nothing saved/);
  expect(textOf(rows('plan-day')[0])).toContain('Part of this walk has no forecast');
  expect(textOf(rows('plan-day')[1])).toContain('No forecast for this walk');
  expect(statusText()).not.toContain('Up to date');
});

test('opening Ahead, or coming back to it, updates what is due and nothing else', async () => {
  await startAt(FONTANA);
  const asked = world.standIn.requests.length;
  await goToTab('Saved');
  await goToTab('Ahead');
  await world.quiet();
  expect(world.standIn.requests).toHaveLength(asked);
  await leaveAndReturn(4 * HOUR);
  await see(/^Up to date .+ 10:00 AM$/);
  expect(world.standIn.requests).toHaveLength(2 * asked);
});

test('looking at a place never moves the start, and the plan outlasts Clear', async () => {
  await startAt(FONTANA, 15);
  await openAndSave(PICKLE_BRANCH);
  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  await restart();
  expect(stops()[0]).toBe('Russell Field Shelter 15.0');
});

test('an alert shows once, with the miles that it covers', async () => {
  await launch({ alertsUrl: world.standIn.alerts.url });
  world.standIn.alerts.behaviour.edit = reply =>
    (reply.features = [featureFor(['NCC173', 'TNC155'], DAWN)]);
  await startAt(FONTANA);
  expect(labelsOf('alert-row')).toEqual([
    expect.stringMatching(/Wind Advisory until .+, Mile 16\d\.\d to 2[12]\d\.\d\.$/),
  ]);
});

test("a typed mile starts a plan, which the trail's end ends", async () => {
  await typeStart('2,185');
  expect(stops().at(-1)).toBe('End of the trail.');
  expect(firstWords('plan-high-point')).toEqual(['Katahdin']);
  await press('Change start');
  await press('Cancel');
  expect(screen.getByText('From mile 2185.0')).toBeOnTheScreen();
});

describe("the phone's location", () => {
  async function locateAt(position) {
    Object.assign(world.device.gps, { permission: 'precise', position });
    await goToTab('Ahead');
    await press('Use my location');
  }

  test('becomes a trail mile, and only the mile is kept', async () => {
    await locateAt({ lat: 35.6111, lon: -83.425 });
    await see('From mile 207.8');
    await world.quiet();
    expect([...world.device.disk.values(), ...world.device.network.urls].join()).not.toContain(
      '35.6111',
    );
  });

  test('far from the trail says so, and leaves the other two ways', async () => {
    await locateAt({ lat: 33.75, lon: -84.39 });
    await see(/^You are about 6\d mi from the trail/);
    expect(screen.getByLabelText('Trail mile')).toBeOnTheScreen();
    await press('Find a place');
    expect(rows('state-row')).toHaveLength(14);
  });

  test('is not taken unasked while it is approximate', async () => {
    await locateAt({ lat: 35.6111, lon: -83.425, accuracy: 5000 });
    await see('Your position is approximate.');
    await act(() => world.device.gps.deliver(FONTANA));
    await see('From Fontana Dam Shelter');
  });

  test('found later for Nearby does not become the start', async () => {
    await locateAt(undefined);
    await goToTab('Find');
    await choose('Nearby');
    await act(() => world.device.gps.deliver(FONTANA));
    await see('You are at mile 166.1');
    await goToTab('Ahead');
    expect(screen.getByText('Where do you start?')).toBeOnTheScreen();
  });

  test('gives Nearby the mile and the trail miles to each site, and no high point', async () => {
    Object.assign(world.device.gps, {
      permission: 'precise',
      position: { lat: 35.6111, lon: -83.425 },
    });
    await choose('Nearby');
    await see('You are at mile 207.8');
    expect(labelsOf('shelter-row').find(label => label.startsWith('Icewater'))).toContain(
      '3.3 mi ahead by trail',
    );
    expect(labelsOf('shelter-row').find(label => label.startsWith('Mt. Collins'))).toMatch(
      /4\.\d mi behind by trail/,
    );
    expect(firstWords('shelter-row')).not.toContain('Kuwohi');
  });
});

describe('search by name', () => {
  const search = async text => {
    await fireEvent.changeText(screen.getByLabelText('Shelter name'), text);
    return firstWords('shelter-row');
  };

  test.each([
    ['clingmans', 'Kuwohi'],
    ["Clingman's Dome", 'Kuwohi'],
    ['tricorner', 'Tri-Corner Knob Shelter'],
    ['  TRI  corner ', 'Tri-Corner Knob Shelter'],
    ['mount collins', 'Mt. Collins Shelter'],
    ['mtcollins', 'Mt. Collins Shelter'],
    ['Mt. Lafayette', 'Mount Lafayette'],
    ['lafayette mt', 'Mount Lafayette'],
    ['tucker–johnson', 'Tucker-Johnson Shelter'],
  ])('"%s" finds %s', async (typed, name) => expect(await search(typed)).toEqual([name]));

  test.each(['zzz', '🥾', '.*', 'constructor'])('"%s" finds nothing, and says so', async typed => {
    expect(await search(typed)).toEqual([]);
    expect(screen.getByText('No place has that name.')).toBeOnTheScreen();
    await search('');
    expect(rows('state-row')).toHaveLength(14);
  });
});

test('counting from Katahdin changes every mile shown or typed, and none stored', async () => {
  await setSetting('Katahdin');
  await choose('Southbound');
  await goToTab('Find');
  expect(firstWords('state-row')[0]).toBe('Maine');
  await searchMile('114.5');
  const miles = labelsOf('shelter-row').map(label =>
    Number(/mile ([\d.]+) in Maine/.exec(label)[1]),
  );
  expect(miles).toEqual([...miles].sort((a, b) => a - b));
  expect(screen.getByText('Closest to mile 114.5')).toBeOnTheScreen();

  await typeStart('114.5');
  expect(screen.getByText('From mile 114.5')).toBeOnTheScreen();
  expect(JSON.parse(world.device.disk.get('sample:plan')).data.start.mile).toBe(2083.4);
  await goToTab('Saved');
  expect(textOf(rows('segment-row')[0])).toContain('Mile 114.5–214.5');
  await open({ ...FONTANA, mile: 2031.8 });
  expect(screen.getByText('Shelter · Mile 2031.8')).toBeOnTheScreen();
});

test('a whole number of miles up to date is not rounded down', async () => {
  // In floats, mile 223.7 is a little less than 100 miles on.
  await typeStart('123.7');
  expect(statusText()).toContain('Up to date to Tri-Corner Knob, 100 mi');
});
