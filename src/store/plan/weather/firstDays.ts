import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import type { Notice } from '../../alerts/notices';
import { mergeHazards } from '../../forecasts/hazards';
import { isWet } from '../../forecasts/outlook';
import { unknownsAmong } from '../../forecasts/unknowns';
import { changeFirstDay } from '../route/edits';
import type { StartedPlan } from '../route/plan';
import { applyEdit, timelineAt, type Moment } from '../route/settling';
import { isWalk } from '../route/walk';
import { alertsMetOn } from './alertsMet';
import { previewDays } from './days';
import type { Fording } from './fordings';
import type { Held } from './camp';
import type { WeatherMet } from './weatherSum';

const DAYS_COMPARED = 5;

/** All that the rows of the five days from a first day would have. */
export interface FirstDayOutlook extends Pick<WeatherMet, 'hazards' | 'unknown' | 'gaps'> {
  alerts: Notice[];
  fordings: Fording[];
  recentSnowIn: number | null;
  wetWalks: number;
  coldestF: number | null;
  isLessCertain: boolean;
}

export function outlookFrom(
  date: string,
  plan: StartedPlan,
  held: Held,
  notices: Notice[],
  moment: Moment,
): FirstDayOutlook {
  const timeline = timelineAt(applyEdit(changeFirstDay(date), plan, moment), moment);
  const legs = timeline.legs.filter(leg => leg.date >= date).slice(0, DAYS_COMPARED);
  const days = previewDays(legs, timeline, held, moment);
  const weathers = days.flatMap(({ before, weather }) => compact([before, weather]));
  const ridges = days.flatMap(day => day.ridges);
  return {
    alerts: alertsMetOn(days, notices, moment.now).filter(alert => alert.days.length > 0),
    hazards: mergeHazards([...weathers, ...ridges].flatMap(({ hazards }) => hazards)),
    unknown: unknownsAmong(weathers),
    gaps: weathers.flatMap(({ gaps }) => gaps),
    fordings: days.flatMap(({ fordings }) => fordings),
    recentSnowIn: max(days.map(({ recentSnowIn }) => recentSnowIn)) ?? null,
    wetWalks: days.filter(({ leg, walk }) => isWalk(leg) && isWet(walk)).length,
    coldestF: min(days.map(({ camp }) => camp.lowF)) ?? null,
    isLessCertain: days.some(day => day.isLessCertain),
  };
}
