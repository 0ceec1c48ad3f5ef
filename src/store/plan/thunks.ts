import type { UnknownAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { forecastEvents } from '../forecasts/slice';
import { planUndoOffered, toastDismissed } from '../session/slice';
import { tick } from '../session/thunks';
import { settingsChanged } from '../settings/slice';
import type { Thunk } from '../thunk';
import type { Direction } from '../trail/range';
import { planBroughtBack, planSetAside } from './asideSlice';
import { newsKept } from './newsSlice';
import { isStarted, type Plan } from './route/plan';
import { selectMoment, selectNews } from './selectors';
import { applyEdit, type Edit, type Moment } from './route/settling';
import { planEdited } from './slice';
import type { Spot } from './route/spot';
import { reportHere, turnRound, typeStart } from './route/whereabouts';

/** Fixes what is new by the plan as it stands, so that no edit adds to it. */
const keepNews =
  (openedDate = ''): Thunk =>
  (dispatch, getState) => {
    const { forecasts, news } = getState();
    if (isEmpty(forecasts.replaced) && isEmpty(news)) return;
    dispatch(newsKept(omit(selectNews(getState()), openedDate)));
    dispatch(forecastEvents.compared());
  };

export const readNewsOn =
  (date: string): Thunk =>
  (dispatch, getState) => {
    if (selectNews(getState())[date]) dispatch(keepNews(date));
  };

/** Every change to the plan comes through here, and offers the plan as it was. */
const changePlan =
  (change: (plan: Plan, moment: Moment) => Plan, alsoUndo: UnknownAction[] = []): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    dispatch(keepNews());
    const { plan } = getState();
    const moment = selectMoment(getState());
    const edited = change(plan, moment);
    dispatch(planEdited(edited));
    // A first start replaces nothing.
    if (!isStarted(plan)) return;
    const [was, is] = [plan, edited].map(({ choices }) => choices[moment.today]?.cutShortAt);
    const undo = [planEdited(plan), ...alsoUndo];
    dispatch(planUndoOffered({ undo, cutShortAt: is === was ? undefined : is }));
  };

export const editPlan = (edit: Edit, alsoUndo?: UnknownAction[]) =>
  changePlan((plan, moment) => (isStarted(plan) ? applyEdit(edit, plan, moment) : plan), alsoUndo);

export const startAt = (spot: Spot) => changePlan((plan, moment) => typeStart(plan, spot, moment));

export const sayHere = (spot: Spot) => changePlan((plan, moment) => reportHere(plan, spot, moment));

/** `then` is a further edit, made facing the new way and undone with the turn. */
export const changeDirection =
  (direction: Direction, then: Edit = plan => plan): Thunk =>
  (dispatch, getState) => {
    const before = getState().settings.direction;
    if (direction === before) return;
    const turn: Edit = (plan, moment) => then(turnRound(plan, moment), { ...moment, direction });
    dispatch(editPlan(turn, [settingsChanged({ direction: before })]));
    dispatch(settingsChanged({ direction }));
  };

export const undoPlanEdit = (): Thunk => (dispatch, getState) => {
  const { toast } = getState().session;
  dispatch(toastDismissed());
  dispatch(keepNews());
  if (toast?.kind === 'planEdited') toast.undo.forEach(action => dispatch(action));
};

/** The usual day stays. Neither of these works anything out, since that may be what threw. */
export const setPlanAside = (): Thunk => (dispatch, getState) => {
  const { plan } = getState();
  dispatch(toastDismissed());
  dispatch(planSetAside(plan));
  dispatch(planEdited({ ...plan, start: null, finish: null, wait: null, choices: {} }));
};

export const bringPlanBack = (): Thunk => (dispatch, getState) => {
  const { plan, plansAside } = getState();
  const [latest] = plansAside.items;
  if (!latest) return;
  // To undo an earlier edit now would write over the plan that has come back.
  dispatch(toastDismissed());
  dispatch(planEdited(latest));
  dispatch(planBroughtBack(plan));
};
