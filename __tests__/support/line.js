import line from '../../src/store/trail/trailLine.json';

/** The position of a trail mile, between the half-mile points. */
export function pointAt(mile) {
  const steps = (mile - line.firstMile) / line.stepMi;
  const [a, b] = line.points.slice(Math.floor(steps));
  const [lat, lon] = a.map((from, at) => from + (b[at] - from) * (steps % 1));
  return { lat, lon };
}
