import { featureFor } from '../../tools/standIn/weatherService';
import { launchOptions } from '../../tools/webBuild';
import { holdRequests, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { drive, expect, NOW, setClock, test } from './fixtures';

// The cache that keeps a page for Back is off by default.
test.use({
  launchOptions: { ...launchOptions, ignoreDefaultArgs: ['--disable-back-forward-cache'] },
});

const stored = (page, key) => page.evaluate(name => localStorage.getItem(`sample:${name}`), key);
const forecastCount = page =>
  page.evaluate(() => Object.keys(localStorage).filter(key => key.includes(':forecast:')).length);
const addressOf = (build, place) => `${build.url}?go=place/${place.id}`;

async function openTab(context, url) {
  const page = await context.newPage();
  await setClock(page, NOW);
  await page.goto(url);
  return page;
}

async function typeNote(page, place, note) {
  const app = drive(page);
  await app.goToTab('Saved');
  await app.touch(app.row(place), { holdMs: 900 });
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

async function starNoteAndStart(page) {
  const app = drive(page);
  await app.button('Save shelter').click();
  await app.button("I'm here").click();
  await typeNote(page, SAUNDERS, 'Second');
  await app.button('Save').click();
  await expect(app.row(SAUNDERS)).toContainText('Second');
}

async function expectBothAfterEditingFirst(page) {
  await typeNote(page, MOUNTAINEER, 'First');
  await drive(page).button('Save').click();
  for (const key of ['saved', 'copy:saved']) {
    await expect.poll(() => stored(page, key)).toMatch(/"First".+"Second"/);
  }
  expect(await stored(page, 'plan')).toContain(SAUNDERS.id);
}

test.describe('with a star in the first page', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAndSave(MOUNTAINEER);
    await app.button('Save shelter').click();
    await app.goToTab('Saved');
  });

  test('a page that Back restores does not write over what came after it', async ({
    page,
    build,
  }) => {
    await page.evaluate(
      url => {
        window.isFirstPage = true;
        window.location.href = url;
      },
      addressOf(build, SAUNDERS),
    );
    await starNoteAndStart(page);
    await expect(async () => {
      await page.evaluate(() => window.isFirstPage || window.history.back());
      await page.waitForTimeout(500);
      expect(await page.evaluate(() => window.isFirstPage)).toBe(true);
    }).toPass({ timeout: 15_000 });
    await expectBothAfterEditingFirst(page);
  });

  test('nor does a tab that was frozen', async ({ page, context, build }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setWebLifecycleState', { state: 'frozen' });
    const second = await openTab(context, addressOf(build, SAUNDERS));
    await starNoteAndStart(second);
    await second.close();
    await devtools.send('Page.setWebLifecycleState', { state: 'active' });
    await page.bringToFront();
    await expectBothAfterEditingFirst(page);
  });

  test('a half-typed note outlasts a visit to another tab', async ({
    app,
    page,
    context,
    build,
  }) => {
    await typeNote(page, MOUNTAINEER, 'Half a thought');
    await starNoteAndStart(await openTab(context, addressOf(build, SAUNDERS)));
    await app.button('Save').click();
    await expect(app.rows('shelter-row')).toContainText(['Half a thought', 'Second']);
    await expect.poll(() => stored(page, 'saved')).toMatch(/"Half a thought".+"Second"/);
  });
});

test('two tabs that save at once keep both segments, and the warning', async ({
  app,
  page,
  context,
  build,
  standIn,
}) => {
  standIn.behaviour.delayMs = 600;
  standIn.alerts.behaviour.edit = (reply, { query }) =>
    (reply.features = [
      featureFor(query.get('zone').split(','), NOW, { event: 'Winter Storm Warning' }),
    ]);
  await app.open(MOUNTAINEER);
  await expect(app.rows('day-row').first()).toBeVisible();
  await expect.poll(() => stored(page, 'alerts')).toContain('Winter Storm Warning');
  const warnings = JSON.parse(await stored(page, 'alerts')).data.items.map(({ id }) => id);
  const second = drive(await openTab(context, addressOf(build, PICKLE_BRANCH)));
  await second.goToTab('Saved');
  await expect(second.rows('segment-row')).toContainText(['Complete · ', 'Complete · ']);
  const kept = JSON.parse(await stored(page, 'alerts')).data.items.map(({ id }) => id);
  expect(kept).toEqual(expect.arrayContaining(warnings));
});

test('what one tab has cleared, the other does not bring back', async ({
  app,
  page,
  context,
  build,
  standIn,
}) => {
  const provider = holdRequests({ except: 2 });
  standIn.behaviour.fault = provider.fault;
  await app.open(MOUNTAINEER);
  await expect.poll(() => provider.held.length).toBe(4);
  const second = drive(await openTab(context, `${build.url}?go=settings`));
  await second.button('Clear offline data').click();
  await second.button('Clear').click();
  await expect(second.text('0 forecasts on this phone.')).toBeVisible();
  standIn.reset();
  provider.answerAll();
  await page.waitForTimeout(1500);
  expect(await forecastCount(page)).toBe(0);
});

test('a tab that has heard of no other owner still writes nothing', async ({ app, page }) => {
  await app.openAndSave(MOUNTAINEER);
  await page.evaluate(() => {
    const star = document.querySelector('[aria-label="Save shelter"]');
    // The mark changes after the press has been let through, and before the write.
    star.addEventListener('click', () => localStorage.setItem('owner', 'another page'));
  });
  await app.button('Save shelter').click();
  await expect(app.button('Unsave shelter')).toBeVisible();
  await page.waitForTimeout(500);
  expect(await stored(page, 'saved')).not.toContain(MOUNTAINEER.id);
});

test('a browser with no Web Locks runs and saves', async ({ app, page }) => {
  await page.addInitScript(() => delete window.Navigator.prototype.locks);
  await page.reload();
  await app.openAndSave(MOUNTAINEER);
  expect(await forecastCount(page)).toBe(12);
});

for (const [what, remove, isEmptied] of [
  ['deleted', second => second.rows('segment-row').getByRole('button').click(), false],
  [
    'cleared',
    async second => {
      await second.goToTab('Settings');
      await second.button('Clear offline data').click();
      await second.button('Clear').click();
    },
    true,
  ],
]) {
  test(`what one tab has ${what} stays gone when another shows the shelter`, async ({
    app,
    page,
    context,
    build,
  }) => {
    await app.openAndSave(MOUNTAINEER);
    await remove(drive(await openTab(context, `${build.url}?go=saved`)));
    await expect.poll(() => stored(page, 'segments')).not.toContain(MOUNTAINEER.id);
    await page.bringToFront();
    await page.evaluate(() => {
      window.dispatchEvent(new window.Event('focus'));
      setTimeout(() => document.dispatchEvent(new window.Event('visibilitychange')), 500);
    });
    await page.waitForTimeout(2000);
    expect(await stored(page, 'segments')).not.toContain(MOUNTAINEER.id);
    expect(await forecastCount(page)).toBe(isEmptied ? 0 : 12);
    await expect(app.text(/^No saved forecast/)).toBeVisible({ visible: isEmptied });
  });
}

for (const away of ['another tab', 'a freeze']) {
  test(`a shelter whose reply had not come is fetched after ${away}`, async ({
    app,
    page,
    context,
    build,
    standIn,
  }) => {
    standIn.behaviour.fault = 'hang';
    await app.open(MOUNTAINEER);
    await expect.poll(() => standIn.requests.length).toBe(1);
    if (away === 'a freeze')
      await page.evaluate(() => document.dispatchEvent(new window.Event('freeze')));
    else await drive(await openTab(context, `${build.url}?go=saved`)).goToTab('Settings');
    standIn.reset();
    await page.bringToFront();
    await page.evaluate(() => window.dispatchEvent(new window.Event('focus')));
    await expect(app.text(/^Saved next/)).toBeVisible();
  });
}
