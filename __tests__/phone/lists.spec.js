import { SITES } from '../../src/store/trail/places';
import { at, expect, SAVE_MS, test } from './fixtures';

const bottomOf = ({ y, height }) => y + height;

function star(phone, sites) {
  const items = sites.map(({ id }) => ({ shelterId: id }));
  phone.world.disk.set('sample:saved', JSON.stringify({ version: 1, data: { items } }));
}

async function openAtMile(phone, mile) {
  await phone.tap('Find');
  await phone.tap('Mileage');
  await phone.type('Trail mile', mile);
  await phone.tap('Search');
  await phone.tap(/Closest to mile/);
  await phone.wait(SAVE_MS);
  await phone.tap('Back');
}

test.use({ handset: { width: 320, height: 568 } });

test('Mileage shows the closest row whole', async ({ phone, look }) => {
  await phone.launch(at(6));
  await openAtMile(phone, '1972.4');
  await phone.tap('Search');
  await look('mileage-saved', /Closest to mile 1972.4/);
  const row = phone.rectOf(/^Little Swift River Pond Group Campsite,/);
  expect(bottomOf(row)).toBeLessThanOrEqual(phone.rectOf('Saved').y + 1);
});

test('65 stars have no false end', async ({ phone }) => {
  star(phone, SITES.slice(0, 65));
  await phone.launch(at(6));
  await phone.tap('Saved');
  for (let flick = 0; !phone.has('Offline segments'); flick += 1) {
    expect(flick).toBeLessThan(3);
    await phone.reveal({ id: 'shelter-row', at: -1 }, { toTop: true });
  }
  expect(phone.labels({ id: 'shelter-row' }).at(-1)).toContain(SITES[64].name);
});

test('a swiped row and its toast name the shelter, and Undo lies on no bin', async ({
  phone,
  look,
}) => {
  star(phone, SITES.slice(0, 4));
  await phone.launch(at(6));
  for (const mile of ['404.3', '698.8', '1000']) await openAtMile(phone, mile);
  await phone.tap('Saved');
  await phone.swipe({ id: 'shelter-row' }, -200);
  await look('saved-swiped', /Edit note/);
  expect(phone.rectOf(SITES[0].name).x).toBeGreaterThanOrEqual(0);
  await phone.tap('Delete');
  expect(phone.text({ id: 'toast' })).toContain(`Deleted ${SITES[0].name}`);

  await phone.reveal({ id: 'segment-row', at: -1 }, { toTop: true });
  await phone.tap(/^Delete segment Mile 698/);
  await look('saved-undo', /2 deleted/);
  const lastRow = phone.rectOf({ id: 'segment-row', at: -1 });
  expect(bottomOf(lastRow)).toBeLessThanOrEqual(phone.rectOf({ id: 'toast' }).y);
});

test.describe('Hourly', () => {
  test.use({ handset: { width: 390, height: 844 } });

  test('keeps a warning in its place as it unfolds', async ({ phone }) => {
    await phone.launch(at(2));
    await phone.type('Shelter name', 'Liberty Springs');
    await phone.hideKeyboard();
    await phone.tap({ id: 'shelter-row' });
    await phone.wait(SAVE_MS);
    await phone.tap({ id: 'day-row' });
    await phone.reveal({ id: 'alert-row' });
    const { y } = phone.rectOf({ id: 'alert-row' });
    const folded = phone.text();
    await phone.tap({ id: 'alert-row' });
    expect(phone.text()).not.toBe(folded);
    expect(phone.rectOf({ id: 'alert-row' }).y).toBe(y);
  });
});
