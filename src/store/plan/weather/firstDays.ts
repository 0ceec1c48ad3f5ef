import min from 'lodash/min';
import { mergeHazards } from '../../forecasts/hazards';
import { unknownsAmong } from '../../forecasts/unknowns';
import { previewDays } from './days';
import { changeFirstDay } from '../route/edits';
import type { Held } from './outcome';
import type { StartedPlan } from '../route/plan';
import { applyEdit, timelineAt, type Moment } from '../route/settling';

const DAYS_COMPARED = 5;

export type FirstDayOutlook = ReturnType<typeof outlookFrom>;

/** The coldest night and the hazards of the five days that a first day would lead to. */
export function outlookFrom(date: string, plan: StartedPlan, held: Held, moment: Moment) {
  const timeline = timelineAt(applyEdit(changeFirstDay(date), plan, moment), moment);
  const legs = timeline.legs.filter(leg => leg.date >= date).slice(0, DAYS_COMPARED);
  const days = previewDays(legs, timeline, held, moment);
  const weathers = days.map(({ weather }) => weather);
  return {
    coldestF: min(days.map(({ camp }) => camp.lowF)) ?? null,
    hazards: mergeHazards(weathers.flatMap(({ hazards }) => hazards)),
    unknown: unknownsAmong(weathers),
    gaps: weathers.flatMap(({ gaps }) => gaps),
    fordings: days.flatMap(({ fordings }) => fordings),
    isLessCertain: days.some(day => day.isLessCertain),
  };
}
