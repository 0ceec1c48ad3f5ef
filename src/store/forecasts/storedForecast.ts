import * as v from 'valibot';
import { openVersioned, storedFigure as figure, storedText as text } from '../storage/schema';
import type { Forecast } from './forecast';

const schema = v.pipe(
  v.object({
    shelterId: v.string(),
    fetchedAt: v.pipe(v.string(), v.transform(Date.parse), v.number()),
    source: v.string(),
    days: v.array(v.tuple([v.string(), figure, figure, text, text, figure, figure, figure])),
    packedHours: v.string(),
  }),
  v.transform((stored): Forecast => ({
    placeId: stored.shelterId,
    fetchedAt: stored.fetchedAt,
    sourceId: stored.source,
    packedHours: stored.packedHours,
    days: stored.days.map(
      ([date, highF, lowF, conditions, icon, windMph, windDirDeg, gustMph]) => ({
        date,
        highF,
        lowF,
        conditions,
        icon,
        windMph,
        windDirDeg,
        gustMph,
      }),
    ),
  })),
);

export const readForecast = (stored: string) => openVersioned(stored, { upgrades: [], schema });

export const writeForecast = (forecast: Forecast) =>
  JSON.stringify({
    version: 1,
    shelterId: forecast.placeId,
    fetchedAt: new Date(forecast.fetchedAt).toISOString(),
    source: forecast.sourceId,
    packedHours: forecast.packedHours,
    days: forecast.days.map(day => [
      day.date,
      day.highF,
      day.lowF,
      day.conditions,
      day.icon,
      day.windMph,
      day.windDirDeg,
      day.gustMph,
    ]),
  });
