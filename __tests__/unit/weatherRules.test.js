import { feelsLikeF } from '../../src/store/forecasts/hazards';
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
  expect(Math.round(feelsLikeF({ tempF, windMph }))).toBe(chill);
});

test.each([
  [51, 30],
  [20, 3],
  [20, null],
])('%i °F in %p mph has no wind chill', (tempF, windMph) => {
  expect(feelsLikeF({ tempF, windMph })).toBe(tempF);
});

test('the least amounts that are shown never read as 0', () => {
  expect(['F', 'C'].map(temp => [formatRain(0.01, { temp }), formatSnow(0.1, { temp })])).toEqual([
    ['0.01\u00A0in', '0.1\u00A0in'],
    ['0.3\u00A0mm', '0.3\u00A0cm'],
  ]);
});
