import { fireEvent, screen } from '@testing-library/react-native';
import {
  goToTab,
  hasTick,
  launch,
  press,
  rowOf,
  rows,
  statusText,
  textOf,
  world,
} from '../support/app';
import { at, begin, dayText, everywhere, fromNoaa, onlyAt, withNoaa } from '../support/plan';
import { site, siteOf } from '../support/sites';
import { THUNDER, weather } from '../support/weather';
import { HOUR } from '../support/world';

const LAFAYETTE = site('Mount Lafayette');
const today = () => textOf(rows('day-row')[0]);
const nulls = (...names) => Object.fromEntries(names.map(name => [name, null]));

const NOAA_THUNDER = [14, 18, { thunderstorm_probability: 20 }];
const NOAA_SNOW = [12, 22, { temperature_2m: 25, precipitation_probability: 90, snowfall: 0.5 }];
const STORM = [0, 13, 17, { ...THUNDER, icon: 'rain', severerisk: 60, precip: 0.4, windgust: 55 }];

async function openSummit(build) {
  jest.setSystemTime(at(6));
  await launch(build);
  await goToTab('Find');
  await fireEvent.changeText(screen.getByLabelText('Shelter name'), LAFAYETTE.name);
  await fireEvent.press(rowOf(LAFAYETTE));
  await world.quiet();
}

async function updateAfter(hours) {
  await world.skip(hours * HOUR);
  await press('Update');
  await world.quiet();
}

const onlyNoaa = () => ({ ...withNoaa(), forecastUrl: 'off' });

describe.each([
  ['thunder', NOAA_THUNDER, ['thunderstorm_probability'], /Thunderstorms/, /Thunder unknown/],
  [
    'snow',
    NOAA_SNOW,
    ['precipitation_probability', 'precipitation', 'snowfall'],
    /Snow 5 in/,
    /Rain chance and amounts unknown/,
  ],
])('%s from NOAA, and a reply with nulls for it', (_, storm, variables, hazard, unknown) => {
  const silence = [0, 240, nulls(...variables)];

  test('the held forecast stays', async () => {
    fromNoaa(storm);
    await openSummit(onlyNoaa());
    fromNoaa(storm, silence);
    await updateAfter(1);
    expect(today()).toMatch(hazard);
    expect(statusText()).toContain('Updated 1 h ago');
  });

  test('with none held, it is unknown and not clear', async () => {
    fromNoaa(silence);
    await openSummit(onlyNoaa());
    expect(today()).toMatch(unknown);
    expect(today()).not.toContain('Clear');
    await press("I'm here");
    await world.quiet();
    expect(dayText(0)).toMatch(unknown);
    expect(hasTick()).toBe(false);
  });

  test('a calm reply replaces it', async () => {
    fromNoaa(storm);
    await openSummit(onlyNoaa());
    fromNoaa();
    await updateAfter(1);
    expect(today()).toContain('Clear');
  });
});

test.each([[['severerisk']], [['windgust']], [['precipprob', 'precip', 'snow']]])(
  'a storm from Visual Crossing outlasts a reply with nulls for %j',
  async fields => {
    everywhere(STORM);
    await openSummit();
    everywhere([0, 0, 24, nulls(...fields)]);
    await updateAfter(1);
    expect(today()).toMatch(/Thunderstorms.+Heavy rain.+gusts 55 mph/);
  },
);

test('silence replaces a forecast that is a day old, and reads as unknown', async () => {
  fromNoaa([38, 42, NOAA_THUNDER[2]]);
  await openSummit(onlyNoaa());
  fromNoaa([0, 240, nulls('thunderstorm_probability')]);
  await updateAfter(24);
  expect(today()).toContain('Thunder unknown');
});

test('a reply that adds a kind of hazard is kept, and what it lacks is unknown', async () => {
  fromNoaa(NOAA_THUNDER);
  await openSummit(onlyNoaa());
  fromNoaa([0, 24, { thunderstorm_probability: null, wind_gusts_10m: 60 }]);
  await updateAfter(1);
  expect(today()).toMatch(/gusts 60 mph.+Thunder unknown/);
});

test("only NOAA takes back a high point's thunder", async () => {
  fromNoaa(NOAA_THUNDER);
  everywhere();
  await openSummit(withNoaa());
  world.standIn.noaa.behaviour.fault = 'serverError';
  await updateAfter(1);
  expect(today()).toContain('Thunderstorms');
  everywhere([1, 9, 10, { windgust: 60 }]);
  await updateAfter(1);
  expect(statusText()).toContain('Updated just now');
  expect(today()).toContain('Thunder unknown');
});

describe("a site's figures are its own", () => {
  test("one that is not saved has a dash, a gap and its neighbours' hazards", async () => {
    const unsaved = 'Derrick Knob Shelter';
    world.standIn.behaviour.fault = request =>
      siteOf(request).name === unsaved ? 'badLocation' : undefined;
    everywhere([1, 20, 21, THUNDER], [2, 4, 5, { temp: 20 }]);
    await begin('Fontana Dam Shelter');
    expect(dayText(1)).toMatch(/Derrick Knob.+—.*Thunder.+No forecast/s);
    expect(dayText(1)).not.toContain('20°');
    expect(statusText()).toContain('Saved through today');
    expect(hasTick()).toBe(false);
  });

  test('its own hours that are unknown are a gap', async () => {
    const blank = nulls('icon', 'conditions', 'precipprob', 'precip');
    onlyAt(({ name }) => name === 'Mollies Ridge Shelter', [0, 20, 24, blank]);
    await begin('Fontana Dam Shelter');
    expect(dayText(0)).toContain('No forecast');
    expect(dayText(1)).not.toContain('No forecast');
  });

  test('a ridge whose summit is not saved is a gap, whatever lies near it', async () => {
    world.standIn.behaviour.fault = request =>
      siteOf(request) === LAFAYETTE ? 'badLocation' : undefined;
    everywhere();
    await begin('Liberty Springs');
    expect(dayText(0)).toContain('No forecast 9 AM–12 PM');
  });

  test("a northbound start on Katahdin's summit saves its foot", async () => {
    world.standIn.behaviour.edit = (reply, request) =>
      weather([1, 4, 5, { temp: siteOf(request).kind === 'highPoint' ? 35 : 52 }])(reply);
    await begin('2197.9', { hour: 9 });
    expect(dayText(0)).toMatch(/The Birches.+52°/s);
    expect(hasTick()).toBe(true);
  });
});
