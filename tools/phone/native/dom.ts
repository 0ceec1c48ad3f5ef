import { rectOf, type Node } from '../tree';
import { MEASURING, ROOT_TAG, type Fabric } from './fabric';

/** The document is known by its root's tag. */
type Subject = Node | number;

/** What a ref's DOM-like properties, such as `offsetTop`, read. */
export const createDom = ({ root }: Fabric) => ({
  ...MEASURING,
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
