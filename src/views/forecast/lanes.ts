import type { Hazard, HazardKind } from '../../store/forecasts/hazards';

export const LANE_HEIGHT = 20;
const WIDEST_NAME = 92;

export type Lane = { kind: HazardKind; path: string; at: { x: number; y: number } };

/** Under a chart, a named bar for each hazard that has hours. */
export function lanesOf(
  hazards: Hazard[],
  x: (time: number) => number,
  top: number,
  width: number,
): Lane[] {
  const timed = hazards.filter(({ spans }) => spans.length > 0);
  return timed.map(({ kind, spans }, lane) => {
    const y = top + lane * LANE_HEIGHT;
    return {
      kind,
      path: spans.map(({ from, to }) => `M${x(from)} ${y + 2}H${x(to)}`).join(''),
      at: { x: Math.min(x(spans[0]?.from ?? 0), width - WIDEST_NAME), y: y + 16 },
    };
  });
}
