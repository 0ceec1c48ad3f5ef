import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  choose,
  labelsOf,
  launch,
  leaveAndReturn,
  press,
  rows,
  searchMile,
  see,
  textOf,
  world,
} from '../support/app';
import { SAUNDERS } from '../support/sites';

const names = () => labelsOf('shelter-row').map(label => label.split(',')[0]);
const atSaunders = found => found({ coords: { latitude: SAUNDERS.lat, longitude: SAUNDERS.lon } });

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
    await press(/Back to all states/);
    expect(rows('state-row')).toHaveLength(14);
  });

  test('West Virginia offers the nearest site on each side', async () => {
    await press(/^West Virginia/);
    expect(screen.getByText(/^West Virginia has no shelter or campsite/)).toBeOnTheScreen();
    expect(names()).toEqual(['David Lesser Memorial Shelter', 'Ed Garvey Shelter']);
  });

  test("Android's back button returns to the states", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await press(/^Maine/);
    await act(() => listen.mock.calls.forEach(([, onBack]) => onBack()));
    expect(rows('state-row')).toHaveLength(Platform.OS === 'android' ? 14 : 0);
  });
});

describe('Mileage', () => {
  test.each([
    [' 1000.5\u00a0', '1000.5'],
    ['1000,5', '1000.5'],
    ['1,000.5', '1000.5'],
    ['1,000', '1000.0'],
    ['.5', '0.5'],
    ['5.', '5.0'],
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
  test('asks for a recent, accurate fix on every visit, and neither sends nor stores it', async () => {
    world.device.answerGps = atSaunders;
    for (const mode of ['Nearby', 'State', 'Nearby']) await choose(mode);
    await see('0.0 mi straight-line');
    const asked = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000 };
    expect(world.device.gpsRequests).toEqual([asked, asked]);
    await world.pass(100);
    expect(world.standIn.requests).toEqual([]);
    expect([...world.device.disk.values()].join()).not.toContain(String(SAUNDERS.lat));
  });

  test('tries low accuracy once when there is no accurate provider', async () => {
    world.device.answerGps = (_, failed) => failed({ code: 2 });
    await choose('Nearby');
    await see('Location unavailable');
    expect(world.device.gpsRequests.map(asked => asked.enableHighAccuracy)).toEqual([true, false]);
  });

  test('gives up after 20 seconds of silence and offers a retry', async () => {
    world.device.answerGps = () => {};
    await choose('Nearby');
    await world.pass(19_999);
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    await world.pass(1);
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
    world.device.answerGps = atSaunders;
    await press('Try again');
    await see('0.0 mi straight-line');
  });

  test("works after a return from the phone's settings", async () => {
    await choose('Nearby');
    await see('Open settings');
    world.device.answerGps = atSaunders;
    await leaveAndReturn();
    await see('0.0 mi straight-line');
    expect(names()[0]).toBe(SAUNDERS.name);
  });

  test('does not ask again because its own permission prompt closed', async () => {
    let deny;
    world.device.answerGps = (_, failed) => (deny = () => failed({ code: 1 }));
    await choose('Nearby');
    await leaveAndReturn();
    deny();
    await see('Open settings');
    expect(world.device.gpsRequests).toHaveLength(1);
  });
});
