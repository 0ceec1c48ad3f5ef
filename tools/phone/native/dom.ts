import { rectOf, type Node, type View } from '../tree';
import { MEASURING, ROOT_TAG, type Fabric } from './fabric';

/** The document is known by its root's tag. */
type Subject = Node | number;

const POSITION = { disconnected: 1, preceding: 2, following: 4, contains: 8, containedBy: 16 };

/** Each step down from the root, as the place among its parent's children. */
const pathTo = ({ parent, node }: View): number[] =>
  parent
    ? [...pathTo(parent), parent.node.children.findIndex(({ view }) => view === node.view)]
    : [];

/** Where `other` lies from `subject`. The document holds the root. */
function compareDocumentPosition(subject: Subject, other: Subject) {
  const [own, others] = [subject, other].map(one =>
    typeof one === 'number' ? [] : one.view.isMounted && [0, ...pathTo(one.view)],
  );
  if (!own || !others) return POSITION.disconnected;
  const parting = own.findIndex((place, depth) => place !== others[depth]);
  if (parting < 0)
    return own.length === others.length ? 0 : POSITION.containedBy + POSITION.following;
  if (parting === others.length) return POSITION.contains + POSITION.preceding;
  return own[parting]! > others[parting]! ? POSITION.preceding : POSITION.following;
}

/** What a ref's DOM-like properties, such as `offsetTop`, read. */
export const createDom = ({ root }: Fabric) => ({
  ...MEASURING,
  compareDocumentPosition,
  linkRootNode(_tag: number, handle: unknown) {
    root.handle = handle;
    return root.node;
  },
  isConnected: (subject: Subject) => typeof subject === 'number' || subject.view.isMounted,
  getParentNode(subject: Subject) {
    if (typeof subject === 'number' || !subject.view.isMounted) return null;
    return subject.view.parent?.handle ?? ROOT_TAG;
  },
  getChildNodes: (subject: Subject) =>
    typeof subject === 'number'
      ? [root.handle]
      : subject.view.node.children.map(({ view }) => view.handle),
  getScrollPosition: ({ view }: Node) => [0, rectOf(view) ? view.scrollY : 0],
  getInnerSize: ({ view }: Node) => [rectOf(view)?.width ?? 0, rectOf(view)?.height ?? 0],
  getOffset: ({ view }: Node) =>
    rectOf(view) ? [view.parent?.handle, view.frame?.y, view.frame?.x] : [null, 0, 0],
});
