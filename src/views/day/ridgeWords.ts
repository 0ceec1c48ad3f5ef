import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import lowerFirst from 'lodash/lowerFirst';
import type { RidgeFacts, SiteByRidge, WayOut } from '../../store/plan/options/facts';
import { mayBeClosed, spurOf } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import type { PlanDay } from '../../store/plan/weather/days';
import type { RidgeConcern } from '../../store/plan/weather/ridgeRisks';
import type { Units } from '../../store/settings/settings';
import { nameBriefly } from '../ahead/pillWords';
import { callRidge, MAY_BE_CLOSED } from '../ahead/words';
import { formatDistance, listOf } from '../format';
import { formatClockSpan, formatLength, formatSpans } from '../formatTime';

/** Ridges with the same hazards and hours: those, then the hiker's times or the crossing's, then the facts. */
export type RidgeWords = { title: string; timing: string; notes: string[] };

const nameOf = ({ crossing }: RidgeConcern) => crossing.ridge.name;

function describeHazards({ hazards }: RidgeConcern, date: string, units: Units) {
  const each = hazards.map(hazard => {
    const { kind, spans, figure } = hazard;
    const chance = kind === 'thunder' && figure ? `, about\u00A0${figure}%` : '';
    return `${lowerFirst(nameBriefly(hazard, units))} ${formatSpans(spans, date) || 'at some time'}${chance}`;
  });
  return each.join('; ');
}

function describeTimetable(ridges: RidgeConcern[], date: string) {
  const from = Math.min(...ridges.map(({ crossing }) => crossing.onAt));
  const to = Math.max(...ridges.map(({ crossing }) => crossing.offAt));
  const times = `You: ${formatClockSpan({ from, to }, date)}`;
  const inIt = ridges.filter(risk =>
    risk.inIt.some(
      ({ kind, spans }) => spans.length > 0 && risk.hazards.some(one => one.kind === kind),
    ),
  );
  if (inIt.length === ridges.length) return `${times}, in it`;
  if (inIt.length > 0) return `${times}, in it on ${listOf(inIt.map(nameOf))}`;
  const isClose = ridges.some(({ near }) => near.some(({ spans }) => spans.length > 0));
  return isClose ? `${times}, close to it` : times;
}

function describeCrossings(ridges: RidgeConcern[]) {
  const lengths = ridges.map(risk => {
    const length = formatLength(risk.crossing.offAt - risk.crossing.onAt);
    return ridges.length > 1 ? `${length} on ${nameOf(risk)}` : length;
  });
  return `Crossing takes ${listOf(lengths)}.`;
}

function describeSite(
  { site, side, miles }: SiteByRidge,
  ridge: string,
  date: string,
  units: Units,
) {
  const spur = spurOf(site) > 0 ? `, and ${formatDistance(spurOf(site))} off the trail` : '';
  const closed = mayBeClosed(site, date) ? ` It ${MAY_BE_CLOSED}.` : '';
  return `${nameSpot(site, units)} is ${formatDistance(miles)} ${side} ${ridge}${spur}.${closed}`;
}

function describeWay({ walk, isAhead }: WayOut, date: string, units: Units) {
  const { from, to, miles, departsAt, arrivesAt } = walk;
  const way = isAhead ? 'ahead' : 'back';
  return compact([
    `${to.siteId ? nameSpot(to, units) : 'End of the ridge'}: ${formatDistance(miles)} ${to.mile === from.mile ? 'down its spur' : way}`,
    formatLength(arrivesAt - departsAt),
    mayBeClosed(to, date) && MAY_BE_CLOSED,
  ]).join(', ');
}

export function ridgeWordsOf(
  { leg, open, ridges }: PlanDay,
  facts: RidgeFacts,
  units: Units,
): RidgeWords[] {
  const { date } = leg;
  const groups = Object.entries(groupBy(ridges, risk => describeHazards(risk, date, units)));
  const ways = facts.ways.map(way => describeWay(way, date, units));
  const sitesBy = (alike: RidgeConcern[]) =>
    alike.flatMap(({ crossing: { ridge } }) =>
      (facts.sitesByRidge.get(ridge) ?? []).map(site =>
        describeSite(site, alike.length > 1 ? callRidge(ridge) : 'it', date, units),
      ),
    );
  return groups.map(([hazards, alike], at) => ({
    title: `${listOf(alike.map(nameOf))}: ${hazards}`,
    timing: open?.isOnTheWay ? describeCrossings(alike) : describeTimetable(alike, date),
    notes:
      at === 0 && ways.length > 0 ? [...ways, 'The app knows no side trails.'] : sitesBy(alike),
  }));
}
