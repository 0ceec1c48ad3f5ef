import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { FREEZING_F, type Hour } from '../../store/forecasts/forecast';
import type { Hazard } from '../../store/forecasts/hazards';
import type { Sun } from '../../store/forecasts/sun';
import { HOUR_MS, instantOf } from '../../store/trail/calendar';
import { spanOfDate } from '../../store/trail/spans';
import { space } from '../../styles/theme';
import { LANE_HEIGHT, lanesOf } from '../forecast/lanes';

const LINE = { middle: 51, height: 50 };
const FLOOR = 144;
const TALLEST_BAR = 34;
const LANES_TOP = FLOOR + 20;
/** Room for the widest of each label. */
const LABEL = { height: 14, temp: 34, freezing: 52 };
const TICK_HOURS = [3, 6, 9, 12, 15, 18, 21];
/** So that a steady day looks steady. */
const LEAST_RANGE_F = 12;
const NEAR_FREEZING_F = 6;

/** The hours are without the observed ones. */
export type Charted = { date: string; hours: Hour[]; hazards: Hazard[]; sun: Sun; now?: number };

const block = (left: number, right: number, top: number) =>
  `M${left} ${FLOOR}V${top}H${right}V${FLOOR}z`;
const barTop = ({ chance }: Hour) => FLOOR - (TALLEST_BAR * (chance ?? 0)) / 100;

type Point = { x: number; y: number };

/** The middle of "Freezing": clear of the other labels, and if it can be, of the line too. */
function placeFreezing(level: number, width: number, labels: Point[], line: Point[]) {
  const edge = space.sm + LABEL.freezing / 2;
  const spots = [width - edge, edge, width / 2].flatMap(x => [
    { x, y: level + 13 },
    { x, y: level - 5 },
  ]);
  const isBy = (spot: Point, other: Point, otherWidth: number) =>
    Math.abs(spot.x - other.x) < (LABEL.freezing + otherWidth) / 2 &&
    Math.abs(spot.y - other.y) < LABEL.height;
  const free = spots.filter(spot => !labels.some(label => isBy(spot, label, LABEL.temp)));
  return minBy(free, spot => line.filter(point => isBy(spot, point, 0)).length);
}

/** The chart's paths, and where its words go, in points from its top left. */
export function chartGeometry({ date, hours, hazards, sun, now }: Charted, width: number) {
  const points = hours.flatMap(({ time, tempF }) => (tempF === null ? [] : [{ time, tempF }]));
  const temps = points.map(({ tempF }) => tempF);
  const showsFreezing =
    Math.min(...temps) <= FREEZING_F + NEAR_FREEZING_F &&
    Math.max(...temps) >= FREEZING_F - NEAR_FREEZING_F;
  const spanned = showsFreezing ? [...temps, FREEZING_F] : temps;
  const least = Math.min(...spanned);
  const most = Math.max(...spanned);
  const rangeF = Math.max(most - least, LEAST_RANGE_F);
  const { from, to } = spanOfDate(date);

  const x = (time: number) => space.lg + ((width - 2 * space.lg) * (time - from)) / (to - from);
  const y = (tempF: number) => LINE.middle - (LINE.height * (tempF - (least + most) / 2)) / rangeF;
  const inside = (time: number, margin: number) => clamp(x(time), margin, width - margin);
  // A missing hour is a gap, not a straight line.
  const pen = (time: number, at: number) => (points[at - 1]?.time === time - HOUR_MS ? 'L' : 'M');
  const bar = (hour: Hour) => block(x(hour.time) + 1, x(hour.time + HOUR_MS) - 1, barTop(hour));
  const wettest = maxBy(hours, 'chance');
  const line = points.map(({ time, tempF }) => ({ x: x(time), y: y(tempF) }));
  const highestF = Math.max(...temps);
  const extremes = uniq(compact([minBy(points, 'tempF'), maxBy(points, 'tempF')])).map(point => ({
    tempF: point.tempF,
    dot: { cx: x(point.time), cy: y(point.tempF) },
    at: { x: inside(point.time, 18), y: y(point.tempF) + (point.tempF < highestF ? 18 : -8) },
  }));
  const labels = extremes.map(({ at }) => at);
  // A night's snow or rain runs on past the day's ends.
  const onDay = (time: number) => x(clamp(time, from, to));
  const lanes = lanesOf(hazards, onDay, LANES_TOP, width);
  return {
    height: LANES_TOP + lanes.length * LANE_HEIGHT + space.xs,
    paths: {
      night: block(0, x(sun.rise), 0) + block(x(sun.set), width, 0),
      bars: hours.map(bar).join(''),
      axes: `M0 ${FLOOR}H${width}${now ? `M${x(now)} 0V${FLOOR}` : ''}`,
      line: points.map(({ time, tempF }, at) => `${pen(time, at)}${x(time)} ${y(tempF)}`).join(''),
    },
    wettest: wettest && {
      hour: wettest,
      at: { x: inside(wettest.time + HOUR_MS / 2, 44), y: barTop(wettest) - 4 },
    },
    freezing: showsFreezing && {
      path: `M0 ${y(FREEZING_F)}H${width}`,
      at: placeFreezing(y(FREEZING_F), width, labels, line),
    },
    extremes,
    ticks: TICK_HOURS.map(hour => instantOf(date, hour)).map(time => ({
      time,
      at: { x: x(time), y: FLOOR + 15 },
    })),
    lanes,
  };
}
