import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { forecastEvents } from '../forecasts/slice';
import { toastDismissed, toastRaised } from '../session/slice';
import { tick } from '../session/thunks';
import { settingsChanged } from '../settings/slice';
import type { AppDispatch, Thunk } from '../thunk';
import type { Direction } from '../trail/range';
import { planBroughtBack, planSetAside } from './asideSlice';
import { editNoted } from './lastEditSlice';
import { newsKept } from './newsSlice';
import { reportHere, reportOffTrail, startHere, turnRound, typeStart } from './route/answers';
import { isStarted, type Plan, type StartedPlan } from './route/plan';
import { applyEdit, settled, timelineAt, type Edit, type Moment } from './route/settling';
import { sideEffectsOf } from './route/sideEffects';
import type { Spot } from './route/spot';
import { selectMoment, selectNews } from './selectors';
import { planEdited } from './slice';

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

/** Every change to the plan comes through here, and keeps the plan as it was for Undo. */
const changePlan =
  (change: Edit, turnTo?: Direction): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    dispatch(keepNews());
    const { plan } = getState();
    const moment = selectMoment(getState());
    const after = { ...moment, direction: turnTo ?? moment.direction };
    if (isStarted(plan)) {
      const edited = change(plan, moment);
      const sideEffects = sideEffectsOf(
        timelineAt(plan, moment),
        timelineAt(edited, after),
        moment.today,
      );
      dispatch(planEdited(edited));
      dispatch(editNoted({ plan, direction: moment.direction, sideEffects }));
      dispatch(toastRaised('planEdited'));
    }
    if (turnTo) dispatch(settingsChanged({ direction: turnTo }));
  };

export const editPlan = (edit: Edit) => changePlan((plan, moment) => applyEdit(edit, plan, moment));

/** An edit that is undone together with the one before it: the answer that it asked for. */
export const editPlanFurther =
  (edit: Edit): Thunk =>
  (dispatch, getState) => {
    const answered = getState().lastEdit;
    dispatch(editPlan(edit));
    const sideEffects = getState().lastEdit?.sideEffects ?? [];
    if (answered) dispatch(editNoted({ ...answered, sideEffects }));
  };

/** A first start replaces nothing, so it has no Undo. */
const startOrEdit =
  (start: (plan: Plan, moment: Moment) => StartedPlan, edit: Edit = start): Thunk =>
  (dispatch, getState) => {
    if (isStarted(getState().plan)) return dispatch(editPlan(edit));
    dispatch(tick());
    dispatch(keepNews());
    dispatch(planEdited(start(getState().plan, selectMoment(getState()))));
  };

export const startAt = (spot: Spot) => startOrEdit((plan, moment) => typeStart(plan, spot, moment));

export const sayHere = (spot: Spot, isOffTrail = false) =>
  startOrEdit(
    (plan, moment) => startHere(plan, spot, moment),
    (isOffTrail ? reportOffTrail : reportHere)(spot),
  );

/** `then` is a further edit, made facing the new way and undone with the turn. */
export const changeDirection =
  (direction: Direction, then: Edit = plan => plan): Thunk =>
  (dispatch, getState) => {
    if (direction === getState().settings.direction) return;
    const turn: Edit = (plan, moment) =>
      applyEdit(then, turnRound(settled(plan, moment), moment), { ...moment, direction });
    dispatch(changePlan(turn, direction));
  };

function forgetEdit(dispatch: AppDispatch) {
  dispatch(toastDismissed());
  dispatch(editNoted(null));
}

export const undoPlanEdit = (): Thunk => (dispatch, getState) => {
  const { lastEdit } = getState();
  if (!lastEdit) return;
  forgetEdit(dispatch);
  dispatch(keepNews());
  dispatch(planEdited(lastEdit.plan));
  dispatch(settingsChanged({ direction: lastEdit.direction }));
};

/** The usual day stays. Neither of these works anything out, since that may be what threw. */
export const setPlanAside = (): Thunk => (dispatch, getState) => {
  const { plan } = getState();
  forgetEdit(dispatch);
  dispatch(planSetAside(plan));
  dispatch(planEdited({ ...plan, start: null, told: null, finish: null, wait: null, choices: {} }));
};

export const bringPlanBack = (): Thunk => (dispatch, getState) => {
  const { plan, plansAside } = getState();
  const [latest] = plansAside.items;
  if (!latest) return;
  // To undo an earlier edit now would write over the plan that has come back.
  forgetEdit(dispatch);
  dispatch(planEdited(latest));
  dispatch(planBroughtBack(plan));
};
