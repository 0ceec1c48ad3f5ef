import * as v from 'valibot';
import { SOURCE_IDS } from '../../session/sourceIds';
import { openVersioned, versionOf, type Format } from '../../storage/schema';
import { ColumnsSchema, rowsOf, toColumns } from '../../forecasts/columns';
import { toDay } from '../../forecasts/figures';
import type { Forecast } from '../../forecasts/forecast';
import { upgradeForecastV1 } from './upgradeV1';
import { upgradeForecastV2 } from './upgradeV2';
import { upgradeForecastV3 } from './upgradeV3';

const FORMAT: Format<Forecast> = {
  upgrades: [upgradeForecastV1, upgradeForecastV2, upgradeForecastV3],
  schema: v.object({
    placeId: v.string(),
    fetchedAt: v.number(),
    sourceId: v.picklist(SOURCE_IDS),
    days: v.pipe(
      ColumnsSchema,
      v.transform(rowsOf),
      v.check(rows => rows.every(({ date }) => /^\d{4}-\d\d-\d\d$/.test(String(date)))),
      v.mapItems(row => toDay(String(row.date), row)),
    ),
    packedHours: v.string(),
  }),
};

export const readForecast = (text: string) => openVersioned(text, FORMAT);

export const writeForecast = (forecast: Forecast) =>
  JSON.stringify({ version: versionOf(FORMAT), ...forecast, days: toColumns(forecast.days) });
