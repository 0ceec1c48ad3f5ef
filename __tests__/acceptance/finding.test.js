import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import line from '../../src/store/trail/trailLine.json';
import {
  announcements,
  choose,
  goToTab,
  labelsOf,
  launch,
  leave,
  leaveAndReturn,
  returnToApp,
  press,
  rows,
  searchMile,
  see,
  textOf,
  world,
} from '../support/app';
import { MOUNTAINEER, SAUNDERS, site } from '../support/sites';
import { HOUR, MINUTE } from '../support/world';

const names = () => labelsOf('shelter-row').map(label => label.split(',')[0]);

beforeEach(() => launch());

describe('State', () => {
  test('lists its sites in mile order, with a dash where nothing is saved', async () => {
    await press(/^Georgia/);
    const listed = rows('shelter-row');
    expect(listed).toHaveLength(20);
    expect(listed.slice(0, 3).map(textOf)).toEqual([
      'Springer Mountain ShelterShelter · Mile 0.2 · GA—',
      'Stover Creek ShelterShelter · Mile 2.8 · GA—',
      'Hawk Mountain CampsiteCampsite · Mile 7.8 · GA—',
    ]);
    await press('Back');
    expect(rows('state-row')).toHaveLength(14);
  });

  test('West Virginia offers the nearest site on each side', async () => {
    await press(/^West Virginia/);
    expect(screen.getByText(/^West Virginia has no shelter or campsite/)).toBeOnTheScreen();
    expect(names()).toEqual(['David Lesser Memorial Shelter', 'Ed Garvey Shelter']);
  });
});

describe('Mileage', () => {
  test.each([
    [' 1000.5\u00a0', '1000.5'],
    ['1000,5', '1000.5'],
    ['1,000.5', '1000.5'],
    ['1,000', '1000.0'],
    ['1.000,5', '1000.5'],
    ['1 000.5', '1000.5'],
    ['1\u202f000,5', '1000.5'],
    ['１０００．５', '1000.5'],
    ['.5', '0.5'],
    ['5.', '5.0'],
    ['500 mi', '500.0'],
    ['Mile 500', '500.0'],
    ['1,000.5 miles', '1000.5'],
    ['1000.50', '1000.5'],
    ['0', '0.0'],
    ['2197.9', '2197.9'],
  ])('reads "%s" as mile %s', async (typed, mile) => {
    await searchMile(typed);
    expect(screen.getByText(`Closest to mile ${mile}`)).toBeOnTheScreen();
    expect(rows('shelter-row')).toHaveLength(20);
  });

  test.each([
    ['', /Enter a mile/],
    ['12abc', /not a number/],
    ['1e3', /not a number/],
    ['-1', /negative/],
    ['10.55', /one decimal place/],
    ['1.000', /one decimal place/],
    ['2198', /ends at mile 2197.9/],
  ])('refuses "%s" and names the cause', async (typed, cause) => {
    await searchMile(typed);
    expect(screen.getByRole('alert')).toHaveTextContent(cause);
  });

  test('an error is announced, and goes when the user edits', async () => {
    await searchMile('abc');
    expect(announcements()).toEqual([expect.stringContaining('not a number')]);
    await fireEvent.changeText(screen.getByLabelText('Trail mile'), '500');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('searches only on submit, and keeps the search across modes', async () => {
    await choose('Mileage');
    expect(screen.getByText(/north from Springer Mountain/)).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText('Trail mile'), '480');
    expect(names()).toEqual([]);
    await fireEvent(screen.getByLabelText('Trail mile'), 'submitEditing');
    await choose('State');
    await choose('Mileage');
    expect(names()).toContain(SAUNDERS.name);
  });
});

describe('Nearby', () => {
  const gps = () => world.device.gps;
  const allow = position => Object.assign(gps(), { permission: 'precise', position });
  const deliver = async position => {
    await world.until(() => {});
    await act(() => gps().deliver(position));
  };
  const AT_SAUNDERS = /· 0.0 mi straight-line/;

  test('asks for an accurate fix on every visit, and neither sends nor stores it', async () => {
    allow(SAUNDERS);
    for (const mode of ['Nearby', 'State', 'Nearby']) await choose(mode);
    await see(AT_SAUNDERS);
    expect(gps().searches.map(asked => asked.enableHighAccuracy)).toEqual([true, true]);
    await world.pass(100);
    expect(world.standIn.requests).toEqual([]);
    expect([...world.device.disk.values()].join()).not.toContain(String(SAUNDERS.lat));
  });

  test('a degree of longitude is shorter than one of latitude', async () => {
    // At 36.7° north, 0.02° is 1.11 miles east to west, and 1.38 north to south.
    allow({ lat: SAUNDERS.lat, lon: SAUNDERS.lon - 0.02 });
    await choose('Nearby');
    await see(/ 1.1 mi straight-line/);
    expect(names()[0]).toBe(SAUNDERS.name);
  });

  test('does not locate while it is hidden', async () => {
    allow();
    await choose('Nearby');
    await deliver({ ...SAUNDERS, accuracy: 5000 });
    expect(gps().isOn()).toBe(true);
    await goToTab('Settings');
    await leaveAndReturn(HOUR);
    expect(gps().isOn()).toBe(false);
    expect(gps().searches).toHaveLength(1);
  });

  test('says so after 20 seconds, but takes a cold fix that comes later', async () => {
    allow();
    await choose('Nearby');
    await world.pass(19_999);
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    await world.pass(1);
    expect(announcements()).toEqual(['Location unavailable']);
    await world.pass(60_000);
    await deliver(SAUNDERS);
    await see(AT_SAUNDERS);
  });

  test.each([
    ['precise', AT_SAUNDERS],
    ['denied', 'Location permission is off'],
  ])('takes a prompt answered "%s" after 23 seconds', async (answer, result) => {
    gps().permission = 'unasked';
    await choose('Nearby');
    await world.pass(23_000);
    await act(() => gps().answerPrompt(answer));
    await deliver(SAUNDERS);
    await see(result);
  });

  test.each([
    ['2 minutes behind', 2 * MINUTE],
    ['counted from 2001', Date.UTC(2001, 0)],
  ])("only iOS goes by a fix's own time: one %s", async (_, ageMs) => {
    allow({ ...SAUNDERS, ageMs });
    await choose('Nearby');
    await world.pass(100);
    expect(names()[0]).toBe(Platform.OS === 'ios' ? undefined : SAUNDERS.name);
  });

  test('takes a better fix after one good to 480 m, and no worse one', async () => {
    allow({ ...MOUNTAINEER, accuracy: 480 });
    await choose('Nearby');
    await see('You are at mile 404.3');
    await deliver({ lat: 35, lon: -83, accuracy: 490 });
    expect(names()[0]).toBe(MOUNTAINEER.name);
    await deliver({ ...SAUNDERS, accuracy: 8 });
    expect(names()[0]).toBe(SAUNDERS.name);
    expect(gps().isOn()).toBe(false);
  });

  test('says when the hiker is off the trail, and no walk is shorter than its straight line', async () => {
    allow({ lat: SAUNDERS.lat - 0.025, lon: SAUNDERS.lon });
    await choose('Nearby');
    await see(/^You are \d\.\d mi off the trail, near mile 4\d\d\.\d$/);
    for (const label of labelsOf('shelter-row')) {
      const [, byTrail, straight] = /([\d.]+) mi \w+ by trail, ([\d.]+) mi straight/.exec(label);
      expect(Number(byTrail)).toBeGreaterThanOrEqual(Number(straight));
    }
  });

  test("counts a site's spur", async () => {
    // Mile 38.0, the junction for Whitley Gap Shelter.
    const [lat, lon] = line.points[75];
    allow({ lat, lon });
    await choose('Nearby');
    await see('You are at mile 38.0');
    expect(labelsOf('shelter-row')[0]).toMatch(
      /^Whitley Gap.+1\.2 mi away by trail, 0\.9 mi straight/,
    );
  });

  test('down a spur, the site comes nearer and the hiker is off the trail', async () => {
    const [lat, lon] = line.points[75];
    const gap = site('Whitley Gap Shelter');
    allow({ lat: lat + 0.75 * (gap.lat - lat), lon: lon + 0.75 * (gap.lon - lon) });
    await choose('Nearby');
    await see('You are 0.9 mi off the trail, near mile 38.0');
    expect(labelsOf('shelter-row')[0]).toMatch(/^Whitley Gap.+0\.3 mi by side trail/);

    allow(site('Greenleaf Hut'));
    await press('Locate again');
    await see(/^You are 1\.\d mi off the trail, near mile 1831.3/);
  });

  test('does not give up on a passing error, nor on iOS use a fix that is 9 hours old', async () => {
    allow(Platform.OS === 'ios' ? { ...MOUNTAINEER, ageMs: 9 * HOUR } : undefined);
    await choose('Nearby');
    await world.until(() => {});
    await act(() => gps().falter());
    expect(names()).toEqual([]);
    await deliver(SAUNDERS);
    expect(names()[0]).toBe(SAUNDERS.name);
    expect(gps().isOn()).toBe(false);
  });

  test('calls a fix good to 5 km approximate, prompts once at most, and stops after 90 s', async () => {
    gps().permission = 'approximate';
    await choose('Nearby');
    await deliver({ ...SAUNDERS, accuracy: 5000 });
    await see(/^Your position is approximate, to within 3.1 mi/);
    expect(textOf(rows('shelter-row')[0])).toContain('Roughly 0.0 mi');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(gps().prompts).toBe(Platform.OS === 'android' ? 1 : 0);
    await world.pass(90_000);
    expect(gps().isOn()).toBe(false);
  });

  test('keeps its list, with its age, when no new fix comes; a control seeks again', async () => {
    allow(SAUNDERS);
    await choose('Nearby');
    await see(AT_SAUNDERS);
    allow();
    await leaveAndReturn(40 * MINUTE);
    await see('Located 40 min ago · Locating again…');
    expect(screen.getByText('You were at mile 480.5')).toBeOnTheScreen();
    await world.pass(20_000);
    await see('Location unavailable');
    expect(names()[0]).toBe(SAUNDERS.name);

    allow(MOUNTAINEER);
    await press('Locate again');
    await see('Located just now');
    expect(names()[0]).toBe(MOUNTAINEER.name);
  });

  test("works after a return from the phone's settings", async () => {
    await choose('Nearby');
    await see('Open settings');
    allow(SAUNDERS);
    await leaveAndReturn();
    await see(AT_SAUNDERS);
  });

  test('does not ask again because its own permission prompt closed', async () => {
    gps().permission = 'unasked';
    await choose('Nearby');
    await leave();
    await act(() => gps().answerPrompt('denied'));
    await returnToApp();
    await see('Open settings');
    expect(gps().searches).toHaveLength(1);
  });
});
