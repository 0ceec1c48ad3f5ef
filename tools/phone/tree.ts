// The tree of native views, as Fabric holds it.

export type Props = Record<string, any>;

export type Rect = { x: number; y: number; width: number; height: number };

/** One revision of a view. React copies a node rather than change it. */
export interface Node {
  name: string;
  props: Props;
  children: Node[];
  view: View;
}

/** What lasts from one revision to the next. */
export interface View {
  tag: number;
  /** React's own handle on it. */
  handle: unknown;
  node: Node;
  parent?: View;
  isMounted: boolean;
  /** Within its parent. */
  frame?: Rect;
  scrollY: number;
  /** Set by a native animation. */
  shiftX: number;
}

export function createNode(tag: number, name: string, props: Props, handle?: unknown) {
  const view = { tag, handle, isMounted: false, scrollY: 0, shiftX: 0 } as View;
  view.node = { name, props, children: [], view };
  return view.node;
}

export const isScroller = ({ name }: Node) => name === 'ScrollView';
export const isModal = ({ name }: Node) => name === 'ModalHostView';
export const isParagraph = ({ name }: Node) => name === 'Paragraph';
export const isField = ({ name }: Node) => name === 'TextInput';
export const isDrawing = ({ name }: Node) => name === 'RNSVGSvgView';

/** What it holds is not laid out by Yoga. */
export const isLeaf = (node: Node) => isParagraph(node) || isField(node) || isDrawing(node);

/** Not a stack's covered screens, nor the tabs that are out of use. */
export function shownChildren({ name, children }: Node) {
  const front = name === 'RNSScreenStack' ? children.slice(-1) : children;
  return front.filter(({ props }) => props.display !== 'none' && props.activityState !== 0);
}

export const shownUnder = (node: Node): Node[] => [
  node,
  ...(isLeaf(node) ? [] : shownChildren(node).flatMap(shownUnder)),
];

export const textOf = (node: Node): string =>
  node.name === 'RawText' ? node.props.text : node.children.map(textOf).join('');

/** Nearest first. A dialog is a window of its own. */
export function ancestorsOf({ node, parent }: View): View[] {
  return parent && !isModal(node) ? [parent, ...ancestorsOf(parent)] : [];
}

/** On the screen, or with `isMoved` false, as if nothing were scrolled or slid. */
export function rectOf(view: View, isMoved = true): Rect | undefined {
  const chain = [view, ...ancestorsOf(view)];
  if (!view.isMounted || !view.frame || chain.some(({ node }) => node.props.display === 'none')) {
    return undefined;
  }
  const rect = { ...view.frame, x: 0, y: 0 };
  for (const one of chain.filter(({ node }) => !isModal(node))) {
    rect.x += (one.frame?.x ?? 0) + (isMoved ? one.shiftX : 0);
    rect.y += (one.frame?.y ?? 0) - (isMoved && one !== view ? one.scrollY : 0);
  }
  return rect;
}

/** A detector has no box of its own, and stands where its child does. */
export const zIndexOf = ({ name, props, children }: Node): number =>
  (name === 'RNGestureHandlerDetector' ? children[0]?.props.zIndex : props.zIndex) ?? 0;
