import { MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { THUNDER, weather } from '../support/weather';
import { expect, test } from './fixtures';

test.describe('a double tap does one thing', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('wherever it lands on "Clear offline data", the dialog waits', async ({ app, page }) => {
    await app.openAndSave(MOUNTAINEER);
    await app.goToTab('Settings');
    const clear = app.button('Clear offline data');
    await clear.click();
    const confirm = await app.button('Clear').boundingBox();
    await app.button('Cancel').click();
    // Scrolled so that the dialog's own button will come to lie under the finger.
    const { y } = await clear.boundingBox();
    await page.mouse.wheel(0, y - confirm.y);
    await expect
      .poll(async () => Math.abs((await clear.boundingBox()).y - confirm.y))
      .toBeLessThan(20);
    await app.doubleTap(clear, confirm.x + confirm.width / 2);
    await expect(app.text('Clear offline data?')).toBeVisible();
    await expect(page.getByText(/^[1-9]\d forecasts on this phone/)).toBeAttached();
  });

  test("on a dialog's button, nothing behind it changes", async ({ app, page }) => {
    await app.goToTab('Settings');
    const chosen = () => page.getByRole('radio', { checked: true }).allTextContents();
    const before = await chosen();
    await app.button('Clear offline data').click();
    const cancel = await app.button('Cancel').boundingBox();
    await app.button('Cancel').click();
    const night = page.getByRole('radio', { name: 'Night' });
    await page.mouse.wheel(0, (await night.boundingBox()).y - cancel.y);
    await page.waitForTimeout(600);
    await app.button('Clear offline data').dispatchEvent('click');
    await app.doubleTap(app.button('Cancel'));
    await expect(app.text('Clear offline data?')).toBeHidden();
    expect(await chosen()).toEqual(before);
  });

  test("on a segment's bin, one goes, and Undo brings it back", async ({ app }) => {
    await app.openAndSave(MOUNTAINEER);
    await app.openAndSave(PICKLE_BRANCH);
    await app.goToTab('Saved');
    await app.doubleTap(app.button('Delete segment Mile 404.3–504.3'));
    await expect(app.rows('segment-row')).toHaveText([/Mile 698.8/]);
    await app.button('Undo').tap();
    await expect(app.rows('segment-row')).toHaveCount(2);
  });

  test('on a state, no shelter opens; on the star, it is starred', async ({ app, standIn }) => {
    await app.doubleTap(app.text('Virginia'));
    await expect(app.row(SAUNDERS)).toBeVisible();
    expect(standIn.requests).toEqual([]);
    await app.row(SAUNDERS).tap();
    await app.doubleTap(app.button('Save shelter'));
    await expect(app.button('Unsave shelter')).toBeVisible();
  });
});

test.describe('a list keeps its place', () => {
  test('the states, after Maine', async ({ app }) => {
    await app.text('Maine').click();
    await app.goBack();
    await expect(app.text('Maine')).toBeInViewport();
    await expect(app.text('Georgia')).not.toBeInViewport();
  });

  test("a state's sites, far down", async ({ app }) => {
    await app.text('Virginia').click();
    await app.row(PICKLE_BRANCH).click();
    await app.goBack();
    await expect(app.row(PICKLE_BRANCH)).toBeInViewport();
  });

  test('a mileage list, while forecasts arrive and after Back; only a search moves it', async ({
    app,
    standIn,
  }) => {
    const closest = app.text('Closest to mile 404.3');
    const last = app.rows('shelter-row').nth(19);
    standIn.behaviour.delayMs = 1500;
    await app.open(MOUNTAINEER);
    await app.goBack();
    await last.scrollIntoViewIfNeeded();
    await expect(app.row(SAUNDERS)).toContainText('°');
    await expect(closest).not.toBeInViewport();

    await last.click();
    await app.goBack();
    await expect(last).toBeInViewport();
    await expect(closest).not.toBeInViewport();
    await app.button('Search').click();
    await expect(closest).toBeInViewport();
  });
});

test.describe('a row stays in view', () => {
  test('when the origin changes with a search open', async ({ app }) => {
    await app.searchMile('30');
    await app.goToTab('Settings');
    await app.choose('Katahdin');
    await app.goToTab('Find');
    await expect(app.text('Closest to mile 2167.9')).toBeInViewport();
  });

  test('after Back, when the rows above it have gained tags', async ({ app, standIn }) => {
    standIn.behaviour.edit = weather([0, 14, 15, THUNDER]);
    await app.goToTab('Settings');
    await app.choose('Southbound');
    await app.goToTab('Find');
    await app.text('Georgia').click();
    const last = app.rows('shelter-row').nth(17);
    await last.click();
    await expect(app.text(/^Saved next/)).toBeVisible();
    await app.goBack();
    await expect(app.rows('shelter-row').nth(16)).toContainText('Thunderstorms');
    await expect(last).toBeInViewport({ ratio: 0.3 });
  });
});

test('typing goes on while arriving forecasts move the list, and a drag ends it', async ({
  app,
  page,
  standIn,
}) => {
  const field = page.getByRole('textbox', { name: 'Trail mile' });
  standIn.behaviour.edit = weather([0, 14, 15, THUNDER]);
  standIn.behaviour.delayMs = 1500;
  await app.goToTab('Settings');
  await app.choose('Southbound');
  await app.open(MOUNTAINEER);
  await app.goBack();
  await field.fill('12');
  await expect(app.rows('shelter-row').nth(8)).toContainText('Thunderstorms');
  await page.waitForTimeout(500); // a scroll is reported again once it has ended
  await page.keyboard.type('34');
  await expect(field).toHaveValue('1234');

  await app.touch(app.row(MOUNTAINEER), { dragX: -60 });
  await expect(field).not.toBeFocused();
});

test("a list's sky glyphs stand in one column, and both distances on one line", async ({
  app,
  page,
  standIn,
}) => {
  let count = 0;
  standIn.behaviour.edit = reply => weather(...(++count % 2 ? [[0, 14, 15, THUNDER]] : []))(reply);
  await app.openAndSave(MOUNTAINEER);
  await app.goBack();
  const glyphs = await page.getByTestId(/^sky-/).filter({ visible: true }).all();
  const lefts = await Promise.all(glyphs.map(async glyph => (await glyph.boundingBox()).x));
  expect([lefts.length > 5, new Set(lefts).size]).toEqual([true, 1]);

  await app.allowLocation(SAUNDERS.lat + 0.01, SAUNDERS.lon);
  await app.choose('Nearby');
  expect(
    (
      await app
        .text(/by trail.+straight-line/)
        .nth(4)
        .boundingBox()
    ).height,
  ).toBeLessThan(20);
});

test.describe('a starred row', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAndSave(MOUNTAINEER);
    await app.button('Save shelter').click();
    await app.goToTab('Saved');
  });

  test('that has been swiped closes on a tap', async ({ app, page }) => {
    await app.touch(app.row(MOUNTAINEER), { dragX: -160 });
    await page.getByTestId('swiped-row').tap();
    await expect.poll(async () => (await app.row(MOUNTAINEER).boundingBox()).x).toBe(0);
    await expect(app.text('Starred shelters')).toBeVisible();
  });

  test('can be edited and deleted with only a keyboard', async ({ app, page }) => {
    const isUncovered = name =>
      app.button(name).evaluate(button => {
        const { x, y } = button.getBoundingClientRect();
        return (
          document.activeElement === button &&
          button.contains(document.elementFromPoint(x + 5, y + 5))
        );
      });
    await app.row(MOUNTAINEER).focus();
    await page.keyboard.press('Tab');
    await expect.poll(() => isUncovered('Edit note')).toBe(true);
    await page.keyboard.press('Enter');
    await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Water');
    await page.keyboard.press('Enter');
    await expect(app.row(MOUNTAINEER)).toContainText('Water');

    await app.row(MOUNTAINEER).focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect.poll(() => isUncovered('Delete')).toBe(true);
    await page.keyboard.press('Enter');
    await expect(app.text(`Deleted ${MOUNTAINEER.name}`)).toBeVisible();
  });

  test("keeps its note when the browser's Back closes the dialog", async ({ app, page }) => {
    await app.touch(app.row(MOUNTAINEER), { holdMs: 900 });
    await page.getByRole('textbox', { name: 'Note' }).fill('Half a thought');
    await page.goBack();
    await expect(page.getByTestId('dialog')).toHaveCount(0);
    await expect(app.row(MOUNTAINEER)).toContainText('Half a thought');
    await expect(page).toHaveURL(/go=saved$/);
  });
});

test.describe('Ahead shows its top', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const comeBackLater = page =>
    page.evaluate(() => {
      window.timeAway = 72 * 3_600_000;
      document.dispatchEvent(new window.Event('visibilitychange'));
    });

  for (const [name, act] of Object.entries({
    'after a tap on the tab': ({ app }) => app.goToTab('Ahead'),
    'on a new day': ({ page }) => comeBackLater(page),
    'for a new plan': async ({ app }) => {
      await app.open(SAUNDERS);
      await app.button("I'm here").click();
    },
  })) {
    test(name, async ({ app, page }) => {
      await app.startAt(MOUNTAINEER.name);
      await expect(app.text(/^Saved to/).first()).toBeVisible();
      await app.rows('plan-day').nth(5).scrollIntoViewIfNeeded();
      await expect(app.rows('plan-line')).not.toBeInViewport();
      await act({ app, page });
      await expect(app.rows('plan-line')).toBeInViewport();
    });
  }
});

test("today's Hourly is at Now from its first frame", async ({ app, page }) => {
  await app.openAndSave(MOUNTAINEER);
  await page.evaluate(() => {
    window.firstTop = new Promise(done => {
      const look = () => {
        const now = document.querySelector('[data-testid="hour-row"][aria-label^="Now"]');
        if (now) done(now.getBoundingClientRect().top);
        else window.requestAnimationFrame(look);
      };
      look();
    });
  });
  await app.rows('day-row').first().click();
  expect(await page.evaluate(() => window.firstTop)).toBeLessThan(844 / 2);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a toast lies at the bottom, and on its own screen only', async ({ app, page, standIn }) => {
    await app.openAndSave(MOUNTAINEER);
    standIn.reset({ fault: 'serverError' });
    await app.open(SAUNDERS);
    const toast = await app.rows('toast').boundingBox();
    expect(toast.y).toBeGreaterThan(440);
    await app.goToTab('Settings');
    await expect(page.getByTestId('toast')).toHaveCount(0, { timeout: 500 });
  });

  test('the keyboard cannot leave a dialog, and its last line is whole', async ({ app, page }) => {
    await app.goToTab('Settings');
    await app.button('Clear offline data').click();
    await expect(page.getByText(/notes and settings stay/)).toBeInViewport({ ratio: 1 });
    for (let presses = 0; presses < 5; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });
});

test('in airplane mode, "Offline" shows', async ({ app, page, context }) => {
  await app.searchMile('404.3');
  await context.setOffline(true);
  await app.row(MOUNTAINEER).click();
  await expect(page.getByTestId('status-line')).toContainText('Offline');
});
