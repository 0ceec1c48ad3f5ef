import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../tools/standIn/server';
import { serveWebBuild } from '../../tools/webBuild';

export { expect };

const DOUBLE_TAP_MS = 500;

/** Monday 10 May 2027, 10 AM on the trail. */
export const NOW = Date.parse('2027-05-10T14:00:00Z');

/** Moves only the date, from the next load on. Playwright's own clock would take over every timer. */
export const setClock = (page, time) =>
  page.addInitScript(start => {
    const loadedAt = performance.now();
    Date.now = () => start + Math.round(performance.now() - loadedAt) + (window.timeAway ?? 0);
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() });
  }, time);

/**
 * Playwright clicks faster than any hiker, so two clicks in about the same place would be a double
 * tap. Each click of the mouse is stamped far from every other; touches keep their own times.
 */
function spaceClicksOut() {
  let value = 0;
  const restamp = click => {
    value -= 1000;
    if (click.pointerType === 'mouse') Object.defineProperty(click, 'timeStamp', { value });
  };
  window.addEventListener('click', restamp, { capture: true });
}

export function drive(page) {
  const button = name => page.getByRole('button', { name, exact: true });
  const app = {
    button,
    text: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    rows: testID => page.getByTestId(testID).filter({ visible: true }),
    row: shelter => app.rows('shelter-row').filter({ hasText: shelter.name }),
    choose: name => page.getByRole('radio', { name, exact: true }).click(),
    async relaunchAt(time) {
      await setClock(page, time);
      await page.goto(page.url().split('?')[0]);
    },
    goBack: () => button('Back').click(),
    async goToTab(name) {
      while (await button('Back').isVisible()) await app.goBack();
      await page.getByRole('tab', { name }).click();
    },
    async doubleTap(element, atX) {
      await element.scrollIntoViewIfNeeded();
      await page.waitForTimeout(DOUBLE_TAP_MS);
      const { x, y, width, height } = await element.boundingBox();
      const input = await page.context().newCDPSession(page);
      const touchPoints = [{ x: atX ?? x + width / 2, y: y + height / 2 }];
      // The touches carry their own times, so a slow machine cannot pull them apart.
      const start = Date.now() / 1000;
      for (const timestamp of [start, start + 0.2]) {
        await input.send('Input.dispatchTouchEvent', {
          type: 'touchStart',
          touchPoints,
          timestamp,
        });
        await input.send('Input.dispatchTouchEvent', {
          type: 'touchEnd',
          touchPoints: [],
          timestamp: timestamp + 0.03,
        });
        await page.waitForTimeout(200);
      }
      await page.waitForTimeout(DOUBLE_TAP_MS);
    },
    async searchMile(text) {
      await app.choose('Mileage');
      await page.getByRole('textbox', { name: 'Trail mile' }).fill(text);
      await page.getByRole('textbox', { name: 'Trail mile' }).press('Enter');
    },
    async startAt(name) {
      await app.goToTab('Ahead');
      await page.getByRole('textbox', { name: 'Name or mile' }).fill(name);
      await button('Start').click();
    },
    async open(shelter) {
      await app.goToTab('Find');
      await app.searchMile(String(shelter.mile));
      await app.row(shelter).click();
    },
    async openAndSave(shelter, chip = /^Saved next/) {
      await app.open(shelter);
      await expect(app.text(chip)).toBeVisible();
    },
    /** A real finger: down on the element, held, dragged sideways, and lifted. */
    async touch(element, { holdMs = 0, dragX = 0, end = 'touchEnd' }) {
      await element.scrollIntoViewIfNeeded();
      const box = await element.boundingBox();
      const [x, y] = [box.x + box.width * 0.8, box.y + 20];
      const input = await page.context().newCDPSession(page);
      const send = (type, touchPoints) =>
        input.send('Input.dispatchTouchEvent', { type, touchPoints });
      await send('touchStart', [{ x, y }]);
      await page.waitForTimeout(holdMs);
      for (let moved = 10; moved <= Math.abs(dragX); moved += 10) {
        await send('touchMove', [{ x: x + Math.sign(dragX) * moved, y }]);
      }
      // At rest before lifting: Chromium swallows the tap that follows a fling.
      await page.waitForTimeout(200);
      await send(end, []);
    },
    async denyLocation() {
      const session = await page.context().newCDPSession(page);
      const { targetInfo } = await session.send('Target.getTargetInfo');
      await session.send('Browser.setPermission', {
        permission: { name: 'geolocation' },
        setting: 'denied',
        browserContextId: targetInfo.browserContextId,
      });
    },
    async allowLocation(latitude, longitude) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude, longitude });
    },
  };
  return app;
}

export const test = base.extend({
  async context({ context }, provide) {
    await context.addInitScript(spaceClicksOut);
    await provide(context);
  },
  build: [
    async ({ browserName }, provide, { workerIndex }) => {
      const standIn = await startStandIn({ now: () => NOW });
      const site = await serveWebBuild(`${browserName}-${workerIndex}`, standIn.variables);
      await provide({ standIn, ...site });
      await Promise.all([site.close(), standIn.stop()]);
    },
    { scope: 'worker' },
  ],
  async standIn({ build: { standIn } }, provide) {
    await standIn.resume();
    standIn.reset();
    await provide(standIn);
    await standIn.stop();
  },
  async app({ page, build, standIn }, provide) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      const isOurs = [build.url, ...Object.values(standIn.variables)].some(url =>
        request.url().startsWith(url),
      );
      if (!isOurs) problems.push(`asked for ${request.url()}`);
    });
    await setClock(page, NOW);
    await page.goto(build.url);
    await provide(drive(page));
    expect(problems).toEqual([]);
  },
});
