import { noaaWeather, SNOW, THUNDER, weather } from '../support/weather';
import { at, expect, SAVE_MS, test } from './fixtures';

const STORM = { thunderstorm_probability: 11, precipitation_probability: 80, wind_gusts_10m: 52 };
const BLIZZARD = { ...SNOW, windspeed: 48, windgust: 104, temp: -12 };
const TOAST_MS = 10_000;
const NIGHT = [1, 0, 8, { temp: 41 }];

const WEATHERS = {
  calm(standIn) {
    standIn.behaviour.edit = weather(NIGHT);
    standIn.noaa.behaviour.edit = noaaWeather();
    standIn.alerts.behaviour.edit = reply => (reply.features = []);
  },
  stormy(standIn) {
    standIn.behaviour.edit = weather([0, 13, 18, THUNDER], NIGHT, [2, 0, 24, BLIZZARD]);
    standIn.noaa.behaviour.edit = noaaWeather([13, 19, STORM]);
  },
};

async function findAndSave(phone, look, isStormy) {
  await look('find', /Georgia/);
  await phone.tap('New Hampshire');
  await look('state', /Velvet Rocks Shelter/);
  await phone.tap({ id: 'shelter-row' });
  expect(phone.seen().isScreenHeld).toBe(true);
  await phone.wait(SAVE_MS);
  expect(phone.text()).toMatch(/Saved next 100 mi northbound/);
  expect(phone.seen().isScreenHeld).toBe(false);
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.type('Shelter name', 'libety spring');
  await look('name', /Liberty Springs Campsite/);
  await phone.tap({ id: 'shelter-row' });
  await phone.wait(SAVE_MS);
  await look('detail', /Saved next 100 mi northbound · 30 of 30 places/);
  expect(/Thunderstorms/.test(phone.text({ id: 'day-row' }))).toBe(isStormy);
  await phone.tap('Save shelter');
  await phone.tap({ id: 'day-row' });
  await look('hourly', /Now\n6 AM/);
  await phone.tap('Back');
}

async function plan(phone, look, isStormy) {
  await phone.doubleTap("I'm here");
  await look('ahead', /From Liberty Springs Campsite/);
  expect(/Thunder/.test(phone.text({ id: 'plan-day' }))).toBe(isStormy);
  await phone.tap({ id: 'plan-line' });
  await look('plan', /Your plan/);
  await phone.tap('Where are you now?');
  await look('where', /Still at Liberty Springs[^]+Use my location/);
  await phone.tap('Cancel');
  await phone.tap(/^Miles a day/);
  await look('plan-miles', /Miles a day/);
  await phone.tap('14');
  await phone.tap(/^First day/);
  await look('plan-first-day', /coldest/);
  await phone.tap('Cancel');
  await phone.tap('Done');
  expect(phone.text({ id: 'plan-line' })).toMatch(/14 mi a day/);
  await phone.wait(TOAST_MS);
  await phone.tap('Share');
  expect(phone.seen().shared).toEqual([expect.stringMatching(/^SAMPLE/)]);

  await phone.tap({ id: 'plan-day' });
  await look('day', /to Guyot/);
  expect(phone.has({ id: 'ridge-advice' })).toBe(isStormy);
  if (isStormy) {
    await phone.reveal({ id: 'ridge-advice' }, { toTop: true });
    await look('day-options', /Leave at 7:30 AM, and stop at Greenleaf Hut/);
    await phone.doubleTap({ id: 'ridge-option' });
    expect(phone.text()).toMatch(/to Greenleaf Hut · 4.8 mi · arrive 10:40 AM/);
    await phone.tap('Undo');
    expect(phone.text()).toMatch(/to Guyot · 13.6 mi · arrive 5:36 PM/);
  }
  await phone.tap(/^Leave Liberty Springs at 8/);
  await look('leaving', /The usual time/);
  await phone.tap('Cancel');
  await phone.reveal({ id: 'plan-ridge' }, { toTop: true });
  await look('day-ridge', /Franconia Ridge/);
  await phone.tap('Back');
}

async function findOtherwise(phone, look) {
  await phone.tap('Find');
  await phone.tap('Mileage');
  await phone.type('Trail mile', '1972,4');
  await phone.tap('Search');
  await look('mileage', /Little Swift River Pond Group Campsite/);
  await phone.tap('Nearby');
  await look('nearby', /You are at mile 1827.6/);
}

async function writeNote(phone, look) {
  await phone.tap('Saved');
  await phone.tap({ id: 'shelter-row' }, { holdMs: 800 });
  await phone.type('Note', 'Water at the spring');
  await look('note', /Edit note/);
  await phone.tap('Save');
  await look('saved', /Water at the spring/);
  await phone.swipe({ id: 'shelter-row' }, -200);
  await phone.tap('Delete');
  await look('saved-deleted', /Star a shelter to keep it here/);
  await phone.tap('Undo');
}

async function readInTheTent(phone, look) {
  await phone.tap('Settings');
  await look('settings', /Temperature/);
  await phone.tap('Night');
  phone.world.hasSignal = false;
  await phone.launch(at(22));
  await phone.wait(2000);
  await look('night-ahead', /Offline/);
  expect(phone.seen().announcements).toContain('Offline');
  expect(phone.text({ id: 'plan-day' })).toMatch(/41°/);
  await phone.tap('Saved');
  expect(phone.text()).toMatch(/Water at the spring/);
  await phone.tap({ id: 'shelter-row' });
  await look('night-detail', /Now 60° · Tonight 41°/);
  expect(phone.text({ id: 'status-line' })).toMatch(/Updated 16 h ago\nOffline/);
}

for (const width of [360, 390]) {
  for (const fontScale of [1, 2]) {
    test.describe(`${width} wide, with text at ${fontScale * 100}%`, () => {
      test.use({ handset: { width, fontScale, height: width === 360 ? 740 : 844 } });

      for (const [sky, brew] of Object.entries(WEATHERS)) {
        test(`the main job, in ${sky} weather`, async ({ phone, standIn, look }) => {
          const lookAt = (name, text) => look(`${sky}-${name}`, text);
          brew(standIn);
          await phone.launch(at(6));
          await findAndSave(phone, lookAt, sky === 'stormy');
          await plan(phone, lookAt, sky === 'stormy');
          await findOtherwise(phone, lookAt);
          await writeNote(phone, lookAt);
          await readInTheTent(phone, lookAt);
        });
      }
    });
  }
}
