import { fireEvent, screen } from '@testing-library/react-native';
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

test('missing values show as dashes, never as 0 or N', async () => {
  world.standIn.behaviour = {
    fault: 'nullFields',
    edit: ({ days }) => Object.assign(days[1], { tempmax: null, tempmin: -0.4 }),
  };
  await openAndSave(MOUNTAINEER);
  const day = rows('day-row')[1];
  expect(textOf(day)).toMatch(/Tue, May 11——0°—Gusts —$/);
  await fireEvent.press(day);
  expect(labelsOf('hour-row')[0]).toBe('12 AM, unknown, conditions unknown, wind unknown.');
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

test('each kind of weather has its own glyph, and unknown kinds share a neutral one', async () => {
  const icons =
    `clear-day clear-night partly-cloudy-day partly-cloudy-night cloudy fog wind rain snow
    showers-day showers-night snow-showers-day snow-showers-night thunder-rain thunder-showers-day
    thunder-showers-night hail constructor`.split(/\s+/);
  world.standIn.behaviour.edit = ({ days }) =>
    icons.forEach((icon, at) => (days[0].hours[at].icon = icon));
  await openAndSave(MOUNTAINEER);
  await fireEvent.press(rows('day-row')[0]);
  const glyphs = rows('hour-row').map(row => [...textOf(row)][0]);
  expect(new Set(glyphs.slice(0, 17)).size).toBe(17);
  expect(glyphs[17]).toBe(glyphs[16]);
  expect(labelsOf('hour-row')[13]).toContain('thunder');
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
  expect(
    screen.getByText(/midnight to midnight.+colder and windier.+official warnings/),
  ).toBeOnTheScreen();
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
  expect(chosen()).toEqual(['°F', 'mph', 'Northbound', 'System']);
  await choose('°C');
  expect(chosen()).toEqual(['°C', 'km/h', 'Northbound', 'System']);
  for (const option of ['km/h', '°F', 'Southbound', 'Night']) await choose(option);
  await restart();
  await goToTab('Settings');
  expect(chosen()).toEqual(['°F', 'km/h', 'Southbound', 'Night']);
});

test('the System theme follows the phone, and Light overrides it', async () => {
  useColorScheme.mockReturnValue('dark');
  await restart();
  await goToTab('Settings');
  expect(screen.getByText('Credits')).toHaveStyle({ color: nightPalette.accent });
  await setSetting('Light');
  expect(screen.getByText('Credits')).toHaveStyle({ color: dayPalette.accent });
});
