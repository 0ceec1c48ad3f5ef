import { fireEvent, screen } from '@testing-library/react-native';
import { dayPalette } from '../../src/styles/palettes';
import {
  goToTab,
  labelsOf,
  launch,
  leaveAndReturn,
  openAndSave,
  press,
  restart,
  rows,
  statusText,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  campOn,
  dayText,
  everywhere,
  offlineAt,
  openDay,
  pillsOn,
  stampAt,
  walkOn,
  withAlerts,
  withNoaa,
} from '../support/plan';
import { after, site, siteOf } from '../support/sites';
import { RAIN, SNOW, THUNDER, weather } from '../support/weather';
import { HOUR } from '../support/world';

const FONTANA = 'Fontana Dam Shelter';

describe('a row', () => {
  test('tells a soaker from a trace', async () => {
    everywhere(
      [1, 10, 14, { ...RAIN, precipprob: 95, precip: 0.2 }],
      [2, 10, 14, { ...RAIN, precipprob: 30, precip: 0.01 }],
    );
    await begin(FONTANA, { miles: 15 });
    expect([1, 2, 3].map(walkOn)).toEqual([
      'rain|60°|95% · 0.8 in',
      'rain|60°|30% · 0.04 in',
      'clear|60°',
    ]);
    expect(campOn(1)).toBe('moon|60°');
  });

  test("keeps a dry climb apart from the next morning's shower, and is one sentence", async () => {
    everywhere([1, 5, 7, { ...RAIN, temp: 50 }]);
    await begin('The Birches');
    expect([walkOn(0), campOn(0)]).toEqual(['clear|60°', 'rain|50°|80% · 0.1 in']);
    expect(labelsOf('plan-day')[0]).toMatch(
      /^Today, Monday May 10, Katahdin, then to The Birches, 10.8 mi, arrive 4:2\d PM, on the walk, Clear, high 60°, in camp, Rain, low 50°, 80% chance, 0.1 inches, Katahdin: feels 60°, gusts 9 mph, The end\.$/,
    );
  });

  test('gives hours to thunder and ice alone, and says what is only in camp', async () => {
    everywhere(
      [1, 11, 12, THUNDER],
      [1, 15, 16, THUNDER],
      [1, 12, 13, { windgust: 45 }],
      [1, 20, 24, { ...SNOW, snow: 0.5 }],
    );
    await begin(FONTANA, { miles: 15 });
    expect(pillsOn(1)).toEqual(['Thunder on and off 11 AM–4 PM', 'Snow in camp', 'Gusts 45 mph']);
    expect(campOn(1)).toBe('snow|25°|90% · 2 in|coldest');
  });

  test('has Heavy rain when its own hours add up to it, though no one place has so much', async () => {
    const downpour = { ...RAIN, precip: 0.3 };
    world.standIn.behaviour.edit = (reply, request) =>
      weather(siteOf(request).mile < 175 ? [0, 8, 10, downpour] : [0, 16, 18, downpour])(reply);
    await begin(FONTANA, { miles: 15 });
    expect([pillsOn(0), walkOn(0)]).toEqual([['Heavy rain'], 'rain|60°|80% · 1.2 in']);
  });

  test('gives no glyph and no figure for hours with no forecast', async () => {
    world.standIn.behaviour.fault = after(1, 'quota');
    await begin(FONTANA, { miles: 15 });
    expect([walkOn(2), campOn(2)]).toEqual(['—', '—']);
    expect(dayText(2)).toContain('No forecast');
  });

  test("before leaving, the last hour of a wet night does not get the night's total", async () => {
    const wet = { ...RAIN, precip: 0.15 };
    everywhere([1, 1, 8, wet]);
    await begin(FONTANA, { miles: 15 });
    expect(pillsOn(0)).toEqual(['Heavy rain in camp']);
    await offlineAt(24 + 7);
    expect(dayText(0)).toMatch(/^Until 8 AM: rainToday/);
  });

  test('at 2 AM, the coldest night may be the one in progress', async () => {
    everywhere([1, 5, 6, { temp: 18 }], [4, 5, 6, { temp: 26 }]);
    await begin(FONTANA, { miles: 15 });
    await offlineAt(26);
    expect(dayText(0)).toMatch(/^Until 8 AM: low 18°, coldest/);
    expect(labelsOf('plan-day').filter(label => label.includes('coldest'))).toHaveLength(1);
    expect(screen.getByText('26°')).toHaveStyle({ color: dayPalette.rain });
  });
});

test('the status gives a date, which cannot be taken for yesterday', async () => {
  await begin(FONTANA, { hour: 30, miles: 15 });
  expect(statusText()).toMatch(/^Saved to May 1[67] · just now/);
});

describe('new', () => {
  async function updateWith(...spells) {
    everywhere(...spells);
    await leaveAndReturn(4 * HOUR);
    await world.quiet();
  }

  beforeEach(async () => {
    everywhere([1, 12, 16, RAIN], [2, 12, 13, { windgust: 45 }], [3, 22, 23, THUNDER]);
    await begin(FONTANA, { hour: 2, miles: 15, build: withNoaa() });
  });

  test('marks what an update added, until its day is opened', async () => {
    expect(textOf(screen.root)).not.toContain(' new');
    await updateWith([1, 12, 16, { ...THUNDER, windgust: 42 }], [2, 12, 14, { windgust: 50 }]);
    expect([pillsOn(1), pillsOn(2)]).toEqual([
      ['Thunder 12–4 PM new', 'Gusts 42 mph new'],
      ['Gusts 50 mph'],
    ]);
    expect(labelsOf('plan-day')[1]).toContain('new: Thunder');
    await openDay(1);
    await press('Back');
    expect(pillsOn(1)).toEqual(['Thunder 12–4 PM', 'Gusts 42 mph']);
  });

  test('is not stored', async () => {
    await updateWith([1, 12, 16, THUNDER]);
    await restart(withNoaa());
    expect(pillsOn(1)).toEqual(['Thunder 12–4 PM']);
  });
});

describe('an official alert', () => {
  const STORM = { event: 'Winter Storm Warning', severity: 'Severe' };

  test('has a pill on the days that it meets, and says which they are', async () => {
    const during = { onset: stampAt(24 + 22), ends: stampAt(48 + 12) };
    everywhere();
    const build = withAlerts(['Silers Bald Shelter', { ...STORM, ...during }]);
    await begin(FONTANA, { miles: 15, build });
    expect([0, 1, 2, 3].map(pillsOn)).toEqual([[], ['Warning'], ['Warning'], []]);
    expect(labelsOf('alert-row')).toEqual([expect.stringMatching(/your Tue night to Wed/)]);
    await openDay(1);
    expect(labelsOf('alert-row')).toEqual([expect.stringContaining('Winter Storm Warning')]);
  });

  test('that meets no day folds into one line', async () => {
    await begin(FONTANA, { miles: 15, build: withAlerts(['Roaring Fork Shelter', {}]) });
    expect(rows('alert-row')).toEqual([]);
    expect(textOf(rows('alert-fold')[0])).toBe('Away from your days: Wind Advisory');
    await fireEvent.press(screen.getByRole('button', { name: /Away from your days/ }));
    expect(labelsOf('alert-row')).toEqual([expect.stringMatching(/Mile 2\d\d\.\d to 2\d\d\.\d/)]);
  });

  test("is on Hourly's hours", async () => {
    jest.setSystemTime(at(6));
    await launch(withAlerts([FONTANA, { ...STORM, onset: stampAt(13), ends: stampAt(15) }]));
    await openAndSave(site(FONTANA));
    await fireEvent.press(rows('day-row')[0]);
    const covered = labelsOf('hour-row').filter(label => label.includes('Warning'));
    expect(covered.map(label => label.split(',')[0])).toEqual(['1 PM', '2 PM']);
  });
});

test('a newcomer is told what opening a shelter does, until something is saved', async () => {
  const line = 'Open a shelter with signal to save the next 100 miles.';
  await launch();
  await goToTab('Find');
  expect(screen.getByText(line)).toBeOnTheScreen();
  await openAndSave(site(FONTANA));
  await goToTab('Find');
  await fireEvent.press(screen.getByRole('radio', { name: 'State' }));
  expect(screen.queryByText(line)).toBeNull();
});
