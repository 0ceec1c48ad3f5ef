import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { shallowEqual } from 'react-redux';
import { noticesOver } from '../alerts/notices';
import { selectForecasts } from '../forecasts/selectors';
import { selectMinute } from '../session/selectors';
import { unitsOf } from '../settings/settings';
import type { RootState } from '../state';
import { trailDate } from '../trail/calendar';
import { TRAIL_LENGTH_MI } from '../trail/places';
import { idsIn, rangeAhead } from '../trail/range';
import { onceEachValue } from '../trail/remember';
import { placeNearestMile } from '../trail/search';
import { KATAHDIN_FOOT_MI } from '../trail/way';
import { alertsMetOn } from './weather/alertsMet';
import { daysOf, lastStay } from './weather/days';
import { outlookFrom } from './weather/firstDays';
import { hasBegun, legOn, timelineOf } from './route/legs';
import { messageOf } from './share/message';
import { newsOf } from './weather/news';
import { optionsOn } from './options/options';
import { isStarted } from './route/plan';
import { keysInPlayFrom, reachOf } from './weather/reach';
import type { Moment } from './route/settling';
import { spotAt } from './route/walk';
import { waypointsOf } from './weather/waypoints';
import { isAssumed } from './route/whereabouts';

// The default keeps a result for every minute that it has ever seen.
const selectLatest = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

const selectDirection = ({ settings }: RootState) => settings.direction;

export const selectHasPlan = ({ plan }: RootState) => plan.start !== null;

export const selectMoment = selectLatest(
  [selectMinute, selectDirection],
  (now, direction): Moment => ({ now, today: trailDate(now), direction }),
);

const selectTimeline = selectLatest(
  [({ plan }) => plan, selectDirection, ({ session }) => session.today],
  (plan, direction, today) => (isStarted(plan) ? timelineOf(plan, direction, today) : null),
);

export const selectLastStay = selectLatest(
  [selectTimeline, selectMinute],
  (timeline, now) => timeline && lastStay(timeline, now),
);

const selectKeysInPlay = selectLatest([state => selectLastStay(state)?.mile ?? 0], keysInPlayFrom);

/** Only what the plan could use, so that a save far from it works no day out again. */
const selectInPlay = <Value>(select: (state: RootState) => Partial<Record<string, Value>>) =>
  selectLatest([select, selectKeysInPlay], (all, keys) => pickBy(all, (_, key) => keys.has(key)), {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  });

const selectHeld = selectLatest(
  [selectInPlay(selectForecasts), selectInPlay(({ rainfall }) => rainfall.byFord)],
  (forecasts, rainfall) => ({ forecasts, rainfall }),
);

/** The one account of the days ahead. Rows only format it. */
export const selectDays = selectLatest(
  [selectTimeline, selectHeld, selectMinute],
  (timeline, held, now) => (timeline ? daysOf(timeline, held, { now, today: trailDate(now) }) : []),
);

const selectDayOn = (state: RootState, date: string) =>
  selectDays(state).find(({ leg }) => leg.date === date);

export const selectWaypointsOn = selectLatest(
  [selectDayOn, selectTimeline, selectHeld, selectMinute],
  (day, timeline, held, now) => (day && timeline ? waypointsOf(day.leg, timeline, held, now) : []),
);

/** A forecast that is less certain gives its hazards, but no options. */
export const selectOptionsOn = selectLatest(
  [selectDayOn, ({ plan }) => plan, selectHeld, selectMoment],
  (day, plan, held, moment) =>
    day && !day.isLessCertain && isStarted(plan)
      ? optionsOn(day.leg.date, plan, held, moment)
      : undefined,
);

/** Where the plan puts the hiker now. In mid-walk that is a guess. */
export const selectGuess = selectLatest(
  [selectTimeline, selectMinute],
  (timeline, now) => timeline && spotAt(timeline.legs, now),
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
const selectPlanArea = selectLatest([selectPlanRange], range => ({
  placeIds: idsIn(range),
  miles: [{ from: range.fromMile, to: range.toMile }],
}));

/** Worst first. */
export const selectAlertsMet = selectLatest(
  [selectDays, ({ alerts }) => alerts.items, selectPlanArea, selectMinute],
  (days, alerts, area, now) => alertsMetOn(days, noticesOver(alerts, area, now), now),
);

const selectHeldEarlier = selectLatest(
  [selectHeld, selectInPlay(({ forecasts }) => forecasts.replaced)],
  (held, replaced) =>
    isEmpty(replaced) ? held : { ...held, forecasts: { ...held.forecasts, ...replaced } },
);

export const selectNews = selectLatest(
  [selectDays, selectTimeline, selectHeldEarlier, selectMoment, ({ news }) => news],
  (days, timeline, held, moment, kept) =>
    newsOf(days, timeline ? daysOf(timeline, held, moment) : [], kept),
);

/** Each date's outlook is worked out when it is first asked for. */
export const selectFirstDayOutlooks = selectLatest(
  [({ plan }) => plan, selectHeld, selectMoment],
  (plan, held, moment) =>
    onceEachValue((date: string) =>
      isStarted(plan) ? outlookFrom(date, plan, held, moment) : undefined,
    ),
);

export const selectHasFinished = (state: RootState) =>
  state.plan.finish !== null && selectLastStay(state)?.mile === selectTimeline(state)?.end.mile;

export const selectMessage = (state: RootState) =>
  messageOf(
    selectDays(state),
    selectAlertsMet(state),
    unitsOf(state.settings),
    state.session.isSample,
  );

/** A change to the usual day then applies from tomorrow. */
export function selectHasTodayBegun(state: RootState) {
  const timeline = selectTimeline(state);
  const leg = timeline && legOn(timeline, state.session.today);
  return !!leg && hasBegun(leg, selectMinute(state));
}
