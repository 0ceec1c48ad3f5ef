import { fireEvent, screen } from '@testing-library/react-native';
import {
  labelsOf,
  launch,
  open,
  openAndSave,
  press,
  requestedNames,
  rows,
  see,
  segmentTexts,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import { withNoaa } from '../support/plan';
import {
  after,
  AHEAD,
  MOUNTAINEER,
  namesFrom,
  SAUNDERS,
  SAVED,
  script,
  siteAt,
} from '../support/sites';
import { noaaWeather } from '../support/weather';

const OPEN_METEO = 'Weather data by Open-Meteo.com';
const credits = () => screen.getAllByRole('link').map(textOf);
const noaa = () => world.standIn.noaa;
const sitesFromNoaa = () =>
  noaa()
    .requests.flatMap(({ places }) => places.map(siteAt))
    .filter(({ kind }) => kind !== 'highPoint');

/** Calm and clear, but for these entries: { variable: { index: value } }. */
const entries = changes =>
  noaaWeather(
    ...Object.entries(changes).flatMap(([name, values]) =>
      Object.entries(values).map(([at, value]) => [Number(at), Number(at) + 1, { [name]: value }]),
    ),
  );

describe('with NOAA chosen', () => {
  beforeEach(async () => {
    await launch(withNoaa());
    await setSetting('NOAA');
  });

  test('the opened place goes alone, then batches, nearest first', async () => {
    expect(screen.getByText(/15 days.+10 days and a quicker save/)).toBeOnTheScreen();
    await openAndSave(MOUNTAINEER, SAVED);
    const batches = noaa().requests.map(({ places }) => places.map(place => siteAt(place).name));
    expect(batches[0]).toEqual([MOUNTAINEER.name]);
    expect(batches.map(({ length }) => length)).toEqual([1, 3, 8]);
    expect(batches.flat()).toEqual(namesFrom(MOUNTAINEER, AHEAD + 1));
    expect(Object.fromEntries(noaa().requests[0].query)).toMatchObject({
      elevation: 'nan',
      models: 'ncep_nbm_conus',
      temperature_unit: 'fahrenheit',
      wind_speed_unit: 'mph',
      precipitation_unit: 'inch',
      timezone: 'America/New_York',
      timeformat: 'unixtime',
      forecast_days: '10',
    });
    expect(world.standIn.requests).toEqual([]);
    expect(rows('day-row')).toHaveLength(10);
    expect(credits()).toEqual([OPEN_METEO]);
  });

  test('chance, amount and gust come from the next entry, and the sky from the probabilities', async () => {
    noaa().behaviour.edit = entries({
      temperature_2m: { 14: 71, 5: 32 },
      precipitation_probability: { 15: 30, 4: 20, 6: 30, 8: 29 },
      precipitation: { 15: 0.2 },
      wind_gusts_10m: { 15: 33 },
      thunderstorm_probability: { 2: 6, 3: 5 },
      freezing_rain_probability: { 4: 20, 9: 90 },
      weather_code: { 9: 45, 10: 61 },
      cloud_cover: { 11: 20, 12: 80 },
    });
    await openAndSave(MOUNTAINEER);
    await fireEvent.press(rows('day-row')[0]);
    const hours = labelsOf('hour-row');
    expect(hours[14]).toBe('2 PM, 71°, Rain, 30% chance, 0.2 inches, calm, gusts 33 mph.');
    expect(
      hours
        .slice(1, 13)
        .map(label => /°, ([^,]+)/.exec(label)[1])
        .join(),
    ).toBe('Thunderstorms,Clear,Ice,Clear,Snow,Clear,Clear,Clear,Fog,Clear,Partly cloudy,Cloudy');
  });

  test('a day cut short by the null tail is not kept', async () => {
    noaa().behaviour.edit = places =>
      places.forEach(({ hourly }) => hourly.temperature_2m.fill(null, 8 * 24 + 23));
    await openAndSave(MOUNTAINEER);
    expect(rows('day-row')).toHaveLength(8);
  });

  test.each([
    ['2027-03-13T15:00:00Z', 1, ['12 AM', '1 AM', '3 AM'], 23],
    ['2027-11-06T15:00:00Z', 1, ['12 AM', '1 AM EDT', '1 AM EST'], 25],
    ['2027-11-07T15:00:00Z', 0, ['1 AM EDT', '1 AM EST', '2 AM'], 24],
  ])('asked at %s, the clock-change day has its true hours', async (instant, day, first, count) => {
    jest.setSystemTime(Date.parse(instant));
    await openAndSave(MOUNTAINEER);
    await fireEvent.press(rows('day-row')[day]);
    expect(
      labelsOf('hour-row')
        .slice(0, 3)
        .map(label => label.split(',')[0]),
    ).toEqual(first);
    expect(rows('hour-row')).toHaveLength(count);
  });

  test("one place's bad data sends only that place to the backup", async () => {
    noaa().behaviour.fault = script(undefined, 'onePlaceBad');
    await openAndSave(MOUNTAINEER, SAVED);
    expect(requestedNames()).toEqual(['Moreland Gap Shelter']);
  });

  test.each(['streamError', 'wrongLength', 'serverError', 'quota'])(
    'after %s, the rest come from Visual Crossing',
    async fault => {
      noaa().behaviour.fault = after(1, fault);
      await openAndSave(MOUNTAINEER, SAVED);
      expect(statusText()).toMatch(/NOAA .+ Using Visual Crossing instead/);
      expect(world.standIn.requests).toHaveLength(AHEAD);
    },
  );
});

describe('with Visual Crossing, the default', () => {
  beforeEach(() => launch(withNoaa()));

  test('out of quota at the fourth site, one open completes the stretch; each credits its own', async () => {
    world.standIn.behaviour.fault = after(3, 'quota');
    await openAndSave(MOUNTAINEER, SAVED);
    expect(statusText()).toContain(
      'Visual Crossing has reached its request limit. Using NOAA instead.',
    );
    expect(credits()).toEqual(['Weather data provided by Visual Crossing']);
    await world.standIn.stop();
    await open(SAUNDERS);
    expect(credits()).toEqual([OPEN_METEO]);
  });

  test('errors bring the backup for their places, the opened one too', async () => {
    world.standIn.behaviour.fault = 'serverError';
    await openAndSave(MOUNTAINEER, SAVED);
    expect(rows('day-row')).toHaveLength(10);
    expect(screen.queryByText("Couldn't update forecast")).toBeNull();

    world.standIn.reset();
    world.standIn.behaviour.fault = script(undefined, 'serverError', 'serverError');
    await openAndSave(SAUNDERS);
    expect(sitesFromNoaa()).toHaveLength(2);
  });

  test('unreachable on a working link, it gives way to the backup', async () => {
    world.standIn.behaviour.fault = 'drop';
    await open(MOUNTAINEER);
    await world.live(5000);
    await see(SAVED);
    expect(statusText()).toContain('Visual Crossing is not answering. Using NOAA instead.');
  });

  test('with both refusing, the segment is partial, and Update resumes it', async () => {
    world.standIn.behaviour.fault = after(4, 'quota');
    noaa().behaviour.fault = 'quota';
    await openAndSave(MOUNTAINEER, `Partly saved next 100 mi northbound · 3 of ${AHEAD} places`);
    world.standIn.reset();
    await press('Update');
    await see(SAVED);
    expect(sitesFromNoaa()).toEqual([]);
    expect((await segmentTexts())[0]).toContain('Complete');
  });
});
