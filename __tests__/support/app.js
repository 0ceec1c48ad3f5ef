import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { App } from '../../App';
import { siteOf } from './sites';
import { createWorld } from './world';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** The current test's phone and provider. */
export let world;

const appStateListeners = new Set();

beforeEach(async () => {
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AccessibilityInfo.announceForAccessibility.mockClear();
  world = await createWorld({ step: act });
});

afterEach(async () => {
  await cleanup();
  await world.end();
});

export const see = text =>
  world.until(() => {
    if (!screen.queryByText(text)) throw new Error(`"${text}" is not on the screen`);
  });

/** Waits until the provider has seen this many requests in all. */
export const requestsReach = count =>
  world.until(() => expect(world.standIn.requests).toHaveLength(count));

export const requestedNames = () => world.standIn.requests.map(request => siteOf(request).name);

export const exactTextOf = element =>
  typeof element === 'string' ? element : element.children.map(exactTextOf).join('');

/** As it reads: a space that cannot break is a space. */
export const textOf = element =>
  exactTextOf(element).replaceAll('\u00A0', ' ').replaceAll('\u2060', '');

/** The same with a bar between one text and the next. */
export const textsOf = element =>
  element.type === 'Text'
    ? textOf(element)
    : element.children.map(textsOf).filter(Boolean).join('|');

export const rows = testID => screen.queryAllByTestId(testID);

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const speaks = node => labelOf(node) && node.props.role !== 'radio';

/** What a screen reader says for each row, or for the first part of it that speaks. */
export const labelsOf = testID =>
  rows(testID).map(row => labelOf(row) ?? labelOf(row.queryAll(speaks)[0]));

/** Starts the app without waiting for it. */
export async function boot(options) {
  await cleanup();
  await render(<App store={world.start(options)} />);
}

export async function launch(options) {
  await boot(options);
  // A failed read is tried again after a delay.
  while (screen.queryByLabelText('Opening')) await world.pass(100);
}

export async function restart(options) {
  await world.pass(100);
  await launch(options);
}

const tellAppState = state =>
  act(() => [...appStateListeners].forEach(listener => listener(state)));

export function leave({ stopTimers = false } = {}) {
  world.timersAreStopped = stopTimers;
  return tellAppState('background');
}

export function returnToApp(awayMs = 0) {
  jest.setSystemTime(Date.now() + awayMs);
  world.timersAreStopped = false;
  return tellAppState('active');
}

export async function leaveAndReturn(awayMs) {
  await leave();
  await returnToApp(awayMs);
}

export const statusText = () => textOf(screen.getByTestId('status-line'));

export const hasTick = () =>
  within(screen.getByTestId('status-line')).queryByTestId('mark-tick', {
    includeHiddenElements: true,
  }) !== null;

export function pullDown() {
  const list = screen.root.queryAll(node => node.props.refreshControl).at(-1);
  return act(() => list.props.refreshControl.props.onRefresh());
}

export const press = name => fireEvent.press(screen.getByRole('button', { name }));
export const choose = name => fireEvent.press(screen.getByRole('radio', { name }));

export async function goToTab(name) {
  while (screen.queryByRole('button', { name: 'Back' })) await press('Back');
  await fireEvent.press(screen.getByRole('tab', { name }));
}

export async function setSetting(name) {
  await goToTab('Settings');
  await choose(name);
}

export async function searchMile(text) {
  await choose('Mileage');
  await fireEvent.changeText(screen.getByLabelText('Trail mile'), text);
  await press('Search');
}

export const rowOf = shelter =>
  screen.getByRole('button', { name: new RegExp(`^${shelter.name}, `) });

export async function open(shelter) {
  await goToTab('Find');
  await searchMile(String(shelter.mile));
  await fireEvent.press(rowOf(shelter));
}

/** Opens a shelter and waits until its run has ended. */
export async function openAndSave(shelter, chip = /^Saved next/) {
  await open(shelter);
  await world.quiet();
  await see('Updated just now');
  await see(chip);
}

export async function segmentTexts() {
  await goToTab('Saved');
  return rows('segment-row').map(textOf);
}

export async function writeNote(shelter, note) {
  await goToTab('Saved');
  await fireEvent(rowOf(shelter), 'longPress');
  await fireEvent.changeText(screen.getByLabelText('Note'), note);
  await press('Save');
}

export const screenReaderAction = (row, actionName) =>
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

export const announcements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

export const detailDay = index => textOf(rows('day-row')[index]);
export const headline = () => textOf(screen.getByTestId('headline'));
