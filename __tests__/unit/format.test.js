import { formatCompass, formatSpeed, formatTemp } from '../../src/views/format';

test.each([
  [50, 'C', '10°'],
  [31.5, 'C', '0°'],
  [-0.4, 'F', '0°'],
  [-12.4, 'F', '−12°'],
  [-18.4, 'C', '−28°'],
  // Rounding to 33 °F first would give 1°.
  [32.6, 'C', '0°'],
  [null, 'F', '—'],
])('%s °F in °%s is %s', (tempF, temp, shown) => expect(formatTemp(tempF, { temp })).toBe(shown));

test.each([
  [10, 'kmh', '16\u00A0km/h'],
  // Rounding to 1 mph first would give 2.
  [0.6, 'kmh', '1\u00A0km/h'],
  [0, 'mph', '0\u00A0mph'],
  [null, 'mph', '—'],
])('%s mph in %s is %s', (mph, wind, shown) => expect(formatSpeed(mph, { wind })).toBe(shown));

test.each([
  [0, 'N'],
  [11.2, 'N'],
  [11.3, 'NNE'],
  [230, 'SW'],
  [348, 'NNW'],
  [355, 'N'],
  [360, 'N'],
  [null, '—'],
])('%s° is %s', (degrees, shown) => expect(formatCompass(degrees)).toBe(shown));
