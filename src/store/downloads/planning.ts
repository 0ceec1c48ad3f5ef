import type { Forecast } from '../forecasts/forecast';
import { wasAnswered, wasRefused } from '../sources/source';
import type { RootState, StoreAccess } from '../state';
import { idsIn, isSameRange } from '../trail/range';
import type { Ending } from './bookkeeping';
import { alertsErrandsFor, fallenErrandsFor, hasAlertsAsOf } from './errands';
import { isWeak } from './linkSpeed';
import { isSecondBest, sourcesLeft } from './routing';
import { dueBeforeOf, wasCrowdedOut } from './run';
import type { Segment } from './segments/segment';
import { segmentOpened } from './segments/slice';
import { runEvents } from './slice';
import { recentSegments, wantedIds } from './wanted';

const MOST_LEFT_OVER = 6;

/** What the recent segments need beside their forecasts and have not got, newest first. */
export function errandsLeftOver(state: RootState) {
  const { segments, alerts, session } = state;
  const lacksAlerts = (segment: Segment) =>
    !hasAlertsAsOf(Math.min(segment.openedAt, session.now), alerts, idsIn(segment));
  return recentSegments(segments.items, session)
    .reverse()
    .flatMap(segment => [
      ...(lacksAlerts(segment) ? alertsErrandsFor(state, segment) : []),
      ...fallenErrandsFor(state, segment, dueBeforeOf(segment, session.now)),
    ])
    .slice(0, MOST_LEFT_OVER);
}

/** The latest open decides what is saved, once its own place has been answered or cannot be. */
export function planQueue({ dispatch, getState }: StoreAccess) {
  const { run, segments, forecasts, session } = getState();
  const { latest, awaited } = run;
  if (!latest) return;
  const isAwaited = awaited.some(({ openedId }) => openedId === latest.openedId);
  if (isAwaited && sourcesLeft(run, latest.openedId).length > 0) return;
  const others = { segments: segments.items, awaited };
  const isAlsoDue = (held?: Forecast) =>
    run.isUpdate && !isWeak(run) && isSecondBest(held, run.sourceIds);
  dispatch(runEvents.queuePlanned(wantedIds(latest, others, forecasts.stored, session, isAlsoDue)));
  dispatch(runEvents.errandsPlanned(errandsLeftOver(getState())));
}

/** An open whose place has been answered, even with an error, becomes a segment. */
export function followAnsweredOpens(access: StoreAccess, { flight, outcomes, at }: Ending) {
  const { dispatch, getState } = access;
  const answered = getState().run.awaited.flatMap(open => {
    const outcome = outcomes[flight.subjects.indexOf(open.openedId)];
    const isAnswered = outcome && wasAnswered(outcome) && !wasCrowdedOut(flight, outcome);
    return isAnswered ? [{ ...open, refused: wasRefused(outcome) }] : [];
  });
  if (answered.length === 0) return;
  dispatch(runEvents.opensAnswered(flight.subjects));
  for (const segment of answered.filter(({ aheadIds }) => aheadIds.length > 0)) {
    const { latest, awaited } = getState().run;
    const isLatest =
      !latest || isSameRange(latest, segment) || awaited.some(open => isSameRange(open, latest));
    dispatch(segmentOpened({ segment, isLatest, answeredAt: at }));
  }
  planQueue(access);
}
