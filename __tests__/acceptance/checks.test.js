import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { dayPalette, nightPalette } from '../../src/styles/palettes';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  open,
  openAndSave,
  press,
  restart,
  rowOf,
  rows,
  screenReaderAction,
  searchMile,
  see,
  segmentTexts,
  setSetting,
  textOf,
  world,
  writeNote,
} from '../support/app';
import { after, AHEAD, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS, SAVED } from '../support/sites';
import { RAIN, weather } from '../support/weather';

// Every check runs against the full reply, and against one with only the specification's fields.
// These have no second source; the browser's run of them has.
describe.each(['healthy', 'specFields'])('with %s replies', fault => {
  beforeEach(async () => {
    world.standIn.behaviour.fault = fault;
    await launch({ openMeteoUrl: 'off' });
  });

  test('1. a fresh install lists 14 states, and Saved is empty', async () => {
    const states = labelsOf('state-row').map(label => label.split(',')[0]);
    expect(states.join()).toBe(
      'Georgia,North Carolina,Tennessee,Virginia,West Virginia,Maryland,Pennsylvania,New Jersey,' +
        'New York,Connecticut,Massachusetts,Vermont,New Hampshire,Maine',
    );
    await goToTab('Saved');
    expect(screen.getByText('Star a shelter to keep it here.')).toBeOnTheScreen();
    expect(world.standIn.requests).toEqual([]);
  });

  test('2. opening mile 400 online shows its days and completes the next 100 miles', async () => {
    world.standIn.behaviour.edit = weather(
      [0, 0, 24, { ...RAIN, temp: 61.2, windspeed: 14.1, windgust: 27.3 }],
      [1, 5, 6, { temp: 44.8 }],
    );
    await openAndSave(MOUNTAINEER, SAVED);

    const days = rows('day-row');
    expect(days).toHaveLength(15);
    expect(textOf(days[0])).toMatch(/May 1061°night 45°.*[Rr]ain.+(all day|midnight).*W 14 mph/);
    expect(screen.getByText('Tennessee · 3,180 ft')).toBeOnTheScreen();
    expect(await segmentTexts()).toEqual([
      expect.stringContaining(
        `Mile 404.3–504.3Complete · northbound${AHEAD + 1} places, saved just now`,
      ),
    ]);
    expect(world.device.forecastIds()).toHaveLength(AHEAD + 1);
  });

  test.each([
    ['', () => {}],
    [', after a restart', restart],
  ])('3. in airplane mode, mile 480 shows its saved forecast and the banner%s', async (_, then) => {
    await openAndSave(MOUNTAINEER);
    await world.standIn.stop();
    await then();
    await open(SAUNDERS);
    await see('Offline');
    expect(rows('day-row')).toHaveLength(15);
  });

  test('4. offline, mile 700 says that it has no saved forecast', async () => {
    await world.standIn.stop();
    await open(PICKLE_BRANCH);
    await see('No saved forecast for this shelter. Open it once with signal.');
    expect(rows('day-row')).toEqual([]);
  });

  test('5. in °C, a saved high of 50 °F shows as 10°', async () => {
    world.standIn.behaviour.edit = weather([0, 0, 24, { temp: 50 }], [1, 0, 6, { temp: 32 }]);
    await openAndSave(MOUNTAINEER);
    await world.standIn.stop();
    await setSetting('°C');
    await open(MOUNTAINEER);
    await see('Offline');
    expect(within(rows('day-row')[0]).getByText('10°')).toBeOnTheScreen();
  });

  test('6. Mileage refuses "abc" and lists 20 shelters around 1000.5', async () => {
    await searchMile('1000.5');
    const listed = labelsOf('shelter-row');
    const miles = listed.map(label => Number(/mile ([\d.]+)/.exec(label)[1]));
    expect(miles).toHaveLength(20);
    expect(miles).toEqual([...miles].sort((a, b) => a - b));
    expect(miles[0]).toBeLessThan(1000.5);
    expect(miles[19]).toBeGreaterThan(1000.5);

    await searchMile('abc');
    expect(screen.getByRole('alert')).toHaveTextContent(/not a number/);
    expect(labelsOf('shelter-row')).toEqual(listed);
  });

  test('7. Nearby explains a denied permission and offers the settings', async () => {
    await choose('Nearby');
    await see('Location permission is off');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await press('Use Mileage');
    expect(screen.getByLabelText('Trail mile')).toBeOnTheScreen();
  });

  test('8. Nearby puts the nearest shelter first, with its distance', async () => {
    // A hundredth of a degree of latitude is 0.69 miles.
    const position = { lat: SAUNDERS.lat + 0.01, lon: SAUNDERS.lon };
    Object.assign(world.device.gps, { permission: 'precise', position });
    await choose('Nearby');
    await see('Located just now');
    const listed = rows('shelter-row');
    expect(listed).toHaveLength(10);
    expect(textOf(listed[0])).toMatch(
      /^Saunders ShelterShelter · Mile 480.5 · VA.*0.7 mi straight-line/s,
    );
  });

  test('9. a day opens its 24 hours', async () => {
    world.standIn.behaviour.edit = ({ days }) =>
      days[6].hours.forEach((hour, at) => (hour.temp = 40 + at));
    await openAndSave(MOUNTAINEER);
    await fireEvent.press(rows('day-row')[6]);

    expect(screen.getByRole('heading', { name: 'Sun, May 16' })).toBeOnTheScreen();
    const hours = labelsOf('hour-row');
    expect(hours).toHaveLength(24);
    expect(hours[0]).toMatch(/^12 AM, 40°, .+, wind \d+ mph from the [a-z-]+/);
    expect(hours[23]).toMatch(/^11 PM, 63°/);
  });

  test('10. deleting a starred shelter and its note keeps its forecast', async () => {
    await openAndSave(MOUNTAINEER);
    await press('Save shelter');
    await writeNote(MOUNTAINEER, 'Resupply');
    expect(within(rowOf(MOUNTAINEER)).getByText('Resupply')).toBeOnTheScreen();

    // The swipe itself needs a real pointer: the browser tests make it.
    await screenReaderAction(rowOf(MOUNTAINEER), 'delete');
    expect(screen.getByText('Star a shelter to keep it here.')).toBeOnTheScreen();
    await world.standIn.stop();
    await open(MOUNTAINEER);
    await see('Offline');
    expect(rows('day-row')).toHaveLength(15);
  });

  test('11. the night theme reaches every screen without a restart', async () => {
    const grounds = () =>
      screen.root
        .queryAll(() => true)
        .map(node => StyleSheet.flatten(node.props.style)?.backgroundColor);
    await openAndSave(MOUNTAINEER);
    expect(grounds()).toContain(dayPalette.background);

    await setSetting('Night');
    for (const visit of [
      () => goToTab('Saved'),
      () => open(MOUNTAINEER),
      async () => fireEvent.press(rows('day-row')[0]),
    ]) {
      await visit();
      const shown = grounds();
      expect(shown).toContain(nightPalette.band);
      expect(shown.filter(color => Object.values(dayPalette).includes(color))).toEqual([]);
    }
  });

  test('12. a 429 leaves the segment partial, and a later open resumes it', async () => {
    world.standIn.behaviour.fault = after(4, 'quota', fault);
    await openAndSave(MOUNTAINEER, `Partly saved next 100 mi northbound · 3 of ${AHEAD} places`);
    expect(screen.getByText(/^Visual Crossing has reached its request limit/)).toBeOnTheScreen();
    expect((await segmentTexts())[0]).toContain(`Partial · northbound4 of ${AHEAD + 1} places`);

    world.standIn.behaviour = { fault };
    await openAndSave(PICKLE_BRANCH);
    await goToTab('Saved');
    await world.until(() => expect(screen.getAllByText('Complete · northbound')).toHaveLength(2));
  });
});
