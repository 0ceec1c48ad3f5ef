import { heatIndexF, windChillF } from '../../src/store/forecasts/feelsLike';
import { formatRain, formatSnow } from '../../src/views/format';

// From the National Weather Service's wind chill chart: [°F, mph, feels like].
test.each([
  [40, 5, 36],
  [40, 60, 25],
  [30, 10, 21],
  [20, 15, 6],
  [10, 20, -9],
  [0, 15, -19],
  [0, 30, -26],
  [-10, 40, -43],
  [-45, 60, -98],
])('%i °F in %i mph feels like %i', (tempF, windMph, chill) => {
  expect(Math.round(windChillF({ tempF, windMph }))).toBe(chill);
});

test.each([
  [51, 30],
  [20, 3],
  [20, null],
])('%i °F in %p mph has no wind chill', (tempF, windMph) => {
  expect(windChillF({ tempF, windMph })).toBe(tempF);
});

// From its heat index chart: [°F, percent, feels like]. The last two have its adjustments.
test.each([
  [80, 40, 80],
  [88, 75, 103],
  [90, 50, 95],
  [100, 40, 109],
  [96, 65, 121],
  [84, 100, 104],
  [100, 10, 94],
])('%i °F at %i percent feels like %i', (tempF, humidity, index) => {
  expect(Math.abs(heatIndexF({ tempF, humidity }) - index)).toBeLessThan(0.6);
});

test('the least amounts that are shown never read as 0', () => {
  expect(['F', 'C'].map(temp => [formatRain(0.01, { temp }), formatSnow(0.1, { temp })])).toEqual([
    ['0.01\u00A0in', '0.1\u00A0in'],
    ['0.3\u00A0mm', '0.3\u00A0cm'],
  ]);
});
