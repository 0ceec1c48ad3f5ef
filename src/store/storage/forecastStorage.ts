import compact from 'lodash/compact';
import * as v from 'valibot';
import type { Forecast } from '../forecasts/forecast';
import { readJson, storedFigure as figure, storedText as text } from './schema';
import { FORMAT_VERSION, type Disk } from './disk';

// One key a forecast: Android cannot read a row over about 2 MB.
const PREFIX = 'forecast:';
const keyOf = (shelterId: string) => PREFIX + shelterId;

const StoredForecast = v.object({
  version: v.literal(FORMAT_VERSION),
  shelterId: v.string(),
  fetchedAt: v.pipe(
    v.string(),
    v.check(stamp => !Number.isNaN(Date.parse(stamp))),
  ),
  source: v.string(),
  days: v.array(v.tuple([v.string(), figure, figure, text, text, figure, figure, figure])),
  packedHours: v.string(),
});

type StoredForecast = v.InferOutput<typeof StoredForecast>;

const toStored = (forecast: Forecast): StoredForecast => ({
  version: FORMAT_VERSION,
  ...forecast,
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

const fromStored = (stored: StoredForecast): Forecast => ({
  shelterId: stored.shelterId,
  fetchedAt: stored.fetchedAt,
  source: stored.source,
  packedHours: stored.packedHours,
  days: stored.days.map(([date, highF, lowF, conditions, icon, windMph, windDirDeg, gustMph]) => ({
    date,
    highF,
    lowF,
    conditions,
    icon,
    windMph,
    windDirDeg,
    gustMph,
  })),
});

export function createForecastStorage(disk: Disk) {
  async function readOne(key: string) {
    const raw = await disk.read(key).catch(() => null);
    const stored = readJson(StoredForecast, raw ?? '');
    return stored && fromStored(stored);
  }

  return {
    /** Key by key, so that an unreadable entry costs only itself. */
    async readAll() {
      const keys = await disk.keysStartingWith(PREFIX);
      return compact(await Promise.all(keys.map(readOne)));
    },
    write: (forecast: Forecast) =>
      disk.write(keyOf(forecast.shelterId), JSON.stringify(toStored(forecast))),
    remove: (shelterIds: string[]) => disk.remove(shelterIds.map(keyOf)),
    clear: async () => disk.remove(await disk.keysStartingWith(PREFIX)),
  };
}
