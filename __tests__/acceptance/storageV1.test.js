import { fireEvent, screen } from '@testing-library/react-native';
import { SITES } from '../../src/store/trail/places';
import stored from '../fixtures/storage-v1.json';
import {
  goToTab,
  labelsOf,
  launch,
  open,
  rows,
  see,
  segmentTexts,
  textOf,
  world,
} from '../support/app';

// Later releases must pass this with the fixture unchanged. Its weather is the stand-in's.
test('storage written by version 0.1.0 opens whole', async () => {
  Object.entries(stored).forEach(entry => world.device.disk.set(...entry));
  jest.setSystemTime(Date.parse('2027-03-12T20:00:00Z'));
  await world.standIn.stop();
  // An https address makes the app read its real storage rather than the sample's.
  await launch({ forecastUrl: world.standIn.url.replace('http:', 'https:') });
  await world.quiet();
  expect(screen.queryByText(/damaged|Sample weather/)).toBeNull();

  await goToTab('Settings');
  const chosen = screen.getAllByRole('radio', { checked: true }).map(textOf);
  expect(chosen).toEqual(['°C', 'mph', 'Southbound', 'Springer', 'Visual Crossing', 'Night']);
  expect(screen.getByText('5 forecasts on this phone.')).toBeOnTheScreen();

  expect((await segmentTexts()).sort()).toEqual([
    expect.stringContaining(
      'Mile 0.0–8.2Complete but for alerts · southbound4 places, saved 5 h ago',
    ),
    expect.stringContaining('Mile 2092.5–2192.5Partial · southbound1 of 17 places'),
  ]);
  expect(labelsOf('shelter-row')).toEqual([
    expect.stringMatching(/^Hawk Mountain Campsite, .+, Resupply 🥾, today/),
    expect.stringMatching(/^Hawk Mountain Shelter, .+ Georgia, today/),
  ]);

  await open(SITES.find(({ id }) => id === '0bab32fc'));
  await see('Offline');
  expect(screen.getByText('Updated 1 h ago')).toBeOnTheScreen();
  expect(rows('day-row')).toHaveLength(15);
  expect(labelsOf('day-row')[2]).toBe(
    "Sunday Mar 14, Partly cloudy, high 15°, night's low 3°, wind 8 mph from the west-south-west, gusts 14 mph, Thunder, rain chance, amounts and gusts unknown.",
  );
  await fireEvent.press(rows('day-row')[2]);
  expect(rows('hour-row')).toHaveLength(23);
  expect(labelsOf('hour-row')[2]).toBe(
    '3 AM, 8°, Partly cloudy, Thunder, rain chance, amounts and gusts unknown, wind 7 mph from the south-south-west.',
  );
});
