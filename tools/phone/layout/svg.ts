import escape from 'lodash/escape';
import kebabCase from 'lodash/kebabCase';
import pick from 'lodash/pick';
import type { Node, Props, Rect } from '../tree';

const TAGS: Record<string, string> = { RNSVGGroup: 'g' };
const GEOMETRY = 'd x y cx cy r dx dy opacity'.split(' ');
const CAPS = ['butt', 'round', 'square'];
const JOINS = ['miter', 'round', 'bevel'];

/** A colour as the native side gets it, which is ARGB in one number. */
export function cssColor(argb?: number) {
  if (argb == null) return 'transparent';
  const hex = (argb < 0 ? argb + 2 ** 32 : argb).toString(16).padStart(8, '0');
  return `#${hex.slice(2)}${hex.slice(0, 2)}`;
}

const brushOf = (brush?: { payload: number }) => (brush ? cssColor(brush.payload) : 'none');

const attributes = (values: Props) =>
  Object.entries(values)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${kebabCase(name)}="${escape(String(value))}"`)
    .join(' ');

function shapeOf({ name, props, children }: Node): string {
  const tag = TAGS[name] ?? name.replace('RNSVG', '').toLowerCase();
  const paints = {
    ...props,
    fill: brushOf(props.fill),
    stroke: brushOf(props.stroke),
    strokeLinecap: CAPS[props.strokeLinecap],
    strokeLinejoin: JOINS[props.strokeLinejoin],
  };
  const own = attributes({
    // A paint that is not listed is inherited.
    ...pick(paints, props.propList ?? []),
    ...pick(props, GEOMETRY),
    ...pick(props.font, 'fontSize', 'fontWeight', 'textAnchor'),
    transform: props.matrix && `matrix(${props.matrix})`,
  });
  return `<${tag} ${own}>${escape(props.content)}${children.map(shapeOf).join('')}</${tag}>`;
}

export function svgOf({ props, children }: Node, { width, height }: Rect) {
  const { minX, minY, vbWidth, vbHeight } = props;
  const viewBox = vbWidth ? `viewBox="${minX} ${minY} ${vbWidth} ${vbHeight}"` : '';
  return `<svg ${attributes({ width, height })} ${viewBox}>${children.map(shapeOf).join('')}</svg>`;
}
