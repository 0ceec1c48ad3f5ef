import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import min from 'lodash/min';
import pickBy from 'lodash/pickBy';
import { shallowEqual } from 'react-redux';
import { noticesOver } from '../alerts/notices';
import { selectForecasts } from '../forecasts/selectors';
import { selectMinute } from '../session/selectors';
import { unitsOf } from '../settings/settings';
import type { RootState } from '../state';
import { instantOf, trailDate } from '../trail/calendar';
import { milesAhead } from '../trail/miles';
import { idsIn } from '../trail/range';
import { onceEachValue } from '../trail/remember';
import { ridgeFactsOf } from './options/facts';
import { optionsOn } from './options/options';
import { likelySpotsOf, milesBackOf } from './route/likelySpots';
import { isStarted } from './route/plan';
import { timelineAt, type Moment } from './route/settling';
import { whereaboutsAt } from './route/whereabouts';
import { messageOf } from './share/message';
import { alertsMetOn } from './weather/alertsMet';
import { daysOf } from './weather/days';
import { outlookFrom } from './weather/firstDays';
import { newsOf } from './weather/news';
import type { Held } from './weather/camp';
import { keysInPlayFrom, reachOf } from './weather/reach';
import { rangeToSave } from './weather/saving';
import { waypointsOf } from './weather/waypoints';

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
  (plan, direction, today) => (isStarted(plan) ? timelineAt(plan, { direction, today }) : null),
);

export const selectWhereabouts = selectLatest(
  [selectTimeline, selectMoment],
  (timeline, moment) => timeline && whereaboutsAt(timeline, moment),
);

/** The last spot given today, or else this morning's. */
export const selectSpot = (state: RootState) => selectWhereabouts(state)?.spot;

const selectMile = (state: RootState) => selectSpot(state)?.mile ?? 0;

const selectKeysInPlay = selectLatest([selectMile], keysInPlayFrom);

/** Only what the plan could use, so that a save far from it works no day out again. */
const selectInPlay = <Value>(select: (state: RootState) => Partial<Record<string, Value>>) =>
  selectLatest([select, selectKeysInPlay], (all, keys) => pickBy(all, (_, key) => keys.has(key)), {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  });

const selectHeld = selectLatest(
  [
    selectInPlay(selectForecasts),
    selectInPlay(({ rainfall }) => rainfall.byFord),
    selectInPlay(({ rainfall }) => rainfall.snowByPlace),
    selectInPlay(({ rainfall }) => rainfall.pastSnowByPlace),
  ],
  (forecasts, byFord, snowByPlace, pastSnowByPlace): Held => ({
    forecasts,
    byFord,
    snowByPlace,
    pastSnowByPlace,
  }),
);

/** The one account of the days ahead. Rows only format it. */
export const selectDays = selectLatest(
  [selectTimeline, selectHeld, selectMinute],
  (timeline, held, now) => (timeline ? daysOf(timeline, held, { now, today: trailDate(now) }) : []),
);

const selectDayOn = (state: RootState, date: string) =>
  selectDays(state).find(({ leg }) => leg.date === date);

export const selectWaypointsOn = selectLatest(
  [
    selectDayOn,
    selectTimeline,
    selectHeld,
    selectMinute,
    (_, __: string, goesFurther: boolean) => goesFurther,
  ],
  (day, timeline, held, now, goesFurther) =>
    day && timeline ? waypointsOf({ ...day, course: timeline, held, now }, goesFurther) : undefined,
);

export const selectOptionsOn = selectLatest(
  [selectDayOn, ({ plan }) => plan, selectHeld, selectMoment],
  (day, plan, held, moment) =>
    day?.ridges.length && isStarted(plan) ? optionsOn(day.leg.date, plan, held, moment) : [],
);

export const selectRidgeFacts = selectLatest(
  [selectDayOn, selectDirection],
  (day, direction) => day && ridgeFactsOf(day, direction),
);

export const selectLikelySpots = selectLatest(
  [selectTimeline, selectWhereabouts, ({ plan }) => plan.pace],
  (timeline, whereabouts, pace) =>
    timeline && whereabouts && likelySpotsOf(timeline, whereabouts, pace),
);

function selectMilesBack(state: RootState) {
  const timeline = selectTimeline(state);
  return timeline ? milesBackOf(timeline, { mile: selectMile(state) }) : 0;
}

/** What Ahead keeps saved. */
export const selectPlanRange = selectLatest(
  [selectMile, selectMilesBack, selectDirection],
  rangeToSave,
);

/** The part of that which lies ahead. */
export const selectRangeAhead = selectLatest([selectMile, selectDirection], (mile, direction) =>
  rangeToSave(mile, 0, direction),
);

export const selectReach = selectLatest(
  [selectDays, selectDirection, ({ session }) => session.now],
  (days, direction, now) => reachOf(days, direction, { now, today: trailDate(now) }),
);

/** The places and miles whose alerts Ahead shows. */
const selectPlanArea = selectLatest([selectPlanRange], range => ({
  placeIds: idsIn(range),
  miles: [{ from: range.fromMile, to: range.toMile }],
}));

const selectNotices = selectLatest(
  [({ alerts }) => alerts.items, selectPlanArea, selectMinute],
  noticesOver,
);

/** Worst first. */
export const selectAlertsMet = selectLatest([selectDays, selectNotices, selectMinute], alertsMetOn);

const selectReplaced = selectInPlay(({ forecasts }) => forecasts.replaced);

const selectHeldEarlier = selectLatest([selectHeld, selectReplaced], (held, replaced) => ({
  ...held,
  forecasts: { ...held.forecasts, ...replaced },
}));

/** The days as they were shown, from when today began or the replaced forecasts came. */
const selectDaysEarlier = selectLatest(
  [selectTimeline, selectHeldEarlier, selectReplaced, ({ session }) => session.today],
  (timeline, held, replaced, today) => {
    const fetchedAt = min(Object.values(replaced).map(forecast => forecast?.fetchedAt));
    if (!timeline || !fetchedAt) return [];
    return daysOf(timeline, held, { now: Math.max(fetchedAt, instantOf(today, 0)), today });
  },
);

export const selectNews = selectLatest([selectDays, selectDaysEarlier, ({ news }) => news], newsOf);

/** Each date's outlook is worked out when it is first asked for. */
export const selectFirstDayOutlooks = selectLatest(
  [({ plan }) => plan, selectHeld, selectNotices, selectMoment],
  (plan, held, notices, moment) =>
    onceEachValue((date: string) =>
      isStarted(plan) ? outlookFrom(date, plan, held, notices, moment) : undefined,
    ),
);

/** It counts only while it lies ahead. */
export function selectFinish(state: RootState) {
  const { finish } = state.plan;
  const end = selectTimeline(state)?.end;
  const isAhead = finish && milesAhead(selectMile(state), finish.mile, selectDirection(state)) >= 0;
  return isAhead || finish?.mile === end?.mile ? finish : null;
}

export const selectHasFinished = (state: RootState) =>
  selectFinish(state) !== null && selectMile(state) === selectTimeline(state)?.end.mile;

export const selectMessage = (state: RootState) =>
  messageOf(
    selectSpot(state) ?? { mile: 0 },
    selectDays(state),
    selectAlertsMet(state),
    unitsOf(state.settings),
    state.session.isSample,
  );
