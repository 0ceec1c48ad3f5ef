import { selectMinute } from '../session/selectors';
import { tick } from '../session/thunks';
import { settingsChanged } from '../settings/slice';
import type { RootState } from '../state';
import type { Thunk } from '../thunk';
import type { Direction } from '../trail/range';
import { planBroughtBack, planSetAside } from './asideSlice';
import { daysOf, type PlanDay } from './days';
import * as edits from './edits';
import { timelineOf, type StartedPlan } from './legs';
import type { Plan, UsualDay } from './plan';
import { selectHeld } from './selectors';
import { planEdited } from './slice';
import type { Spot } from './spot';

const momentOf = ({ session, settings }: RootState): edits.Moment => ({
  now: session.now,
  today: session.today,
  direction: settings.direction,
});

const edit =
  (change: (plan: StartedPlan, moment: edits.Moment) => Plan): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    const { plan } = getState();
    if (plan.start)
      dispatch(planEdited(change({ ...plan, start: plan.start }, momentOf(getState()))));
  };

export const startAt =
  (spot: Spot): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    dispatch(planEdited(edits.startAt(getState().plan, spot, momentOf(getState()))));
  };

/** The first days that a start here would give. They are remembered, and nothing is changed. */
export const readDaysFrom =
  (spot: Spot, count: number): Thunk<PlanDay[]> =>
  (_, getState) => {
    const moment = { ...momentOf(getState()), now: selectMinute(getState()) };
    const plan = edits.startAt(getState().plan, spot, moment);
    const { legs, ...course } = timelineOf(plan, moment.direction, moment.today);
    return daysOf({ ...course, legs: legs.slice(0, count) }, selectHeld(getState()), moment);
  };

export const changeDirection =
  (direction: Direction): Thunk =>
  (dispatch, getState) => {
    if (direction === getState().settings.direction) return;
    dispatch(edit(edits.turnRound));
    dispatch(settingsChanged({ direction }));
  };

export const changeUsualDay = (change: Partial<UsualDay>) =>
  edit((plan, moment) => edits.changeUsualDay(plan, change, moment));

export const changeFirstDay = (date: string) =>
  edit((plan, moment) => edits.changeFirstDay(plan, date, moment));

export const chooseStop = (date: string, stop: Spot) =>
  edit((plan, moment) => edits.chooseStop(plan, date, stop, moment));

export const giveStopBack = (date: string) =>
  edit((plan, moment) => edits.giveStopBack(plan, date, moment));

export const chooseLeaving = (date: string, time: number | 'now') =>
  edit((plan, moment) =>
    edits.chooseLeaving(plan, date, time === 'now' ? moment.now : time, moment),
  );

export const takeZero = (date: string, isZero: boolean) =>
  edit((plan, moment) => edits.takeZero(plan, date, isZero, moment));

export const changeFinish = (finish: Spot | null) =>
  edit((plan, moment) => edits.changeFinish(plan, finish, moment));

export const followAdvice = (date: string, leaveAt: number) =>
  edit((plan, moment) => edits.followAdvice(plan, date, leaveAt, moment));

/** The usual day stays. Neither of these works anything out, since that may be what threw. */
export const setPlanAside = (): Thunk => (dispatch, getState) => {
  const { plan } = getState();
  dispatch(planSetAside(plan));
  dispatch(planEdited({ ...plan, start: null, finish: null, choices: {} }));
};

export const bringPlanBack = (): Thunk => (dispatch, getState) => {
  const { plan, plansAside } = getState();
  const [latest] = plansAside.items;
  if (!latest) return;
  dispatch(planEdited(latest));
  dispatch(planBroughtBack(plan));
};
