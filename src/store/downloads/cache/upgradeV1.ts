import zipObject from 'lodash/zipObject';
import * as v from 'valibot';
import { toColumns } from '../../forecasts/columns';
import { packHours } from '../../forecasts/hours';
import { readDays } from '../../sources/visualCrossing/parser';
import { readJson } from '../../storage/schema';

const DAY_FIELDS = 'datetime tempmax tempmin conditions icon windspeed winddir windgust'.split(' ');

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
  const fetchedAt = Date.parse(stored.fetchedAt);
  const listed = stored.days.map((day, at) => {
    const [clockHours = [], skies = [], temps = [], winds = [], directions = []] =
      packed?.days[at] ?? [];
    const hours = skies.map((sky, index) => ({
      datetime: `${String(clockHours[index] ?? index).padStart(2, '0')}:00:00`,
      ...zipObject(['conditions', 'icon'], packed?.skies[Number(sky)] ?? []),
      temp: temps[index],
      windspeed: winds[index],
      winddir: directions[index],
    }));
    return { ...zipObject(DAY_FIELDS, day), hours };
  });
  const { days, hours } = readDays(listed, fetchedAt);
  return {
    placeId: stored.shelterId,
    fetchedAt,
    sourceId: stored.source,
    days: toColumns(days),
    packedHours: packHours(hours),
  };
}
