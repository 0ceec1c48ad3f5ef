import type { Outlook } from '../../store/forecasts/outlook';
import type { PlanDay } from '../../store/plan/days';
import { isWalk } from '../../store/plan/legs';
import { roadOf } from '../../store/plan/spot';
import type { WeatherMet } from '../../store/plan/weatherMet';
import type { Units } from '../../store/settings/settings';
import { HOUR_MS, instantOf } from '../../store/trail/calendar';
import { crossesSummit } from '../../store/trail/way';
import type { Tone } from '../../styles/theme';
import { describeHazard, HAZARDS, describeSpells, describeUnknown } from '../forecast/words';
import { formatDistance, joined } from '../format';
import { dayUnless, formatClock, formatShortClock, formatSpans } from '../formatTime';

export const NO_SITE = 'No listed site; camping may not be allowed';

/** A clock time with no date, such as the usual time of leaving. Any day of 24 hours serves. */
export const formatTimeOfDay = (hour: number) =>
  formatShortClock(instantOf('2027-01-01', 0) + hour * HOUR_MS);

/** A time on another day says which. */
export const formatClockOn = (date: string, time: number) =>
  dayUnless(date, time) + formatClock(time);

const RESTS = { zero: 'Zero', waiting: 'Staying', stillWalking: 'Still walking' };

export function describeWalk({ leg }: PlanDay) {
  if (!isWalk(leg)) return RESTS[leg.rest ?? 'waiting'];
  const walk = `${formatDistance(leg.miles)}, ${formatClockOn(leg.date, leg.arrivesAt)}`;
  return joined(crossesSummit(leg.from.mile, leg.to.mile) && 'Katahdin and back', walk);
}

export const isAtNoSite = ({ leg, endsHike }: PlanDay) =>
  !leg.to.siteId && !roadOf(leg.to) && !endsHike;

export type TonedPhrase = { text: string; tone: Tone; isHeavy?: boolean };

/** Every hazard, and then whatever else falls. */
function describeOutlook(outlook: Outlook, date: string, units: Units): TonedPhrase[] {
  const hazards = outlook.hazards.map(hazard => ({
    text: describeHazard(hazard, date, units),
    tone: HAZARDS[hazard.kind].tone,
    isHeavy: true,
  }));
  const spells = describeSpells(outlook, date).map(text => ({ text, tone: 'text' as const }));
  return [...hazards, ...spells];
}

/** The same, and the hours that have no forecast. */
export function describeMet(met: WeatherMet, date: string, units: Units): TonedPhrase[] {
  const isBlank = met.forecasts.length === 0;
  const text = isBlank ? 'No forecast' : `No forecast ${formatSpans(met.gaps, date)}`;
  const gaps: TonedPhrase[] = met.gaps.length > 0 ? [{ text, tone: 'warning' }] : [];
  const unknown = describeUnknown(met);
  if (unknown) gaps.push({ text: unknown, tone: 'warning' });
  return [...describeOutlook(met, date, units), ...gaps];
}

/** Without the hours, for a row that is only to be compared with its neighbours. */
export function describeBriefly(met: WeatherMet, date: string, units: Units) {
  const hazards = met.hazards.map(hazard => ({ ...hazard, spans: [] }));
  const spells = met.spells.map(spell => ({ ...spell, spans: [] }));
  return describeMet({ ...met, hazards, spells }, date, units);
}

export const textsOf = (phrases: TonedPhrase[]) => phrases.map(({ text }) => text);
