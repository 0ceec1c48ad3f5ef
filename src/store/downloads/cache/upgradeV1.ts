import * as v from 'valibot';
import { readDays } from '../../sources/visualCrossing/parser';
import { readJson } from '../../storage/schema';
import { toColumns } from '../../forecasts/columns';
import { packHours } from '../../forecasts/hours';

const list = v.array(v.unknown());

const Stored = v.object({
  shelterId: v.string(),
  fetchedAt: v.string(),
  source: v.string(),
  days: v.array(list),
  packedHours: v.string(),
});

const PackedHours = v.object({ skies: v.array(list), days: v.array(v.array(list)) });

/** Version 1 kept Visual Crossing's own fields by position, so they go through its parser. */
export function upgradeForecastV1(older: unknown) {
  const stored = v.parse(Stored, older);
  const packed = readJson(PackedHours, stored.packedHours);
  const { days, hours } = readDays(
    stored.days.map((day, at) => {
      const [datetime, tempmax, tempmin, conditions, icon, windspeed, winddir, windgust] = day;
      const [clockHours = [], skies = [], temps = [], winds = [], directions = []] =
        packed?.days[at] ?? [];
      return {
        datetime,
        tempmax,
        tempmin,
        conditions,
        icon,
        windspeed,
        winddir,
        windgust,
        hours: skies.map((sky, index) => ({
          datetime: `${String(clockHours[index] ?? index).padStart(2, '0')}:00:00`,
          conditions: packed?.skies[Number(sky)]?.[0],
          icon: packed?.skies[Number(sky)]?.[1],
          temp: temps[index],
          windspeed: winds[index],
          winddir: directions[index],
        })),
      };
    }),
    Date.parse(stored.fetchedAt),
  );
  return {
    placeId: stored.shelterId,
    fetchedAt: Date.parse(stored.fetchedAt),
    sourceId: stored.source,
    days: toColumns(days),
    packedHours: packHours(hours),
  };
}
