import { at, expect, startAt, test } from './fixtures';

test.skip(({ os }) => os === 'ios', 'Only Android has a Back button');

async function backFromSettings(phone) {
  await phone.tap('Settings');
  await phone.pressBack();
  return phone.text({ id: 'page' });
}

test('with no plan, Back leads to Find and then out of the app', async ({ phone }) => {
  await phone.launch(at(6));
  expect(await backFromSettings(phone)).toMatch(/^Find a shelter/);
  expect(phone.seen().hasExited).toBe(false);
  await phone.pressBack();
  expect(phone.seen().hasExited).toBe(true);
});

test('from the first start on, it leads to Ahead, as it does after a relaunch', async ({
  phone,
}) => {
  await phone.launch(at(6));
  await startAt(phone, 'Liberty Springs');
  expect(await backFromSettings(phone)).toMatch(/^Ahead/);
  await phone.pressBack();
  expect(phone.seen().hasExited).toBe(true);
  await phone.launch();
  expect(await backFromSettings(phone)).toMatch(/^Ahead/);
});

test("it turns a dialog's page, closes the dialog, and closes a day", async ({ phone }) => {
  await phone.launch(at(6));
  await startAt(phone, 'Liberty Springs');
  await phone.tap({ id: 'plan-line' });
  await phone.tap(/^Speed/);
  await phone.pressBack();
  expect(phone.text()).toMatch(/^Your plan/);
  await phone.pressBack();
  await phone.tap({ id: 'plan-day' });
  await phone.pressBack();
  expect(phone.text({ id: 'page' })).toMatch(/^Ahead/);
});
