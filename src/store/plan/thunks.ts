import { tick } from '../session/thunks';
import { settingsChanged } from '../settings/slice';
import type { Thunk } from '../thunk';
import type { Direction } from '../trail/range';
import * as edits from './edits';
import type { StartedPlan } from './legs';
import type { Plan, UsualDay } from './plan';
import { planEdited } from './slice';
import type { Spot } from './spot';

const edit =
  (change: (plan: StartedPlan, moment: edits.Moment) => Plan): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    const { plan, session, settings } = getState();
    const moment = { now: session.now, today: session.today, direction: settings.direction };
    if (plan.start) dispatch(planEdited(change({ ...plan, start: plan.start }, moment)));
  };

export const startAt =
  (spot: Spot): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    const { plan, session } = getState();
    dispatch(planEdited(edits.startAt(plan, spot, session)));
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
