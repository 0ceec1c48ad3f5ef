import type { Hour } from './forecast';

// Both formulas are the National Weather Service's.

const NOTABLE_DIFFERENCE_F = 5;

/** The wind chill, where it applies; otherwise the temperature. */
export function windChillF({ tempF, windMph }: Pick<Hour, 'tempF' | 'windMph'>) {
  if (tempF === null || windMph === null || tempF > 50 || windMph <= 3) return tempF;
  const wind = windMph ** 0.16;
  return 35.74 + 0.6215 * tempF - 35.75 * wind + 0.4275 * tempF * wind;
}

export function heatIndexF({ tempF: t, humidity: r }: Pick<Hour, 'tempF' | 'humidity'>) {
  if (t === null || r === null) return null;
  const simple = 0.5 * (t + 61 + 1.2 * (t - 68) + 0.094 * r);
  if ((simple + t) / 2 < 80) return simple;
  const index =
    -42.379 +
    2.04901523 * t +
    10.14333127 * r -
    0.22475541 * t * r -
    0.00683783 * t * t -
    0.05481717 * r * r +
    0.00122874 * t * t * r +
    0.00085282 * t * r * r -
    0.00000199 * t * t * r * r;
  if (r < 13 && t >= 80 && t <= 112) {
    return index - ((13 - r) / 4) * Math.sqrt((17 - Math.abs(t - 95)) / 17);
  }
  return r > 85 && t >= 80 && t <= 87 ? index + ((r - 85) / 10) * ((87 - t) / 5) : index;
}

/** The wind chill or the heat index, when it is far enough from the temperature to show. */
export function notableFeelF(hour: Pick<Hour, 'tempF' | 'windMph' | 'humidity'>) {
  const { tempF } = hour;
  if (tempF === null) return null;
  const chill = windChillF(hour) ?? tempF;
  const index = heatIndexF(hour) ?? tempF;
  if (chill <= tempF - NOTABLE_DIFFERENCE_F) return chill;
  return index >= tempF + NOTABLE_DIFFERENCE_F ? index : null;
}
