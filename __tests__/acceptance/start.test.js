import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  open,
  press,
  rows,
  searchMile,
  see,
  setSetting,
  textOf,
  world,
} from '../support/app';
import { at, planLine, typeStart } from '../support/plan';
import { site } from '../support/sites';

const FONTANA = site('Fontana Dam Shelter');
const firstWords = testID => labelsOf(testID).map(label => label.split(',')[0]);

beforeEach(async () => {
  jest.setSystemTime(at(6));
  await launch();
});

describe('the one field', () => {
  test.each([
    ['hawk mountain campsite', 'From Hawk Mountain Campsite'],
    ['mile marker 500', 'From mile 500.0'],
    ['2,185', 'From mile 2185.0'],
    ['166.4', 'From Fontana Dam Shelter'],
    ['166.5', 'From mile 166.5'],
    // Greenleaf Hut has the same mile, but is a long way down.
    ['1831.3', 'From Mount Lafayette'],
  ])('takes "%s"', async (typed, from) => {
    await typeStart(typed);
    expect(planLine()).toContain(from);
  });

  test.each([
    ['', /Enter a name/],
    ['zzz', /No place has that name/],
    ['3000', /past the end/],
    ['hawk', /Several places match/],
  ])('names what is wrong with "%s"', async (typed, problem) => {
    await typeStart(typed);
    expect(screen.getByRole('alert')).toHaveTextContent(problem);
  });
});

test('Share comes with the first start', async () => {
  await goToTab('Ahead');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await typeStart('Fontana Dam Shelter');
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

describe("the phone's location", () => {
  async function locateAt(position) {
    Object.assign(world.device.gps, { permission: 'precise', position });
    await goToTab('Ahead');
    await press('Use my location');
  }

  test('becomes a trail mile, and only the mile is kept', async () => {
    await locateAt({ lat: 35.6111, lon: -83.425 });
    await see(/^From Newfound Gap/);
    await world.quiet();
    expect([...world.device.disk.values(), ...world.device.network.urls].join()).not.toContain(
      '35.6111',
    );
  });

  test('far from the trail says so, and leaves the field', async () => {
    await locateAt({ lat: 33.75, lon: -84.39 });
    await see(/^You are about 6\d mi from the trail/);
    expect(screen.getByLabelText('Name or mile')).toBeOnTheScreen();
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
      /[45]\.\d mi behind by trail/,
    );
    expect(firstWords('shelter-row')).not.toContain('Kuwohi');
  });
});

test('a hiker who counts from Katahdin and opens The Birches is offered southbound', async () => {
  await setSetting('Katahdin');
  await open({ name: 'The Birches Lean-to', mile: 5.4 });
  await press('Hike southbound');
  await see(/^Saved next 100 mi southbound/);
  expect(screen.queryByRole('button', { name: /^Hike/ })).toBeNull();
});

test("the page makes room for the keyboard, and widths follow the text's size", async () => {
  await goToTab('Ahead');
  const page = screen.root.queryAll(node => node.props.testID === 'page').at(-1);
  await fireEvent(page, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 764 } },
  });
  await act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      duration: 0,
      endCoordinates: { screenY: 500, height: 344 },
    }),
  );
  expect(page).toHaveStyle({ paddingBottom: 264 });

  await typeStart('Fontana Dam Shelter');
  const setTextSize = fontScale =>
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  await setTextSize(1);
  expect(screen.getByText('Walk', { includeHiddenElements: true }).parent).toHaveStyle({
    width: 78,
  });
  await setTextSize(2);
  expect(screen.getByText('Walk', { includeHiddenElements: true }).parent).toHaveStyle({
    width: 156,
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
    ['Hurd Brook Shelter', 'Hurd Brook Lean-to'],
    ['Guyot Campsite', 'Guyot Shelter'],
    ['Horns Pond Lean-tos', 'Horns Pond Lean-to'],
    ["Jerry's Cabin", 'Jerry Cabin'],
    ['the 501', '501 Shelter'],
    ['Moosilaukee', 'Mount Moosilauke'],
  ])('"%s" finds %s', async (typed, name) => expect((await search(typed))[0]).toBe(name));

  test.each([
    ['Damascus VA', /^Damascus/],
    ['Monson, Maine', /Monson/],
    ['Route 302', /US 302/],
    ['Rt 4', /^CT 4,/],
    ['Hwy 19E', /US 19E/],
    ['Interstate 93', /I-93/],
    ['Caribou Valley Rd', /^Caribou Valley Road/],
    ['Kennebec ferry', /^Kennebec River/],
    ["Molly's Ridge", /^Mollies Ridge Shelter/],
    ['Maine', /^Maine/],
    ['Imp', /^Imp /],
  ])('"%s" leads with %s', async (typed, name) => {
    await search(typed);
    const [, first] = screen.getAllByRole('button');
    expect(first.props.accessibilityLabel).toMatch(name);
  });

  test("a state tells Maine's Stratton from Vermont's", async () => {
    await search('Stratton');
    expect(
      screen.getByRole('button', { name: /Road to Stratton, Mile 20\d\d\.\d, ME/ }),
    ).toBeOnTheScreen();
    expect(labelsOf('shelter-row').join()).toContain('in Vermont');
  });

  test('counting from Katahdin, matches run from there', async () => {
    await setSetting('Katahdin');
    await goToTab('Find');
    await search('pond');
    const miles = labelsOf('shelter-row').map(label => Number(/mile ([\d.]+)/.exec(label)[1]));
    expect(miles.slice(0, 6)).toEqual([...miles].sort((a, b) => a - b).slice(0, 6));
  });

  test('an exact match comes first', async () => {
    expect((await search('Silers Bald Shelter')).slice(0, 2)).toEqual([
      'Silers Bald Shelter',
      'Siler Bald Shelter',
    ]);
  });

  test('the name outlasts a look at Mileage, and can be cleared', async () => {
    await search('kuwohi');
    await choose('Mileage');
    await choose('State');
    expect(firstWords('shelter-row')).toEqual(['Kuwohi']);
    await press('Clear');
    expect(rows('state-row')).toHaveLength(14);
  });

  test.each([
    ['Newfound Gap', /^Newfound Gap.+Road to Gatlinburg, Mile 207/, 'Icewater Spring Shelter'],
    ['Damascus', /^Damascus.+Mile 47\d/, 'Saunders Shelter'],
    ['Monson', /Monson.+Mile 208\d/, 'Leeman Brook Lean-to'],
    ['big wilson', /^Big Wilson Stream, Ford, Mile 2093.0/, 'Wilson Valley Lean-to'],
    ['presidential', /^Presidential Range, Ridge/, 'Mizpah Spring Hut'],
  ])('"%s" leads to the sites around its mile', async (typed, row, near) => {
    await search(typed);
    await fireEvent.press(screen.getAllByRole('button', { name: row })[0]);
    expect(firstWords('shelter-row')).toContain(near);
  });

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
