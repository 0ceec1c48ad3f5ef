import type { PlanDay } from '../../store/plan/days';
import { nameSpot, shortName } from '../../store/plan/spotName';
import type { Units } from '../../store/settings/settings';
import { weekdayOf } from '../../store/trail/calendar';
import { onceEachKey } from '../../store/trail/remember';
import { isWet, SKY_NAMES } from '../forecast/words';
import { formatTemp, joined, sentence, spoken } from '../format';
import { formatDate, formatShortClock } from '../formatTime';
import { summarizeAdvice } from './adviceWords';
import { summarizeFords } from './fordWords';
import { describeMet, describeWalk, isAtNoSite, NO_SITE, textsOf, type TonedPhrase } from './words';

function describeEarly({ leg, before }: PlanDay, units: Units): TonedPhrase[] {
  if (!before) return [];
  const low = formatTemp(before.lowestF, units);
  return [
    { text: `Until ${formatShortClock(leg.departsAt)}: low\u00A0${low}`, tone: 'mutedText' },
    ...describeMet(before, leg.date, units),
  ];
}

const describeAdvice = ({ advice }: PlanDay): TonedPhrase[] =>
  advice ? [{ text: summarizeAdvice(advice), tone: 'accent', isHeavy: true }] : [];

/** What a day's row in the week says, to the eye and to a screen reader. */
export const rowWordsOf = onceEachKey((day: PlanDay, units: Units) => {
  const { leg, weather } = day;
  const stop = nameSpot(leg.to, units);
  const walk = joined(describeWalk(day), day.endsHike && 'the end');
  const caution = joined(day.isLessCertain && 'Less certain', isAtNoSite(day) && NO_SITE);
  const high = formatTemp(weather.highF, units);
  const low = formatTemp(day.lowF, units);
  const early = describeEarly(day, units);
  const phrases = [
    ...describeMet(weather, leg.date, units),
    ...summarizeFords(day.fordings),
    ...describeAdvice(day),
  ];
  const label = sentence(
    [day.isToday && 'Today', `${weekdayOf(leg.date)} ${formatDate(leg.date)}`],
    [stop, walk, day.arrivesAfterDark && 'after dark', caution],
    textsOf(phrases),
    !isWet(weather) && weather.sky && SKY_NAMES[weather.sky],
    [`high ${spoken(high)}`, `low ${spoken(low)}`, day.isColdest && 'coldest night'],
    textsOf(early),
  );
  return { stop: shortName(stop), walk, caution, high, low, early, phrases, label };
});
