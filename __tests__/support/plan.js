import { fireEvent, screen, within } from '@testing-library/react-native';
import areas from '../../src/store/alerts/areasByPlace.json';
import { featureFor } from '../../tools/standIn/weatherService';
import { choose, goToTab, labelsOf, launch, press, rows, textOf, textsOf, world } from './app';
import { site, siteOf } from './sites';
import { noaaWeather, weather } from './weather';
import { HOUR, START } from './world';

/** Hours from the midnight that begins Monday 10 May 2027. */
export const at = hours => START + (hours - 10) * HOUR;

export const dayText = index => textOf(rows('plan-day')[index]);
export const planLine = () => textOf(screen.getByTestId('plan-line'));
export const openDay = index => fireEvent.press(rows('plan-day')[index]);

/** Each day's stop and walk: "Russell Field, 15.0 mi, 6:15 PM" or "Russell Field, Zero". */
export const stops = () =>
  labelsOf('plan-day').map(label => {
    const [, said] = /\w+day \w+ \d+, (.+)/.exec(label);
    const walk = /^(?:Katahdin, then )?to (.+?, [\d.]+ mi), arrive (.+? .M)/.exec(said);
    const rest = /^(Zero|Staying|Still walking), (?:at|to) ([^,]+)/.exec(said);
    if (walk) return `${walk[1]}, ${walk[2]}`;
    return rest ? `${rest[2]}, ${rest[1]}` : /^At (.+? walked)/.exec(said)[1];
  });

export const stopNames = () => stops().map(stop => stop.split(',')[0]);

const partsOf = (index, testID) => within(rows('plan-day')[index]).queryAllByTestId(testID);

export const pillsOn = index => partsOf(index, 'pill').map(textOf);

/** A cell's glyph and words: "rain|60°|80% · 0.4 in". It is undefined once its hours are over. */
function cellOn(index, testID) {
  const [cell] = partsOf(index, testID);
  const glyph = cell && within(cell).queryByTestId(/^sky-/, { includeHiddenElements: true });
  return cell && [glyph?.props.testID.slice(4), textsOf(cell)].filter(Boolean).join('|');
}

export const walkOn = index => cellOn(index, 'walk-cell');
export const campOn = index => cellOn(index, 'camp-cell');

/** On a day's screen: the row of a site or a road. */
export const stopRow = name =>
  ['plan-stop', 'plan-place', 'plan-road']
    .flatMap(rows)
    .map(textsOf)
    .find(text => text.startsWith(name));

export const chooseStop = name => choose(new RegExp(`^Stop at ${name}`));

/** From anywhere, by its Detail. On Katahdin, `which` answers the further question. */
export async function sayHere(name, which) {
  await goToTab('Find');
  await choose('State');
  await fireEvent.changeText(screen.getByLabelText('Shelter name'), name);
  await fireEvent.press(rows('shelter-row')[0]);
  await press("I'm here");
  if (which) await press(which);
  await world.quiet();
}

export const everywhere = (...spells) => (world.standIn.behaviour.edit = weather(...spells));

export const onlyAt = (isStormy, ...spells) =>
  (world.standIn.behaviour.edit = (reply, request) =>
    weather(...(isStormy(siteOf(request)) ? spells : []))(reply));

export async function setPlan(setting, option) {
  await press(/^Change plan/);
  await press(new RegExp(`^${setting}:`));
  await choose(setting === 'First day' ? new RegExp(`^${option}\\b`) : option);
  await press('Done');
  await world.quiet();
}

export async function typeStart(text) {
  await goToTab('Ahead');
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), text);
  await press('Start');
  await world.quiet();
}

/** A new phone at this hour of Monday, with its plan begun and saved. `miles` a day are walked at 2 mph. */
export async function begin(place, { hour = 6, miles, build } = {}) {
  jest.setSystemTime(at(hour));
  const usualDay = { version: 4, data: { pace: miles, mph: 2 } };
  if (miles) world.device.disk.set('sample:plan', JSON.stringify(usualDay));
  await launch(build);
  await typeStart(place);
}

/** Comes back to the app at this hour, with no signal. */
export async function offlineAt(hour) {
  await world.standIn.stop();
  jest.setSystemTime(at(hour) - 60_000);
  await world.pass(60_000);
  await world.quiet();
}

/** A build that has NOAA too. */
export const withNoaa = () => ({ openMeteoUrl: world.standIn.noaa.url });

export const expectNoAllClear = () =>
  expect(textOf(screen.root)).not.toMatch(/\bsafe|passable|clear to cross/i);

export const isSummit = ({ kind }) => kind === 'highPoint';

const minutesIn = text =>
  [...text.matchAll(/(\d+):(\d\d) (.M)/g)].map(
    ([, hour, minute, half]) => ((hour % 12) + (half === 'PM' ? 12 : 0)) * 60 + Number(minute),
  );

/** The expected times were worked out apart from the app, to within two minutes. */
export function expectTimes(shown, expected) {
  const errors = minutesIn(shown).map((minute, index) =>
    Math.abs(minute - minutesIn(expected)[index]),
  );
  expect([shown, errors.map(error => error <= 2)]).toEqual([
    shown,
    minutesIn(expected).map(() => true),
  ]);
}

export async function setFinish(typed) {
  await press(/^Change plan/);
  await press(/^Finish:/);
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), typed);
  await press('Finish');
}

/** The Weather Service has these alerts, each [place whose zone it covers, fields]. */
export const withAlerts = (...alerts) => {
  world.standIn.alerts.behaviour.edit = reply =>
    (reply.features = alerts.map(([name, fields]) =>
      featureFor(areas[site(name).id], at(6), fields),
    ));
  return { alertsUrl: world.standIn.alerts.url };
};

export const withAll = () => ({ ...withNoaa(), alertsUrl: world.standIn.alerts.url });

export const fromNoaa = (...spells) => (world.standIn.noaa.behaviour.edit = noaaWeather(...spells));

export const stampAt = hour => new Date(at(hour)).toISOString();
