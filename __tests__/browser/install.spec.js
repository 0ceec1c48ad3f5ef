import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { serveFolder } from '../../tools/webBuild';
import { MOUNTAINEER, site } from '../support/sites';
import { drive, expect, NOW, setClock, test } from './fixtures';

const FONTANA = site('Fontana Dam Shelter');
const HOST = 'build/web/host';
const FOLDER = `${HOST}/some/folder`;

test.describe('from a folder of a static host', () => {
  test.use({ serviceWorkers: 'allow' });
  // Chromium decides when a new worker takes over, and can put it off for minutes.
  test.describe.configure({ retries: 1 });

  let host;
  test.beforeEach(async ({ build, page, standIn }) => {
    standIn.reset();
    rmSync(HOST, { recursive: true, force: true });
    cpSync(build.outDir, FOLDER, { recursive: true });
    host = await serveFolder(HOST);
    await setClock(page, NOW);
    await page.addInitScript(() => {
      navigator.storage.persist = () => (window.askedToPersist = true);
    });
    await page.goto(`${host.url}some/folder/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await drive(page).openAndSave(FONTANA);
    await drive(page).button("I'm here").click();
  });
  test.afterEach(() => host.close());

  test('the app installs, and reads Ahead after a reload with no network', async ({
    page,
    context,
    standIn,
  }) => {
    const app = drive(page);
    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
    const cached = await page.evaluate(async () => {
      const all = await Promise.all(
        (await window.caches.keys()).map(name => window.caches.open(name)),
      );
      return (await Promise.all(all.map(cache => cache.keys()))).flat().map(({ url }) => url);
    });
    expect(cached.filter(url => !url.startsWith(`${host.url}some/folder/`))).toEqual([]);
    expect(cached.join()).toContain('.js');

    await Promise.all([host.close(), standIn.stop(), context.setOffline(true)]);
    await app.relaunchAt(NOW + 24 * 3_600_000);
    await expect(app.text('Offline')).toBeVisible();
    await expect(app.rows('plan-day').first()).toHaveAccessibleName(/ mi, .+ low \d+°/);
    await page.goto(`${host.url}some/folder/?go=place/${FONTANA.id}`);
    await expect(app.rows('day-row').first()).toBeVisible();
  });

  test('a new version is taken without losing data', async ({ page }) => {
    const edit = (file, from, to) =>
      writeFileSync(
        `${FOLDER}/${file}`,
        readFileSync(`${FOLDER}/${file}`, 'utf8').replace(from, to),
      );
    edit('index.html', '<title>', '<title>Next ');
    edit('sw.js', /(index\.html.,\s*.?revision.?:\s*.)\w/, '$1next');
    // The page stays open until the new worker has taken over, as it would in a hiker's hand.
    await page.evaluate(async () => {
      const { serviceWorker } = navigator;
      const takenOver = new Promise(done => (serviceWorker.oncontrollerchange = done));
      await (await serviceWorker.ready).update();
      await takenOver;
    });
    await page.reload();
    await expect(page).toHaveTitle(/^Next/);
    await expect(drive(page).rows('plan-day').first()).toHaveAccessibleName(/low \d+°/);
  });
});

test("the browser's Back and Forward work", async ({ app, page }) => {
  await app.text('Tennessee').click();
  await app.row(MOUNTAINEER).click();
  await app.rows('day-row').nth(1).click();
  await expect(page).toHaveURL(new RegExp(`\\?go=place/${MOUNTAINEER.id}/2027-05-11$`));
  await page.goBack();
  await expect(app.text('Shelter · Mile 404.3')).toBeVisible();
  await page.goBack();
  await expect(app.row(MOUNTAINEER)).toBeVisible();
  await page.goForward();
  await expect(app.button("I'm here")).toBeVisible();
});

test.describe('with a dialog open', () => {
  test.beforeEach(async ({ app }) => {
    await app.goToTab('Saved');
    await app.goToTab('Settings');
    await app.button('Clear offline data').click();
    await expect(app.rows('dialog')).toBeVisible();
  });

  test('Back works after a reload', async ({ app, page }) => {
    await page.reload();
    await expect(app.button('Clear offline data')).toBeVisible();
    await page.evaluate(() => window.history.back());
    await expect(page).not.toHaveURL(/go=settings/);
    await expect(app.button('Clear offline data')).toBeHidden();
  });

  test('going back two entries shows the page of the address', async ({ app, page }) => {
    await page.evaluate(() => window.history.go(-2));
    await expect(page).not.toHaveURL(/go=settings/);
    await expect(app.rows('dialog')).toBeHidden();
    await expect(app.button('Clear offline data')).toBeHidden();
  });
});

test('"I\'m here" on a shared address shows the week, and a reload stays there', async ({
  app,
  page,
  build,
}) => {
  await page.goto(`${build.url}?go=place/${FONTANA.id}`);
  await app.button("I'm here").click();
  await expect(app.text('From Fontana Dam Shelter')).toBeVisible();
  await expect(page).toHaveURL(/\?go=ahead$/);
  await page.reload();
  await expect(app.rows('plan-day').first()).toBeVisible();
});

test("a shared address opens its place and leaves the hiker's start; a bad one says so", async ({
  app,
  page,
  build,
}) => {
  await app.openAndSave(FONTANA);
  await app.button("I'm here").click();
  await page.goto(`${build.url}?go=place/${MOUNTAINEER.id}/2027-05-11&from=a-friend`);
  await expect(app.rows('hour-row').first()).toBeVisible();
  await app.goBack();
  await app.goBack();
  await expect(app.text('From Fontana Dam Shelter')).toBeVisible();
  for (const bad of ['place/nowhere', `place/${FONTANA.id}/soon`, 'state/constructor', '%']) {
    await page.goto(`${build.url}?go=${bad}`);
    await expect(app.text(/^That link doesn't lead/)).toBeVisible();
    await expect(app.text('From Fontana Dam Shelter')).toBeVisible();
  }
});

for (const [userAgent, isInstalled, isTold] of [
  ['iPhone; Safari', false, true],
  ['iPhone; Safari', true, false],
  ['Android; Chrome', false, false],
]) {
  test.describe(`on ${userAgent}, ${isInstalled ? 'installed' : 'in a tab'}`, () => {
    test.use({ userAgent });
    test(`the Home Screen is ${isTold ? '' : 'not '}advised`, async ({ app, page }) => {
      await page.addInitScript(value => (navigator.standalone = value), isInstalled);
      await page.reload();
      await expect(app.text('Georgia')).toBeVisible();
      await expect(page.getByText('Add this to your Home Screen first')).toBeVisible({
        visible: isTold,
      });
      if (!isTold) return;
      await app.button('OK').click();
      await page.reload();
      await expect(page.getByText('Add this to your Home Screen first')).toBeVisible();
      expect((await page.locator('#home-screen').boundingBox()).height).toBeLessThan(30);
    });
  });
}
