import type { Host } from '../host';
import { PRIORITY } from '../loop';
import { createNode, rectOf, type Node, type Props, type View } from '../tree';

export const ROOT_TAG = 11;

/** React's own names for how urgent an event is. */
export const URGENCY = { usual: 0, discrete: 1, continuous: 2, idle: 3 };

/** Every native component that the app may use, under one name for both platforms. */
const COMPONENTS: Record<string, string> = {
  RCTView: 'View',
  RCTText: 'Paragraph',
  RCTSelectableText: 'Paragraph',
  RCTVirtualText: 'Text',
  RCTRawText: 'RawText',
  RCTScrollView: 'ScrollView',
  RCTScrollContentView: 'View',
  RCTModalHostView: 'ModalHostView',
  ModalHostView: 'ModalHostView',
  RCTSinglelineTextInputView: 'TextInput',
  RCTMultilineTextInputView: 'TextInput',
  AndroidTextInput: 'TextInput',
  ActivityIndicatorView: 'Spinner',
  AndroidProgressBar: 'Spinner',
  RCTRefreshControl: 'Refresh',
  PullToRefreshView: 'Refresh',
  AndroidSwipeRefreshLayout: 'Refresh',
  RNSVGSvgViewAndroid: 'RNSVGSvgView',
};
const OF_LIBRARIES = /^(RNSVG|RNSScreen|RNSSafeArea|RNCSafeArea|RNGestureHandler)/;

type Numbers = (...values: number[]) => void;

function boundsOf({ view }: Node, isMoved = true) {
  const { x = 0, y = 0, width = 0, height = 0 } = rectOf(view, isMoved) ?? {};
  return [x, y, width, height] as const;
}

/** Both the UI manager and the DOM module have these. */
export const MEASURING = {
  measure(node: Node, answer: Numbers) {
    const [pageX, pageY, width, height] = boundsOf(node);
    answer(node.view.frame?.x ?? 0, node.view.frame?.y ?? 0, width, height, pageX, pageY);
  },
  measureInWindow: (node: Node, answer: Numbers) => answer(...boundsOf(node)),
  measureLayout(node: Node, ancestor: Node, fail: Numbers, answer: Numbers) {
    const [x, y, width, height] = boundsOf(node, false);
    const [left, top] = boundsOf(ancestor, false);
    if (rectOf(node.view)) answer(x - left, y - top, width, height);
    else fail();
  },
  getBoundingClientRect: boundsOf,
};

const copy = (node: Node, change: Props, children: Node[]): Node => ({
  ...node,
  props: { ...node.props, ...change },
  children,
});

export type Fabric = ReturnType<typeof createFabric>;

/** The UI manager: React builds the tree through it, and hears of events from it. */
export function createFabric({ loop, complain, world }: Host) {
  const root = createNode(ROOT_TAG, 'Root', {}).view;
  const views = new Map<number, View>();
  let mounted: View[] = [];
  let tellReact: (handle: unknown, type: string, detail: object) => void;
  let urgency = URGENCY.usual;

  function mount(node: Node, parent?: View) {
    Object.assign(node.view, { node, parent, isMounted: true });
    mounted.push(node.view);
    node.children.forEach(child => mount(child, node.view));
  }

  function fire(view: View, type: string, detail: object = {}, how = URGENCY.usual) {
    urgency = how;
    tellReact(view.handle, type, { timeStamp: loop.uptime(), ...detail, target: view.tag });
    urgency = URGENCY.usual;
  }

  const fabric = {
    root,
    views,
    fire,
    /** The same a little later, if the view is still there. */
    post(view: View, type: string, detail = {}, { how = URGENCY.usual, delayMs = 0 } = {}) {
      loop.later(() => view.isMounted && fire(view, type, detail, how), delayMs, PRIORITY.event);
    },
    onCommit: (_mounted: View[]) => {},
    onCommand: (_view: View, _name: string, _values: any[]) => {},
    manager: {
      ...MEASURING,
      unstable_DefaultEventPriority: URGENCY.usual,
      unstable_DiscreteEventPriority: URGENCY.discrete,
      unstable_ContinuousEventPriority: URGENCY.continuous,
      unstable_IdleEventPriority: URGENCY.idle,
      unstable_getCurrentEventPriority: () => urgency,
      createNode(tag: number, name: string, _root: number, props: Props | null, handle: unknown) {
        if (!COMPONENTS[name] && !OF_LIBRARIES.test(name)) complain(`Unknown native view: ${name}`);
        const node = createNode(tag, COMPONENTS[name] ?? name, props ?? {}, handle);
        views.set(tag, node.view);
        return node;
      },
      cloneNodeWithNewChildren: (node: Node) => copy(node, {}, []),
      cloneNodeWithNewProps: (node: Node, change: Props) => copy(node, change, node.children),
      cloneNodeWithNewChildrenAndProps: (node: Node, change: Props) => copy(node, change, []),
      appendChild: (parent: Node, child: Node) => parent.children.push(child),
      createChildSet: (): Node[] => [],
      appendChildToSet: (set: Node[], child: Node) => set.push(child),
      completeRoot(_tag: number, children: Node[]) {
        world.meter.leavingOut(() => {
          mounted.forEach(view => (view.isMounted = false));
          mounted = [];
          mount({ ...root.node, children });
          fabric.onCommit(mounted);
        });
      },
      registerEventHandler: (handler: typeof tellReact) => (tellReact = handler),
      findShadowNodeByTag_DEPRECATED: (tag: number) => views.get(tag)?.node,
      dispatchCommand({ view }: Node, name: string, values: unknown[]) {
        loop.later(() => fabric.onCommand(view, name, values));
      },
      setIsJSResponder() {},
      configureNextLayoutAnimation() {},
    },
  };
  return fabric;
}
