import sortBy from 'lodash/sortBy';
import {
  isField,
  isLeaf,
  isModal,
  isParagraph,
  isScroller,
  rectOf,
  shownChildren,
  shownUnder,
  textOf,
  zIndexOf,
  type Node,
} from './tree';

/** A text or a screen reader's label, or the nth view with a testID. */
export type Target = string | RegExp | { id: string; at?: number };

/** As it reads: a space that cannot break is a space. */
const plain = (text: string) => text.replaceAll('\u00A0', ' ').replaceAll('\u2060', '');

/** The dialog, if there is one. */
export const windowInFront = (root: Node) => shownUnder(root).findLast(isModal) ?? root;

export const textsUnder = (node: Node) =>
  shownUnder(node)
    .filter(isParagraph)
    .map(paragraph => plain(textOf(paragraph)));

export const labelOf = ({ props }: Node) => plain(props.accessibilityLabel ?? '');

function matches(node: Node, target: Target) {
  if (typeof target === 'object' && 'id' in target) return node.props.testID === target.id;
  const names = [labelOf(node), isParagraph(node) ? plain(textOf(node)) : ''];
  return names.some(name => (typeof target === 'string' ? name === target : target.test(name)));
}

export const findAll = (root: Node, target: Target) =>
  shownUnder(windowInFront(root)).filter(node => matches(node, target));

export function find(root: Node, target: Target, isWanted = (_node: Node) => true) {
  const at = typeof target === 'object' && 'id' in target ? (target.at ?? 0) : 0;
  const found = findAll(root, target).filter(isWanted).at(at);
  if (found) return found;
  const name = target instanceof RegExp ? target : JSON.stringify(target);
  throw new Error(`${name} is not among: ${textsUnder(windowInFront(root)).join(' | ')}`);
}

export const findField = (root: Node, label: string) => find(root, label, isField);

/** The view that a finger at this point would touch. */
export function nodeAt(node: Node, x: number, y: number): Node | undefined {
  const { pointerEvents, overflow } = node.props;
  const rect = rectOf(node.view);
  if (!rect || pointerEvents === 'none' || node.name === 'RNSScreenStackHeaderConfig') return;
  const isInside =
    x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
  if (!isInside && (isScroller(node) || overflow === 'hidden')) return;
  const children = isLeaf(node) || pointerEvents === 'box-only' ? [] : shownChildren(node);
  for (const child of sortBy(children, zIndexOf).reverse()) {
    const touched = nodeAt(child, x, y);
    if (touched) return touched;
  }
  return isInside && pointerEvents !== 'box-none' ? node : undefined;
}
