import range from 'lodash/range';
import { milesAhead } from '../../src/store/trail/miles';
import { SITES } from '../../src/store/trail/places';
import { projectOntoTrail } from '../../src/store/trail/position';
import { formatTrailMiles } from '../../src/views/format';
import { pointAt } from '../support/line';

test('on each side of every site, in both directions, ahead and behind agree with the miles', () => {
  const wrong = SITES.filter(({ mile }) => mile > 1).flatMap(site =>
    range(-3, 4).flatMap(tenths => {
      const fix = projectOntoTrail(pointAt(site.mile + tenths / 10));
      const said = ['NOBO', 'SOBO'].map(direction =>
        formatTrailMiles(milesAhead(fix.mile, site.mile, direction))
          .split(' ')
          .at(-1),
      );
      const expected = { [-1]: 'ahead,behind', 0: 'away,away', 1: 'behind,ahead' };
      // A hiker within sight of the site may be put at it.
      const isAtIt = Math.abs(tenths) === 1 && said.join() === expected[0];
      return isAtIt || said.join() === expected[Math.sign(tenths)] ? [] : [[site.name, tenths]];
    }),
  );
  expect(wrong).toEqual([]);
});
