import { at, expect, SAVE_MS, startAt, test } from './fixtures';

/** Makes a function of the bundle throw whenever a condition on its `values` holds. */
const breaking = (name, condition) => ({
  [`function ${name}(`]: `
    function ${name}(...values) {
      if (${condition}) throw new Error('Broken on purpose');
      return unbroken(...values);
    }
    function unbroken(`,
});

const BROKEN = `Date.now() > ${at(7)} && Date.now() < ${at(9)}`;

// React reports an error that a boundary has caught, so these tests expect that and no other.
test.use({ expectedProblem: /Broken on purpose/ });

test.describe('a throw in Ahead', () => {
  test.use({
    patch: breaking('daysOf', `${BROKEN} && values[0].legs[0].from.mile > 1000`),
  });

  test.beforeEach(async ({ phone }) => {
    await phone.launch(at(6));
    await startAt(phone, 'Liberty Springs');
    await phone.tap({ id: 'plan-day' });
    await phone.tap('Stop at Galehead Hut');
    phone.world.hasSignal = false;
    await phone.launch(at(7.5));
  });

  test('leaves the saved forecasts open, and sends nothing by itself', async ({ phone, look }) => {
    await look('fault', /A fault in the app stopped this screen/);
    expect(phone.seen().shared).toEqual([]);
    await phone.tap('Share the error');
    expect(phone.seen().shared).toEqual([expect.stringMatching(/Ahead\nError: Broken on purpose/)]);

    await phone.tap('Find');
    await phone.type('Shelter name', 'Guyot');
    await phone.tap(/^Guyot/);
    await phone.wait(SAVE_MS);
    expect(phone.labels({ id: 'day-row' })).toHaveLength(15);
    expect(phone.problems().filter(problem => /^Uncaught/.test(problem))).toEqual([]);
  });

  test('can be tried again', async ({ phone }) => {
    await phone.tap('Try again');
    expect(phone.text()).toMatch(/A fault/);
    await phone.returnAt(at(10));
    await phone.tap('Try again');
    expect(phone.text({ id: 'plan-day' })).toMatch(/Galehead/);
  });

  test('lets the plan be set aside, which outlasts a new plan and a restart', async ({ phone }) => {
    await phone.doubleTap('Set the plan aside');
    await startAt(phone, 'Fontana Dam Shelter');
    await phone.launch(at(10));
    await phone.tap({ id: 'plan-line' });
    await phone.tap('Bring back the plan set aside');
    await phone.tap('Done');
    expect(phone.text({ id: 'plan-day' })).toMatch(/Galehead/);

    await phone.tap({ id: 'plan-line' });
    await phone.tap('Bring back the plan set aside');
    await phone.tap('Done');
    expect(phone.text({ id: 'plan-line' })).toMatch(/From Fontana Dam Shelter/);
  });
});

test.describe('a throw in Hourly', () => {
  test.use({ patch: breaking('chartGeometry', 'true') });

  test('leads back to Detail', async ({ phone }) => {
    await phone.launch(at(6));
    await phone.tap('Georgia');
    await phone.tap({ id: 'shelter-row' });
    await phone.wait(SAVE_MS);
    await phone.tap({ id: 'day-row' });
    expect(phone.text()).toMatch(/A fault in the app/);
    expect(phone.has('Set the plan aside')).toBe(false);
    await phone.tap('Back');
    expect(phone.labels({ id: 'day-row' })).toHaveLength(15);
  });
});
