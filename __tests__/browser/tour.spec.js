import { after, MOUNTAINEER, PICKLE_BRANCH, site } from '../support/sites';
import { noaaWeather, RAIN, SNOW, THUNDER, weather } from '../support/weather';
import { expect, NOW, test } from './fixtures';
import { doubleText, findFaults } from './inspect';

const HOUR = 3_600_000;
const LONGEST_NAME = site('Little Swift River Pond Group Campsite');

const GALE = { windspeed: 68, winddir: 292, windgust: 104 };
function blizzard(reply) {
  weather(
    [0, 0, 24, { temp: 18 }],
    [0, 13, 24, { ...SNOW, ...GALE, snow: 1.1, precip: 0.1, temp: -12 }],
    [1, 0, 24, { ...SNOW, temp: -28, windspeed: 20 }],
    [3, 4, 9, { ...RAIN, preciptype: ['freezingrain'], temp: 31 }],
    [4, 12, 16, { temp: 102 }],
  )(reply);
  delete reply.days[2].hours;
}

const NIGHTS = [48, 36, 41, 29, 44].map((temp, day) => [day + 1, 0, 8, { temp }]);
const STORM = { thunderstorm_probability: 40, precipitation_probability: 80, wind_gusts_10m: 52 };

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

      let look;
      test.beforeEach(({ app, page }) => {
        look = async (stop, text) => {
          await expect(app.text(text).first()).toBeVisible();
          await page.mouse.move(0, 0);
          await page.waitForTimeout(600); // ripples and fades
          if (scale === 2) await page.evaluate(doubleText);
          await page.screenshot({ path: `build/screenshots/${name}/${stop}.png` });
          expect
            .soft(await page.evaluate(findFaults, { night: colorScheme === 'dark' }), stop)
            .toEqual([]);
        };
      });

      test('Find, Saved and Settings fit, have 48 dp targets, and are dark at night', async ({
        app,
        page,
        standIn,
      }) => {
        await look('find-states', 'Georgia');
        await page.getByRole('textbox', { name: 'Shelter name' }).fill('clingmans');
        await look('find-name', 'Kuwohi');
        await page.getByRole('textbox', { name: 'Shelter name' }).fill('');
        await app.text('West Virginia').click();
        await look('find-west-virginia', 'Ed Garvey Shelter');
        await app.goBack();
        await app.searchMile('10.55');
        await look('find-mileage-error', 'Use at most one decimal place.');
        await app.denyLocation();
        await app.choose('Nearby');
        await look('find-nearby-denied', 'Try again');
        await app.goToTab('Saved');
        await look('saved-empty', 'Star a shelter to keep it here.');

        await app.openAndSave(MOUNTAINEER);
        await app.button('Save shelter').click();
        await app.goBack();
        await look('find-mileage', 'Closest to mile 404.3');
        standIn.reset({ fault: after(5, 'quota') });
        standIn.behaviour.edit = blizzard;
        await app.openAndSave(LONGEST_NAME, /^Partly saved/);
        await app.button('Save shelter').click();

        await app.goToTab('Saved');
        await app.touch(app.row(LONGEST_NAME), { holdMs: 900 });
        const note = page.getByRole('textbox', { name: 'Note' });
        await note.fill(
          'Mail drop at the hostel, then fill both bottles at the pond before the long dry climb',
        );
        await look('saved-note-too-long', /^A note holds/);
        await note.fill('Mail drop, then water');
        await app.button('Save').click();
        await look('saved', 'Mail drop, then water');
        await app.touch(app.row(MOUNTAINEER), { dragX: -160 });
        await look('saved-swiped', 'Delete');
        await app.goToTab('Settings');
        await look('settings', 'Theme');
        await app.button('Clear offline data').click();
        await look('settings-clear', 'Clear offline data?');
        await app.button('Cancel').click();

        await standIn.stop();
        await app.relaunchAt(NOW + 25 * HOUR);
        await app.allowLocation(LONGEST_NAME.lat + 0.01, LONGEST_NAME.lon);
        await app.choose('Nearby');
        await look('find-nearby-old', /2[56]\sh old/);
        await app.goToTab('Saved');
        await app.rows('segment-row').last().scrollIntoViewIfNeeded();
        await look('saved-stale', /^Partial/);
      });

      test('so do Detail and Hourly, in all weathers', async ({ app, page, standIn }) => {
        standIn.alerts.behaviour.edit = reply => (reply.features = []);
        await app.openAndSave(MOUNTAINEER);
        await look('detail', /^Saved next/);
        if (viewport.height === 844) {
          expect((await app.rows('day-row').first().boundingBox()).y).toBeLessThan(844 / 3);
        }
        await app.rows('day-row').nth(1).click();
        await look('hourly', '12 AM');

        standIn.behaviour.edit = weather(
          [0, 0, 9, { temp: 70, source: 'obs' }],
          [0, 12, 18, { temp: 74 }],
          [0, 13, 17, { ...THUNDER, precip: 0.6, windgust: 52, temp: 66 }],
        );
        await app.open(MOUNTAINEER);
        await look('detail-thunder', /^Thunderstorms 1/);
        await app.rows('day-row').first().click();
        await look('hourly-thunder', /^Thunderstorms/);

        standIn.reset();
        standIn.behaviour.edit = blizzard;
        await app.openAndSave(LONGEST_NAME);
        await look('detail-blizzard', /^Saved next/);
        await app
          .rows('day-row')
          .first()
          .evaluate(row => row.scrollIntoView());
        await look('detail-blizzard-days', /^Bitter cold/);
        await app.rows('day-row').first().click();
        await look('hourly-blizzard', /^Now/);
        await app.button('Next: Tue, May 11').click();
        await app.button('Next: Wed, May 12').click();
        await look('hourly-empty', 'No hourly forecast for this day.');

        standIn.reset({ fault: 'hang' });
        await app.open(PICKLE_BRANCH);
        await look('detail-loading', 'Getting the forecast…');
        await standIn.stop();
        await look('detail-empty', "Couldn't update forecast");
        await app.relaunchAt(NOW + 25 * HOUR);
        await app.open(MOUNTAINEER);
        await expect(app.text('Offline')).toBeVisible();
        await look('detail-stale', /^Stale\s· Updated 2[56]\sh ago/);
      });

      test('so do the week and the day: fine, in a storm and stale', async ({
        app,
        page,
        standIn,
      }) => {
        await app.relaunchAt(NOW - 4 * HOUR);
        await app.goToTab('Ahead');
        await look('ahead-empty', 'Where do you start?');
        standIn.alerts.behaviour.edit = reply => (reply.features = []);
        standIn.behaviour.edit = weather(...NIGHTS);
        standIn.noaa.behaviour.edit = noaaWeather();
        await app.startAt('Liberty Springs');
        await look('ahead-fine', /^Saved to/);
        await expectWeekInView(app);
        await app.rows('plan-day').first().click();
        await look('day-fine', /^Leave Liberty/);
        await app.goBack();

        standIn.behaviour.edit = weather([0, 13, 17, RAIN], ...NIGHTS, [
          2,
          9,
          15,
          { ...RAIN, temp: 43 },
        ]);
        standIn.noaa.behaviour.edit = noaaWeather(
          [0, 240, { temperature_2m: 51 }],
          [11, 18, STORM],
        );
        await app.relaunchAt(NOW - HOUR / 2);
        await look('ahead-storm', /^Thunder/);
        await expectWeekInView(app);
        await app.rows('plan-day').first().click();
        await look('day-storm', /^Thunder /);
        await app
          .rows('plan-ridge')
          .first()
          .evaluate(row => row.scrollIntoView());
        await look('day-storm-ridge', 'Franconia Ridge');
        await app.goBack();

        await standIn.stop();
        await app.relaunchAt(NOW + 74 * HOUR);
        await expect(app.text('Offline')).toBeVisible();
        await look('ahead-stale', /Stale/);
        await expectWeekInView(app);
        await app.rows('plan-day').first().click();
        await look('day-stale', /Stale/);
        await app.goBack();
        await page.getByTestId('plan-line').click();
        await look('ahead-plan', 'Your plan');
      });

      test('so do the advice, a ridge and the fords', async ({ app, standIn }) => {
        const lookAt = async (stop, testID, text) => {
          await app
            .rows(testID)
            .first()
            .evaluate(row => row.scrollIntoView());
          await look(stop, text);
        };
        standIn.behaviour.edit = weather(...NIGHTS);
        standIn.noaa.behaviour.edit = noaaWeather([37, 42, STORM]);
        standIn.rain.behaviour.edit = noaaWeather([64, 78, { precipitation: 0.3 }]);
        await app.relaunchAt(NOW + 10 * HOUR);
        await app.startAt('Liberty Springs');
        await app.rows('plan-day').nth(1).click();
        await lookAt('day-advice', 'ridge-advice', /: thunder /);
        await lookAt('day-ridge', 'plan-ridge', 'Franconia Ridge');
        await app.open(site('Leeman Brook Lean-to'));
        await app.button("I'm here").click();
        await lookAt('ahead-fords', 'plan-day', /may be high/);
        await app.rows('plan-day').nth(1).click();
        await lookAt('day-fords', 'plan-ford', 'May be high');
      });

      async function expectWeekInView(app) {
        if (scale === 2) return;
        const days = app.rows('plan-day');
        await expect(days.nth(viewport.height === 844 ? 4 : 0)).toBeInViewport({ ratio: 0.99 });
        expect((await days.first().boundingBox()).y).toBeLessThan(844 / 3);
      }
    });
  }
}
