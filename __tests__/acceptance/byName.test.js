import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  rows,
  searchMile,
  see,
  setSetting,
  textOf,
  world,
} from '../support/app';
import { pointAt } from '../support/line';
import { site } from '../support/sites';

const type = text => fireEvent.changeText(screen.getByLabelText('Shelter name'), text);
const listed = () => screen.queryAllByTestId(/^(shelter|landmark|state)-row$/).map(textOf);
const closest = () => listed().find(text => text.includes('Closest to'));

beforeEach(() => launch());

test('a name gives first what hikers mean by it', async () => {
  const FIRST = {
    Smokies: 'Great Smoky Mountains (the Smokies)Mile 166.7–239.4',
    Shenandoah: 'Shenandoah National Park',
    '100 mile wilderness': '100-Mile Wilderness',
    'Mahoosuc Notch': 'Mahoosuc Notch',
    "Dragon's Tooth": "Dragon's Tooth",
    'Stratton Mountain': 'Stratton MountainMile 1644.9 · VT',
    'Hanover, N.H.': 'Hanover',
    'Erwin Tenn': 'Nolichucky River (Chestoa)Road to Erwin',
    'Maine 15': 'Monson (ME 15)',
    'Wm Penn': 'William Penn Shelter',
    '10 mile river': 'Ten Mile River',
    'Chairback Mountain': 'Chairback',
    Virg: 'Virginia',
    Damascus: 'DamascusRoad · Mile 471.0 · VA',
    'Kennebec ferry': 'Kennebec RiverFerry',
  };
  const found = {};
  for (const [typed, first] of Object.entries(FIRST)) {
    await type(typed);
    found[typed] = listed()[0]?.slice(0, first.length);
  }
  expect(found).toEqual(FIRST);
});

test('a whole word is not taken for a slip', async () => {
  await type('Roan');
  expect(listed().length).toBeGreaterThan(2);
  expect(listed().filter(text => !text.includes('Roan'))).toEqual([]);
  await type('Maine');
  expect(listed().join()).not.toContain('Main Road');
});

test('a mile typed as a name gives the sites around it, and hides no name', async () => {
  await type('114.6');
  expect(closest()).toMatch(/^Siler Bald Shelter.*Closest to mile 114.6/);
  await type('mile marker 500');
  expect(closest()).toMatch(/^Thomas Knob Shelter/);
  await type('501');
  expect(listed().join()).toContain('501 Shelter');
  await fireEvent.press(screen.getByRole('button', { name: /^Mile 501.0/ }));
  expect(closest()).toContain('Closest to mile 501.0');
});

test('Mileage takes "mile .5"', async () => {
  await searchMile('mile .5');
  expect(closest()).toContain('Closest to mile 0.5');
});

test('a town leads to its road, by name', async () => {
  await type('Franklin NC');
  await fireEvent.press(rows('landmark-row')[0]);
  expect(closest()).toContain('Closest to Winding Stair Gap (US 64), for Franklin');
});

test.each([
  [[], 'Fontana Dam Shelter'],
  [['Southbound', 'Katahdin'], 'Davenport Gap Shelter'],
])('a section leads to the end at which it is entered, with %j', async (settings, name) => {
  for (const setting of settings) await setSetting(setting);
  await goToTab('Find');
  await type('Smokies');
  await fireEvent.press(rows('landmark-row')[0]);
  expect(closest()).toContain(name);
});

describe('Nearby', () => {
  async function standAt(position) {
    Object.assign(world.device.gps, { permission: 'precise', position });
    await act(() => choose('Nearby'));
    await see(/^You are/);
  }
  const labelOf = name => labelsOf('shelter-row').find(label => label.startsWith(name));

  test('a site that was just passed is behind', async () => {
    await standAt(pointAt(site('Thomas Knob Shelter').mile + 0.1));
    expect(labelOf('Thomas Knob')).toMatch(/0.1.mi behind/);
  });

  test('so is a hut whose side trail was just passed', async () => {
    const { lat, lon } = pointAt(1831.5);
    await standAt({ lat, lon: lon - 0.0003 });
    expect(labelOf('Greenleaf')).toMatch(/mi behind/);
  });

  test("Springer's summit is mile 0.0", async () => {
    await standAt({ lat: 34.62671, lon: -84.19387 });
    await see(/^You are at mile.0.0/);
  });
});
