import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';
import type { Hazard } from '../../store/forecasts/hazards';
import type { PlanDay } from '../../store/plan/weather/days';
import { missOf, type RidgeConcern, type RidgeRisk } from '../../store/plan/weather/ridgeRisks';
import type { Units } from '../../store/settings/settings';
import { callRidge } from '../ahead/words';
import { formatSpeed, listOf } from '../format';
import { formatClockSpan, formatLength, formatSpans } from '../formatTime';

const kindsOf = (hazards: Hazard[]) => `the ${listOf(hazards.map(({ kind }) => kind))}`;

/** "Thunder on Franconia Ridge 12–6 PM, about 50%." Ridges with the same hours share a sentence. */
export function describeHazardHours(ridges: RidgeConcern[], date: string, units: Units) {
  const parts = ridges.flatMap(({ crossing, hazards }) =>
    hazards.map(({ kind, spans, figure }) => ({
      what: kind === 'gusts' ? `Gusts to ${formatSpeed(figure, units)}` : upperFirst(kind),
      where: callRidge(crossing.ridge),
      when:
        (formatSpans(spans, date) || 'at some time of the day') +
        (kind === 'thunder' && figure ? `, about ${figure}%` : ''),
    })),
  );
  return Object.values(groupBy(parts, ({ what, when }) => what + when)).map(
    alike => `${alike[0]?.what} on ${listOf(alike.map(({ where }) => where))} ${alike[0]?.when}.`,
  );
}

/** Tells "in the thunder" from "only 50 minutes before the thunder". */
export function describeNearness({ crossing, near }: RidgeRisk) {
  const byWords = groupBy(near, hazard => {
    const { ms, isBefore } = missOf(crossing, [hazard]);
    if (hazard.spans.length === 0) return 'perhaps in';
    return ms === 0 ? 'in' : `only ${formatLength(ms)} ${isBefore ? 'before' : 'after'}`;
  });
  return Object.entries(byWords)
    .map(([words, hazards]) => `${words} ${kindsOf(hazards)}`)
    .join(', and ');
}

/** Today's says how long the crossing takes, which is true wherever the hiker is. */
export function describeCrossing(risk: RidgeConcern, { leg, isToday, open }: PlanDay, now: number) {
  const { ridge, onAt, offAt } = risk.crossing;
  const lead = open?.isOnTheWay ? 'The plan has you on' : 'You are on';
  const times = formatClockSpan({ from: onAt, to: offAt }, leg.date);
  // Hours that are over are not kept, so nothing is known of a crossing in them.
  const nearness = offAt > now ? describeNearness(risk) : '';
  const length = isToday ? ` Crossing takes ${formatLength(offAt - onAt)}.` : '';
  return `${lead} ${callRidge(ridge)} ${times}${nearness && `, ${nearness}`}.${length}`;
}
