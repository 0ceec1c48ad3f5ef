import range from 'lodash/range';
import { milesByTrail } from '../../src/store/location/fix';
import { SITES } from '../../src/store/trail/places';
import { projectOntoTrail, sitesNear } from '../../src/store/trail/position';
import line from '../../src/store/trail/trailLine.json';

const SPURS = SITES.filter(({ spurMi }) => spurMi).map(place => [place.name, place]);

test.each(SPURS)('the walk to %s shrinks all the way down its spur', (_, place) => {
  const [lat, lon] = line.points[Math.round((place.mile - line.firstMile) / line.stepMi)];
  const walks = range(1, 11).map(tenths => {
    const here = {
      lat: lat + (tenths / 10) * (place.lat - lat),
      lon: lon + (tenths / 10) * (place.lon - lon),
    };
    const measured = sitesNear(here).find(one => one.place === place);
    return milesByTrail({ ...here, ...projectOntoTrail(here) }, measured);
  });
  expect(walks).toEqual([...walks].sort((a, b) => b - a));
  expect(walks.at(-1)).toBeCloseTo(0);
});
