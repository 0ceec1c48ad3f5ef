import { fireEvent, screen } from '@testing-library/react-native';
import { SITES } from '../../src/store/trail/places';
import { nightPalette } from '../../src/styles/palettes';
import {
  boot,
  goToTab,
  labelsOf,
  launch,
  open,
  openAndSave,
  press,
  restart,
  rowOf,
  rows,
  screenReaderAction,
  see,
  setSetting,
  world,
  writeNote,
} from '../support/app';
import { diskFailure } from '../support/device';
import { AHEAD, MOUNTAINEER, SAUNDERS } from '../support/sites';

const FAMILY = '👨‍👩‍👧‍👦';

beforeEach(async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  await press('Save shelter');
  await writeNote(MOUNTAINEER, 'Resupply');
  await setSetting('°C');
  await world.pass(100);
});

async function expectNothingLost(note = 'Resupply') {
  await goToTab('Saved');
  expect(rowOf(MOUNTAINEER)).toHaveAccessibleName(new RegExp(note));
  await goToTab('Settings');
  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
}

describe('stars and notes', () => {
  test('unstarring asks first only when there is a note', async () => {
    await open(MOUNTAINEER);
    await press('Unsave shelter');
    await press('Cancel');
    await press('Unsave shelter');
    expect(screen.getByText(/will be deleted: “Resupply”/)).toBeOnTheScreen();
    await press('Unsave');
    await press('Save shelter');
    await press('Unsave shelter');
    expect(screen.getByRole('button', { name: 'Save shelter' })).toBeOnTheScreen();
  });

  test('a note holds 80 whole emoji, and refuses more without losing the text', async () => {
    await writeNote(MOUNTAINEER, FAMILY.repeat(81));
    expect(screen.getByRole('alert')).toHaveTextContent('A note holds 80 characters. Remove 1.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(FAMILY.repeat(81));
    await fireEvent.changeText(screen.getByLabelText('Note'), FAMILY.repeat(80));
    await press('Save');
    await restart();
    await expectNothingLost(FAMILY.repeat(80));
  });

  test('a note of 50,000 spaces is refused, and the old one stays', async () => {
    await writeNote(MOUNTAINEER, ' '.repeat(50_000));
    expect(screen.getByRole('alert')).toHaveTextContent(/^A note holds 80 characters/);
    await press('Cancel');
    await expectNothingLost();
  });

  test('a note is one paragraph', async () => {
    await writeNote(MOUNTAINEER, 'Water \r\n\nleft\n');
    expect(screen.getByText('Water left', { normalizer: text => text })).toBeOnTheScreen();
  });

  test.each([
    [
      "a screen reader's escape",
      () => fireEvent(screen.getByTestId('dialog'), 'accessibilityEscape'),
    ],
    // Only a native modal keeps both platforms' screen readers in.
    [
      'Back',
      () => fireEvent(screen.root.queryAll(node => node.type === 'Modal')[0], 'requestClose'),
    ],
  ])('%s closes the dialog and keeps the text, unless it is too long', async (_, leave) => {
    await goToTab('Saved');
    await screenReaderAction(rowOf(MOUNTAINEER), 'edit');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(81));
    await leave();
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Half a thought');
    await leave();
    expect(screen.queryByTestId('dialog')).toBeNull();
    await expectNothingLost('Half a thought');
  });

  test('a deleted star comes back with its note', async () => {
    await goToTab('Saved');
    await screenReaderAction(rowOf(MOUNTAINEER), 'delete');
    await press('Undo');
    await restart();
    await expectNothingLost();
  });

  test('a screen reader can edit a note, which stays plain text', async () => {
    const note = '<b>"Mail drop"</b> — ${box} \\n';
    await goToTab('Saved');
    await screenReaderAction(rowOf(MOUNTAINEER), 'edit');
    await fireEvent.changeText(screen.getByLabelText('Note'), note);
    await press('Save');
    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(labelsOf('shelter-row')[0]).toContain(note);
  });
});

describe('stars, notes and settings survive', () => {
  // Nine long notes pass the 1,024 characters from which iOS keeps a value in its own file.
  test.each([
    ['', () => {}],
    [
      ' as 0.1.0 stored them, with no second copy',
      () => world.device.disk.delete('sample:copy:saved'),
    ],
  ])('one failed read of nine stars%s', async (_, prepare) => {
    const items = SITES.slice(0, 9).map(({ id }) => ({
      shelterId: id,
      note: 'x'.repeat(80),
      savedAt: '',
    }));
    world.device.disk.set('sample:saved', JSON.stringify({ version: 1, data: { items } }));
    await restart();
    await world.pass(100);
    prepare();
    let hasFailed = false;
    world.device.beforeRead = key =>
      key === 'sample:saved' && !hasFailed && (hasFailed = true) && diskFailure();
    await restart();
    await setSetting('Night');
    await restart();
    await goToTab('Saved');
    expect(rows('shelter-row')).toHaveLength(9);
  });

  test('a corrupt list of stars, through its second copy', async () => {
    world.device.disk.set('sample:saved', 'garbled');
    await restart();
    await expectNothingLost();
  });

  test('a setting that is missing, which is not damage', async () => {
    world.device.disk.set('sample:settings', '{"version":1,"data":{"tempUnit":"C"}}');
    await restart();
    expect(screen.queryByText(/damaged/)).toBeNull();
    await expectNothingLost();
  });

  test('a read that takes 6 seconds, behind a dark first frame', async () => {
    world.device.beforeRead = key => key && new Promise(done => setTimeout(done, 6000));
    await boot();
    await world.pass(5900);
    expect(screen.getByLabelText('Opening')).toHaveStyle({
      backgroundColor: nightPalette.background,
    });
    await world.pass(200);
    await see('Find a shelter');
    await expectNothingLost();
  });

  test('a read that fails once', async () => {
    const failed = new Set();
    world.device.beforeRead = key =>
      !key?.includes('forecast:') && !failed.has(key) && failed.add(key) && diskFailure();
    await restart();
    await expectNothingLost();
    expect(screen.getByText(`${AHEAD + 1} forecasts on this phone.`)).toBeOnTheScreen();
  });

  test('a launch on which every read fails', async () => {
    world.device.beforeRead = diskFailure;
    await restart();
    await open(SAUNDERS);
    await press('Save shelter');
    await world.pass(100);
    expect(screen.getByText(/^Couldn't read this phone's storage/)).toBeOnTheScreen();
    world.device.beforeRead = () => {};
    await restart();
    await expectNothingLost();
  });

  test('a failed write, which is shown and tried again', async () => {
    world.device.beforeWrite = diskFailure;
    await writeNote(MOUNTAINEER, 'Water');
    await world.pass(100);
    expect(screen.getByText(/^Couldn't save your change yet/)).toBeOnTheScreen();
    world.device.beforeWrite = () => {};
    await world.pass(2000);
    await restart();
    await expectNothingLost('Water');
  });

  test('one bad entry among good ones', async () => {
    const stored = JSON.parse(world.device.disk.get('sample:saved'));
    stored.data.items.unshift({ shelterId: 7 }, { shelterId: 'no-longer-listed' });
    world.device.disk.set('sample:saved', JSON.stringify(stored));
    await restart();
    await expectNothingLost();
  });
});

describe.each(['sample:saved', 'sample:settings'])('when %s cannot be understood', key => {
  beforeEach(() => world.device.disk.delete('sample:copy:saved'));

  test('a newer version is never written over', async () => {
    const newer = '{"version":99,"data":{}}';
    world.device.disk.set(key, newer);
    await restart();
    await see(/^Some saved data is from a newer version/);
    await open(SAUNDERS);
    await press('Save shelter');
    await setSetting('Night');
    await world.quiet();
    expect(world.device.disk.get(key)).toBe(newer);
  });

  test.each(['{"version":1,"data":{"ite', '{"version":1,"data":7}'])(
    '%s is kept aside',
    async raw => {
      world.device.disk.set(key, raw);
      await restart();
      expect(screen.getByText(/^Some saved data was damaged/)).toBeOnTheScreen();
      await open(SAUNDERS);
      await press('Save shelter');
      await setSetting('Night');
      await restart();
      expect([...world.device.disk.values()].filter(value => value === raw)).toHaveLength(1);
    },
  );

  test('it is left in place if it cannot be kept aside', async () => {
    world.device.disk.set(key, 'garbled');
    world.device.beforeWrite = written => written.includes('damaged') && diskFailure();
    await restart();
    await setSetting('Night');
    await world.pass(3000);
    expect(world.device.disk.get(key)).toBe('garbled');
  });
});
