import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import line from '../../src/store/trail/trailLine.json';
import { featureFor } from '../../tools/standIn/weatherService';
import {
  goToTab,
  hasTick,
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  restart,
  rowOf,
  rows,
  searchMile,
  see,
  segmentTexts,
  textOf,
  world,
} from '../support/app';
import { typeStart } from '../support/plan';
import { holdRequests, MOUNTAINEER, script, site } from '../support/sites';
import { HOUR, MINUTE, START } from '../support/world';

// In zone TNZ074 and county TNC155, whose SAME code is 047155.
const COLLINS = site('Mt. Collins Shelter');
const hoursOn = hours => new Date(START + hours * HOUR).toISOString();
const build = () => ({ alertsUrl: world.standIn.alerts.url });
const alertOf = (changes, codes = ['TNZ074']) => featureFor(codes, START, changes);
const titles = () => labelsOf('alert-row').map(label => label.replace('Official alert, ', ''));

function serve(...features) {
  world.standIn.alerts.behaviour = { edit: reply => (reply.features = features) };
}

async function check(...features) {
  serve(...features);
  await openAndSave(COLLINS);
  await see('Official alerts checked just now.');
}

beforeEach(() => launch(build()));

test('one request covers the stretch, by zone and county, and names the app', async () => {
  await check();
  const [{ query, headers }, ...more] = world.standIn.alerts.requests;
  expect(more).toEqual([]);
  expect(query.get('status')).toBe('actual');
  expect(query.get('zone').split(',')).toEqual(
    expect.arrayContaining(['TNZ074', 'TNC155', 'NCC173']),
  );
  expect(headers['user-agent']).toMatch(/^TrailWeatherForecast/);
  expect(screen.queryByText(/no alerts/i)).toBeNull();
  await press('Update');
  await world.until(() => expect(world.standIn.alerts.requests).toHaveLength(2));
});

test('an alert stands offline after it has "expired", until it ends; its text stays text', async () => {
  const description = '<b>South winds</b> with gusts\nup to 50 mph.\n\n* WHERE...Ridges.';
  await check(
    alertOf({ onset: hoursOn(15), expires: hoursOn(18), ends: hoursOn(24), description }),
  );
  expect(titles()).toEqual(['Wind Advisory from Tue 1 AM until Tue 10 AM.']);

  await world.standIn.stop();
  jest.setSystemTime(START + 20 * HOUR);
  await restart(build());
  await open(COLLINS);
  await see("Couldn't check official alerts. Last checked 20 h ago.");
  expect(titles()).toEqual(['Wind Advisory until Tue 10 AM.']);
  await fireEvent.press(rows('alert-row')[0]);
  expect(screen.getByText('<b>South winds</b> with gusts up to 50 mph.')).toBeOnTheScreen();
  await goToTab('Find');
  expect(textOf(rowOf(COLLINS))).toContain('Wind Advisory');

  await leaveAndReturn(5 * HOUR);
  await open(COLLINS);
  expect(titles()).toEqual([]);
});

describe('with no end', () => {
  async function offlineAfter(hours) {
    await world.standIn.stop();
    await leaveAndReturn(START + hours * HOUR - Date.now());
    return titles();
  }

  test('a flood that begins after its message expires stays, and goes 3 days after both', async () => {
    await check(
      alertOf({ event: 'Flood Warning', ends: null, expires: hoursOn(9), onset: hoursOn(101) }),
    );
    expect(await offlineAfter(100)).toEqual(['Flood Warning from Fri 3 PM until further notice.']);
    expect(await offlineAfter(172)).toEqual(['Flood Warning may have ended.']);
    expect(await offlineAfter(173)).toEqual([]);
  });

  test('a tropical storm keeps its rank', async () => {
    await check(
      alertOf({ id: 'frost', event: 'Frost Advisory', severity: 'Minor' }),
      alertOf({
        event: 'Tropical Storm Warning',
        severity: 'Severe',
        ends: null,
        expires: hoursOn(8),
      }),
    );
    expect((await offlineAfter(9))[0]).toBe('Tropical Storm Warning may have ended.');
  });

  test('a statement with no VTEC ends when it expires', async () => {
    await check(
      alertOf({
        event: 'Special Weather Statement',
        ends: null,
        expires: hoursOn(2 / 3),
        parameters: {},
      }),
    );
    expect(titles()).toEqual(['Special Weather Statement until Mon 10:40 AM.']);
    expect(await offlineAfter(0.7)).toEqual([]);
  });
});

describe('a message that is not in force', () => {
  const vtec = (...actions) => ({
    parameters: { VTEC: actions.map(action => `/O.${action}.KMRX.WI.Y.0001/`) },
  });
  const referring = changes =>
    alertOf({ id: 'later', references: [{ identifier: 'first' }], ...changes });

  test.each([
    ['cancelled by VTEC', [alertOf({ messageType: 'Alert', ...vtec('CAN') })], []],
    ['upgraded', [alertOf(vtec('UPG'))], []],
    ['an all clear', [alertOf({ response: 'AllClear' })], []],
    ['cancelled only in part', [alertOf(vtec('CAN', 'CON'))], ['Wind Advisory until Tue 6 AM.']],
    ['beside its Cancel', [alertOf({ id: 'first' }), referring({ messageType: 'Cancel' })], []],
    [
      'beside its Update',
      [alertOf({ id: 'first' }), referring({ ends: hoursOn(4) })],
      ['Wind Advisory until Mon 2 PM.'],
    ],
    [
      'cancelled somewhere else',
      [
        alertOf({ id: 'first' }, ['TNZ074', 'TNZ043']),
        alertOf({ id: 'later', messageType: 'Cancel', references: [{ identifier: 'first' }] }, [
          'TNZ043',
        ]),
      ],
      ['Wind Advisory until Tue 6 AM.'],
    ],
  ])('%s', async (_, features, shown) => {
    await check(...features);
    expect(titles()).toEqual(shown);
  });
});

describe('many alerts', () => {
  test('of one event are one row, with every text', async () => {
    await check(
      ...range(10).map(at =>
        alertOf({ id: `air${at}`, event: 'Air Quality Alert', description: `Valley ${at}` }),
      ),
    );
    expect(titles()).toEqual(['Air Quality Alert until Tue 6 AM.']);
    await fireEvent.press(rows('alert-row')[0]);
    expect(screen.getAllByText(/^Valley \d$/)).toHaveLength(10);
  });

  test('fold after three rows, but no severe kind does', async () => {
    const severity = at => (at % 30 < 4 ? 'Severe' : 'Minor');
    await check(
      ...range(300).map(at =>
        alertOf({ id: `id${at}`, event: `Kind ${at % 30}`, severity: severity(at) }),
      ),
    );
    expect(titles().map(title => title.slice(0, 6))).toEqual([
      'Kind 0',
      'Kind 1',
      'Kind 2',
      'Kind 3',
    ]);
    await press(/26 more alerts, Kind 4, /);
    expect(titles()).toHaveLength(30);
  });
});

describe("a polygon goes by the trail's line", () => {
  // Mile 1170.5, which is over 7 miles from the shelter on either side.
  const [lat, lon] = line.points[2340];
  const START_SITE = 'Peters Mountain Shelter';

  async function warnOver(...corners) {
    world.standIn.alerts.behaviour.edit = (reply, { query }) => {
      const warning = alertOf({ event: 'Tornado Warning' }, query.get('zone').split(','));
      reply.features = [
        { ...warning, geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]]] } },
      ];
    };
    await typeStart(START_SITE);
  }

  test('between two shelters', async () => {
    await warnOver([lon - 0.002, lat - 0.002], [lon + 0.002, lat - 0.002], [lon, lat + 0.002]);
    expect(titles()).toEqual([
      expect.stringMatching(/^Tornado Warning, today, .+, Mile 116[67]\.\d to 117[34]\.\d\.$/),
    ]);
  });

  test('and not by the box around a thin diagonal', async () => {
    await warnOver([lon - 0.5, lat - 0.1], [lon + 0.1, lat + 0.5], [lon + 0.09, lat + 0.5]);
    expect(world.standIn.alerts.requests).toHaveLength(1);
    expect(titles()).toEqual([]);
  });
});

describe('a saved warning is kept', () => {
  beforeEach(async () => {
    await check(alertOf());
    await world.skip(HOUR);
  });

  test.each([
    ['properties', { properties: null }],
    ['geocode', alertOf({ geocode: null })],
  ])('when a feature has null %s, and that is no check', async (_, feature) => {
    serve(feature, alertOf({ id: 'new', event: 'Flood Watch' }));
    await press('Update');
    await see("Couldn't check official alerts. Last checked 1 h ago.");
    await world.quiet();
    expect(titles()).toHaveLength(2);
    expect(hasTick()).toBe(false);
  });

  test.each([[['047155']], [[]]])(
    'when its zone is renumbered, with the counties %j',
    async SAME => {
      serve(alertOf({ id: 'renumbered', geocode: { UGC: ['TNZ874'], SAME } }));
      await press('Update');
      await see('Official alerts checked just now.');
      expect(titles()).toHaveLength(1);
    },
  );
});

describe('alerts are part of a save', () => {
  const alertRequests = () => world.standIn.alerts.requests.length;

  test('one that is quit before they arrive has no tick, and fetches them at the next launch', async () => {
    world.standIn.alerts.behaviour.fault = 'hang';
    await open(COLLINS);
    await see(/^Saved next/);
    expect(hasTick()).toBe(false);
    await world.standIn.stop();
    await restart(build());
    await world.quiet();
    expect((await segmentTexts())[0]).toContain('Complete but for alerts');

    serve(alertOf());
    await world.standIn.resume();
    await restart(build());
    await world.quiet();
    expect((await segmentTexts())[0]).toContain('Complete · northbound');
    await goToTab('Find');
    await searchMile(String(COLLINS.mile));
    expect(textOf(rowOf(COLLINS))).toContain('Wind Advisory');
  });

  test('a second open does not cancel them', async () => {
    const service = holdRequests();
    serve(alertOf());
    world.standIn.alerts.behaviour.fault = service.fault;
    await open(COLLINS);
    await see(/^Saved next/);
    await open(MOUNTAINEER);
    await world.until(() => expect(service.held).toHaveLength(2));
    service.answerAll();
    await world.quiet();
    await world.standIn.stop();
    await open(COLLINS);
    expect(titles()).toHaveLength(1);
  });

  test('a 503 gets three tries, with pauses, and no tick until one succeeds', async () => {
    world.standIn.alerts.behaviour.fault = script('serverError', 'serverError');
    await openAndSave(COLLINS);
    expect([alertRequests(), hasTick()]).toEqual([1, false]);
    await world.live(10_000);
    expect([alertRequests(), hasTick()]).toEqual([3, true]);

    await world.skip(HOUR);
    world.standIn.alerts.behaviour.fault = 'serverError';
    await press('Update');
    await world.live(60_000);
    expect([alertRequests(), hasTick()]).toEqual([6, false]);
  });

  test('they are asked for again when the signal returns', async () => {
    serve(alertOf());
    await world.standIn.stop();
    await open(COLLINS);
    await see('Offline');
    await world.live(20_000);
    await world.standIn.resume();
    await world.live(8000);
    expect(titles()).toHaveLength(1);
    expect(hasTick()).toBe(true);
  });

  test('they fall due after 15 minutes', async () => {
    await check();
    await leaveAndReturn(15 * MINUTE);
    await world.quiet();
    expect(alertRequests()).toBe(1);
    await leaveAndReturn(MINUTE);
    await world.quiet();
    expect(alertRequests()).toBe(2);
  });

  test('a stretch gives its oldest check', async () => {
    await typeStart('Fontana Dam Shelter');
    await world.skip(2 * HOUR);
    await check();
    await world.standIn.stop();
    await goToTab('Ahead');
    await world.quiet();
    expect(screen.getByText(/Last checked 2 h ago\./)).toBeOnTheScreen();
  });

  test('no check is claimed for a zone that was never asked', async () => {
    await openAndSave(site('Lost Pond Shelter'));
    await world.standIn.stop();
    await open(site('Hexacuba Shelter'));
    await see("Couldn't check official alerts.");
  });
});

test('the worst comes first; tests, cancellations, duplicates and other zones do not show', async () => {
  await check(
    alertOf(),
    alertOf(),
    alertOf({ id: 'twin' }),
    alertOf({ id: 'test', event: 'Test Message', status: 'Test' }),
    alertOf({ id: 'gone', event: 'Frost Advisory', messageType: 'Cancel' }),
    alertOf({ id: 'far', event: 'Heat Advisory' }, ['TNZ043']),
    alertOf({ id: 'worst', event: 'Tornado Warning', severity: 'Extreme' }, ['TNC155']),
  );
  expect(titles()).toEqual(['Tornado Warning until Tue 6 AM.', 'Wind Advisory until Tue 6 AM.']);
});

test('a polygon covers only places within 3 miles of it, and a fire zone goes by county', async () => {
  const river = (event, gap) => ({
    ...alertOf({ id: event, event }, ['TNC155']),
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [-84, COLLINS.lat + gap],
          [-83, COLLINS.lat + gap],
          [-83, 36.5],
        ],
      ],
    },
  });
  const fire = (event, UGC, SAME) =>
    alertOf({
      id: event,
      event,
      affectedZones: ['https://api.weather.gov/zones/fire/X'],
      geocode: { UGC, SAME },
    });
  await check(
    river('Near', 0.04),
    river('Far', 0.06),
    fire('Ours', ['TNZ999'], ['047155']),
    fire('Theirs', ['TNZ074'], ['047001']),
  );
  expect(titles().map(title => title.split(' ')[0])).toEqual(['Near', 'Ours']);
});

test('a good reply replaces the alerts of the codes asked, and only those', async () => {
  await check(alertOf());
  serve();
  await openAndSave(MOUNTAINEER);
  serve();
  world.standIn.alerts.behaviour.fault = 'serverError';
  await open(COLLINS);
  await world.quiet();
  expect(titles()).toHaveLength(1);
  await check();
  expect(titles()).toEqual([]);
});

test.each(['serverError', 'badKey', 'cutOff', 'noDays', 'loginPage', 'drop'])(
  '%s changes no alert, and is no failure of the forecast',
  async fault => {
    await check(alertOf());
    await world.skip(HOUR);
    world.standIn.alerts.behaviour = { fault };
    await press('Update');
    await world.live(10_000);
    await see(/^Couldn't check official alerts/);
    expect(titles()).toHaveLength(1);
    expect(screen.queryByText(/^(Offline|Couldn't update forecast)$/)).toBeNull();
  },
);

test('after a 400 it asks once more, with counties alone; a dropped request is tried again', async () => {
  serve(alertOf({}, ['TNC155']));
  world.standIn.alerts.behaviour.fault = script('drop', 'badLocation');
  await openAndSave(COLLINS);
  expect(titles()).toHaveLength(1);
  expect(world.standIn.alerts.requests.map(({ query }) => query.get('zone').includes('Z'))).toEqual(
    [true, true, false],
  );
});

test('neither service holds the other up', async () => {
  serve(alertOf());
  world.standIn.behaviour.fault = 'hang';
  await open(COLLINS);
  await world.until(() => expect(titles()).toHaveLength(1));
  world.standIn.reset();
  world.standIn.alerts.behaviour.fault = 'hang';
  await open(MOUNTAINEER);
  await see(/^Saved next/);
  expect(screen.getByText('Checking official alerts…')).toBeOnTheScreen();
});

test('Clear removes alerts, and a late reply brings none back', async () => {
  await check(alertOf());
  const service = holdRequests();
  world.standIn.alerts.behaviour.fault = service.fault;
  await press('Update');
  await world.until(() => expect(service.held).toHaveLength(1));
  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  service.answerAll();
  await see('0 forecasts on this phone.');
  expect(JSON.parse(world.device.disk.get('sample:alerts')).data).toEqual({
    items: [],
    checkedAt: {},
  });
});

test('a list row gives the watch that is in force, and counts the warning that is to come', async () => {
  await check(
    alertOf({ id: 'a', event: 'Flood Watch', severity: 'Severe', onset: hoursOn(-2) }),
    alertOf({ id: 'b', event: 'Flash Flood Warning', severity: 'Severe', onset: hoursOn(4) }),
  );
  expect(titles()[0]).toMatch(/^Flash Flood Warning/);
  await press('Back');
  expect(textOf(rowOf(COLLINS))).toContain('Flood Watch, and 1 more');
});

test("the valley's warning stands apart from the ridge's own", async () => {
  const warning = { event: 'Winter Storm Warning', severity: 'Severe' };
  await check(
    alertOf({
      ...warning,
      id: 'valley',
      ends: hoursOn(30),
      geocode: { UGC: ['TNZ073'], SAME: ['047155'] },
    }),
    alertOf({ ...warning, id: 'ridge', ends: hoursOn(8) }),
  );
  await restart(build());
  await open(COLLINS);
  expect(titles()).toEqual([
    'Winter Storm Warning until Mon 6 PM.',
    'Winter Storm Warning in this county until Tue 4 PM.',
  ]);
});

test("a day's screen has the alerts of its own miles and hours", async () => {
  serve(alertOf({ ends: hoursOn(8) }));
  await typeStart(COLLINS.name);
  await fireEvent.press(rows('plan-day')[0]);
  expect(titles()).toEqual([expect.stringMatching(/^Wind Advisory until Mon 6 PM/)]);
  await press('Next: Tue, May 11');
  expect(titles()).toEqual([]);
});

test('an update while the clock is a year ahead deletes no alert', async () => {
  await check(alertOf());
  serve();
  jest.setSystemTime(START + 365 * 24 * HOUR);
  await open(MOUNTAINEER);
  await world.quiet();
  await world.standIn.stop();
  jest.setSystemTime(START + HOUR);
  await restart(build());
  await open(COLLINS);
  expect(titles()).toEqual([expect.stringMatching(/^Wind Advisory until/)]);
});
