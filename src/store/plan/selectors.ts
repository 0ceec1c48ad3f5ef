import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { noticesOver } from '../alerts/notices';
import { selectForecasts } from '../forecasts/selectors';
import { selectMinute } from '../session/selectors';
import { unitsOf } from '../settings/settings';
import type { RootState } from '../state';
import { trailDate } from '../trail/calendar';
import { TRAIL_LENGTH_MI } from '../trail/places';
import { idsIn, rangeAhead } from '../trail/range';
import { placeNearestMile } from '../trail/search';
import { KATAHDIN_FOOT_MI } from '../trail/way';
import { daysOf, lastStay } from './days';
import { isAssumed } from './edits';
import { timelineOf } from './legs';
import { messageOf } from './message';
import { reachOf } from './reach';
import { waypointsOf } from './waypoints';

// The default keeps a result for every minute that it has ever seen.
const selectLatest = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

const selectDirection = ({ settings }: RootState) => settings.direction;

export const selectHasPlan = ({ plan }: RootState) => plan.start !== null;

/** A start that was set within this minute has already been left behind by it. */
export const selectNow = (state: RootState) => {
  const setAt = state.plan.start?.setAt ?? 0;
  const minute = selectMinute(state);
  return setAt <= state.session.now ? Math.max(minute, setAt) : minute;
};

export const selectTimeline = selectLatest(
  [({ plan }) => plan, selectDirection, ({ session }) => session.today],
  (plan, direction, today) =>
    plan.start && timelineOf({ ...plan, start: plan.start }, direction, today),
);

export const selectHeld = selectLatest(
  [selectForecasts, ({ rainfall }) => rainfall.byFord],
  (forecasts, rainfall) => ({ forecasts, rainfall }),
);

/** The one account of the days ahead. Rows only format it. */
export const selectDays = selectLatest(
  [selectTimeline, selectHeld, selectNow],
  (timeline, held, now) => (timeline ? daysOf(timeline, held, { now, today: trailDate(now) }) : []),
);

export const selectDayOn = (state: RootState, date: string) =>
  selectDays(state).find(({ leg }) => leg.date === date);

export const selectWaypointsOn = selectLatest(
  [selectDayOn, selectTimeline, selectHeld, selectNow],
  (day, timeline, held, now) => (day && timeline ? waypointsOf(day.leg, timeline, held, now) : []),
);

export const selectLastStay = selectLatest(
  [selectTimeline, selectNow],
  (timeline, now) => timeline && lastStay(timeline, now),
);

/** The 100 miles that Ahead keeps saved. */
export const selectPlanRange = selectLatest(
  [state => selectLastStay(state)?.mile ?? 0, selectDirection],
  (wayMile, direction) => {
    // From anywhere on Katahdin, a northbound plan ends back at its foot.
    const mile = Math.min(wayMile, direction === 'SOBO' ? TRAIL_LENGTH_MI : KATAHDIN_FOOT_MI);
    return rangeAhead(placeNearestMile(mile), direction, mile);
  },
);

export const selectReach = selectLatest(
  [selectDays, selectDirection, ({ session }) => session.now],
  (days, direction, now) => reachOf(days, direction, { now, today: trailDate(now) }),
);

export const selectIsAssumed = ({ plan, session }: RootState) =>
  plan.start !== null && isAssumed(plan.start, session);

/** The places and miles whose alerts Ahead shows. */
export const selectPlanArea = selectLatest([selectPlanRange], range => ({
  placeIds: idsIn(range),
  miles: [{ from: range.fromMile, to: range.toMile }],
}));

export function selectMessage(state: RootState) {
  const { alerts, session, settings } = state;
  const notices = noticesOver(alerts.items, selectPlanArea(state), session.now);
  return messageOf(selectDays(state), notices, unitsOf(settings), session.isSample);
}
