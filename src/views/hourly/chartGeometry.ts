import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { FREEZING_F, type Hour } from '../../store/forecasts/forecast';
import { HOUR_MS } from '../../store/trail/calendar';
import { space } from '../../styles/theme';

const LINE_TOP = 26;
const LINE_BOTTOM = 76;
const FLOOR = 144;
const TALLEST_BAR = 34;
/** So that a steady day looks steady. */
const LEAST_RANGE_F = 12;
const NEAR_FREEZING_F = 6;

/** Where the chart's marks go, in points from its top left. */
export function chartGeometry(hours: Hour[], from: number, to: number, width: number) {
  const points = hours.flatMap(({ time, tempF }) => (tempF === null ? [] : [{ time, tempF }]));
  const temps = points.map(({ tempF }) => tempF);
  const showsFreezing =
    Math.min(...temps) <= FREEZING_F + NEAR_FREEZING_F &&
    Math.max(...temps) >= FREEZING_F - NEAR_FREEZING_F;
  const spanned = showsFreezing ? [...temps, FREEZING_F] : temps;
  const [least, most] = [Math.min(...spanned), Math.max(...spanned)];
  const range = Math.max(most - least, LEAST_RANGE_F);

  const x = (time: number) => space.lg + ((width - 2 * space.lg) * (time - from)) / (to - from);
  const y = (tempF: number) =>
    (LINE_TOP + LINE_BOTTOM) / 2 -
    ((LINE_BOTTOM - LINE_TOP) * (tempF - (least + most) / 2)) / range;
  return {
    x,
    y,
    floor: FLOOR,
    showsFreezing,
    barTop: (chance: number | null) => FLOOR - (TALLEST_BAR * (chance ?? 0)) / 100,
    // A missing hour is a gap, not a straight line.
    line: points
      .map(
        ({ time, tempF }, at) =>
          `${points[at - 1]?.time === time - HOUR_MS ? 'L' : 'M'}${x(time)} ${y(tempF)}`,
      )
      .join(''),
    extremes: uniq(compact([minBy(points, 'tempF'), maxBy(points, 'tempF')])),
    wettest: maxBy(hours, 'chance'),
  };
}
