import * as v from 'valibot';
import { spreadTotals } from '../../sources/visualCrossing/totals';
import { readJson } from '../../storage/schema';
import { HOUR_MS } from '../../trail/calendar';
import { ColumnsSchema, rowsOf, toColumns } from '../../forecasts/columns';
import { toDay, toHour } from '../../forecasts/figures';
import type { Sayings } from '../../forecasts/forecast';
import { packHours } from '../../forecasts/hours';

const Stored = v.looseObject({
  sourceId: v.string(),
  days: ColumnsSchema,
  packedHours: v.string(),
});

type SayingsBySky = Partial<Record<string, Partial<Sayings>>>;

/** NOAA's rain and snow were the app's own reading of figures that are all still there. */
const FROM_NOAA: SayingsBySky = { thunder: { saysThunder: true }, ice: { saysIce: true } };

const FROM_VISUAL_CROSSING: SayingsBySky = {
  thunder: { saysWet: true, saysThunder: true },
  ice: { saysWet: true, saysIce: true },
  snow: { saysWet: true, saysSnow: true },
  rainAndSnow: { saysWet: true, saysRain: true, saysSnow: true },
  rain: { saysWet: true, saysRain: true },
};

/** Version 2 kept one `sky` for a day or an hour, and Visual Crossing's later totals in lumps. */
export function upgradeForecastV2(older: unknown) {
  const stored = v.parse(Stored, older);
  const isNoaa = stored.sourceId === 'noaa';
  const sayings = isNoaa ? FROM_NOAA : FROM_VISUAL_CROSSING;
  const withoutSky = (row: Record<string, unknown>) => ({
    cover: row.sky,
    saysIce: false,
    // Visual Crossing was not asked for its risk of thunder.
    saysThunder: isNoaa ? false : null,
    ...row,
    ...sayings[String(row.sky)],
  });
  const days = rowsOf(stored.days).map(row => toDay(String(row.date), withoutSky(row)));
  let time = 0;
  const hours = rowsOf(readJson(ColumnsSchema, stored.packedHours) ?? {}).map(row => {
    time += Number(row.step) * HOUR_MS;
    return toHour(time, withoutSky(row));
  });
  return {
    ...stored,
    days: toColumns(days),
    packedHours: packHours(isNoaa ? hours : spreadTotals({ days, hours })),
  };
}
