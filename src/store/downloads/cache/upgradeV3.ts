import * as v from 'valibot';
import { hoursBetween, packHours } from '../../forecasts/hours';
import { isPastThunderReach } from '../../forecasts/unknowns';

const FromNoaa = v.looseObject({
  sourceId: v.literal('noaa'),
  fetchedAt: v.number(),
  packedHours: v.string(),
});

/** Version 3 kept unknown thunder as none. Only NOAA's late hours are known to have been unknown. */
export function upgradeForecastV3(older: unknown) {
  if (!v.is(FromNoaa, older)) return older;
  const hours = hoursBetween(older, 0).map(hour =>
    isPastThunderReach(older, hour.time) && !hour.saysThunder
      ? { ...hour, saysThunder: null }
      : hour,
  );
  return { ...older, packedHours: packHours(hours) };
}
