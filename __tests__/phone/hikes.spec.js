import { at, expect, SAVE_MS, startAt, test } from './fixtures';

const QUESTION = 'Where are you now?';

test("a match in a day's question takes the first tap, with the keyboard up", async ({ phone }) => {
  await phone.launch(at(6));
  await startAt(phone, 'Liberty Springs');
  await phone.returnAt(at(13));
  await phone.tap({ id: 'plan-day' });
  await phone.tap(QUESTION);
  await phone.type('Name or mile', 'garfield ridge');
  await phone.tap({ id: 'spot-row' });
  expect(phone.text()).toMatch(/Leave Garfield Ridge at 1/);
});

/** What the hiker does each day. They never walk as planned, and on some days say nothing. */
const HABITS = {
  forgets: async () => {},
  async isLate(phone, day) {
    await phone.returnAt(at(24 * day + 11));
    await phone.tap({ id: 'plan-day' });
    if (phone.has(QUESTION)) {
      await phone.tap(QUESTION);
      await phone.tap({ id: 'spot-row' });
      if (phone.has('Before the climb')) await phone.tap('Before the climb');
      expect(phone.text()).toMatch(/Leave .+ at(…| 11)/);
    }
    await phone.tap('Back');
  },
  async stopsShort(phone, day) {
    await phone.returnAt(at(24 * day + 17));
    await phone.tap({ id: 'plan-day' });
    if (phone.has(QUESTION)) {
      await phone.tap(QUESTION);
      await phone.tap({
        id: 'spot-row',
        at: -2,
      });
      if (phone.has('Before the climb')) await phone.tap('Before the climb');
      if (phone.has(/^Stay at/)) await phone.tap(/^Stay at/);
    }
    await phone.tap('Back');
  },
};
const TEN_DAYS =
  'forgets isLate stopsShort forgets forgets stopsShort isLate forgets stopsShort isLate'.split(
    ' ',
  );

for (const [name, start, reached] of [
  ['from Hanover', 'Hanover', /Franconia|Liberty|Kinsman/],
  ['to Katahdin', 'Chairback Gap', /At The Birches/],
]) {
  test(`ten days ${name}: late, short and forgetful, with signal every third morning`, async ({
    phone,
    look,
  }) => {
    await phone.launch(at(6));
    await startAt(phone, start);
    const todays = [];
    for (const [day, habit] of TEN_DAYS.entries()) {
      phone.world.hasSignal = day % 3 === 0;
      await phone.launch(at(24 * day + 7));
      await phone.wait(SAVE_MS);
      phone.world.hasSignal = false;
      const hasForgotten = TEN_DAYS[day - 1] === 'forgets';
      if (hasForgotten) expect(phone.text({ id: 'plan-line' })).toContain('(assumed)');
      expect(phone.has(QUESTION)).toBe(phone.text({ id: 'plan-line' }).includes('(assumed)'));
      await look(`hike-${start}-${day}`, /Saved (to|through)/);
      expect(phone.text({ id: 'plan-day' })).toMatch(/Today[^]+°/);
      expect(phone.text({ id: 'plan-day' })).not.toMatch(/No forecast/);
      await HABITS[habit](phone, day);
      todays.push(phone.labels({ id: 'plan-day' })[0]);
    }
    expect(todays.join()).toMatch(reached);
  });
}
