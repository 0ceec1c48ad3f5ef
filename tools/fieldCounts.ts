import * as v from 'valibot';
import { readJson } from '../src/store/storage/schema';
import type { Exchange } from './nodeHttp';

const Fields = v.record(v.string(), v.unknown());
const Timeline = v.object({
  days: v.array(v.looseObject({ hours: v.optional(v.array(Fields), []) })),
});
const Place = v.object({ hourly: v.record(v.string(), v.array(v.unknown())) });

/** A field's value for each hour, or for each day if only days have it. */
function valuesIn(body: string) {
  const days = readJson(Timeline, body)?.days ?? [];
  const places = [readJson(v.union([Place, v.array(Place)]), body) ?? []].flat();
  return (field: string) => {
    const periods = /^temp(max|min)$/.test(field) ? days : days.flatMap(day => day.hours);
    return [
      ...periods.map(period => (period as Record<string, unknown>)[field]),
      ...places.flatMap(({ hourly }) => hourly.time?.map((_, at) => hourly[field]?.[at]) ?? []),
    ];
  };
}

/** A service can leave out a field that was asked for without any error, so each is counted. */
export function describeFields(exchanges: Exchange[]) {
  const query = exchanges[0] && new URL(exchanges[0].url).searchParams;
  const asked = (query?.get('elements') ?? query?.get('hourly'))?.split(',') ?? [];
  const replies = exchanges.map(({ body }) => valuesIn(body));
  return asked.map(field => {
    const values = replies.flatMap(valuesOf => valuesOf(field));
    const given = values.filter(value => value !== null && value !== undefined);
    return `${field}: ${given.length} of ${values.length} not null`;
  });
}
