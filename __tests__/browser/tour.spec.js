import { HOUR_MS } from '../../src/store/trail/calendar';
import { after, MOUNTAINEER, PICKLE_BRANCH, site } from '../support/sites';
import { expect, test } from './fixtures';
import { doubleText, findFaults } from './inspect';

const LONGEST_NAME = site('Little Swift River Pond Group Campsite');

function widestWeather({ days }) {
  const gale = {
    conditions: 'Snow, Freezing Drizzle/Freezing Rain, Overcast',
    windspeed: 68,
    winddir: 292,
  };
  Object.assign(days[0], gale, { tempmax: 102, tempmin: 78, windgust: 104 });
  Object.assign(days[1], gale, { tempmax: -12, tempmin: -28, windgust: null });
  Object.assign(days[0].hours[0], gale, { temp: -28 });
  delete days[2].hours;
}

const SIZES = [
  { width: 390, height: 844, scale: 1 },
  { width: 320, height: 568, scale: 1 },
  { width: 320, height: 568, scale: 2 },
];

// Each stop leaves a picture in build/screenshots.
for (const colorScheme of ['light', 'dark']) {
  for (const { scale, ...viewport } of SIZES) {
    const name = `${colorScheme}-${viewport.width}-${scale}x`;
    test.describe(name, () => {
      test.use({ colorScheme, viewport, deviceScaleFactor: 2 });

      test('every screen and state fits, has 48 dp targets, and is dark at night', async ({
        app,
        page,
        standIn,
      }) => {
        let stops = 0;
        async function look(stop, text) {
          await expect(app.text(text).first()).toBeVisible();
          await page.mouse.move(0, 0);
          await page.waitForTimeout(700); // ripples and fades
          if (scale === 2) await page.evaluate(doubleText);
          const number = String(++stops).padStart(2, '0');
          await page.screenshot({ path: `build/screenshots/${name}/${number}-${stop}.png` });
          expect
            .soft(await page.evaluate(findFaults, { night: colorScheme === 'dark' }), stop)
            .toEqual([]);
        }
        const reloadAfter = async ms => {
          await page.clock.setSystemTime(Date.now() + ms);
          await page.reload();
        };

        await look('states', 'Georgia');
        await app.text('West Virginia').click();
        await look('west-virginia', 'Ed Garvey Shelter');
        await app.searchMile('10.55');
        await look('mileage-error', 'Use at most one decimal place.');
        await app.denyLocation();
        await app.choose('Nearby');
        await look('nearby-denied', 'Open settings');
        await app.goToTab('Saved');
        await look('saved-empty', 'Star a shelter to keep it here.');

        await app.open(MOUNTAINEER);
        await app.button('Save shelter').click();
        await look('detail', /^Saved next/);
        await app.rows('day-row').nth(1).click();
        await look('hourly', '12 AM');
        await app.goToTab('Find');
        await look('mileage', 'Closest to mile 404.3');

        standIn.behaviour = { fault: after(4, 'quota'), edit: widestWeather };
        await app.open(LONGEST_NAME);
        await app.button('Save shelter').click();
        await look('detail-partial', /^Partly saved/);
        await app.rows('day-row').nth(1).scrollIntoViewIfNeeded();
        await look('detail-widest', '−28°');
        await app.rows('day-row').first().click();
        await look('hourly-widest', '12 AM');
        await app.button('Back').click();
        await app.rows('day-row').nth(2).click();
        await look('hourly-empty', 'No hourly forecast for this day.');

        await app.goToTab('Saved');
        await app.touch(app.row(LONGEST_NAME), { holdMs: 900 });
        const note = page.getByRole('textbox', { name: 'Note' });
        await note.fill(
          'Mail drop at the hostel, then fill both bottles at the pond before the long dry climb',
        );
        await look('note-too-long', /^A note holds/);
        await note.fill('Mail drop, then water');
        await app.button('Save').click();
        await look('saved', '102° / 78°');
        await app.touch(app.row(MOUNTAINEER), { dragX: -160 });
        await look('saved-swiped', 'Delete');
        await app.goToTab('Settings');
        await app.choose('km/h');
        await look('settings', 'Theme');
        await app.button('Clear offline data').click();
        await look('clear', 'Clear offline data?');
        await app.button('Cancel').click();

        standIn.behaviour = { fault: 'hang' };
        await app.open(PICKLE_BRANCH);
        await look('detail-loading', 'Getting the forecast…');
        await standIn.stop();
        await look('detail-empty', "Couldn't update forecast");

        await reloadAfter(7 * HOUR_MS);
        await app.open(MOUNTAINEER);
        await expect(app.text('Offline')).toBeVisible();
        await expect(app.text("Couldn't update forecast")).toBeHidden();
        await look('detail-offline', 'Updated 7 h ago');

        await reloadAfter(25 * HOUR_MS);
        await app.allowLocation(LONGEST_NAME.lat, LONGEST_NAME.lon);
        await app.choose('Nearby');
        await look('nearby-stale', 'Stale');
        await app.row(LONGEST_NAME).click();
        await look('detail-stale', 'Stale · Updated 25 h ago');
        await app.button('Unsave shelter').click();
        await look('unsave', 'Unsave this shelter?');
        await app.button('Cancel').click();
        await app.goToTab('Saved');
        await app.rows('segment-row').last().scrollIntoViewIfNeeded();
        await look('segments-stale', /^Partial/);

        await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
        await app.goToTab('Find');
        await app.choose('State');
        await app.choose('Nearby');
        await look('nearby-locating', 'Finding your position…');
        await page.clock.fastForward(20_000);
        await look('nearby-unavailable', 'Location unavailable');
      });
    });
  }
}
