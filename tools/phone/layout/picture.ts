// The screen as HTML in which every box and line is already placed, so a browser only inks it.
import escape from 'lodash/escape';
import kebabCase from 'lodash/kebabCase';
import { KEYBOARD_HEIGHT, type Handset } from '../handset';
import {
  isDrawing,
  isLeaf,
  isModal,
  isScroller,
  shownChildren,
  shownUnder,
  zIndexOf,
  type Node,
  type Props,
  type Rect,
} from '../tree';
import { contentBoxOf, edgeOf, SIDES } from './edges';
import { cssColor, svgOf } from './svg';
import { setText, type Piece } from './text';

const SHEET = 'body{margin:0;font-family:Roboto}div,svg{position:absolute;box-sizing:border-box}';
const ALIGNMENTS: Record<string, number> = { center: 0.5, right: 1 };

function element(tag: string, style: Props, inner = '') {
  const rules = Object.entries(style).map(
    ([name, value]) => `${kebabCase(name)}:${typeof value === 'number' ? `${value}px` : value}`,
  );
  return `<${tag} style="${rules.join(';')}">${inner}</${tag}>`;
}

const spanOf = ({ text, face }: Piece) =>
  element(
    'span',
    {
      font: `${face.style} ${face.weight} ${face.size}px/1 Roboto`,
      fontVariantNumeric: face.isTabular ? 'tabular-nums' : 'normal',
      letterSpacing: face.spacing,
      textDecoration: face.decoration,
      color: cssColor(face.color),
    },
    escape(text.replace('\n', '')),
  );

function linesOf(node: Node, frame: Rect, handset: Handset) {
  const room = contentBoxOf(node.props, frame);
  const { lines, height, isShortened } = setText(node, room.width, handset);
  const isCentred = node.name === 'TextInput' && !node.props.multiline;
  let top = room.y + (isCentred ? (room.height - height) / 2 : 0);
  const drawn = lines.map(line => {
    const left = room.x + (room.width - line.width) * (ALIGNMENTS[node.props.textAlign] ?? 0);
    const fontSize = line.pieces[0]?.face.size ?? 0;
    const style = { left, top, fontSize, lineHeight: line.height, whiteSpace: 'pre' };
    const ending = isShortened && line === lines.at(-1) ? '…' : '';
    top += line.height;
    return element('div', style, line.pieces.map(spanOf).join('') + ending);
  });
  return drawn.join('');
}

function borderOf(props: Props) {
  const widths = SIDES.map(side => edgeOf(props, 'border', side, 'Width'));
  if (!widths.some(Boolean)) return '';
  return element('div', {
    inset: 0,
    borderRadius: 'inherit',
    borderStyle: 'solid',
    borderWidth: widths.map(width => `${width}px`).join(' '),
    borderColor: SIDES.map(side => cssColor(edgeOf(props, 'border', side, 'Color'))).join(' '),
  });
}

function insideOf(node: Node, frame: Rect, handset: Handset) {
  if (isDrawing(node)) return svgOf(node, frame);
  if (isLeaf(node)) return linesOf(node, frame, handset);
  const children = shownChildren(node).filter(child => !isModal(child));
  const boxes = children.map(child => boxOf(child, handset)).join('');
  return element('div', { top: -node.view.scrollY }, boxes);
}

function boxOf(node: Node, handset: Handset): string {
  const { props, view } = node;
  if (!view.frame) return '';
  const { x, y, width, height } = isModal(node) ? { ...view.frame, x: 0, y: 0 } : view.frame;
  const style = {
    left: x + view.shiftX,
    top: y,
    width,
    height,
    background: cssColor(props.backgroundColor),
    borderRadius: props.borderRadius ?? 0,
    opacity: String(props.opacity ?? 1),
    zIndex: String(zIndexOf(node)),
    overflow: props.overflow === 'hidden' || isScroller(node) ? 'hidden' : 'visible',
  };
  return element('div', style, borderOf(props) + insideOf(node, view.frame, handset));
}

export function pictureOf(root: Node, handset: Handset, hasKeyboard: boolean) {
  const { width, height } = handset;
  const windows = [root, ...shownUnder(root).filter(isModal)].map(node => boxOf(node, handset));
  const keyboard = element('div', {
    bottom: 0,
    width,
    height: KEYBOARD_HEIGHT,
    background: 'gray',
  });
  const layers = windows.join('') + (hasKeyboard ? keyboard : '');
  const screen = element('div', { width, height, overflow: 'hidden' }, layers);
  return `<!doctype html><meta charset="utf-8"><style>${SHEET}</style>${screen}`;
}
