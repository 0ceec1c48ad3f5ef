import type { Props } from '../tree';

export const SIDES = ['Top', 'Right', 'Bottom', 'Left'] as const;

type Side = (typeof SIDES)[number];

/** `edgeOf(props, 'border', 'Top', 'Width')` is `borderTopWidth`, or whatever stands for it. */
export function edgeOf(props: Props, prefix: string, side: Side, suffix = ''): number {
  const axis = side === 'Top' || side === 'Bottom' ? 'Vertical' : 'Horizontal';
  return (
    props[prefix + side + suffix] ?? props[prefix + axis + suffix] ?? props[prefix + suffix] ?? 0
  );
}

/** The part of a box that is inside its border and padding. */
export function contentBoxOf(props: Props, size: { width: number; height: number }) {
  const inset = (side: Side) =>
    edgeOf(props, 'padding', side) + edgeOf(props, 'border', side, 'Width');
  return {
    x: inset('Left'),
    y: inset('Top'),
    width: size.width - inset('Left') - inset('Right'),
    height: size.height - inset('Top') - inset('Bottom'),
  };
}
