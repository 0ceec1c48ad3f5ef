import { after, AHEAD, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS, SAVED } from '../support/sites';
import { weather } from '../support/weather';
import { expect, NOW, test } from './fixtures';

test('1. a fresh install lists 14 states, and Saved is empty', async ({ app }) => {
  await expect(app.rows('state-row')).toHaveCount(14);
  await expect(app.text('Sample weather, not a forecast')).toBeVisible();
  await app.goToTab('Saved');
  await expect(app.text('Star a shelter to keep it here.')).toBeVisible();
});

test('2. opening mile 400 online shows its days and completes the next 100 miles', async ({
  app,
  standIn,
}) => {
  standIn.behaviour.delayMs = 200;
  await app.openAndSave(MOUNTAINEER, /^Saving next 100 mi northbound… \d+ of \d+ places$/);
  await expect(app.rows('day-row')).toHaveCount(15);
  await expect(app.rows('day-row').first()).toHaveAccessibleName(
    /^Today, .+, high .+°, night's low .+°, wind \d+ mph/,
  );
  await expect(app.text(SAVED)).toBeVisible();
  await app.goToTab('Saved');
  await expect(app.rows('segment-row')).toContainText(['Mile 404.3–504.3Complete']);
});

test('3. with the provider gone and the page reloaded, mile 480 has its days and hours', async ({
  app,
  page,
  standIn,
}) => {
  await app.openAndSave(MOUNTAINEER);
  await standIn.stop();
  await page.reload();
  await app.open(SAUNDERS);
  await expect(app.text('Offline')).toBeVisible();
  await expect(app.rows('day-row')).toHaveCount(15);
  await app.rows('day-row').nth(6).click();
  await expect(app.rows('hour-row').filter({ hasText: '11 PM' })).toContainText(/°.+mph/);
});

test('4. offline, mile 700 says that it has no saved forecast', async ({ app, standIn }) => {
  await standIn.stop();
  await app.open(PICKLE_BRANCH);
  await expect(
    app.text('No saved forecast for this shelter. Open it once with signal.'),
  ).toBeVisible();
});

test('5. in °C, a saved high of 50 °F shows as 10°', async ({ app, standIn }) => {
  standIn.behaviour.edit = weather([0, 0, 24, { temp: 50 }], [1, 0, 6, { temp: 32 }]);
  await app.openAndSave(MOUNTAINEER);
  await app.goToTab('Settings');
  await app.choose('°C');
  await app.goToTab('Find');
  await expect(app.row(SAUNDERS)).toContainText('high 10°tonight 0°');
});

test('6. Mileage refuses "abc" and lists 20 shelters around 1000.5', async ({ app, page }) => {
  await app.searchMile('1000.5');
  await expect(app.rows('shelter-row')).toHaveCount(20);
  await expect(app.text('Closest to mile 1000.5')).toBeInViewport();
  const listed = await app.rows('shelter-row').allTextContents();
  await app.searchMile('abc');
  await expect(page.getByRole('alert')).toContainText('not a number');
  await expect(app.rows('shelter-row')).toHaveText(listed);
});

test('7. Nearby explains a denied permission and what to do in a browser', async ({ app }) => {
  await app.denyLocation();
  await app.choose('Nearby');
  await expect(app.text('Location permission is off')).toBeVisible();
  await expect(app.text(/Allow location for this site/)).toBeVisible();
  await app.allowLocation(SAUNDERS.lat, SAUNDERS.lon);
  await app.button('Try again').click();
  await expect(app.text(/^You are at/)).toBeVisible();
  await app.denyLocation();
  await app.button('Locate again').click();
  await app.button('Use Mileage').click();
  await expect(app.button('Search')).toBeVisible();
});

test('8. Nearby puts the nearest shelter first, with its distance', async ({ app }) => {
  await app.allowLocation(SAUNDERS.lat + 0.01, SAUNDERS.lon);
  await app.choose('Nearby');
  await expect(app.rows('shelter-row')).toHaveCount(10);
  await expect(app.rows('shelter-row').first()).toContainText(
    /^Saunders Shelter.+0\.7\smi straight-line/s,
  );
});

test('9. a day opens its 24 hours', async ({ app }) => {
  await app.openAndSave(MOUNTAINEER);
  await app.rows('day-row').nth(6).click();
  await expect(app.rows('hour-row')).toHaveCount(24);
  await app.button('Back').click();
  await expect(app.text('Shelter · Mile 404.3')).toBeVisible();
});

test('10. a long press writes a note, and a swipe deletes the star but not the forecast', async ({
  app,
  page,
  standIn,
}) => {
  await app.openAndSave(MOUNTAINEER);
  await app.button('Save shelter').click();
  await app.goToTab('Saved');
  await app.touch(app.row(MOUNTAINEER), { holdMs: 900 });
  await page.getByRole('textbox', { name: 'Note' }).fill('Resupply');
  await app.button('Save').click();
  await expect(app.row(MOUNTAINEER)).toContainText('Resupply');

  await app.touch(app.row(MOUNTAINEER), { dragX: -160 });
  await app.button('Delete').tap();
  await expect(app.text('Star a shelter to keep it here.')).toBeVisible();
  await standIn.stop();
  await app.open(MOUNTAINEER);
  await expect(app.text('Offline')).toBeVisible();
  await expect(app.rows('day-row')).toHaveCount(15);
});

test('a swipe with a mouse does not open the shelter', async ({ app, page }) => {
  await app.openAndSave(MOUNTAINEER);
  await app.button('Save shelter').click();
  await app.goToTab('Saved');
  const { y } = await app.row(MOUNTAINEER).boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(140, y + 20, { steps: 16 });
  await page.mouse.up();
  await app.button('Delete').click();
  await expect(app.text('Star a shelter to keep it here.')).toBeVisible();
});

test('a row still opens after a swipe that was interrupted', async ({ app }) => {
  await app.openAndSave(MOUNTAINEER);
  await app.button('Save shelter').click();
  await app.goToTab('Saved');
  await app.touch(app.row(MOUNTAINEER), { dragX: -40, end: 'touchCancel' });
  await expect(async () => {
    await app.touch(app.row(MOUNTAINEER), {});
    await expect(app.text('Shelter · Mile 404.3')).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 10_000 });
});

test('11. the night theme reaches every screen without a restart', async ({ app, page }) => {
  const textColor = text => expect(app.text(text)).toHaveCSS('color', 'rgb(226, 227, 227)');
  await app.goToTab('Settings');
  await app.choose('Night');
  await app.goToTab('Saved');
  await textColor('Star a shelter to keep it here.');
  await app.goToTab('Find');
  await textColor('Georgia');
  await app.openAndSave(MOUNTAINEER);
  await textColor('Updated just now');
  await app.rows('day-row').first().click();
  await textColor('Updated just now');
  await app.relaunchAt(NOW);
  await textColor('Georgia');
});

test('12. a 429 leaves the segment partial, and a later open resumes it', async ({
  app,
  standIn,
}) => {
  standIn.behaviour.fault = after(4, 'quota');
  standIn.noaa.behaviour.fault = 'quota';
  await app.openAndSave(MOUNTAINEER, /^Partly saved/);
  await app.goToTab('Saved');
  await expect(app.rows('segment-row')).toContainText([
    `Partial · northbound4 of ${AHEAD + 1} places`,
  ]);
  standIn.behaviour = {};
  await app.openAndSave(PICKLE_BRANCH);
  await app.goToTab('Saved');
  await expect(app.rows('segment-row')).toContainText(['Complete', 'Complete']);
});

test('the browser holds the screen awake for as long as a save lasts', async ({
  app,
  page,
  standIn,
}) => {
  await page.evaluate(() => {
    window.locks = [];
    navigator.wakeLock.request = async () => {
      window.locks.push('held');
      return { release: () => window.locks.push('released') };
    };
  });
  standIn.behaviour.delayMs = 200;
  await app.openAndSave(MOUNTAINEER);
  await expect.poll(() => page.evaluate(() => window.locks)).toEqual(['held', 'released']);
});

test('a wake lock that was refused before any tap is asked for again at the next', async ({
  app,
  page,
  standIn,
}) => {
  standIn.behaviour.fault = after(2, 'hang');
  await app.open(MOUNTAINEER);
  await expect(app.rows('day-row').first()).toBeVisible();
  await page.addInitScript(() => {
    window.locks = [];
    document.addEventListener('pointerdown', () => (window.wasTapped = true), true);
    navigator.wakeLock.request = async () => {
      window.locks.push(window.wasTapped ? 'held' : 'refused');
      if (!window.wasTapped) throw new Error('NotAllowedError');
    };
  });
  await app.relaunchAt(NOW + 1000);
  await expect.poll(() => page.evaluate(() => window.locks)).toEqual(['refused']);
  await app.goToTab('Saved');
  expect(await page.evaluate(() => window.locks)).toEqual(['refused', 'held']);
});

for (const key of ['Enter', 'Space']) {
  test(`${key} picks a choice`, async ({ app, page }) => {
    await app.goToTab('Settings');
    await page.getByRole('radio', { name: '°C' }).press(key);
    await expect(page.getByRole('radio', { name: '°C' })).toBeChecked();
  });
}

test('Locate again gives a new fix within the minute', async ({ app, page }) => {
  // As a browser does, this gives its last fix again to anyone who accepts an old one.
  await page.evaluate(
    places => {
      let last;
      navigator.geolocation.getCurrentPosition = (found, _, { maximumAge }) => {
        if (!last || !maximumAge) last = places.shift();
        found({ coords: { latitude: last.lat, longitude: last.lon, accuracy: 5 } });
      };
    },
    [MOUNTAINEER, PICKLE_BRANCH],
  );
  await app.choose('Nearby');
  await expect(app.text(/mile.404\.3$/)).toBeVisible();
  await app.button('Locate again').click();
  await expect(app.text(/mile.698\.8$/)).toBeVisible();
});

test('with no share sheet, Share copies the week', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.startAt(MOUNTAINEER.name);
  await expect(app.text(/^Saved to/)).toBeVisible();
  await app.button('Share').click();
  await expect(app.text(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /May10 10a fcst from Mtneer Falls thru .* Mo /,
  );
});
