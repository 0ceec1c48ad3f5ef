import difference from 'lodash/difference';
import union from 'lodash/union';
import type { HazardKind } from '../../forecasts/hazards';
import type { PlanDay } from './days';
import { hasForecast } from './weatherSum';

/** By date, the kinds of hazard that an update has added and the hiker has not yet opened. */
export type News = Partial<Record<string, HazardKind[]>>;

const kindsOn = ({ before, weather }: PlanDay) =>
  [...(before?.hazards ?? []), ...weather.hazards].map(({ kind }) => kind);

/** `earlier` is the same days by the forecasts that have since been replaced. */
export function newsOf(days: PlanDay[], earlier: PlanDay[], kept: News): News {
  const entries = days.map(day => {
    const was = earlier.find(({ leg }) => leg.date === day.leg.date);
    const hadForecast = was && hasForecast(was.weather);
    const added = hadForecast ? difference(kindsOn(day), kindsOn(was)) : [];
    const stillThere = kept[day.leg.date]?.filter(kind => kindsOn(day).includes(kind)) ?? [];
    return [day.leg.date, union(stillThere, added)] as const;
  });
  return Object.fromEntries(entries.filter(([, kinds]) => kinds.length > 0));
}
