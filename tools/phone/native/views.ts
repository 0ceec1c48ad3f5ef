import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import { KEYBOARD_HEIGHT } from '../handset';
import type { Host } from '../host';
import { isField, isModal, isScroller, rectOf, type Node, type View } from '../tree';
import { URGENCY, type Fabric } from './fabric';

const TRANSITION = { delayMs: 350 };
/** They change only what the platform draws. */
const DRAWING_COMMANDS = [
  'hotspotUpdate',
  'setPressed',
  'setTextAndSelection',
  'setNativeRefreshing',
];

export type NativeViews = ReturnType<typeof animateViews>;

/** What native views do by themselves: report their layout, scroll, take the focus and appear. */
export function animateViews(host: Host, fabric: Fabric, layOut: (root: Node) => void) {
  const { handset, loop, emit, complain } = host;
  const { post } = fabric;
  const told = new WeakMap<View, Record<string, unknown>>();
  const topScreens = new WeakMap<View, View>();
  let focused: View | undefined;

  function postIfNew(view: View, type: string, detail: object) {
    const isNew = !isEqual(told.get(view)?.[type], detail);
    told.set(view, { ...told.get(view), [type]: detail });
    if (isNew) post(view, type, detail);
  }

  function scrollTo(view: View, wantedY: number) {
    const content = view.node.children.at(-1)?.view.frame;
    if (!view.isMounted || !view.frame || !content) return;
    const y = clamp(wantedY, 0, Math.max(content.height - view.frame.height, 0));
    if (y === view.scrollY) return;
    view.scrollY = y;
    const detail = {
      contentOffset: { x: 0, y },
      contentSize: content,
      layoutMeasurement: view.frame,
      contentInset: { top: 0, left: 0, right: 0, bottom: 0 },
      zoomScale: 1,
    };
    post(view, 'topScroll', detail, { how: URGENCY.continuous });
  }

  function moveKeyboard(isUp: boolean) {
    const height = isUp ? KEYBOARD_HEIGHT : 0;
    const endCoordinates = {
      screenX: 0,
      screenY: handset.height - height,
      width: handset.width,
      height,
    };
    const detail = { duration: 0, easing: 'keyboard', endCoordinates };
    if (handset.os === 'ios') emit(isUp ? 'keyboardWillShow' : 'keyboardWillHide', detail);
    emit(isUp ? 'keyboardDidShow' : 'keyboardDidHide', detail);
  }

  function focus(field?: View) {
    if (field === focused) return;
    if (focused) post(focused, 'topBlur', {}, { how: URGENCY.discrete });
    if (field) post(field, 'topFocus', {}, { how: URGENCY.discrete });
    if (!field || !focused) moveKeyboard(!!field);
    focused = field;
  }

  function reportInsets(view: View) {
    const frame = rectOf(view);
    if (!frame) return;
    const top = Math.max(handset.insets.top - frame.y, 0);
    const bottom = Math.max(frame.y + frame.height - handset.height + handset.insets.bottom, 0);
    const insets = { top, bottom, left: 0, right: 0 };
    postIfNew(view, 'topInsetsChange', {
      frame,
      insets,
      verticalCornerAdaptedInsets: insets,
      horizontalCornerAdaptedInsets: insets,
    });
  }

  function turnStack(stack: View) {
    const left = topScreens.get(stack);
    const shown = stack.node.children.at(-1)?.view;
    if (!shown || shown === left) return;
    topScreens.set(stack, shown);
    focus(undefined);
    if (left) post(left, 'topWillDisappear');
    if (left) post(left, 'topDisappear', {}, TRANSITION);
    post(shown, 'topWillAppear');
    post(shown, 'topAppear', {}, TRANSITION);
    post(stack, 'topFinishTransitioning', {}, TRANSITION);
  }

  function settle(view: View) {
    const { node } = view;
    if (isField(node) && node.props.autoFocus && !told.has(view)) {
      told.set(view, {});
      loop.later(() => focus(view));
    }
    if (node.props.onLayout && rectOf(view)) postIfNew(view, 'topLayout', { layout: view.frame });
    if (node.name === 'RNCSafeAreaProvider') reportInsets(view);
    if (node.name === 'RNSScreenStack') turnStack(view);
    if (isModal(node)) postIfNew(view, 'topShow', {});
    // Content that has shrunk pulls the list back.
    if (isScroller(node)) scrollTo(view, view.scrollY);
  }

  fabric.onCommit = mounted => {
    layOut(fabric.root.node);
    mounted.forEach(settle);
    if (focused && !rectOf(focused)) focus(undefined);
  };
  fabric.onCommand = (view, name, values) => {
    if (name === 'scrollTo') scrollTo(view, values[1]);
    else if (name === 'focus') focus(view);
    else if (name === 'blur') focus(view === focused ? undefined : focused);
    else if (!DRAWING_COMMANDS.includes(name)) complain(`Unknown native command: ${name}`);
  };
  return { scrollTo, focus, hasKeyboard: () => focused !== undefined };
}
