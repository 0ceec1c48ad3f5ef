import { fireEvent, screen } from '@testing-library/react-native';
import { featureFor } from '../../tools/standIn/weatherService';
import {
  goToTab,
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
  textOf,
  world,
} from '../support/app';
import { holdRequests, MOUNTAINEER, script, site } from '../support/sites';
import { DAY, HOUR, START } from '../support/world';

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
  expect(textOf(rowOf(COLLINS))).toContain('Alert: Wind Advisory');

  await leaveAndReturn(5 * HOUR);
  await open(COLLINS);
  expect(titles()).toEqual([]);
});

test('with no end, it "may have ended" for a day after it expires', async () => {
  await check(alertOf({ event: 'Flood Warning', ends: null, expires: hoursOn(2) }));
  await world.standIn.stop();
  await leaveAndReturn(3 * HOUR);
  expect(titles()).toEqual(['Flood Warning may have ended.']);
  await leaveAndReturn(DAY);
  expect(titles()).toEqual([]);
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

test('a polygon covers only places near its box, and a fire zone goes by county', async () => {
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
    world.standIn.alerts.behaviour = { fault };
    await press('Update');
    await world.quiet();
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
