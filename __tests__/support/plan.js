import { fireEvent, screen } from '@testing-library/react-native';
import { choose, goToTab, labelsOf, launch, press, rows, textOf, world } from './app';
import { siteOf } from './sites';
import { weather } from './weather';
import { HOUR, START } from './world';

/** Hours from the midnight that begins Monday 10 May 2027. */
export const at = hours => START + (hours - 10) * HOUR;

export const dayText = index => textOf(rows('plan-day')[index]);
export const planLine = () => textOf(screen.getByTestId('plan-line'));
export const openDay = index => fireEvent.press(rows('plan-day')[index]);

/** Each day's stop and walk: "Russell Field Shelter, 15.0 mi, 6:15 PM" or "…, Zero". */
export const stops = () =>
  labelsOf('plan-day').map(
    label => /\w+day \w+ \d+, (.+?(?:\d:\d\d .M|Zero|Staying|Still walking))/.exec(label)[1],
  );

export const stopNames = () => stops().map(stop => stop.split(',')[0]);

export const everywhere = (...spells) => (world.standIn.behaviour.edit = weather(...spells));

export const onlyAt = (isStormy, ...spells) =>
  (world.standIn.behaviour.edit = (reply, request) =>
    weather(...(isStormy(siteOf(request)) ? spells : []))(reply));

export async function setPlan(setting, option) {
  await press(/^Change plan/);
  await press(new RegExp(`^${setting}:`));
  await choose(option);
  await press('Done');
  await world.quiet();
}

export async function typeStart(text) {
  await goToTab('Ahead');
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), text);
  await press('Start');
  await world.quiet();
}

/** A new phone at this hour of Monday, with its plan begun and saved. */
export async function begin(place, { hour = 6, miles, build } = {}) {
  jest.setSystemTime(at(hour));
  await launch(build);
  await typeStart(place);
  if (miles) await setPlan('Miles a day', String(miles));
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
