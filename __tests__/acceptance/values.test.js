import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, useColorScheme } from 'react-native';
import { dayPalette, nightPalette } from '../../src/styles/palettes';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  openAndSave,
  restart,
  rows,
  setSetting,
  textOf,
  world,
} from '../support/app';
import { MOUNTAINEER } from '../support/sites';

const chosen = () => screen.getAllByRole('radio', { checked: true }).map(textOf);

beforeEach(() => launch());
afterEach(() => useColorScheme.mockReturnValue('light'));

test('missing and impossible values show as dashes, never as 0 or N', async () => {
  world.standIn.behaviour = {
    fault: 'nullFields',
    edit: ({ days }) => {
      Object.assign(days[14], { tempmax: 131, tempmin: -0.4 });
      days[14].hours.forEach(hour => (hour.temp = -9999));
    },
  };
  await openAndSave(MOUNTAINEER);
  const day = rows('day-row')[14];
  expect(textOf(day)).toMatch(/May 24—low 0°.*—Thunder, .+ unknown$/);
  await fireEvent.press(day);
  expect(labelsOf('hour-row')[0]).toMatch(/^12 AM, unknown, conditions unknown, .*wind unknown\.$/);
});

test('a wind of 0 is "Calm"', async () => {
  world.standIn.behaviour.edit = ({ days }) =>
    [days[1], ...days[1].hours].forEach(period =>
      Object.assign(period, { windspeed: 0, winddir: 0 }),
    );
  await openAndSave(MOUNTAINEER);
  expect(textOf(rows('day-row')[1])).toContain('Calm');
  await fireEvent.press(rows('day-row')[1]);
  expect(textOf(rows('hour-row')[0])).toContain('Calm');
  expect(labelsOf('hour-row')[0]).toContain('calm');
});

test("the provider's icons become the app's own skies, and an unknown one is neutral", async () => {
  const skies = {
    'clear-night': 'moon',
    'partly-cloudy-night': 'cloudedMoon',
    cloudy: 'cloudy',
    fog: 'fog',
    rain: 'rain',
    'showers-night': 'rain',
    snow: 'snow',
    'snow-showers-day': 'snow',
    'thunder-rain': 'thunder',
    'thunder-showers-day': 'thunder',
    'clear-day': 'clear',
    'partly-cloudy-day': 'partlyCloudy',
    hail: 'unknown',
    constructor: 'unknown',
  };
  // With no chance and no amount, the words stand where they are stamped.
  world.standIn.behaviour.fault = 'specFields';
  world.standIn.behaviour.edit = ({ days }) =>
    Object.keys(skies).forEach((icon, at) =>
      Object.assign(days[1].hours[at], {
        icon,
        conditions: null,
        preciptype: null,
        severerisk: 10,
        temp: icon.includes('snow') ? 25 : 60,
        snow: 0,
      }),
    );
  await openAndSave(MOUNTAINEER);
  await fireEvent.press(rows('day-row')[1]);
  const glyphs = rows('hour-row').map(
    row => within(row).getByTestId(/^sky-/, { includeHiddenElements: true }).props.testID,
  );
  expect(glyphs.slice(0, 14)).toEqual(Object.values(skies).map(sky => `sky-${sky}`));
});

test('a day without hours says so', async () => {
  world.standIn.behaviour.edit = ({ days }) => delete days[0].hours;
  await openAndSave(MOUNTAINEER);
  await fireEvent.press(rows('day-row')[0]);
  expect(screen.getByText('No hourly forecast for this day.')).toBeOnTheScreen();
});

test('the linked credit stands under the days, under the hours and in Settings', async () => {
  const credit = () =>
    screen.getByRole('link', { name: 'Weather data provided by Visual Crossing' });
  await openAndSave(MOUNTAINEER);
  expect(screen.getByText(/6 PM to 9 AM.+colder and windier.+official warnings/)).toBeOnTheScreen();
  await fireEvent.press(credit());
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.visualcrossing.com/');

  await fireEvent.press(rows('day-row')[0]);
  expect(credit()).toBeOnTheScreen();
  await goToTab('Settings');
  expect(credit()).toBeOnTheScreen();
  expect(screen.getByText(/National Park Service.+OpenStreetMap/)).toBeOnTheScreen();
});

test('wind follows the temperature unit until it is chosen, and settings survive a restart', async () => {
  await goToTab('Settings');
  expect(chosen()).toEqual(['°F', 'mph', 'Northbound', 'Springer', 'System']);
  await choose('°C');
  expect(chosen()).toEqual(['°C', 'km/h', 'Northbound', 'Springer', 'System']);
  for (const option of ['km/h', '°F', 'Southbound', 'Night']) await choose(option);
  await restart();
  await goToTab('Settings');
  expect(chosen()).toEqual(['°F', 'km/h', 'Southbound', 'Springer', 'Night']);
});

test('the System theme follows the phone, and Light overrides it', async () => {
  useColorScheme.mockReturnValue('dark');
  await restart();
  await goToTab('Settings');
  expect(screen.getByText('Credits')).toHaveStyle({ color: nightPalette.accent });
  await setSetting('Light');
  expect(screen.getByText('Credits')).toHaveStyle({ color: dayPalette.accent });
});
