import { fireEvent, screen } from '@testing-library/react-native';
import stored from '../fixtures/storage-v2.json';
import { goToTab, labelsOf, launch, rows, see, segmentTexts, textOf, world } from '../support/app';
import { planLine, stops } from '../support/plan';
import { HOUR, START } from '../support/world';

// Later releases must pass this with the fixture unchanged. Its weather is the stand-in's.
test('storage written by version 0.2.0 opens whole', async () => {
  Object.entries(stored).forEach(entry => world.device.disk.set(...entry));
  jest.setSystemTime(START + 4 * HOUR);
  // With no address given, the app reads its real storage. The fake phone reaches no real service.
  await launch({ forecastUrl: undefined });
  await see('Offline');
  expect(screen.queryByText(/damaged|newer version|Sample weather/)).toBeNull();

  expect(planLine()).toBe(
    'From Hawk Mountain Shelter on Tue, May 1111 mi a day southbound, from 8 AM',
  );
  expect(stops()).toEqual([
    'Hawk Mountain, Staying',
    expect.stringMatching(/^Springer Mountain, 8.2 mi/),
  ]);
  expect(labelsOf('alert-row')).toEqual([expect.stringContaining('Wind Advisory until Tue 6 AM')]);
  expect(screen.getAllByRole('link').map(textOf)).toEqual([
    'Weather data provided by Visual Crossing',
    'Weather data by Open-Meteo.com',
  ]);

  await goToTab('Settings');
  const chosen = screen.getAllByRole('radio', { checked: true }).map(textOf);
  expect(chosen).toEqual(['°F', 'km/h', 'Southbound', 'Katahdin', 'NOAA', 'Night']);
  expect(await segmentTexts()).toEqual([
    expect.stringContaining('Mile 2189.7–2197.9Complete · southbound4 places, saved 4 h ago'),
  ]);
  expect(labelsOf('shelter-row')).toEqual([
    expect.stringMatching(/^Hawk Mountain Shelter, .+Resupply 🥾.+high 60°/),
  ]);

  await fireEvent.press(rows('shelter-row')[0]);
  expect(rows('day-row')).toHaveLength(15);
  expect(textOf(rows('day-row')[1])).toMatch(/night 25°Thunderstorms 1–5 PMStrong gusts 84 km\/h/);
  expect(textOf(rows('day-row')[2])).toContain('Snow 1.2 in · 4–8 AM');
});
