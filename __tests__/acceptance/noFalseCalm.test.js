import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  detailDay,
  exactTextOf,
  goToTab,
  headline,
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  restart,
  rowOf,
  rows,
  see,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import { diskFailure } from '../support/device';
import { withNoaa } from '../support/plan';
import { MOUNTAINEER, SAVED, site, siteAt, siteOf } from '../support/sites';
import { noaaWeather, RAIN, SNOW, THUNDER, weather } from '../support/weather';
import { HOUR, MINUTE, START } from '../support/world';

const MIDNIGHT = START - 10 * HOUR;
const ICE = {
  ...RAIN,
  conditions: 'Freezing Drizzle/Freezing Rain',
  preciptype: ['freezingrain'],
  temp: 30,
};

async function saveAt(hour, ...spells) {
  jest.setSystemTime(MIDNIGHT + hour * HOUR);
  await launch();
  world.standIn.behaviour.edit = weather(...spells);
  await openAndSave(MOUNTAINEER);
}

async function listRow() {
  await goToTab('Find');
  return textOf(rowOf(MOUNTAINEER));
}

describe('a worse thing hides no lesser one', () => {
  test('rain from 4 PM with thunder at 10 PM', async () => {
    await saveAt(10, [0, 16, 24, RAIN], [0, 22, 23, THUNDER]);
    expect(headline()).toContain('Rain from 4 PM · Thunder from 10 PM');
    expect(detailDay(0)).toMatch(/Thunderstorms 10–11 PMRain 4 PM–midnight/);
    await fireEvent.press(rows('day-row')[0]);
    expect(labelsOf('hour-row')[22]).toContain('Thunderstorms');
  });

  test('at 2 AM, rain until 10 comes before thunder at 1 PM', async () => {
    await saveAt(2, [0, 0, 10, RAIN], [0, 13, 14, THUNDER]);
    expect(headline()).toContain('Rain until 10 AM, again from 1 PM · Thunder from 1 PM');
  });

  test('a night of snow before one hour of ice', async () => {
    const heavy = { ...SNOW, snow: 0.5 };
    await saveAt(10, [0, 17, 24, heavy], [1, 0, 8, heavy], [1, 8, 9, ICE]);
    expect(headline()).toContain('Snow from 5 PM · Ice from Tue 8 AM');
    expect(detailDay(1)).toContain('Ice 0.05 in · 8–9 AMSnow 4 in · 12–8 AM');
  });

  test('the chart has a lane for each of five hazards', async () => {
    await saveAt(
      10,
      [1, 1, 5, SNOW],
      [1, 6, 7, ICE],
      [1, 9, 10, { ...THUNDER, temp: 40, windgust: 50 }],
    );
    await fireEvent.press(rows('day-row')[1]);
    const chart = screen.getByTestId('hour-chart', { includeHiddenElements: true });
    expect(chart.queryAll(node => node.props.content).map(node => node.props.content)).toEqual(
      expect.arrayContaining(['Thunderstorms', 'Ice', 'Snow', 'Cold rain', 'Strong gusts']),
    );
  });

  test('Hourly names the hazards of a day that has no hours', async () => {
    await launch();
    world.standIn.behaviour.edit = reply => {
      weather()(reply);
      Object.assign(reply.days[1], THUNDER, { hours: undefined });
    };
    await openAndSave(MOUNTAINEER);
    await fireEvent.press(rows('day-row')[1]);
    expect(screen.getByText('Thunderstorms')).toBeOnTheScreen();
  });

  test("a list row names tonight's storm, which is on tomorrow's date", async () => {
    await saveAt(21, [1, 3, 4, THUNDER]);
    expect(await listRow()).toContain('Thunderstorms tonight');
  });
});

describe('the headline', () => {
  test('says the day of a time that is not today', async () => {
    await saveAt(15, [
      1,
      13,
      14,
      { ...THUNDER, precipprob: 10, conditions: 'Thunder', icon: 'cloudy' },
    ]);
    expect(headline()).toMatch(/ · Thunder from Tue 1 PM$/);
  });

  test('does not end the rain at one dry hour', async () => {
    await saveAt(15, [0, 15, 16, RAIN], [0, 17, 24, RAIN], [1, 0, 24, RAIN]);
    expect(headline()).toMatch(/ · Rain now$/);
  });

  test('at 8:30 AM, tonight is the night to come', async () => {
    await saveAt(2, [0, 0, 9, { temp: 16 }], [1, 3, 4, { temp: 5 }]);
    await world.standIn.stop();
    await leaveAndReturn(6.5 * HOUR);
    expect(headline()).toContain('Tonight 5°');
  });

  test.each([
    [
      'Snow until 5 PM · Rain from 5 PM',
      [
        [0, 9, 17, SNOW],
        [0, 17, 23, RAIN],
      ],
    ],
    [
      'Ice until 11 AM · Rain from 11 AM',
      [
        [0, 10, 11, ICE],
        [0, 11, 24, RAIN],
        [1, 0, 9, RAIN],
      ],
    ],
    [
      'Rain until 4 PM, again from 7 PM',
      [
        [0, 9, 16, RAIN],
        [0, 19, 24, { ...RAIN, precip: 0.44 }],
      ],
    ],
    [
      'Rain from 12 PM · Snow from 4 PM · Ice from 9 PM',
      [
        [0, 12, 16, RAIN],
        [0, 16, 21, { ...SNOW, snow: 1 }],
        [0, 21, 22, ICE],
      ],
    ],
  ])('gives each kind its own hours: %s', async (words, spells) => {
    await saveAt(10, ...spells);
    expect(headline()).toContain(words);
  });

  test('at 7 AM in winter, tonight is the coming night, in the list too', async () => {
    await saveAt(7, [0, 0, 24, { temp: 47 }], [1, 0, 8, { temp: 12, windspeed: 10 }]);
    expect(headline()).toContain('Tonight 12°');
    expect(await listRow()).toMatch(/Bitter cold tonight.*tonight 12°/);
  });

  test("at 4 PM, the morning's thunder is gone from today and hides no ice tonight", async () => {
    await saveAt(1, [0, 2, 3, THUNDER], [0, 22, 23, ICE]);
    await world.standIn.stop();
    await leaveAndReturn(15 * HOUR);
    expect(detailDay(0)).not.toContain('Thunder');
    expect(await listRow()).toMatch(/404\.3Ice 0.05 in tonight/);
  });

  test('"heavy" is said of a total, and not of its light hours', async () => {
    await saveAt(10, [1, 0, 24, { ...RAIN, precip: 0.045 }]);
    expect(detailDay(1)).toMatch(/Heavy rain 1.0[48] in/);
    await fireEvent.press(rows('day-row')[1]);
    expect(labelsOf('hour-row').join()).not.toMatch(/heavy/i);
  });

  test('on a warming night, its end is the lowest hour left, in the list too', async () => {
    await saveAt(15, [0, 22, 24, { temp: 16 }], [1, 0, 2, { temp: 20 }], [1, 2, 9, { temp: 31 }]);
    await world.standIn.stop();
    await leaveAndReturn(11 * HOUR);
    expect(headline()).toContain('By morning 31°');
    expect(await listRow()).toContain('high 60°by morning 31°');
  });

  test('at 12:30 AM, a row and its Detail give one figure', async () => {
    await saveAt(0.5, [0, 5, 6, { temp: 53 }]);
    expect(headline()).toContain('By morning 53°');
    expect(await listRow()).toContain('by morning 53°');
  });
});

describe("NOAA's hours", () => {
  async function saveFromNoaa(variables) {
    await launch(withNoaa());
    await setSetting('NOAA');
    world.standIn.noaa.behaviour.edit = noaaWeather([24, 37, variables]);
    await openAndSave(MOUNTAINEER);
    return detailDay(1);
  }

  test('at 36° with a trace of snow are heavy, cold rain', async () => {
    const text = await saveFromNoaa({
      temperature_2m: 36,
      precipitation_probability: 100,
      precipitation: 0.15,
      snowfall: 0.004,
    });
    expect(text).toMatch(/Heavy rain 1.8 in.+Cold rain/);
    expect(text).not.toContain('Snow');
  });

  test.each([
    [{ ice_pellets_probability: 80 }, /Ice 12 AM–12 PM/],
    [{ freezing_rain_probability: 80, thunderstorm_probability: 20 }, /Thunderstorms.+Ice/],
    [{ freezing_rain_probability: 10, ice_pellets_probability: 10 }, /Ice/],
  ])('with %j are ice', async (variables, words) => {
    expect(
      await saveFromNoaa({ temperature_2m: 30, precipitation_probability: 80, ...variables }),
    ).toMatch(words);
  });
});

describe("Visual Crossing's hours", () => {
  test('show a storm that only the risk tells of, from 30 with a 30% chance', async () => {
    await saveAt(
      10,
      [1, 14, 16, { severerisk: 30, precipprob: 30 }],
      [2, 9, 10, { severerisk: 29, precipprob: 45 }],
      [2, 14, 15, { severerisk: 75, precipprob: 29 }],
    );
    expect(detailDay(1)).toContain('Thunderstorms 2–4 PM');
    expect(detailDay(2)).toContain('Rain 9–10 AM');
    expect(detailDay(2)).not.toContain('Thunder');
  });

  test("sum a night of snow across midnight, and label it as the night's on both its days", async () => {
    const light = { ...SNOW, snow: 0.2, precip: 0.02 };
    await saveAt(10, [0, 20, 24, light], [1, 0, 4, light]);
    expect(detailDay(0)).toContain('Snow 1.6 in overnight · 90% · 8 PM–4 AM0.8 in snow');
    expect(detailDay(1)).toContain('Snow 1.6 in overnight · 90% · Mon 8 PM–4 AM0.8 in snow');
  });

  test('spread a later total over its six hours, and at 25° it is not rain', async () => {
    await saveAt(
      10,
      [7, 0, 10, { temp: 25, precipprob: 4 }],
      [7, 7, 8, { precip: 0.24, preciptype: ['snow'] }],
    );
    expect(detailDay(7)).toContain('Snow 2–8 AM');
    expect(detailDay(7)).not.toMatch(/rain/i);
    await fireEvent.press(rows('day-row')[7]);
    expect(
      labelsOf('hour-row')
        .slice(1, 9)
        .map(label => label.includes('Snow, 0.04 inches')),
    ).toEqual([false, true, true, true, true, true, true, false]);
  });

  test('an inch of water at 25° with no depth is the hazard Snow', async () => {
    await saveAt(10, [1, 2, 12, { ...SNOW, snow: null, precip: 0.1 }]);
    expect(rows('pill').map(textOf)).toEqual(['Snow 2 AM–12 PM']);
    expect(detailDay(1)).toContain('1 in melted');
    expect(detailDay(1)).not.toMatch(/rain/i);
  });
});

test('high points come from NOAA first, and from Visual Crossing if it fails', async () => {
  await launch(withNoaa());
  await openAndSave(MOUNTAINEER, SAVED);
  const fromNoaa = world.standIn.noaa.requests.flatMap(({ places }) => places.map(siteAt));
  expect(fromNoaa.map(({ name }) => name)).toEqual(['Buzzard Rock', 'Wilburn Ridge']);
  expect(world.standIn.requests.map(siteOf).filter(({ kind }) => kind === 'highPoint')).toEqual([]);

  world.standIn.noaa.behaviour.fault = 'serverError';
  await openAndSave(site('Fontana Dam Shelter'));
  expect(world.standIn.requests.map(request => siteOf(request).name)).toContain('Kuwohi');
});

describe('a reply that would blank the week is refused, and the backup asked', () => {
  const blank = (days, fields) =>
    days
      .flatMap(day => [day, ...day.hours])
      .forEach(period => fields.forEach(field => (period[field] = null)));
  const SKY = ['icon', 'conditions', 'precipprob', 'precip', 'preciptype', 'snow'];

  test.each([
    [
      'three blank days',
      ({ days }) => blank(days.slice(0, 3), ['temp', 'tempmax', 'tempmin', 'windspeed', ...SKY]),
    ],
    ['a blank seventh day', ({ days }) => blank([days[6]], ['temp', 'windspeed', ...SKY])],
    ['no winds', ({ days }) => blank(days, ['windspeed'])],
    ['no skies', ({ days }) => blank(days, SKY)],
    ['a start tomorrow', ({ days }) => days.shift()],
    [
      "no sky in the storm's one hour",
      ({ days }) => SKY.forEach(field => (days[1].hours[15][field] = null)),
    ],
  ])('%s', async (_, edit) => {
    await launch(withNoaa());
    world.standIn.behaviour.edit = weather([1, 14, 15, THUNDER]);
    await openAndSave(MOUNTAINEER);
    await world.skip(4 * HOUR);
    world.standIn.reset();
    world.standIn.behaviour.edit = reply => {
      weather([1, 14, 15, THUNDER])(reply);
      edit(reply);
    };
    world.standIn.noaa.behaviour.fault = 'serverError';
    await press('Update');
    await see("Couldn't update forecast");
    await world.quiet();
    expect(detailDay(1)).toContain('Thunderstorms 2–3 PM');
    expect(statusText()).toContain('Updated 4 h ago');
    expect(siteOf(world.standIn.noaa.requests[0])).toBe(MOUNTAINEER);
  });
});

test('a newer forecast that the disk refused shows everywhere, marked as not saved', async () => {
  await saveAt(1);
  await world.skip(8 * HOUR);
  world.device.beforeWrite = key => key.includes(':forecast:') && diskFailure();
  world.standIn.behaviour.edit = weather([0, 14, 15, THUNDER]);
  await press('Update');
  await see('Not saved');
  await world.quiet();
  await fireEvent.press(rows('day-row')[0]);
  expect(screen.getByText(MOUNTAINEER.name)).toBeOnTheScreen();
  expect(statusText()).toContain('Updated just now');
  expect(await listRow()).toMatch(/Thunderstorms.+Not saved$/);
  await open(MOUNTAINEER);
  await press("I'm here");
  await world.quiet();
  expect(textOf(rows('plan-day')[0])).toContain('Thunder');
  expect(statusText()).toContain('Not saved');
});

test('one that the disk refused is written after all, when the next reply is worse', async () => {
  await saveAt(1);
  await world.skip(8 * HOUR);
  world.device.beforeWrite = key => key.endsWith(MOUNTAINEER.id) && diskFailure();
  world.standIn.behaviour.edit = weather([0, 14, 15, THUNDER]);
  await press('Update');
  await see('Not saved');
  await world.quiet();
  world.device.beforeWrite = () => {};
  world.standIn.behaviour.edit = ({ days }) => days.shift();
  await press('Update');
  await see("Couldn't update forecast");
  await world.quiet();
  await world.standIn.stop();
  await restart();
  await open(MOUNTAINEER);
  expect(detailDay(0)).toContain('Thunderstorms 2–3 PM');
});

describe('words', () => {
  test('at 11:30 PM, a day whose hours were all observed is not missing', async () => {
    await saveAt(23.5, [0, 0, 24, { source: 'obs', temp: 80 }]);
    expect(detailDay(0)).toMatch(/60°night 60°ClearW 2 mph/);
    expect(await listRow()).not.toContain('—');
  });

  test.each([
    [61 * MINUTE, '1 h 1 min'],
    [2.75 * HOUR, '3 h'],
    [71 * HOUR, '71 h'],
    [95 * HOUR, '3 d 23 h'],
  ])('an age of %i ms reads %s', async (age, words) => {
    await saveAt(10);
    await world.standIn.stop();
    await leaveAndReturn(age);
    expect(statusText()).toContain(`Updated ${words} ago`);
  });

  test('the hour that the clocks repeat has two different times', async () => {
    jest.setSystemTime(Date.parse('2027-11-06T15:00:00Z'));
    await launch();
    world.standIn.behaviour.edit = reply => {
      weather()(reply);
      Object.assign(reply.days[1].hours[2], RAIN);
    };
    await openAndSave(MOUNTAINEER);
    expect(detailDay(1)).toContain('Rain 1 AM EDT–1 AM EST');
  });

  test('three spells from midnight to midnight are "on and off all day"', async () => {
    await saveAt(10, [1, 0, 2, ICE], [1, 10, 12, ICE], [1, 22, 24, ICE]);
    expect(detailDay(1)).toContain('Ice 0.3 in · on and off all day');
  });

  test('a day with holes in its hours says so', async () => {
    await saveAt(10, [1, 12, 18, { icon: null, conditions: null, precipprob: null }]);
    expect(detailDay(1)).toContain('Some hours have no forecast');
    expect(detailDay(2)).not.toContain('Some hours');
  });

  test('no line can break before a unit, and bitter cold has its own colour', async () => {
    await saveAt(
      10,
      [1, 2, 8, { ...SNOW, temp: 5, windgust: 50 }],
      [1, 14, 16, { ...RAIN, temp: 40 }],
    );
    expect(exactTextOf(rows('day-row')[1])).not.toMatch(/\d (in|mph|AM|PM)/);
    const colourOf = words => StyleSheet.flatten(screen.getByText(words).props.style).color;
    expect(colourOf(/^Bitter cold/)).not.toBe(colourOf(/^Cold rain/));
  });
});
